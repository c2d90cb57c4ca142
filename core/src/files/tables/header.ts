import { columnLetters } from './problem';
import { MAX_COLUMNS, type Line, type Sheet } from './source';

/** The first cells under a heading that are not blank. */
export type Sample = (index: number) => string[];

/** How one kind of file names its columns. */
export interface Layout<K extends string> {
  /** What each column holds, where that can be told. */
  keysOf(headings: string[], sample: Sample): (K | undefined)[];
  /** Whether a row with these columns is this kind's header. */
  accepts(keys: K[], headings: string[]): boolean;
  /** What each column holds, for rows that come without a header. Null unless they are plainly this kind's. */
  headerless?(rows: string[][]): (K | undefined)[] | null;
  /** Whether a workbook's sheet with these columns is one more list beside the best one, and not a chart or a summary. */
  isList?(keys: K[], best: K[]): boolean;
  /** What a label above the header gives for every row. Null where it might matter, and undefined where it cannot. */
  fromTitle?(label: string, keys: ReadonlySet<K>): K | null | undefined;
  /** Whether several columns may hold this. The first that is filled in counts. */
  repeats?(key: K): boolean;
  /** Why a column that is not read could matter, so that someone must say what it is. */
  doubt?(heading: string, sample: string[], keys: ReadonlySet<K>): string | null;
  /** Whether a column that is not read needs no mention. */
  expected?(heading: string, headings: string[]): boolean;
  /** Whether this text, in a cell merged across columns, speaks for each of them. */
  spreads?(text: string): boolean;
}

/** What someone said that a column holds, by its name. Null is "nothing that matters". */
export type ColumnChoices<K> = ReadonlyMap<string, K | null>;

export interface Header<K extends string> {
  sheet: Sheet;
  /** Its first and last line. Both are 0 where there is no header. */
  lines: [number, number];
  /** The lines above it. */
  title: string[];
  headings: string[];
  names: string[];
  keys: (K | undefined)[];
  sample: Sample;
}

/** How far down a header is looked for, and how many rows are looked at in all. */
const HEADER_WITHIN = 30;
const ROWS_SEEN = 60;
const MAX_HEADING = 160;

/** A heading, or the column's letter where the heading does not tell it from the others. */
function namesOf(headings: string[]): string[] {
  return headings.map((heading, index) => {
    if (heading === '') return `Column ${columnLetters(index)}`;
    return headings.indexOf(heading) === index ? heading : `${heading} (column ${columnLetters(index)})`;
  });
}

const isUnits = (cells: string[]): boolean =>
  cells.every((cell) =>
    /^(\(.*\)|\[.*\]|:?-+:?|in|inches|cm|ft|feet|m|%|reps|years|sec|seconds|mm:ss)?$/i.test(cell),
  );

/** A heading that spans columns is in the first of them, and each has its own word under it. */
function joined(top: string[], under: string[], spanning: boolean): string[] {
  let above = '';
  return Array.from({ length: Math.max(top.length, under.length) }, (_, index) => {
    const own = /^:?-+:?$/.test(under[index] ?? '') ? '' : (under[index] ?? '');
    above = top[index] || (spanning && own ? above : '');
    return own === above ? own : `${above} ${own}`.trim();
  });
}

function topOf(sheet: Sheet): Line[] {
  const top: Line[] = [];
  for (const { line, cells } of sheet.lines()) {
    const cut = cells
      .slice(0, MAX_COLUMNS)
      .map((cell) => cell.trim().slice(0, MAX_HEADING).replace(/\s+/g, ' '));
    if (top.push({ line, cells: cut }) === ROWS_SEEN) break;
  }
  return top;
}

export const knownIn = <K extends string>(header: Header<K> | undefined): K[] =>
  header?.keys.filter((key) => key !== undefined) ?? [];

function headerOf<K extends string>(
  sheet: Sheet,
  lines: [number, number],
  given: string[],
  rows: Line[],
  guess: (headings: string[], sample: Sample) => (K | undefined)[],
  choices: ColumnChoices<K>,
): Header<K> {
  const sample: Sample = (index) => rows.flatMap(({ cells }) => cells[index] || []);
  const width = Math.max(given.length, sheet.width ?? 0);
  const headings = Array.from({ length: width }, (_, index) => given[index] ?? '');
  const names = namesOf(headings);
  const guessed = guess(headings, sample);
  const keys = names.map((name, index) =>
    choices.has(name) ? (choices.get(name) ?? undefined) : guessed[index],
  );
  return { sheet, lines, title: [], headings, names, keys, sample };
}

/** The best header near the top of a sheet: one row, or one with units or more headings under it. */
export function findHeader<K extends string>(
  sheet: Sheet,
  layout: Layout<K>,
  choices: ColumnChoices<K>,
): Header<K> | undefined {
  const top = topOf(sheet);
  let best: Header<K> | undefined;
  const consider = (lines: [number, number], headings: string[], from: number): void => {
    const header = headerOf(sheet, lines, headings, top.slice(from), layout.keysOf, choices);
    const known = knownIn(header);
    if (known.length > knownIn(best).length && layout.accepts(known, header.headings)) best = header;
  };
  const isHeadings = (cells: string[]): boolean => layout.keysOf(cells, () => []).some(Boolean);
  for (const [index, { line, cells }] of top.slice(0, HEADER_WITHIN).entries()) {
    const under = top[index + 1];
    const units = under !== undefined && isUnits(under.cells);
    if (units) consider([line, under.line], joined(cells, under.cells, false), index + 2);
    else consider([line, line], cells, index + 1);
    const headsColumns = cells.filter(Boolean).length > 1 && isHeadings(cells);
    // A row of values has a number somewhere; a row of headings at most numbers its columns.
    if (under && !units && headsColumns && under.cells.every((cell) => /^[1-4]?$|\p{L}/u.test(cell)))
      consider([line, under.line], joined(cells, under.cells, true), index + 2);
  }
  const first = best?.lines[0] ?? 0;
  return (
    best && {
      ...best,
      title: top
        .filter(({ line }) => line < first)
        .map(({ cells }) =>
          cells
            .join(sheet.separator ?? ' ')
            .replace(/[,;\t](?!\d)/g, '|')
            .replace(/ +/g, ' '),
        ),
    }
  );
}

/** For rows that have no header. */
export function inferHeader<K extends string>(
  sheet: Sheet,
  layout: Layout<K>,
  choices: ColumnChoices<K>,
): Header<K> | undefined {
  const top = topOf(sheet);
  const keys = top.length > 0 && layout.headerless?.(top.map(({ cells }) => cells));
  return keys
    ? headerOf(
        sheet,
        [0, 0],
        keys.map(() => ''),
        top,
        () => keys,
        choices,
      )
    : undefined;
}

/** The first of the widest rows, whatever it says, so that someone can tell what its columns hold. */
export function assumeHeader<K extends string>(
  sheet: Sheet,
  layout: Layout<K>,
  choices: ColumnChoices<K>,
): Header<K> | undefined {
  const top = topOf(sheet);
  const filled = top.map(({ cells }) => cells.filter(Boolean).length);
  const index = filled.indexOf(Math.max(...filled));
  const row = top[index];
  return (
    row && headerOf(sheet, [row.line, row.line], row.cells, top.slice(index + 1), layout.keysOf, choices)
  );
}
