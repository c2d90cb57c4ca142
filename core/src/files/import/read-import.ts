import type { CalendarDate } from '../../dates';
import { formatCount } from '../../format';
import { fieldsSchema, isLive, keyOf, liveWith, type Live } from '../../records/envelope';
import { singleOf } from '../../records/kind';
import { checkedEnvelope } from '../../records/kinds';
import { PROFILE } from '../../records/profile';
import { parseStamp } from '../../records/stamp';
import { MAX_TESTS } from '../../records/types';
import { describeProblem, SheetError } from '../tables/problem';
import { RowReader } from '../tables/row-reader';
import type { Source } from '../tables/source';
import { readTable, type Layout, type Table } from '../tables/table';
import { EARLIER_FIELDS, EARLIER_LAYOUT, earlierRowReader } from './earlier-app';
import { filedTestSchema, unfiled, type FiledTest } from '../export/filed-test';
import { EXPORT_APP } from '../export/own-format';
import { checkFormat, OWN_LAYOUT, ownRowReader } from './own-csv';
import { LOG_LAYOUT, logRowReader } from './own-log';
import { mapSlices, type OnProgress } from '../../slices';

export const MAX_IMPORT_MEGABYTES = 30;

export interface Import {
  tests: FiledTest[];
  /** The profile, groups, and whatever a later version added. */
  others: Live[];
  /** One message for each fault. A row with a fault is left out whole. */
  problems: string[];
  /** Headings that were not read. */
  ignored: string[];
}

/** A test, or the messages that say why not. */
type Outcome = FiledTest | string[];

function checked(candidate: unknown, place: string): Outcome {
  const { data, error } = filedTestSchema.safeParse(candidate);
  const [issue] = error?.issues ?? [];
  return data ?? [`${place}: ${issue?.path.join('.') || 'the test'} is not valid (${issue?.message})`];
}

async function gather<T>(
  items: T[],
  read: (item: T, index: number) => Outcome,
  onProgress?: OnProgress,
): Promise<Import> {
  if (items.length > MAX_TESTS)
    throw new SheetError(
      `There are more than ${formatCount(MAX_TESTS)} tests, which is the limit. Split the file.`,
    );
  const outcomes = (
    await mapSlices(items, (slice, from) => slice.map((item, index) => read(item, from + index)), onProgress)
  ).flat();
  return {
    tests: outcomes.filter((outcome): outcome is FiledTest => !Array.isArray(outcome)),
    problems: outcomes.filter((outcome) => Array.isArray(outcome)).flat(),
    others: [],
    ignored: [],
  };
}

async function readRows<K extends string>(
  source: Source,
  layout: Layout<K>,
  readerFor: (table: Table<K>, today: CalendarDate) => (row: RowReader<K>) => unknown,
  { today, onProgress }: ImportOptions,
): Promise<Import | null> {
  const table = readTable(source, layout, { rows: MAX_TESTS, of: 'tests' });
  if (!table) return null;
  const read = readerFor(table, today);
  const result = await gather(
    table.rows,
    (line) => {
      const row = new RowReader(table, line);
      const candidate = read(row);
      return row.problems.length > 0
        ? row.problems.map(describeProblem)
        : checked(candidate, `Line ${line.line}`);
    },
    onProgress,
  );
  return { ...result, ignored: table.ignored };
}

const NOT_OURS = 'This JSON is not an export of this app or of an earlier one that it knows.';

async function readJson(text: string, options: ImportOptions): Promise<Import> {
  let json: unknown;
  try {
    json = JSON.parse(text, (key, value: unknown) =>
      key.endsWith('edAt') && typeof value === 'string' ? (parseStamp(value) ?? value) : value,
    );
  } catch {
    throw new SheetError('The JSON is damaged or cut short. Export it again.');
  }
  if (Array.isArray(json)) {
    const rows = json.map((test) => EARLIER_FIELDS.map((field) => String(Object(test)[field] ?? '')));
    if (rows.length > 0 && rows.every((cells) => cells[0] === '')) throw new SheetError(NOT_OURS);
    return (await readRows(
      [[EARLIER_FIELDS.map((field) => `_${field}`), ...rows]],
      EARLIER_LAYOUT,
      earlierRowReader,
      options,
    )) as Import;
  }
  const { app, format, tests, profile = {}, records = [] } = Object(json) as Record<string, unknown>;
  if (app !== EXPORT_APP) throw new SheetError(NOT_OURS);
  checkFormat(format);
  if (!Array.isArray(tests) || !Array.isArray(records)) throw new SheetError(NOT_OURS);
  const result = await gather(tests, (test, index) => checked(test, `Test ${index + 1}`), options.onProgress);
  const keep = (candidate: unknown, name: string): void => {
    const record = checkedEnvelope(candidate);
    if (isLive(record)) result.others.push(record);
    else result.problems.push(`${name} is not valid, and is left out.`);
  };
  const fields = fieldsSchema.safeParse(profile ?? {}).data;
  if (!fields || Object.keys(fields).length > 0)
    keep(fields && liveWith(singleOf(PROFILE), fields), 'The profile');
  records.forEach((record, index) => keep(record, `Record ${index + 1}`));
  return result;
}

/** Everything that was read. A test that is also among the others is there in full. */
export function recordsIn({ tests, others }: Pick<Import, 'tests' | 'others'>): Live[] {
  const inFull = new Set(others.map(keyOf));
  return [...tests.map(unfiled).filter((test) => !inFull.has(keyOf(test))), ...others];
}

export interface ImportOptions {
  today: CalendarDate;
  onProgress?: OnProgress;
}

/** Reads our own exports, an earlier app's, or a member's spreadsheet. Throws a SheetError for anything else. */
export async function readImport(source: Source, options: ImportOptions): Promise<Import> {
  if (typeof source === 'string' && /^\s*(\{|\[\s*[{\]])/.test(source))
    return readJson(source.trim(), options);
  const own = await readRows(source, OWN_LAYOUT, ownRowReader, options);
  const earlier = own ?? (await readRows(source, EARLIER_LAYOUT, earlierRowReader, options));
  // The earlier app's other columns repeat the ones that were read.
  const result = earlier
    ? { ...earlier, ignored: [] }
    : await readRows(source, LOG_LAYOUT, logRowReader, options);
  if (!result)
    throw new SheetError(
      'No header row was found. A spreadsheet needs a first row that names at least a Date and a Score column.',
    );
  return result;
}
