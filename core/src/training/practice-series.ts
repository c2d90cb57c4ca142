// The practice log on the charts of Progress.
import type { CalendarDate } from '../dates';
import { isTaken } from '../records/history';
import type { Measure } from '../records/measures';
import { resultsOf, seriesOf, type Plotted } from '../records/series';
import type { TestResult } from '../records/types';
import type { AltitudeGroup, Component } from '../terms';
import { exercisesOf } from './log';
import type { Practice } from './practice';

export type PlottedResult = Plotted & Entered & { altitudeGroup: AltitudeGroup | null };

type Entered = Pick<Practice, 'date' | 'createdAt'>;

const compare = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);
const oldestFirst = (a: Entered, b: Entered): number =>
  compare(a.date, b.date) || compare(a.createdAt, b.createdAt);

export const takenNewestFirst = (practice: readonly Practice[], today: CalendarDate): Practice[] =>
  practice.filter((entry) => isTaken(entry, today)).sort((a, b) => oldestFirst(b, a));

/** The tests' points with the practice of the same measure, oldest first. */
export function seriesWithPractice(
  tests: readonly TestResult[],
  practice: readonly Practice[],
  measure: Measure,
): PlottedResult[] {
  const logged = practice
    .filter(({ exercise }) => exercise === measure)
    .map((entry): PlottedResult => ({ ...entry, failed: false, estimate: false, mayBeBest: true }));
  const tested = seriesOf(tests, measure).map((point) => {
    const { createdAt, altitudeGroup } = point.test as TestResult;
    return { ...point, createdAt, altitudeGroup };
  });
  return [...logged, ...tested].sort(oldestFirst);
}

/** What can be charted for a component, in the manual's order, and what was done last. Both lists are newest first. */
export function chartedIn(
  component: Component,
  tests: readonly TestResult[],
  practice: readonly Practice[],
): { taken: Measure[]; latest: Measure | undefined } {
  const exercises = exercisesOf(component);
  const tested = resultsOf(tests, component);
  const lastTested = tested.latest && seriesWithPractice(tests, [], tested.latest).at(-1);
  const logged = practice.filter(({ exercise }) => exercises.includes(exercise));
  const [last] = logged;
  return {
    taken: exercises.filter(
      (one) => tested.taken.includes(one) || logged.some(({ exercise }) => exercise === one),
    ),
    latest: last && (!lastTested || oldestFirst(lastTested, last) < 0) ? last.exercise : tested.latest,
  };
}
