import { categoryFor } from '../scoring/score';
import { editionOn } from '../standards/editions';
import type { Category } from '../terms';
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

/** The category given or, for a past test that has only its score, the one that the score earns. */
export function verdictOf(test: TestFacts): Category {
  const tenths = recordedTenths(test, 'composite');
  return test.category ?? (tenths === null ? 'Pending' : categoryFor(tenths, editionOn(test.date)));
}

/** A failed or unfinished test is never a best, whatever its points. */
export const canBeBest = (test: TestFacts): boolean =>
  test.composite !== null && !['Unsatisfactory', 'Pending'].includes(verdictOf(test));
