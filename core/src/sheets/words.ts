import { quoted, SheetError } from './problem';

/** Lower case, without spaces or punctuation. */
export const squash = (text: string): string => text.toLowerCase().replace(/[^\p{L}\d]/gu, '');

/** Units and the like, which do not change what a heading means. */
const FILLER =
  /\b((1|2|one|two)[ -]?min(ute)?s?|(2(\.0)?|two)[ -]?mi(les?)?|2[ -]?km|20[ -]?m(eter)?|in|inch(es)?|reps?|count|total|time|mm|ss|mins?|minutes|secs?|seconds|s|yrs|years|m\/f|forearm|timed)\b/gi;

/** Looks a word up among the spellings of each key. A key is always a spelling of itself. */
export function vocabulary<K extends string>(spellings: Record<K, string>): (text: string) => K | undefined {
  const keys = new Map<string, K>();
  for (const [key, others] of Object.entries(spellings) as [K, string][]) {
    keys.set(key, key);
    for (const spelling of `${key} ${others}`.trim().split(' ')) keys.set(squash(spelling), key);
  }
  return (text) =>
    keys.get(text) ?? keys.get(squash(text)) ?? keys.get(squash(text.replace(/_/g, ' ').replace(FILLER, '')));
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
