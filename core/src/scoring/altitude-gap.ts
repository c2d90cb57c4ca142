import { at } from '../at';
import { formatTenths, formatTime } from '../format';
import { lookUp } from './event';
import type { Member } from './types';

/** Table A3.1 rises in uneven steps. A gap is a pair of times of which the slower one scores higher. */
export interface AltitudeGap {
  faster: { seconds: number; tenths: number };
  slower: { seconds: number; tenths: number };
}

/** The nearest such pair that includes this run time, or null. */
export function altitudeGap(seconds: number, member: Member): AltitudeGap | null {
  const run = (time: number): AltitudeGap['faster'] => ({
    seconds: time,
    tenths: lookUp('run2mi', time, member)?.tenths ?? 0,
  });
  const own = run(seconds);
  // Two times further apart than the largest correction cannot change places.
  const reach = at(at(member.edition.runAltitude, -1).secondsOffByGroup, member.altitudeGroup);
  for (let distance = 1; distance <= reach; distance += 1) {
    const slower = run(seconds + distance);
    if (slower.tenths > own.tenths) return { faster: own, slower };
    const faster = run(seconds - distance);
    if (faster.tenths < own.tenths) return { faster, slower: own };
  }
  return null;
}

export function describeGap({ faster, slower }: AltitudeGap): string {
  return (
    `The official altitude table is uneven here: ${formatTime(faster.seconds)} earns ${formatTenths(faster.tenths)} ` +
    `but ${formatTime(slower.seconds)} earns ${formatTenths(slower.tenths)}. This is scored as printed.`
  );
}
