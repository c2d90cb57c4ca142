import type { Outcome } from '../../scoring/outcome';
import type { Cell } from '../tables/write-csv';

/** The columns of a result, in the command's output and in a group's export. */
export const OUTCOME_COLUMNS: (keyof Outcome)[] = [
  'whtr',
  'bodyCompPts',
  'strengthPts',
  'corePts',
  'cardioPts',
  'composite',
  'prorated',
  'minimumsMet',
  'category',
  'tier2Flag',
];

export function outcomeCells(outcome: Outcome): Cell[] {
  return OUTCOME_COLUMNS.map((column) => {
    const value = outcome[column];
    return typeof value === 'number' ? value.toFixed(column === 'whtr' ? 2 : 1) : value;
  });
}
