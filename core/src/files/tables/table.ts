import Papa from 'papaparse';
import { formatCount } from '../../format';
import { quoted, SheetError } from './problem';
import type { Source } from './source';

export interface Line {
  line: number;
  cells: string[];
}

/** How one kind of file names its columns. */
export interface Layout<K extends string> {
  keyOf(heading: string): K | undefined;
  /** Whether a row with these columns is this kind's header. */
  accepts(keys: K[]): boolean;
}

export interface Table<K extends string> {
  columns: Partial<Record<K, { index: number; heading: string }>>;
  /** Headings that mean nothing here. */
  ignored: string[];
  width: number;
  /** The rows under the header, without the empty ones. */
  rows: Line[];
}

const SEPARATORS = [',', ';', '\t', '|'];
/** How far down a header is looked for. */
const HEADER_WITHIN = 30;

/** Nothing, or the fence round a table that was copied from a chat. */
const isEmpty = (cells: string[]): boolean => cells.every((cell) => /^\s*(```\w*\s*)?$/.test(cell));

/** A second header row, which gives the units. */
const isUnits = (cells: string[]): boolean =>
  cells.every((cell) => /^\s*(\(.*\)|\[.*\]|-+|in|inches|reps|years|mm:ss)?\s*$/i.test(cell));

/** Visits each row that is not empty until `visit` returns false. */
type Scan = (visit: (row: Line, badQuote: boolean) => boolean) => void;

function scansOf(source: Source): Scan[] {
  if (typeof source !== 'string') {
    return source.map(
      (sheet) => (visit) =>
        void sheet.every((cells, index) => isEmpty(cells) || visit({ line: index + 1, cells }, false)),
    );
  }
  const text = source.replace(/\r\n?/g, '\n');
  const hasQuotes = text.includes('"');
  return SEPARATORS.map((delimiter) => (visit) => {
    let line = 1;
    Papa.parse<string[]>(text, {
      delimiter,
      newline: '\n',
      fastMode: false,
      step({ data: cells, errors }, parser) {
        if (!isEmpty(cells) && !visit({ line, cells }, errors.length > 0)) parser.abort();
        line += 1;
        if (hasQuotes) for (const cell of cells) if (cell.includes('\n')) line += cell.split('\n').length - 1;
      },
    });
  });
}

/** Finds the header, under any title and with any separator. Null when the file has none of this layout. */
export function readTable<K extends string>(
  source: Source,
  layout: Layout<K>,
  limit: { rows: number; of: string },
): Table<K> | null {
  let best: { scan: Scan; header: Line; known: number } | undefined;
  for (const scan of scansOf(source)) {
    let seen = 0;
    scan((header) => {
      const keys = header.cells.flatMap((cell) => (cell.length < 80 && layout.keyOf(cell)) || []);
      if (keys.length > (best?.known ?? 0) && layout.accepts(keys))
        best = { scan, header, known: keys.length };
      return (seen += 1) < HEADER_WITHIN;
    });
  }
  if (!best) return null;

  const { scan, header } = best;
  const table: Table<K> = { columns: {}, ignored: [], width: header.cells.length, rows: [] };
  header.cells.forEach((cell, index) => {
    const heading = cell.trim();
    const key = layout.keyOf(cell);
    if (key === undefined) return void (heading && table.ignored.push(heading));
    const twin = table.columns[key];
    if (twin)
      throw new SheetError(
        `Line ${header.line}: the columns ${quoted(twin.heading)} and ${quoted(heading)} mean the same. Remove or rename one.`,
      );
    table.columns[key] = { index, heading };
  });

  scan((row, badQuote) => {
    if (row.line <= header.line || (row.line === header.line + 1 && isUnits(row.cells))) return true;
    if (badQuote)
      throw new SheetError(
        `Line ${row.line}: a quotation mark is not closed, so the rows after it cannot be told apart.`,
      );
    // Lists that were joined, or printed, repeat their header.
    if (row.cells.some((cell, index) => cell !== header.cells[index])) table.rows.push(row);
    if (table.rows.length > limit.rows)
      throw new SheetError(
        `There are more than ${formatCount(limit.rows)} ${limit.of}, which is the limit. Split the file.`,
      );
    return true;
  });
  return table;
}
