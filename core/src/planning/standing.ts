import type { CalendarDate } from '../dates';
import { canBeBest, changeIn, comparable, lastComparable } from '../records/compare';
import { newestFirst } from '../records/flat-test';
import { isTaken } from '../records/history';
import type { SavedTest, TestFacts } from '../records/types';

/** A test beside the member's others. */
export interface Standing {
  /** The test before it. */
  before?: SavedTest;
  /** The best of the others, where this test beats it. */
  beaten?: SavedTest;
}

/** `saved` is newest first. `self` is the test's own record, if it has one, which is not compared with. */
export function standingOf(
  test: TestFacts,
  saved: readonly SavedTest[],
  today: CalendarDate,
  self?: SavedTest,
): Standing {
  const others = saved.filter((other) => other.id !== self?.id && isTaken(other, today));
  const placed = self && { ...self, date: test.date };
  const earlier = others.filter((other) =>
    placed ? newestFirst(placed, other) < 0 : other.date <= test.date,
  );
  const best = others
    .filter((other) => canBeBest(other) && comparable(test, other))
    .reduce<SavedTest | undefined>(
      (top, other) => (top && (changeIn('composite', other, top) ?? 0) <= 0 ? top : other),
      undefined,
    );
  const beats = best && canBeBest(test) && (changeIn('composite', test, best) ?? 0) > 0;
  return { before: lastComparable(test, earlier), beaten: beats ? best : undefined };
}
