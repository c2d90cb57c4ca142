import { quoted, SheetError, type Problem } from './problem';
import type { Line } from './source';
import type { Column } from './columns';
import type { Table } from './table';
import { unescapeText } from './write-csv';

/** What a workbook's cell holds when it is a formula that was never worked out. */
export const NO_SAVED_VALUE = '#UNSAVED!';

/** What people write for "nothing". */
const NOTHING = /^(n\/?a|null|none|[-–—]+)$/i;
/** What a spreadsheet shows in place of a value: #REF!, #N/A, ##### or LibreOffice's Err:502. */
const ERROR = /^(#[A-Z][A-Z/_0]+[!?]|#N\/A|#{3,}|Err:\d+)$/;
/** No value is longer. Refusing the rest unread keeps every cell quick. */
const MAX_VALUE = 100;

const textIn = ({ cells }: Line, { index, fixed }: Column<unknown>): string => {
  const text = fixed ?? cells[index]?.trim() ?? '';
  // No such word starts with a digit, and most values do.
  const first = text.charCodeAt(0);
  return (first < 48 || first > 57) && NOTHING.test(text) ? '' : text;
};

/** Reads the cells of one row and gathers what is wrong with them. */
export class RowReader<K extends string> {
  readonly problems: (Problem & { key: K | null })[] = [];

  constructor(
    readonly table: Table<K>,
    readonly row: Line,
  ) {
    const { width } = table;
    if (
      table.sheet.name === undefined &&
      row.cells.length > width &&
      row.cells.slice(width).some((cell) => cell.trim() !== '')
    )
      this.report(
        null,
        'it has more cells than the header. Put quotation marks around a value that holds the separator.',
      );
  }

  /** Of several, the first that is filled in. */
  private columnOf(key: K): Column<K> | undefined {
    const columns = this.table.byKey.get(key);
    return (
      (columns &&
        (columns.length > 1 ? columns.find((column) => textIn(this.row, column) !== '') : undefined)) ||
      columns?.[0]
    );
  }

  /** Trimmed, and empty for any way of writing "nothing". */
  text(key: K): string {
    const column = this.columnOf(key);
    return column ? textIn(this.row, column) : '';
  }

  has(key: K): boolean {
    return this.text(key) !== '';
  }

  heading(key: K): string {
    return this.columnOf(key)?.heading ?? '';
  }

  private errorIn(text: string): string | null {
    if (!ERROR.test(text)) return null;
    return text === NO_SAVED_VALUE
      ? 'it is a formula with no saved value. Open the workbook in a spreadsheet and save it again'
      : `the spreadsheet shows the error ${text} here`;
  }

  /** A person's own words, exactly as the file has them. Empty where the cell holds an error. */
  words(key: K, column: Column<K> | undefined = this.columnOf(key)): string {
    const text = (column && this.row.cells[column.index]) ?? '';
    const error = this.errorIn(text);
    return error === null ? text : (this.report(key, error, column) ?? '');
  }

  /** The same without spaces around them or words for "nothing", and joined where several columns hold them. */
  label(key: K): string {
    if (!this.has(key)) return '';
    const filled = this.table.byKey.get(key)?.filter((column) => textIn(this.row, column) !== '') ?? [];
    return filled
      .map((column) => unescapeText(this.words(key, column).trim()))
      .filter(Boolean)
      .join('; ');
  }

  private parsed<T>(key: K, column: Column<K> | undefined, parse: (text: string) => T): T | null {
    const text = column ? textIn(this.row, column) : '';
    if (text === '') return null;
    if (text.length > MAX_VALUE) return this.report(key, `${quoted(text)} is too long to be a value`, column);
    try {
      return parse(text);
    } catch (error) {
      if (!(error instanceof SheetError)) throw error;
      return this.report(key, this.errorIn(text) ?? error.message, column);
    }
  }

  /** Null when the cell is blank, or when `parse` refuses it with a SheetError. */
  read<T>(key: K, parse: (text: string) => T): T | null {
    return this.parsed(key, this.columnOf(key), parse);
  }

  /** The same for every column that holds this. */
  readAll<T>(key: K, parse: (text: string) => T): (T | null)[] {
    return (this.table.byKey.get(key) ?? []).map((column) => this.parsed(key, column, parse));
  }

  report(
    key: K | null,
    cause: string,
    column: Column<K> | undefined = key === null ? undefined : this.columnOf(key),
  ): null {
    this.problems.push({
      key,
      line: this.row.line,
      sheet: this.table.sheet.name,
      column: column ? { name: column.name, index: column.index } : null,
      cause,
    });
    return null;
  }
}
