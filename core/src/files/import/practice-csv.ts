import type { CalendarDate } from '../../dates';
import { isLive, liveWith, type Live } from '../../records/envelope';
import { checkedEnvelope } from '../../records/kinds';
import { limitError, LIMITS } from '../../scoring/limits';
import { EXERCISES, PRACTICE } from '../../training/practice';
import { readCount, readNumber } from '../cells/numbers';
import { PRACTICE_COLUMNS } from '../export/practice-csv';
import { dateReader, readStamp } from '../tables/dates';
import type { Layout } from '../tables/header';
import type { RowReader } from '../tables/row-reader';
import type { Table } from '../tables/table';
import { squash } from '../tables/words';

type Column = (typeof PRACTICE_COLUMNS)[number];

const COLUMNS = new Map(PRACTICE_COLUMNS.map((column) => [squash(column), column]));

export const PRACTICE_LAYOUT: Layout<Column> = {
  keysOf: (headings) => headings.map((heading) => COLUMNS.get(squash(heading))),
  accepts: (keys) => PRACTICE_COLUMNS.every((column) => keys.includes(column)),
};

/** Reads a row of our own practice file. A row that gives null has said why. */
export function practiceRowReader(
  table: Table<Column>,
  today: CalendarDate,
): (row: RowReader<Column>) => Live | null {
  const dates = dateReader(table, 'date', today);
  return (row) => {
    const blank = PRACTICE_COLUMNS.find((column) => !row.has(column));
    if (blank) return row.report(blank, 'it is blank. To add an entry, log it in the app');
    const exercise = EXERCISES.find((name) => name === row.text('exercise').toLowerCase());
    if (!exercise) return row.report('exercise', `it must be one of ${EXERCISES.join(', ')}`);
    const value = row.read('value', exercise === 'waist' ? readNumber : readCount);
    const error = value === null ? null : limitError(LIMITS[exercise], value);
    if (error) return row.report('value', error);
    const result = {
      exercise,
      value,
      date: row.read('date', dates.read),
      altitudeGroup: row.read('altitudeGroup', readNumber),
      createdAt: row.read('createdAt', readStamp),
    };
    const updatedAt = row.read('updatedAt', readStamp);
    if (updatedAt === null || row.problems.length > 0) return null;
    const address = { kind: PRACTICE.name, id: row.text('id') };
    const record = checkedEnvelope(liveWith(address, { result: { value: result, updatedAt } }));
    return isLive(record) ? record : row.report(null, 'its id or its altitude group is not valid');
  };
}
