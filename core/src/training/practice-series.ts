// The practice log on the charts of Progress.
import type { CalendarDate } from '../dates';
import { isTaken } from '../records/history';
import type { Measure } from '../records/measures';
import { resultsOf, seriesOf, type Plotted, type Point } from '../records/series';
import type { TestFacts } from '../records/types';
import type { AltitudeGroup, Component } from '../terms';
import { exercisesOf } from './log';
import type { Practice } from './practice';

export type PlottedResult = Plotted & { altitudeGroup: AltitudeGroup | null };

const compare = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);

export const takenNewestFirst = (practice: readonly Practice[], today: CalendarDate): Practice[] =>
  practice
    .filter((entry) => isTaken(entry, today))
    .sort((a, b) => compare(b.date, a.date) || compare(b.createdAt, a.createdAt));

/** The tests' points with the practice of the same measure, oldest first. On one day, practice comes before a test. */
export function withPractice(
  series: readonly Point[],
  newestFirst: readonly Practice[],
  measure: Measure,
): PlottedResult[] {
  const logged = newestFirst
    .filter(({ exercise }) => exercise === measure)
    .map(({ date, value, altitudeGroup }): PlottedResult => ({
      date,
      value,
      altitudeGroup,
      failed: false,
      estimate: false,
      mayBeBest: true,
    }))
    .reverse();
  const tested = series.map((point) => ({ ...point, altitudeGroup: point.test.altitudeGroup }));
  return [...logged, ...tested].sort((a, b) => compare(a.date, b.date));
}

/** What can be charted for a component, in the manual's order, and what was done last. Both lists are newest first. */
export function chartedIn(
  component: Component,
  tests: readonly TestFacts[],
  practice: readonly Practice[],
): { taken: Measure[]; latest: Measure | undefined } {
  const exercises = exercisesOf(component);
  const tested = resultsOf(tests, component);
  const testedOn = (tested.latest && seriesOf(tests, tested.latest).at(-1)?.date) ?? '';
  const logged = practice.filter(({ exercise }) => exercises.includes(exercise));
  const [last] = logged;
  return {
    taken: exercises.filter(
      (one) => tested.taken.includes(one) || logged.some(({ exercise }) => exercise === one),
    ),
    latest: last && last.date > testedOn ? last.exercise : tested.latest,
  };
}
