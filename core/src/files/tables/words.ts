import { quoted, SheetError } from './problem';

/** Lower case, without spaces or punctuation. */
export const squash = (text: string): string => text.toLowerCase().replace(/[^\p{L}\d]/gu, '');

/** Units and the like, which do not change what a heading means. */
const UNITS =
  /\b((1|2|one|two)[ -]?min(ute)?s?|in|inch(es)?|reps?|count|total|time|mm|ss|mins?|minutes|secs?|seconds|s|yrs|years|m\/f|forearm|timed)\b/gi;
/** The test's own distances. Any other, such as 1.5 miles, is another event. */
const DISTANCES = /\b((2(\.0)?|two)[ -]?mi(les?)?|2[ -]?km|20[ -]?m(eter)?)\b/gi;

/** Looks a word up among the spellings of each key. A key is always a spelling of itself. */
export function vocabulary<K extends string>(spellings: Record<K, string>): (text: string) => K | undefined {
  const keys = new Map<string, K>();
  for (const [key, others] of Object.entries(spellings) as [K, string][]) {
    keys.set(key, key);
    for (const spelling of `${key} ${others}`.trim().split(' ')) keys.set(squash(spelling), key);
  }
  return (text) => {
    const exact = keys.get(text) ?? keys.get(squash(text));
    if (exact !== undefined) return exact;
    const bare = text.replace(/_/g, ' ').replace(UNITS, '');
    return keys.get(squash(bare)) ?? keys.get(squash(bare.replace(DISTANCES, '')));
  };
}

/** A reader for a cell that holds one of a few words. */
export function wordReader<K extends string>(
  spellings: Record<K, string>,
  expected: string = Object.keys(spellings).join(' or '),
): (text: string) => K {
  const find = vocabulary(spellings);
  return (text) => {
    const key = find(text);
    if (key === undefined) throw new SheetError(`${quoted(text)} is not ${expected}`);
    return key;
  };
}
