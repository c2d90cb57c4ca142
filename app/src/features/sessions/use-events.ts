import type { EventId } from '@pfra/core/terms';
import type { Goal } from '@pfra/core/training/goal';
import { eventsOf } from '@pfra/core/training/sessions/events';
import { useMemo } from 'react';
import { useTrainee } from '../../state/training/use-trainee';

/** Null until the member's results have loaded. It reads the whole log, so keep it out of a screen's first draw. */
export function useEvents(goal: Goal | undefined): EventId[] | null {
  const trainee = useTrainee();
  return useMemo(() => trainee && eventsOf(trainee, goal), [trainee, goal]);
}
