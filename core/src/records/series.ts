import { at } from '../at';
import { formatDate, type CalendarDate } from '../dates';
import { listOf, plural } from '../format';
import { EVENT_COMPONENTS, EVENTS, type Component } from '../terms';
import { canBeBest, comparable, verdictOf } from './compare';
import { predatesStandards, recordedTenths } from './facts';
import { describeChange, improvement, isEvent, scaleOf, type Measure, type Scale } from './measures';
import type { TestFacts } from './types';

export interface Point {
  date: CalendarDate;
  /** In the measure's unit. */
  value: number;
  /** The test failed, whatever this value earned. */
  failed: boolean;
  /** A prorated composite. */
  estimate: boolean;
  mayBeBest: boolean;
  test: TestFacts;
}

/** A test's point, or a result from the practice log, which belongs to no test. */
export type Plotted = Omit<Point, 'test'> & Partial<Pick<Point, 'test'>>;

function valueIn(test: TestFacts, measure: Measure): number | null {
  if (measure === 'waist') return test.waistIn;
  if (!isEvent(measure)) return recordedTenths(test, measure);
  const component = EVENT_COMPONENTS.find((name) => test[`${name}Event`] === measure);
  return component ? test[`${component}Value`] : null;
}

/** Oldest first, from tests that are newest first. A test without this measure is left out, never drawn as zero. */
export function seriesOf(tests: readonly TestFacts[], measure: Measure): Point[] {
  const isComposite = measure === 'composite';
  const points: Point[] = [];
  for (const test of tests) {
    const value = valueIn(test, measure);
    if (value === null) continue;
    const failed = verdictOf(test) === 'Unsatisfactory';
    points.push({
      date: test.date,
      value,
      failed,
      estimate: isComposite && test.prorated === true,
      // One result stands by itself in a test that was only partly taken.
      mayBeBest: !failed && (!isComposite || canBeBest(test)),
      test,
    });
  }
  return points.reverse();
}

/** The first time that the best value was reached. Undefined when every test failed. */
export function bestOf<P extends Plotted>(series: readonly P[], scale: Scale): P | undefined {
  let best: P | undefined;
  for (const point of series)
    if (point.mayBeBest && (!best || improvement(scale, best.value, point.value) > 0)) best = point;
  return best;
}

/** The results that these tests hold for a component, in the manual's order, and the one that was taken last. */
export function resultsOf(
  tests: readonly TestFacts[],
  component: Component,
): { taken: Measure[]; latest: Measure | undefined } {
  const results: readonly Measure[] = component === 'bodyComp' ? ['waist'] : EVENTS[component];
  const ages = results.map((measure) => tests.findIndex((test) => valueIn(test, measure) !== null));
  const newest = Math.min(...ages.filter((age) => age >= 0));
  return {
    taken: results.filter((_, index) => at(ages, index) >= 0),
    latest: results[ages.indexOf(newest)],
  };
}

/** The tests in sets whose points compare, each newest first, as the sets are. */
export function comparableSets<T extends TestFacts>(tests: readonly T[]): T[][] {
  const sets: T[][] = [];
  for (const test of tests) {
    const set = sets.find((members) => comparable(at(members, 0), test));
    if (set) set.push(test);
    else sets.push([test]);
  }
  return sets;
}

/** What sets such tests apart from the others. */
export function setName(test: TestFacts): string {
  const special = test.chart === 'specwar-eod';
  if (predatesStandards(test)) return `Before the 2026 test${special ? ', AFSPECWAR/EOD' : ''}`;
  return special ? 'On the AFSPECWAR/EOD chart' : 'On the standard chart';
}

export type Direction = 'failed' | 'recovered' | 'up' | 'level' | 'down';

/** How a test stands against the one before it. Passing or failing outranks the points. */
export function directionOf(before: Point, latest: Point): Direction {
  if (latest.failed) return 'failed';
  if (before.failed) return 'recovered';
  return latest.value === before.value ? 'level' : latest.value > before.value ? 'up' : 'down';
}

/** The chart in words. */
export function describeSeries(name: string, series: readonly Plotted[], measure: Measure): string {
  const scale = scaleOf(measure);
  const [first, last, best] = [at(series, 0), at(series, -1), bestOf(series, scale)];
  const on = ({ value, date, failed, estimate }: Plotted): string =>
    `${scale.format(value)}${failed ? ' (failed test)' : estimate ? ' (estimate)' : ''} on ${formatDate(date, 'long')}`;
  const trend = `${describeChange(scale, first.value, last.value)}, from ${on(first)} to ${on(last)}`;
  const tests = series.filter(({ test }) => test).length;
  const logged = series.length - tests;
  const counts = listOf([
    tests > 0 && plural(tests, 'test'),
    logged > 0 && plural(logged, 'practice result'),
  ]);
  return `${name}, ${counts}: ${trend}.${best ? ` Best: ${on(best)}.` : ''}`;
}
