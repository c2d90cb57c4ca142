import { formatCount } from '../format';
import { altitudeGroupAt } from '../standards/bands';
import { HIGH_BASES } from '../standards/high-bases';
import type { Standards } from '../standards/types';
import type { AltitudeGroup } from '../terms';

export interface Place {
  name: string;
  group: AltitudeGroup;
}

const wordsOf = (text: string): string[] =>
  text
    .toLowerCase()
    .replace(/\./g, '')
    .match(/[a-z0-9]+/g) ?? [];

/** An elevation in feet, or the high bases whose names have words that begin as those typed do. */
export function findAltitude(typed: string, edition: Standards): Place[] {
  const feet = /^(\d{1,2},\d{3}|\d{1,5})\s*(f|ft\.?|feet|')?$/i.exec(typed.trim())?.[1]?.replace(',', '');
  const places = feet
    ? [{ name: `${formatCount(Number(feet))} ft`, feet: Number(feet) }]
    : HIGH_BASES.filter(({ name, alias = '' }) =>
        wordsOf(typed).every((start) => wordsOf(`${name} ${alias}`).some((word) => word.startsWith(start))),
      );
  return places.map(({ name, feet: height }) => ({ name, group: altitudeGroupAt(height, edition) }));
}
