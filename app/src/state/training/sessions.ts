import type { CalendarDate } from '@pfra/core/dates';
import { nextTestIn, type Outlook } from '@pfra/core/planning/outlook';
import { GOAL, type Goal } from '@pfra/core/training/goal';
import { PROGRAMME, SESSION, type Programme } from '@pfra/core/training/programme';
import { trainingOf, type Training } from '@pfra/core/training/sessions/plan';
import { todayOf, type Ticks, type Today } from '@pfra/core/training/sessions/today';
import { useMemo } from 'react';
import { perApp, useApp, type App } from '../app';
import { createRowCache } from '../storage/row-cache';
import { useSingle } from '../storage/use-single';
import { useRowsInView } from '../storage/use-table-in-view';
import { useOutlook } from './use-next-test';

export const ticksFor = perApp(({ database }) =>
  createRowCache(
    database.store,
    SESSION.name,
    (id, { doneOn }: { doneOn: CalendarDate }) => [id, doneOn] as const,
  ),
);

/** Resolves once it is on disk, and otherwise rejects with words for the user. */
export async function tickSession(app: App, id: string, done: boolean): Promise<void> {
  await app.database.update(async (space) => {
    if (done) await space.patch(SESSION, id, { doneOn: app.today() }, true);
    else await space.remove(SESSION, id);
  });
}

/** The plan under what still holds of the next test. */
export const trainingIn = (outlook: Outlook, programme: Programme, goal: Goal | undefined): Training =>
  trainingOf({
    today: outlook.today,
    programme,
    goal,
    status: outlook.said.status,
    testDate: nextTestIn(outlook)?.date ?? undefined,
  });

export interface Sessions {
  training: Training;
  ticks: Ticks;
  today: Today;
  goal: Goal | undefined;
}

/** Null until the records have loaded. It does not read the practice log. */
export function useSessions(): Sessions | null {
  const app = useApp();
  const today = app.today();
  const [[programme], [kept], outlook] = [useSingle(PROGRAMME), useSingle(GOAL), useOutlook()];
  const ticked = useRowsInView(SESSION, ticksFor(app));
  return useMemo(() => {
    if (!programme || !kept || !outlook || !ticked) return null;
    const training = trainingIn(outlook, programme, kept.goal);
    const ticks = new Map(ticked);
    return { training, ticks, today: todayOf(training, ticks, today), goal: kept.goal };
  }, [today, programme, kept, outlook, ticked]);
}

/** What to do today. `tick` marks its session done or not done, and does nothing where there is none. */
export function useToday(): (Today & { tick(done: boolean): Promise<void> }) | null {
  const app = useApp();
  const today = useSessions()?.today;
  return today
    ? { ...today, tick: async (done) => today.session && tickSession(app, today.session.id, done) }
    : null;
}
