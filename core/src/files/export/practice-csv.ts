import type { Live } from '../../records/envelope';
import { isValid } from '../../records/kind';
import { PRACTICE, type PracticeResult } from '../../training/practice';
import { writeExcelCsv } from '../tables/write-csv';

export const PRACTICE_COLUMNS = [
  'date',
  'exercise',
  'value',
  'altitudeGroup',
  'id',
  'createdAt',
  'updatedAt',
] as const;

/** The practice log, newest first. Times are seconds, as in the tests' file. */
export function exportPracticeCsv(records: Live[]): string {
  const entries = records
    .filter((record) => record.kind === PRACTICE.name && isValid(PRACTICE, record))
    .map(({ id, fields: { result } }) => ({
      ...(result?.value as PracticeResult),
      id,
      updatedAt: result?.updatedAt ?? '',
    }))
    .sort((a, b) => (a.date + a.createdAt < b.date + b.createdAt ? 1 : -1));
  return writeExcelCsv([
    [...PRACTICE_COLUMNS],
    ...entries.map((entry) => PRACTICE_COLUMNS.map((column) => entry[column])),
  ]);
}
