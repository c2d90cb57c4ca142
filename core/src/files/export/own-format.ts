import { isCalendarDate, type CalendarDate } from '../../dates';
import type { StampedProfile } from '../../records/profile';
import { testRecordSchema } from '../../records/schema';
import type { TestRecord } from '../../records/types';
import { dateReader, monthNamed, readStamp } from '../tables/dates';
import { readCount, readNumber } from '../cells/numbers';
import { SheetError } from '../tables/problem';
import type { RowReader } from '../tables/row-reader';
import { readComponents, readFlag } from '../cells/spellings';
import type { Layout, Table } from '../tables/table';
import { squash } from '../tables/words';
import { unescapeText, writeCsv, writeExcelCsv, type Cell } from '../tables/write-csv';
import { noExemptions } from '../../terms';
import { mapSlices, type OnProgress } from '../../slices';

/** The version of both export files. */
const EXPORT_FORMAT = 1;
export const EXPORT_APP = 'pfra-calculator';

type Field = Exclude<keyof TestRecord, 'deleted' | 'status'>;
type Column = Field | 'format';

const number = readNumber;
const lower = (text: string): string => text.toLowerCase();
const same = (text: string): string => text;

/** How each column is read back, in the order in which the CSV has them. */
const READERS: Record<Field, (text: string) => unknown> = {
  date: same,
  composite: number,
  category: same,
  tag: lower,
  note: same,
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
  prorated: readFlag,
  minimumsMet: readFlag,
  tier2Flag: readFlag,
  source: lower,
  standardsVersion: same,
  id: lower,
  createdAt: readStamp,
  updatedAt: readStamp,
};
const FIELDS = Object.keys(READERS) as Field[];

export function checkFormat(format: unknown): void {
  if (Number(format) > EXPORT_FORMAT)
    throw new SheetError('This export is from a newer version of the app. Update the app to import it.');
}

export async function exportJson(
  tests: TestRecord[],
  profile: StampedProfile,
  onProgress?: OnProgress,
): Promise<string> {
  const slices = await mapSlices(
    tests,
    (slice) => slice.map((test) => JSON.stringify(test)).join(',\n'),
    onProgress,
  );
  return `{"app":"${EXPORT_APP}","format":${EXPORT_FORMAT},"profile":${JSON.stringify(profile)},"tests":[\n${slices.join(',\n')}\n]}\n`;
}

function cellOf(value: TestRecord[Field]): Cell {
  if (typeof value !== 'object' || value === null) return value;
  return Object.entries(value)
    .flatMap(([component, on]) => (on ? component : []))
    .join(' ');
}

export async function exportCsv(tests: TestRecord[], onProgress?: OnProgress): Promise<string> {
  const rowOf = (test: TestRecord): Cell[] => [...FIELDS.map((field) => cellOf(test[field])), EXPORT_FORMAT];
  const slices = await mapSlices(tests, (slice) => writeCsv(slice.map(rowOf), '\r\n'), onProgress);
  return writeExcelCsv([[...FIELDS, 'format']]) + slices.join('');
}

const COLUMNS = new Map([...FIELDS, 'format' as const].map((column) => [squash(column), column]));

export const OWN_LAYOUT: Layout<Column> = {
  keyOf: (heading) => COLUMNS.get(squash(heading)),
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
    checkFormat(row.raw('format'));
    const record = Object.fromEntries(
      FIELDS.map((field) => [
        field,
        row.read(
          field,
          field === 'date' ? dates.read : field === 'standardsVersion' ? readVersion : READERS[field],
        ),
      ]),
    );
    const none = noExemptions();
    const { strength, core, cardio } = (record.didNotFinish ?? none) as typeof none;
    return {
      ...record,
      note: unescapeText(row.raw('note')),
      exempt: record.exempt ?? none,
      didNotFinish: { strength, core, cardio },
      deleted: false,
    };
  };
}

/** Throws a SheetError that names the first field at fault. */
export function checkedRecord(candidate: unknown): TestRecord {
  const { data, error } = testRecordSchema.safeParse(candidate);
  if (data) return data;
  const [issue] = error.issues;
  throw new SheetError(`${issue?.path.join('.') || 'the test'} is not valid (${issue?.message})`);
}
