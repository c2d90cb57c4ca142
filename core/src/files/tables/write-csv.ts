import Papa from 'papaparse';

export type Cell = string | number | boolean | null;

/** Text that a spreadsheet would run as a formula, or that begins with the apostrophe that stops it. */
const NEEDS_APOSTROPHE = /^(['\t\r\n]|\s*[=+\-@])/;

/** Some regions' spreadsheets split at these, which would start a new cell inside a user's text. */
const hasSeparator = (cell: Cell): boolean => typeof cell === 'string' && /[;\t]/.test(cell);

/** Most rows need no quoting, and asking papaparse about each cell takes a sixth of the command's time. */
const isPlain = (cell: Cell): boolean => typeof cell !== 'string' || /^(\w([\w .:-]*\w)?)?$/.test(cell);

export function writeCsv(rows: Cell[][], newline: string = '\n'): string {
  const lineOf = (cells: Cell[]): string =>
    cells.every(isPlain)
      ? cells.join(',')
      : Papa.unparse([cells], { quotes: hasSeparator, escapeFormulae: NEEDS_APOSTROPHE });
  return rows.map(lineOf).join(newline) + newline;
}

/** With the byte order mark that makes Excel read it as UTF-8. */
export const writeExcelCsv = (rows: Cell[][]): string => `\uFEFF${writeCsv(rows, '\r\n')}`;

/** The text as it was before it was written. */
export function unescapeText(cell: string): string {
  return cell.startsWith("'") && NEEDS_APOSTROPHE.test(cell.slice(1)) ? cell.slice(1) : cell;
}
