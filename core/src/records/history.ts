// Reading a list of tests, which is always newest first.
import type { CalendarDate } from '../dates';
import { comparable, lastComparable } from './compare';
import type { TestFacts } from './types';

/** A test dated after today cannot have been taken: its date is a slip, or the clock was wrong. */
export const isTaken = ({ date }: Pick<TestFacts, 'date'>, today: CalendarDate): boolean => date <= today;

export interface HistoryEntry<T> {
  test: T;
  /** The earlier test that it is compared with. */
  before: T | undefined;
}

/** Each test with the one before it, in one pass. */
export function historyOf<T extends TestFacts>(tests: readonly T[], today: CalendarDate): HistoryEntry<T>[] {
  let lastOnEachChart: T[] = [];
  return [...tests]
    .reverse()
    .map((test) => {
      if (!isTaken(test, today)) return { test, before: undefined };
      const before = lastComparable(test, lastOnEachChart);
      if (test.composite !== null)
        lastOnEachChart = [test, ...lastOnEachChart.filter((other) => !comparable(test, other))];
      return { test, before };
    })
    .reverse();
}

/** Whether a test can stand as the member's latest score: it has been taken, and has a score or a verdict. */
export const canBeLatest = (test: TestFacts, today: CalendarDate): boolean =>
  isTaken(test, today) && (test.composite !== null || (test.category ?? 'Pending') !== 'Pending');
