// The store's migration brings this file into the first load, so it must not import the roster reader.
import { plural } from '../format';

export const describePeople = (count: number): string => plural(count, 'person', 'people');

const RANKS = 'ab|amn|a1c|sra|[stm]sgt|[sc]msgt|(?:2d|1st|2nd) lt|[12]lt|capt|maj|(?:lt )?col|[eo]-?\\d';
export const RANK = new RegExp(`^(${RANKS})\\.?$`, 'i');
export const RANK_FIRST = new RegExp(`^(${RANKS})\\.? `, 'i');

export const withoutRank = (name: string): string => name.replace(RANK_FIRST, '');

/** "Adams, John", "SSgt Adams, John" and "john adams" are one name. */
export function nameKey(name: string): string {
  const [last = '', ...others] = withoutRank(name).split(',');
  return (
    [...others, last]
      .join('')
      .normalize('NFD')
      .toLowerCase()
      .replace(/[^\p{L}\d]/gu, '') || name
  );
}

/** Whether it is more than a surname. */
export const isFullName = (name: string): boolean => /[^\s,][\s,]+[^\s,]/.test(withoutRank(name));

export const rankOf = ({ name, rank }: { name: string; rank?: string }): string | undefined =>
  rank || RANK_FIRST.exec(name)?.[1];

/** "Flight A" for "A", but "Alpha Flight" as it is, and nothing for no flight. Flights are told apart by this name. */
export function flightName(flight = ''): string {
  const typed = flight.trim();
  return typed === '' || /\b(flight|flt)\b/i.test(typed) ? typed : `Flight ${typed}`;
}
