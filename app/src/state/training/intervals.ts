import { sameContent } from '@pfra/core/records/merge';
import { CLOCKS, phaseOf, started, type Clock } from '@pfra/core/training/clock';
import { intervalProgram, type Step } from '@pfra/core/training/programs';
import { TIMER_DRAFT } from '@pfra/core/training/timer-draft';
import type { App } from '../app';
import { clocksFor } from './clocks';

/** The id of the clock that runs intervals. */
export const INTERVALS = 'intervals';

const isUnderWay = (clock: Clock | undefined, nowMs: number): clock is Clock =>
  clock !== undefined && phaseOf(clock, nowMs) !== 'finished';

/** Starts these steps in place of any that are under way. */
export function replaceIntervals(app: App, title: string, steps: Step[]): void {
  clocksFor(app).wake();
  clocksFor(app).set(INTERVALS, started(title, intervalProgram(steps), app.now()));
  app.database.change(TIMER_DRAFT, TIMER_DRAFT.name, { waiting: null });
}

/**
 * Starts the steps that the Intervals screen shows, after a count-in. The same ones, if under way, go on. Others
 * that are under way are not lost: that screen asks which to keep.
 */
export function startIntervals(app: App, title: string, steps: Step[]): void {
  const { database } = app;
  const clocks = clocksFor(app);
  clocks.wake();
  void database.load(CLOCKS).then(() => {
    const clock = clocks.all()[INTERVALS];
    if (!isUnderWay(clock, app.now())) return replaceIntervals(app, title, steps);
    const same = clock.title === title && sameContent(clock.program.steps, steps);
    database.change(TIMER_DRAFT, TIMER_DRAFT.name, { waiting: same ? null : { title, steps } });
  });
}
