import type { CalendarDate } from '../../dates';
import { fieldsSchema, isLive, keyOf, liveWith, type Live } from '../../records/envelope';
import { singleOf } from '../../records/kind';
import { checkedEnvelope } from '../../records/kinds';
import { sameContent } from '../../records/merge';
import { PROFILE } from '../../records/profile';
import { parseStamp } from '../../records/stamp';
import { MAX_TESTS } from '../../records/types';
import { mapSlices, type OnProgress } from '../../slices';
import type { Key } from '../columns/meanings';
import { filedTestSchema, unfiled, type FiledTest } from '../export/filed-test';
import { EXPORT_APP, PARCEL_APP, ROSTER_FORMAT } from '../export/own-format';
import { describePlace, describeProblem, SheetError } from '../tables/problem';
import { RowReader } from '../tables/row-reader';
import { piecesOf, type Limits, type Source } from '../tables/source';
import { isSettled, mapRows, readTables, type Choices, type Reading, type Table } from '../tables/table';
import { EARLIER_FIELDS, EARLIER_LAYOUT, earlierRowReader } from './earlier-app';
import { checkFormat, OWN_LAYOUT, ownRowReader } from './own-csv';
import { LOG_LAYOUT, logRowReader, type Denial } from './own-log';
import { PRACTICE_LAYOUT, practiceRowReader } from './practice-csv';

/** Ten times the largest account, so that our own export always imports. Other files stop at MAX_TESTS. */
export const IMPORT_LIMITS: Limits = { megabytes: 150, rows: 10 * MAX_TESTS };

export const NO_LOG_HEADER =
  'No header row was found. A spreadsheet needs a first row that names at least a Date and a Score column.';

export interface Import {
  /** Whether it is this app's export, whose ids and stamps can be trusted. */
  own: boolean;
  tests: FiledTest[];
  /** The profile, training, groups, and whatever a later version added. */
  others: Live[];
  /** Why each row that is left out is. */
  leftOut: string[];
  /** Cells that could not be read, in tests that are kept. */
  problems: string[];
  /** How a member's own spreadsheet was understood. It gives no tests until that `isSettled`. */
  reading?: Reading<Key>;
  /** By a test's id. */
  denials?: Map<string, Denial>;
}

export interface ImportOptions {
  today: CalendarDate;
  choices?: Choices<Key>;
  onProgress?: OnProgress;
}

const nothing = (own: boolean): Import => ({ own, tests: [], others: [], leftOut: [], problems: [] });

/** Returns the function that adds a test to what was found, or says why not. */
function adderTo(found: Import): (candidate: unknown, place: string) => void {
  const byId = new Map<string, FiledTest>();
  return (candidate, place) => {
    const { data, error } = filedTestSchema.safeParse(candidate);
    const field = error?.issues[0]?.path.join('.') || 'content';
    const first = data && byId.get(data.id);
    const byHand = 'To add a test by hand, use Past test, or a sheet with only your own columns';
    if (!data)
      found.leftOut.push(
        field === 'id'
          ? `${place}: it has no valid id. ${byHand}`
          : `${place}: its ${field} is missing or not valid`,
      );
    else if (first && found.own && !sameContent(first, data))
      found.leftOut.push(`${place}: it has the id of another test. ${byHand}`);
    else {
      found.tests.push(data);
      byId.set(data.id, data);
    }
  };
}

/** In an app's export, a bad cell is damage, and costs its row. In a person's spreadsheet it costs only itself. */
async function readRows<K extends string>(
  { tables }: Reading<K>,
  readerFor: (table: Table<K>, today: CalendarDate) => (row: RowReader<K>) => unknown,
  kind: 'own' | 'practice' | 'earlier' | 'log',
  { today, onProgress }: ImportOptions,
): Promise<Import> {
  const found = nothing(kind === 'own' || kind === 'practice');
  const add = kind === 'practice' ? (entry: unknown) => found.others.push(entry as Live) : adderTo(found);
  const rows = mapRows(tables, { rows: found.own ? IMPORT_LIMITS.rows : MAX_TESTS, of: 'tests' }, (table) => {
    const read = readerFor(table, today);
    return (line) => (): void => {
      const row = new RowReader(table, line);
      const candidate = read(row);
      const problems = row.problems.map(describeProblem);
      if (candidate === null || (kind !== 'log' && problems.length > 0))
        return void found.leftOut.push(...problems);
      found.problems.push(...problems);
      add(candidate, describePlace({ line: line.line, sheet: table.sheet.name }));
    };
  });
  await mapSlices([...rows], (slice) => slice.forEach((read) => read()), onProgress);
  return found;
}

