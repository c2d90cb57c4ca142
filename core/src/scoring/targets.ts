import { at } from '../at';
import type { Standards } from '../standards/types';
import { EVENT_INFO, type ChartedEvent } from '../terms';
import { heightToHalves, scoreBody } from './body';
import { columnFor, lookUp } from './event';
import { LIMITS } from './limits';
import type { Member } from './types';

/** `value` is the weakest result at which it, and every better result, earns at least `tenths`. */
export interface Rung {
  tenths: number;
  value: number;
}

/** From the maximum down to the last rung that earns points. */
export type Ladder = readonly Rung[];

/** A key names everything that its ladder depends on, the edition included. */
const ladders = new Map<string, Ladder>();

/** Asks the scorer about each value from the best to the worst, so a target cannot disagree with a score. */
function climbDown(key: string, best: number, worst: number, tenthsAt: (value: number) => number): Ladder {
  const known = ladders.get(key);
  if (known) return known;
  const rungs: Rung[] = [];
  const step = Math.sign(worst - best);
  for (let value = best; value !== worst + step; value += step) {
    const tenths = tenthsAt(value);
    if (tenths === 0) break;
    const last = rungs[rungs.length - 1];
    if (last && tenths >= last.tenths) last.value = value;
    else rungs.push({ tenths, value });
  }
  ladders.set(key, rungs);
  return rungs;
}

/** In recorded seconds, reps or shuttles, with altitude applied. Null until the member's chart is known. */
export function eventLadder(event: ChartedEvent, member: Member): Ladder | null {
  const column = columnFor(member);
  if (column === null) return null;
  const { min, max } = LIMITS[event];
  const [best, worst] = EVENT_INFO[event].lowerIsBetter ? [min, max] : [max, min];
  return climbDown(
    `${member.edition.version} ${event} ${column} ${member.altitudeGroup}`,
    best,
    worst,
    (value) => lookUp(event, value, member)?.tenths ?? 0,
  );
}

/** In half inches of waist. */
export function waistLadder(heightIn: number, edition: Standards): Ladder {
  const { min, max } = LIMITS.waist;
  return climbDown(
    `${edition.version} waist ${heightToHalves(heightIn)}`,
    min * 2,
    max * 2,
    (halves) => scoreBody(heightIn, halves / 2, edition).tenths,
  );
}

export const maximumOf = (ladder: Ladder): Rung => at(ladder, 0);
export const minimumOf = (ladder: Ladder): Rung => at(ladder, -1);

export interface Step extends Rung {
  /** How much better the result must be, in the ladder's unit. */
  amount: number;
  gainTenths: number;
}

/** The nearest rung that earns more than the current result does. Null at the maximum. */
export function nextStep(ladder: Ladder, current: Rung): Step | null {
  const rung = ladder.filter(({ tenths }) => tenths > current.tenths).pop();
  if (!rung) return null;
  return { ...rung, amount: Math.abs(rung.value - current.value), gainTenths: rung.tenths - current.tenths };
}
