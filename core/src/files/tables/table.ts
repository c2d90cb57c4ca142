import { formatCount } from '../../format';
import { columnsOf, type Column } from './columns';
import { waysToSplit } from './delimited';
import {
  assumeHeader,
  findHeader,
  inferHeader,
  knownIn,
  type ColumnChoices,
  type Header,
  type Layout,
} from './header';
import { describePlace, SheetError } from './problem';
import type { Line, Sheet, Source } from './source';

export interface Table<K extends string> {
  sheet: Sheet;
  /** How many cells the header has. */
  width: number;
  columns: Column<K>[];
  byKey: Map<K, Column<K>[]>;
  /** The rows under the header, without the empty ones. */
  lines(): Iterable<Line>;
}

/** What someone said of a file, where the reader's own guess was wrong. */
export interface Choices<K> {
  columns?: ColumnChoices<K>;
  /** Whether to read a sheet, by name. */
  sheets?: ReadonlyMap<string, boolean>;
}

/** How a file was understood. */
export interface Reading<K extends string> {
  tables: Table<K>[];
  /** Those of every table, each name once. */
  columns: Column<K>[];
  /** A workbook's sheets that have something in them. Only a `usable` one can be read. */
  sheets: { name: string; read: boolean; usable: boolean; hidden: boolean }[];
  /** False where no header was found. The tables then only serve to ask what the columns hold. */
  understood: boolean;
}

function* bodyOf<K extends string>(
  { sheet, lines: [first, last], headings }: Header<K>,
  layout: Layout<K>,
): Generator<Line> {
  const header: string[][] = [];
  const words = new Set(headings.filter(Boolean));
  for (const row of sheet.lines()) {
    const { line, cells, spans } = row;
    if (line < first) continue;
    const place = (): string => describePlace({ line, sheet: sheet.name });
    if (row.broken)
      throw new SheetError(
        `${place()}: a quotation mark is not closed, so the rows after it cannot be told apart.`,
      );
    if (line <= last) {
      header.push(cells);
      continue;
    }
    // Lists that were joined, or printed, repeat their header.
    if (header.some((own) => cells.every((cell, index) => cell === (own[index] ?? '')))) continue;
    if (
      words.has(cells[0] ?? '') &&
      cells.filter((cell) => words.has(cell)).length > Math.max(1, words.size / 2)
    )
      throw new SheetError(
        `${place()} is a second header, with other columns. Give each list its own sheet or file.`,
      );
    for (const [from, to] of spans ?? []) {
      const text = cells[from] ?? '';
      if (layout.spreads?.(text)) for (let index = from; index <= to; index += 1) cells[index] = text;
    }
    yield row;
  }
}

function tableOf<K extends string>(
  header: Header<K>,
  layout: Layout<K>,
  choices: ColumnChoices<K>,
): Table<K> {
  const lines = (): Iterable<Line> => bodyOf(header, layout);
  const columns = columnsOf(header, layout, choices, lines);
  const byKey = new Map<K, Column<K>[]>();
  for (const column of columns)
    if (column.key !== null && column.doubt === null)
      byKey.set(column.key, [...(byKey.get(column.key) ?? []), column]);
  return { sheet: header.sheet, width: header.headings.length, columns, byKey, lines };
}

const bestOf = <K extends string>(
  headers: (Header<K> | undefined)[],
  worth: (header: Header<K>) => number,
): Header<K>[] =>
  headers
    .filter((header) => header !== undefined)
    .sort((a, b) => worth(b) - worth(a))
    .slice(0, 1);

/** Finds each sheet's header, under any title and with any separator, and tells what its columns hold. */
export function readTables<K extends string>(
  source: Source,
  layout: Layout<K>,
  choices: Choices<K> = {},
): Reading<K> {
  const chosen = choices.columns ?? new Map<string, K | null>();
  const isBook = Array.isArray(source);
  const sheets = isBook ? source : waysToSplit(source);
  const known = (header: Header<K>): number => knownIn(header).length;
  const each = (find: typeof findHeader): Header<K>[] =>
    sheets.flatMap((sheet) => find(sheet, layout, chosen) ?? []);

  let found = each(findHeader);
  if (found.length === 0) found = each(inferHeader).slice(0, isBook ? undefined : 1);
  const understood = found.length > 0;
  if (!understood) found = bestOf(each(assumeHeader), ({ headings }) => headings.length);

  const [best] = bestOf(found, known);
  const isList = (header: Header<K>): boolean =>
    header === best || (isBook && (layout.isList?.(knownIn(header), knownIn(best)) ?? true));
  const read = found.filter((header) => choices.sheets?.get(header.sheet.name ?? '') ?? isList(header));
  const tables = read.map((header) => tableOf(header, layout, chosen));

  const columns = new Map<string, Column<K>>();
  for (const column of tables.flatMap((table) => table.columns))
    if (!columns.has(column.name) || column.doubt) columns.set(column.name, column);
  const hasLines = (sheet: Sheet): boolean => !sheet.lines()[Symbol.iterator]().next().done;
  return {
    tables,
    understood,
    columns: [...columns.values()],
    sheets: (isBook ? sheets.filter((sheet) => sheet.hidden || hasLines(sheet)) : []).map((sheet) => ({
      name: sheet.name ?? '',
      hidden: sheet.hidden ?? false,
      usable: found.some((header) => header.sheet === sheet),
      read: read.some((header) => header.sheet === sheet),
    })),
  };
}

/** Reads every table's rows. `readerFor` is called once a table, and its null skips a row. It throws on passing the limit. */
export function* mapRows<K extends string, T>(
  tables: Table<K>[],
  limit: { rows: number; of: string },
  readerFor: (table: Table<K>) => (line: Line) => T | null,
): Generator<T> {
  let count = 0;
  for (const table of tables) {
    const read = readerFor(table);
    for (const line of table.lines()) {
      if ((count += 1) > limit.rows)
        throw new SheetError(
          `There are more than ${formatCount(limit.rows)} ${limit.of}, which is the limit. Split the file.`,
        );
      const row = read(line);
      if (row !== null) yield row;
    }
  }
}

/** Whether rows may be read: there is a header, and no column is in doubt. */
export const isSettled = ({ understood, columns }: Reading<string>): boolean =>
  understood && columns.every(({ doubt }) => doubt === null);
