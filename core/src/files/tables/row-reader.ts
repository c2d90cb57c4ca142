import { SheetError, type Problem } from './problem';
import type { Line, Table } from './table';

/** What people write for "nothing". */
const NOTHING = /^(n\/?a|null|none|[-–—]+)$/i;

/** Reads the cells of one row and gathers what is wrong with them. */
export class RowReader<K extends string> {
  readonly problems: Problem[] = [];

  constructor(
    private readonly table: Table<K>,
    private readonly row: Line,
  ) {
    if (row.cells.length > table.width && row.cells.slice(table.width).some((cell) => cell.trim() !== '')) {
      this.report(
        null,
        'it has more cells than the header. Put quotation marks around a value that holds the separator.',
      );
    }
  }

  /** Exactly as the file has it. */
  raw(key: K): string {
    const column = this.table.columns[key];
    return column === undefined ? '' : (this.row.cells[column.index] ?? '');
  }

  has(key: K): boolean {
    const text = this.raw(key).trim();
    return text !== '' && !NOTHING.test(text);
  }

  heading(key: K): string {
    return this.table.columns[key]?.heading ?? key;
  }

  /** Null when the cell is blank, or when `parse` refuses it with a SheetError. */
  read<T>(key: K, parse: (text: string) => T): T | null {
    if (!this.has(key)) return null;
    try {
      return parse(this.raw(key).trim());
    } catch (error) {
      if (!(error instanceof SheetError)) throw error;
      return this.report(key, error.message);
    }
  }

  report(key: K | null, cause: string): null {
    this.problems.push({ line: this.row.line, column: key === null ? null : this.heading(key), cause });
    return null;
  }
}
