import { formatDate } from '@pfra/core/dates';
import { formatTenths } from '@pfra/core/format';
import { courseOf, type GoalStatus } from '@pfra/core/training/course';
import { GOAL, type Goal } from '@pfra/core/training/goal';
import { STATUS_NAMES } from '@pfra/core/training/goal-words';
import type { Trainee } from '@pfra/core/training/trainee';
import { useMemo } from 'react';
import { useSingle } from '../storage/use-single';

export interface GoalLine {
  goal: Goal;
  status: GoalStatus;
  /** "75.0 by 30 Apr 2027". */
  title: string;
  /** "Ahead", "On course", "Behind", "Reached". */
  words: string;
}

/** Undefined until the records have loaded, and null where no goal is kept. */
export function useGoalLine(trainee: Trainee | null): GoalLine | null | undefined {
  const [record] = useSingle(GOAL);
  const goal = record ? (record.goal ?? null) : undefined;
  return useMemo(() => {
    if (!trainee) return undefined;
    if (!goal) return goal;
    const { status } = courseOf(goal, trainee);
    const title = `${formatTenths(goal.tenths)} by ${formatDate(goal.date)}`;
    return { goal, status, title, words: STATUS_NAMES[status] };
  }, [goal, trainee]);
}
