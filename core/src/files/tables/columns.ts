import { knownIn, type ColumnChoices, type Header, type Layout } from './header';
import { quoted } from './problem';
import type { Line } from './source';

export interface Column<K> {
  /** -1 where `fixed` is given. */
  index: number;
  /** Something said above the header, such as "Altitude: 6,700 ft", holds for every row. */
  fixed?: string;
  heading: string;
  /** What messages and choices call it. No two columns of a table share one. */
  name: string;
  /** What it is read as. */
  key: K | null;
  /** Its first value. */
  example: string;
  /** Why it must not be passed over: someone has to say what it holds, or that it does not matter. */
  doubt: string | null;
  /** It is not read, and that needs no mention. */
  quiet: boolean;
}

function firstValues(lines: () => Iterable<Line>, indexes: number[]): Map<number, string> {
  const found = new Map<number, string>();
  for (const { cells } of indexes.length > 0 ? lines() : []) {
    for (const index of indexes)
      if (!found.has(index) && cells[index]?.trim()) found.set(index, cells[index].slice(0, 80));
    if (found.size === indexes.length) break;
  }
  return found;
}

/** Each label that is followed by a figure in the lines above the header. */
function statedIn(title: string[]): [label: string, value: string][] {
  const figure =
    /((?:\p{L}+ ){0,2}\p{L}+(?: \(\p{L}+\))?)[\s:=|,;-]+((?:\p{L}{3,9} )?\d(?:[\d,./-]*\d)?(?:,? \d+| ?\p{L}+\b(?! ?:)){0,2})/gu;
  return title.flatMap((line) =>
    [...line.matchAll(figure)].map(([, label = '', value = '']): [string, string] => [label, value]),
  );
}

/** What each column is read as, and which of the others could matter. */
export function columnsOf<K extends string>(
  header: Header<K>,
  layout: Layout<K>,
  choices: ColumnChoices<K>,
  lines: () => Iterable<Line>,
): Column<K>[] {
  const { headings, names, keys, sample, title } = header;
  const known = new Set(knownIn(header));
  const doubtOf = (heading: string, values: string[]): string | null =>
    layout.doubt?.(heading, values, known) ?? null;
  // Only the top of the file has been seen. A column with nothing in all of it can change nothing.
  const unseen = [...headings.entries()].filter(
    ([index, heading]) =>
      !keys[index] && sample(index).length === 0 && (heading === '' || doubtOf(heading, [])),
  );
  const further = firstValues(
    lines,
    unseen.map(([index]) => index),
  );

  const columns = headings.map((heading, index): Column<K> => {
    const values = [...sample(index), further.get(index) ?? []].flat();
    const [name = heading, key = null, example = ''] = [names[index], keys[index], values[0]];
    const settled = key !== null || choices.has(name);
    return {
      index,
      heading,
      name,
      key,
      example,
      doubt: settled || example === '' ? null : doubtOf(heading, values),
      quiet: settled || heading + example === '' || (layout.expected?.(heading, headings) ?? false),
    };
  });
  for (const [heading, fixed] of statedIn(title)) {
    const guess = layout.fromTitle?.(heading, known);
    if (guess === undefined) continue;
    const name = `${heading} (above the header)`;
    const key = choices.has(name) ? (choices.get(name) ?? null) : guess;
    const doubt = key === null && !choices.has(name) ? doubtOf(heading, [fixed]) : null;
    columns.push({ index: -1, fixed, heading, name, key, example: fixed, doubt, quiet: true });
  }

  return columns.map((column) => {
    const twin =
      column.key === null || layout.repeats?.(column.key)
        ? column
        : columns.find(({ key }) => key === column.key);
    return twin && twin !== column
      ? { ...column, doubt: `it and ${quoted(twin.name)} mean the same` }
      : column;
  });
}
