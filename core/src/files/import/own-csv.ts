import { isCalendarDate, type CalendarDate } from '../../dates';
import { COMPONENTS, noExemptions } from '../../terms';
import { readCount, readNumber } from '../cells/numbers';
import { readComponents, readTick } from '../cells/words';
import { STAMP_COLUMNS } from '../export/filed-test';
import { CSV_COLUMNS, EXPORT_FORMAT, TEST_FIELDS } from '../export/own-format';
import { dateReader, monthNamed, readStamp } from '../tables/dates';
import { SheetError } from '../tables/problem';
import type { RowReader } from '../tables/row-reader';
import type { Layout } from '../tables/header';
import type { Table } from '../tables/table';
import { squash } from '../tables/words';
import { unescapeText } from '../tables/write-csv';

type Column = (typeof CSV_COLUMNS)[number];

const number = readNumber;
const lower = (text: string): string => text.toLowerCase();
const same = (text: string): string => text;

const VALUE_FIELDS = TEST_FIELDS.filter((field) => field !== 'note');

/** How each column is read back. */
const READERS: Record<(typeof VALUE_FIELDS)[number], (text: string) => unknown> = {
  date: same,
  composite: number,
  category: same,
  tag: lower,
  sex: lower,
  ageAtTest: number,
  ageBand: same,
  chart: lower,
  altitudeGroup: number,
  heightIn: number,
  waistIn: number,
  whtr: number,
  riskLevel: same,
  bodyFatPct: number,
  bodyCompPts: number,
  strengthEvent: lower,
  strengthValue: number,
  strengthPts: number,
  coreEvent: lower,
  coreValue: number,
  corePts: number,
  cardioEvent: lower,
  cardioValue: readCount,
  cardioPts: number,
  exempt: readComponents,
  didNotFinish: readComponents,
  prorated: readTick,
  minimumsMet: readTick,
  tier2Flag: readTick,
  source: lower,
  standardsVersion: same,
  id: lower,
  createdAt: readStamp,
  updatedAt: readStamp,
};

export function checkFormat(format: unknown, newest = EXPORT_FORMAT): void {
  if (Number(format) > newest)
    throw new SheetError('This export is from a newer version of the app. Update the app to import it.');
}

const COLUMNS = new Map(CSV_COLUMNS.map((column) => [squash(column), column]));

export const OWN_LAYOUT: Layout<Column> = {
  keysOf: (headings) => headings.map((heading) => COLUMNS.get(squash(heading))),
  accepts: (keys) => keys.includes('id') && keys.includes('updatedAt') && keys.includes('source'),
};

export function ownRowReader(table: Table<Column>, today: CalendarDate): (row: RowReader<Column>) => unknown {
  const dates = dateReader(table, 'date', today);
  const versions = dateReader(table, 'standardsVersion', today);
  /** Excel takes a version such as 2026-03 for a date, and saves it as Mar-26 or 3/1/2026. */
  function readVersion(text: string): string {
    const [, month = '', year] = /^([a-z]{3})-(\d\d)$/i.exec(text) ?? [];
    if (year) return `20${year}-${String(monthNamed(month)).padStart(2, '0')}`;
    return isCalendarDate(text) || /^\d+([/.])\d+\1\d+$/.test(text)
      ? ([versions.read(text), versions.otherReading(text)]
          .find((date) => date?.endsWith('-01'))
          ?.slice(0, 7) ?? text)
      : text;
  }
  return (row) => {
    checkFormat(row.text('format'));
    const record = Object.fromEntries(
      VALUE_FIELDS.map((field) => [
        field,
        row.read(
          field,
          field === 'date' ? dates.read : field === 'standardsVersion' ? readVersion : READERS[field],
        ),
      ]),
    );
    const none = noExemptions();
    const { strength, core, cardio } = (record.didNotFinish ?? none) as typeof none;
    const status = COMPONENTS.map((component) => [component, row.read(`${component}Status`, lower)]);
    const stamps = STAMP_COLUMNS.map((column) => [column, row.read(column, readStamp)]);
    return {
      ...record,
      ...(status.some(([, word]) => word !== null) && { status: Object.fromEntries(status) }),
      ...Object.fromEntries(stamps.filter(([, stamp]) => stamp !== null)),
      note: unescapeText(row.words('note')),
      exempt: record.exempt ?? none,
      didNotFinish: { strength, core, cardio },
      deleted: false,
    };
  };
}
