import { quoted, SheetError } from './problem';

/** Lower case, without spaces or punctuation. */
export const squash = (text: string): string => text.toLowerCase().replace(/[^\p{L}\d]/gu, '');

/** A reader for a cell that holds one of a few words. A key is always a spelling of itself. */
export function wordReader<K extends string>(
  spellings: Record<K, string>,
  expected: string = Object.keys(spellings).join(' or '),
): (text: string) => K {
  const keys = new Map<string, K>();
  for (const [key, others] of Object.entries(spellings) as [K, string][]) {
    keys.set(key, key);
    for (const spelling of `${key} ${others}`.trim().split(' ')) keys.set(squash(spelling) || spelling, key);
  }
  return (text) => {
    const key = keys.get(text) ?? keys.get(squash(text));
    if (key === undefined) throw new SheetError(`${quoted(text)} is not ${expected}`);
    return key;
  };
}
