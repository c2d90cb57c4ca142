import type { CalendarDate } from '../../dates';
import { formatCount } from '../../format';
import type { OnProgress } from '../../slices';
import { SheetError } from './problem';

/** A row that is not empty. */
export interface Line {
  line: number;
  cells: string[];
  /** A quotation mark is not closed, so this row may hold the ones after it. */
  broken?: boolean;
  /** Cells that are merged across columns: the first, which has the text, and the last. */
  spans?: [first: number, last: number][];
}

export const DAY_ZERO: CalendarDate = '1899-12-30';
export const DAY_ZERO_1904: CalendarDate = '1904-01-01';

export interface Sheet {
  /** Text has none. */
  name?: string;
  hidden?: boolean;
  /** Of text. */
  separator?: string;
  /** Of a workbook's widest row. Its rows end at their last value, so a column may have values and no heading. */
  width?: number;
  /** The day that a workbook's dates count from. */
  dayZero?: CalendarDate;
  /** It may be called again, and starts from the top. */
  lines(): Iterable<Line>;
}

/** Text, whole or as a function that gives it in pieces so that it is never all in memory; or a workbook's sheets. */
export type Source = string | (() => Iterable<string>) | Sheet[];

export interface Limits {
  megabytes: number;
  rows: number;
}

/** Past this a column is a stray cell, and each row that had one would take kilobytes. */
export const MAX_COLUMNS = 256;
export const MEGABYTE = 1_000_000;
const PIECE = 65_536;

/** Call it before reading a file, so that a huge one is refused at once. */
export function checkSize(bytes: number, maxMegabytes: number): void {
  if (bytes > maxMegabytes * MEGABYTE)
    throw new SheetError(`The file is over the limit of ${formatCount(maxMegabytes)} MB.`);
}

export function* inPieces<T extends string | Uint8Array>(whole: T, size: number = PIECE): Generator<T> {
  for (let from = 0; from < whole.length; from += size) yield whole.slice(from, from + size) as T;
}

export const piecesOf = (text: Exclude<Source, Sheet[]>): Iterable<string> =>
  typeof text === 'string' ? inPieces(text) : text();

export function* decoded(chunks: Iterable<Uint8Array>): Generator<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  function decode(chunk?: Uint8Array): string {
    try {
      return decoder.decode(chunk, { stream: chunk !== undefined });
    } catch {
      throw new SheetError(
        'The file is not UTF-8 text or an .xlsx workbook. In Excel, save it as "CSV UTF-8" or as .xlsx.',
      );
    }
  }
  for (const chunk of chunks) yield decode(chunk);
  yield decode();
}

export const isWorkbook = (start: Uint8Array): boolean =>
  start[0] === 0x50 && start[1] === 0x4b && start[2] === 3;

export async function sourceOf(bytes: Uint8Array, limits: Limits, onProgress?: OnProgress): Promise<Source> {
  checkSize(bytes.length, limits.megabytes);
  if (isWorkbook(bytes))
    return (await import('./workbook/read-workbook')).readWorkbook(bytes, limits, onProgress);
  return () => decoded(inPieces(bytes));
}
