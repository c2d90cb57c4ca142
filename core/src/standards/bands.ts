import { at } from '../at';
import { formatCount } from '../format';
import type { AltitudeGroup } from '../terms';
import type { AgeBand, Standards } from './types';

/** Among an edition's bands, or the wider ones of its `walk`. */
export function ageBandFor(age: number, { ageBands }: Pick<Standards, 'ageBands'>): AgeBand {
  const next = ageBands.findIndex((band) => band.fromAge > age);
  return at(ageBands, next === -1 ? -1 : next - 1);
}

/** "under-25" → "Under 25", "25-29" → "25–29". */
export function ageBandName(id: string): string {
  return id.replace('under-', 'Under ').replace('-', '–');
}

export const altitudeGroupAt = (feet: number, { altitudeGroups }: Standards): AltitudeGroup =>
  Math.max(altitudeGroups.filter(({ fromFeet }) => fromFeet <= feet).length - 1, 0) as AltitudeGroup;

/** "Below 5,250 ft", "5,250–5,499 ft", "6,600 ft and up". */
export function altitudeRange(group: AltitudeGroup, { altitudeGroups }: Standards): string {
  const from = formatCount(at(altitudeGroups, group).fromFeet);
  const next = altitudeGroups[group + 1];
  if (!next) return `${from} ft and up`;
  return group === 0
    ? `Below ${formatCount(next.fromFeet)} ft`
    : `${from}–${formatCount(next.fromFeet - 1)} ft`;
}
