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

/** `toFixed` is slow, and there are only a thousand scores. */
function fixedTo(digits: number): (value: number) => string {
  const known = new Map<number, string>();
  return (value) => known.get(value) ?? (known.set(value, value.toFixed(digits)).get(value) as string);
}
const [asScore, asRatio] = [fixedTo(1), fixedTo(2)];

export function outcomeCells(outcome: Outcome): Cell[] {
  return OUTCOME_COLUMNS.map((column) => {
    const value = outcome[column];
    return typeof value === 'number' ? (column === 'whtr' ? asRatio : asScore)(value) : value;
  });
}