const NOT_OURS = 'This JSON is not an export of this app or of an earlier one that it knows.';

/** The earlier app's store is its CSV's rows as objects. */
function readEarlierStore(tests: unknown[], options: ImportOptions): Promise<Import> {
  const rows = tests.map((test) => EARLIER_FIELDS.map((field) => String(Object(test)[field] ?? '')));
  if (rows.length > 0 && rows.every((cells) => cells[0] === '')) throw new SheetError(NOT_OURS);
  const lines = [EARLIER_FIELDS.map((field) => `_${field}`), ...rows].map((cells, index) => ({
    line: index + 1,
    cells,
  }));
  return readRows(readTables([{ lines: () => lines }], EARLIER_LAYOUT), earlierRowReader, 'earlier', options);
}

async function readJson(text: string, options: ImportOptions): Promise<Import> {
  let json: unknown;
  try {
    json = JSON.parse(text, (key, value: unknown) =>
      key.endsWith('edAt') && typeof value === 'string' ? (parseStamp(value) ?? value) : value,
    );
  } catch {
    throw new SheetError('The JSON is damaged or cut short. Export it again.');
  }
  if (Array.isArray(json)) return readEarlierStore(json, options);
  const { app, format, tests, profile = {}, records = [] } = Object(json) as Record<string, unknown>;
  if (app === PARCEL_APP)
    throw new SheetError(
      'This is a group test from another phone. To take it in, use Receive in Group tests.',
    );
  if (app !== EXPORT_APP) throw new SheetError(NOT_OURS);
  checkFormat(format, ROSTER_FORMAT);
  if (!Array.isArray(tests) || !Array.isArray(records)) throw new SheetError(NOT_OURS);
  const found = nothing(true);
  const add = adderTo(found);
  await mapSlices(
    tests,
    (slice, from) => slice.forEach((test, index) => add(test, `Test ${from + index + 1}`)),
    options.onProgress,
  );
  const keep = (candidate: unknown, name: string): void => {
    const record = checkedEnvelope(candidate);
    if (isLive(record)) found.others.push(record);
    else found.leftOut.push(`${name} is not valid.`);
  };
  const fields = fieldsSchema.safeParse(profile ?? {}).data;
  if (!fields || Object.keys(fields).length > 0)
    keep(fields && liveWith(singleOf(PROFILE), fields), 'The profile');
  records.forEach((record, index) => keep(record, `Record ${index + 1}`));
  return found;
}

/** Everything that was read. A test that is also among the others is there in full. */
export function recordsIn({ tests, others }: Pick<Import, 'tests' | 'others'>): Live[] {
  const inFull = new Set(others.map(keyOf));
  return [...tests.map(unfiled).filter((test) => !inFull.has(keyOf(test))), ...others];
}

/** Reads our own exports, an earlier app's, or a member's spreadsheet. Throws a SheetError when it cannot. */
export async function readImport(source: Source, options: ImportOptions): Promise<Import> {
  if (!Array.isArray(source)) {
    const [start = ''] = piecesOf(source);
    if (/^\s*(\{|\[\s*[{\]])/.test(start)) return readJson([...piecesOf(source)].join('').trim(), options);
  }
  const own = readTables(source, OWN_LAYOUT);
  if (own.understood) return readRows(own, ownRowReader, 'own', options);
  const practice = readTables(source, PRACTICE_LAYOUT);
  if (practice.understood) return readRows(practice, practiceRowReader, 'practice', options);
  const earlier = readTables(source, EARLIER_LAYOUT);
  if (earlier.understood) return readRows(earlier, earlierRowReader, 'earlier', options);
  const reading = readTables(source, LOG_LAYOUT, options.choices);
  if (reading.columns.length < 2) throw new SheetError(NO_LOG_HEADER);
  const denials = new Map<string, Denial>();
  const found = isSettled(reading)
    ? await readRows(reading, (table, today) => logRowReader(table, today, denials), 'log', options)
    : nothing(false);
  return { ...found, reading, denials };
}
