import { at } from '../at';
import { formatCount } from '../format';
import type { AltitudeGroup } from '../terms';
import { STANDARDS } from './current';
import type { AgeBand } from './types';

/** The band of the points charts, or of `bands` where the walk's wider ones are meant. */
export function ageBandFor(age: number, bands: readonly AgeBand[] = STANDARDS.ageBands): AgeBand {
  const next = bands.findIndex((band) => band.fromAge > age);
  return at(bands, next === -1 ? -1 : next - 1);
}

/** "under-25" → "Under 25", "25-29" → "25–29". */
export function ageBandName(id: string): string {
  return id.replace('under-', 'Under ').replace('-', '–');
}

/** "Below 5,250 ft", "5,250–5,499 ft", "6,600 ft and up". */
export function altitudeRange(group: AltitudeGroup): string {
  const from = formatCount(at(STANDARDS.altitudeGroups, group).fromFeet);
  const next = STANDARDS.altitudeGroups[group + 1];
  if (!next) return `${from} ft and up`;
  return group === 0
    ? `Below ${formatCount(next.fromFeet)} ft`
    : `${from}–${formatCount(next.fromFeet - 1)} ft`;
}
