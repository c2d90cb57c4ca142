/** What is wrong with a whole file, or with one cell. Its message is for the user. */
export class SheetError extends Error {}

export interface Problem {
  line: number;
  /** The column's heading as the file has it. */
  column: string | null;
  cause: string;
}

export function describeProblem({ line, column, cause }: Problem): string {
  return `Line ${line}${column === null ? '' : `, column "${column}"`}: ${cause}`;
}

/** A cell's text for a message, cut short if it is long. */
export const quoted = (text: string): string => `"${text.length > 40 ? `${text.slice(0, 40)}…` : text}"`;
