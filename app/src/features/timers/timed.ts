import { readTyped, type Reading } from '@pfra/core/entry/typed';
import { describeBounds } from '@pfra/core/planning/bounds';
import { LIMITS, type Limit } from '@pfra/core/scoring/limits';
import type { TestInput } from '@pfra/core/scoring/types';
import type { EventComponent, EventId } from '@pfra/core/terms';
import { lapsOf, hasLaps, splitTargets, type Course } from '@pfra/core/training/laps';
import type { Setup } from '@pfra/core/training/timer-draft';

/** One event's timer, with whom it scores and what it aims for. */
export interface Timed {
  component: EventComponent;
  event: EventId;
  runner: TestInput;
  goal: Reading;
  /** Null for an event without laps. */
  course: Course | null;
  /** The clock at each split. Empty without a goal. */
  targets: number[];
}

export const goalLimit = (event: EventId): Limit => ({
  ...LIMITS[event],
  name: hasLaps(event) ? 'Goal time' : 'Goal',
});

/** The runner's minimum and maximum, or what they wait for. */
export const boundsLine = ({ component, event, runner }: Timed): string =>
  describeBounds({ ...runner, [`${component}Event`]: event }, component) ||
  'Enter sex and age on Calculate to see points.';

export function timedOf(
  given: Pick<Timed, 'component' | 'event' | 'runner'>,
  setup: Setup,
  trackMetres: number,
): Timed {
  const goal = readTyped(goalLimit(given.event), setup.goal ?? '');
  const course = hasLaps(given.event) ? lapsOf(given.event, trackMetres) : null;
  return {
    ...given,
    goal,
    course,
    targets: course && goal.value !== null ? splitTargets(course, goal.value) : [],
  };
}
