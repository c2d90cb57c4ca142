import { predatesStandards, recordedTenths } from './facts';
import type { TestFacts } from './types';

/** Whether two tests' points come from the same kind of chart, so that a difference between them means something. */
export const comparable = (a: TestFacts, b: TestFacts): boolean =>
  predatesStandards(a) === predatesStandards(b) &&
  (a.chart === 'specwar-eod') === (b.chart === 'specwar-eod');

/** The test to compare with: the first of `earlier`, which is newest first, that has a composite on such a chart. */
export const lastComparable = <T extends TestFacts>(test: TestFacts, earlier: readonly T[]): T | undefined =>
  earlier.find((other) => other.composite !== null && comparable(test, other));

/** In tenths. Null unless both tests have these points. */
export function changeIn(
  part: Parameters<typeof recordedTenths>[1],
  test: TestFacts,
  before: TestFacts,
): number | null {
  const [now, then] = [recordedTenths(test, part), recordedTenths(before, part)];
  return now === null || then === null ? null : now - then;
}

/** A failed or unfinished test is never a best, whatever its points. */
export const canBeBest = ({ category, composite }: TestFacts): boolean =>
  composite !== null && category !== 'Unsatisfactory' && category !== 'Pending';
