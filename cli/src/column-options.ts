import { MEANINGS, meaningOf, type Key } from '@pfra/core/files/columns/meanings';
import { ROSTER_KEYS } from '@pfra/core/files/roster/layout';
import { NO_ROSTER_HEADER } from '@pfra/core/files/roster/read-roster';
import { columnLetters, quoted, SheetError } from '@pfra/core/files/tables/problem';
import type { Choices, Reading } from '@pfra/core/files/tables/table';
import { squash } from '@pfra/core/files/tables/words';
import { UsageError } from './usage-error';

export interface ColumnOptions {
  column?: string[];
  ignore?: string[];
  sheet?: string[];
}

function keyNamed(text: string): Key {
  const key =
    ROSTER_KEYS.find((candidate) =>
      [candidate, MEANINGS[candidate].label].map(squash).includes(squash(text)),
    ) ?? ROSTER_KEYS.find((candidate) => candidate === meaningOf(text));
  if (!key)
    throw new UsageError(`A column cannot hold ${quoted(text)}. It can hold: ${ROSTER_KEYS.join(', ')}.`);
  return key;
}

/** What the options say of a file, as it was first understood. */
export function choicesFrom(
  { column = [], ignore = [], sheet }: ColumnOptions,
  { columns, sheets }: Reading<Key>,
): Choices<Key> {
  function nameOf(text: string): string {
    const found =
      columns.find(({ name }) => name === text) ??
      columns.find(({ name }) => squash(name) === squash(text)) ??
      columns.find(({ heading }) => squash(heading) === squash(text)) ??
      columns.find(({ index }) => columnLetters(index) === text);
    if (!found)
      throw new UsageError(
        `There is no column ${quoted(text)}. There are: ${columns.map(({ name }) => name).join(', ')}.`,
      );
    return found.name;
  }
  const named = column.map((option): [string, Key | null] => {
    const at = option.lastIndexOf('=');
    if (at < 0) throw new UsageError('--column takes a heading and what it holds, such as "Taken=date".');
    return [nameOf(option.slice(0, at)), keyNamed(option.slice(at + 1))];
  });
  const missing = sheet?.find((wanted) => !sheets.some(({ name, hidden }) => name === wanted && !hidden));
  if (missing !== undefined) throw new UsageError(`There is no visible sheet ${quoted(missing)}.`);
  return {
    columns: new Map([...named, ...ignore.map((text): [string, null] => [nameOf(text), null])]),
    sheets: sheet && new Map(sheets.map(({ name }) => [name, sheet.includes(name)])),
  };
}

/** Throws unless every column that could change a verdict is accounted for. */
export function checkSettled({ understood, columns, tables }: Reading<Key>): void {
  if (!understood || tables.length === 0) throw new SheetError(NO_ROSTER_HEADER);
  const doubts = columns.filter(({ doubt }) => doubt !== null);
  if (doubts[0] === undefined) return;
  const example = JSON.stringify(doubts[0].name).slice(1, -1);
  throw new SheetError(
    [
      'Nobody was scored, because a column that could change a verdict is not understood.',
      ...doubts.map(({ name, doubt }) => `  ${quoted(name)}: ${doubt}`),
      `Say what it holds, with --column "${example}=MEANING", or pass it over, with --ignore "${example}".`,
    ].join('\n'),
  );
}

/** What was passed over without anyone asking for that. */
export function notesOn({ columns, sheets }: Reading<Key>, { sheet }: ColumnOptions): string[] {
  const unread = {
    columns: columns.filter(({ key, quiet }) => key === null && !quiet).map(({ name }) => name),
    sheets: sheets
      .filter(({ read }) => !read && !sheet)
      .map(({ name, hidden }) => (hidden ? `${name} (hidden)` : name)),
  };
  return Object.entries(unread).flatMap(([what, names]) =>
    names.length > 0 ? `${what} not read: ${names.join(', ')}` : [],
  );
}
