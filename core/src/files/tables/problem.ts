/** What is wrong with a whole file, or with one cell. Its message is for the user. */
export class SheetError extends Error {}

export interface Place {
  line: number;
  /** In a workbook. */
  sheet?: string;
}

export interface Problem extends Place {
  /** Null for the whole row. */
  column: { name: string; index: number } | null;
  cause: string;
}

/** 0 is A, and 26 is AA. */
export const columnLetters = (index: number): string =>
  (index >= 26 ? columnLetters(Math.floor(index / 26) - 1) : '') + String.fromCharCode(65 + (index % 26));

/** A cell's text for a message, cut short if it is long. */
export const quoted = (text: string): string => `"${text.length > 40 ? `${text.slice(0, 40)}…` : text}"`;

export const describePlace = ({ line, sheet }: Place): string =>
  sheet === undefined ? `Line ${line}` : `Sheet ${quoted(sheet)}, line ${line}`;

export function describeProblem({ column, cause, ...place }: Problem): string {
  if (column === null) return `${describePlace(place)}: ${cause}`;
  const cell =
    place.sheet === undefined || column.index < 0
      ? ''
      : ` (cell ${columnLetters(column.index)}${place.line})`;
  return `${describePlace(place)}, column ${quoted(column.name)}${cell}: ${cause}`;
}
