import Papa from 'papaparse';
import { MEGABYTE, piecesOf, type Line, type Sheet, type Source } from './source';

/** Tabs come first: where no separator finds a better header, a comma is part of a name. */
const SEPARATORS = ['\t', ',', ';', '|'];

/** Nothing, or the fence round a table that was copied from a chat. */
const isEmpty = (cell: string): boolean => cell === '' || /^(```\w*)?$/.test(cell.trim());

function* linesOf(pieces: Iterable<string>, delimiter: string): Generator<Line> {
  let line = 1;
  /** The start of a row whose end is in a later piece. */
  let rest = '';
  function* rowsIn(text: string, last: boolean): Generator<Line> {
    // Papa.parse streams only from a browser's file or a Node stream. This is the parser that those use.
    const { data, errors, meta } = new Papa.Parser({ delimiter, newline: '\n' }).parse(
      text,
      0,
      !last,
    ) as Papa.ParseResult<string[]>;
    const broken = new Set(errors.map(({ row }) => row));
    const hasQuotes = text.includes('"');
    for (const [index, cells] of data.entries()) {
      if (!cells.every(isEmpty)) yield { line, cells, broken: broken.has(index) };
      line += hasQuotes ? cells.join('').split('\n').length : 1;
    }
    rest = text.slice(meta.cursor);
  }

  let afterReturn = false;
  let first = true;
  for (const piece of pieces) {
    if (piece === '') continue;
    const skip = (first && piece.startsWith('\uFEFF')) || (afterReturn && piece.startsWith('\n'));
    [first, afterReturn] = [false, piece.endsWith('\r')];
    yield* rowsIn(rest + piece.slice(Number(skip)).replace(/\r\n?/g, '\n'), false);
    if (rest.length > MEGABYTE) return yield { line, cells: [''], broken: true };
  }
  yield* rowsIn(rest, true);
}

/** The text as a sheet, once for each separator that it might have. */
export const waysToSplit = (text: Exclude<Source, Sheet[]>): Sheet[] =>
  SEPARATORS.map((separator) => ({ separator, lines: () => linesOf(piecesOf(text), separator) }));
