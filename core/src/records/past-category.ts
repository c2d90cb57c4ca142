// The category of a test that was scored elsewhere is given, not worked out, but it must agree with the score.
import { formatTenths } from '../format';
import { categoryFor } from '../scoring/score';
import { editionOn } from '../standards/editions';
import type { Category } from '../terms';
import { toTenths } from './facts';
import type { TestFacts } from './types';

export type PastScore = Pick<TestFacts, 'date' | 'composite' | 'category'>;

const BEST_FIRST: Category[] = ['Excellent', 'Satisfactory', 'Unsatisfactory'];

/**
 * The category that the score earns, then those below it: a test with the walk is never Excellent (3.7.3), and
 * a missed minimum fails any score (3.6.1).
 */
export function allowedCategories({ date, composite }: PastScore): Category[] {
  if (composite === null) return BEST_FIRST;
  return BEST_FIRST.slice(BEST_FIRST.indexOf(categoryFor(toTenths(composite), editionOn(date))));
}

const rankOf = (test: PastScore): number =>
  test.category === null || test.category === 'Pending' ? 0 : allowedCategories(test).indexOf(test.category);

const scoreOf = ({ composite }: PastScore): string => `A score of ${formatTenths(toTenths(composite ?? 0))}`;

/** Why the score rules the category out, or null. */
export const categoryError = (test: PastScore): string | null =>
  rankOf(test) < 0 ? `${scoreOf(test)} cannot be ${test.category}` : null;

/** What it takes for the category to be lower than the score earns, or null if it is not. */
export function categoryCaveat(test: PastScore): string | null {
  if (test.composite === null || rankOf(test) <= 0) return null;
  return test.category === 'Satisfactory'
    ? `${scoreOf(test)} is usually Excellent. With the walk it is Satisfactory.`
    : `${scoreOf(test)} is Unsatisfactory only if a minimum was missed or an event was not finished.`;
}
