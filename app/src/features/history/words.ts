import { formatDate } from '@pfra/core/dates';
import { listOf } from '@pfra/core/format';
import type { SavedTest } from '@pfra/core/records/types';

export const scoreText = ({ composite }: SavedTest): string => composite?.toFixed(1) ?? '–';

const nameOf = (test: SavedTest): string =>
  `${test.composite === null ? 'the test' : scoreText(test)} of ${formatDate(test.date)}`;

const MOST_NAMED = 3;

/** "Test deleted: 85.5 of 6 Jan 2027". */
export function deletedMessage(tests: SavedTest[]): string {
  const more = tests.length - MOST_NAMED;
  const names = listOf([...tests.slice(-MOST_NAMED).map(nameOf), more > 0 && `${more} more`]);
  return `${tests.length === 1 ? 'Test' : `${tests.length} tests`} deleted: ${names}`;
}
