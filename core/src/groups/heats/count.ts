// What one member's taps come to, in each event.
import { LIMITS } from '../../scoring/limits';
import type { Standards } from '../../standards/types';
import { crossingsOf, LEAST_MS_A_METRE, type Course } from '../../training/laps';
import { resultAt } from '../../training/programs';
import type { Tap, TimedEvent } from '../heat';

export type Meaning =
  | { kind: 'lap'; lap: number }
  | { kind: 'warning'; shuttle: number; inARow: number }
  | { kind: 'finish' }
  /** Nobody could have got there so soon. */
  | { kind: 'early' }
  /** It would have been the finish, but the leader named a later one. */
  | { kind: 'spare' }
  /** The member had finished already. */
  | { kind: 'late' };

export interface Count {
  meanings: Map<Tap, Meaning>;
  /** In seconds or shuttles. Null until the member has finished. */
  result: number | null;
  /** The clock at each lap before the finish. */
  lapsMs: number[];
  /** The shuttles that drew a warning. */
  warned: Set<number>;
}

/** Reads taps until `read` sets the result. */
function countWith(taps: Tap[], read: (tap: Tap, count: Count) => Meaning): Count {
  const count: Count = { meanings: new Map(), result: null, lapsMs: [], warned: new Set() };
  for (const tap of taps)
    count.meanings.set(tap, count.result === null ? read(tap, count) : { kind: 'late' });
  return count;
}

/** How far a runner has come at each tap that is asked for. */
export const marksOf = (course: Course, finishOnly = false): number[] =>
  finishOnly ? [course.metres] : crossingsOf(course);

export function countLaps(taps: Tap[], event: TimedEvent, marks: number[], edition: Standards): Count {
  const whole = marks.at(-1) ?? 0;
  const named = taps.some(({ as }) => as === 'finish');
  return countWith(taps, ({ atMs, as }, count) => {
    const { lapsMs } = count;
    const [from, to] = [marks[lapsMs.length - 1] ?? 0, marks[lapsMs.length] ?? whole];
    const soonestMs = Math.max(
      (LIMITS[event].min * 1000 * to) / whole,
      (lapsMs.at(-1) ?? 0) + (to - from) * LEAST_MS_A_METRE,
    );
    if (!as && atMs < soonestMs) return { kind: 'early' };
    if (as !== 'finish' && to < whole) return { kind: 'lap', lap: lapsMs.push(atMs) };
    if (as !== 'finish' && named) return { kind: 'spare' };
    count.result = resultAt(event, atMs, edition);
    return { kind: 'finish' };
  });
}

export const countPlank = (taps: Tap[], edition: Standards): Count =>
  countWith(taps, ({ atMs }, count) => {
    count.result = resultAt('plank', atMs, edition);
    return { kind: 'finish' };
  });

/** So many consecutive warnings end the HAMR (A2.9.4). */
export const MOST_WARNINGS = 3;
/** A miss can be seen coming, so a warning this long before a beep is for that beep. Any other is for the last. */
const BEFORE_BEEP_MS = 1000;

const shuttlesAt = (atMs: number, edition: Standards): number => resultAt('hamr', atMs, edition) ?? 0;

const warnedShuttleAt = (atMs: number, edition: Standards): number =>
  Math.max(shuttlesAt(atMs + BEFORE_BEEP_MS, edition), 1);

/** The consecutive warnings that end with this shuttle. One that is made starts the count again (A2.9.4). */
function warningsUpTo(warned: Set<number>, shuttle: number): number {
  let inARow = 0;
  while (warned.has(shuttle - inARow)) inARow += 1;
  return inARow;
}

/** The warnings that stand against a member. They lapse once it is too late to warn for the next shuttle. */
export function warningsAt({ warned }: Count, atMs: number, edition: Standards): number {
  const shuttle = warnedShuttleAt(atMs, edition);
  return warningsUpTo(warned, shuttle) || warningsUpTo(warned, shuttle - 1);
}

/**
 * A plain tap is a warning. A finish is a member who stepped off, turned short or skipped a shuttle (A2.9.5).
 * Either way the score is the last successful shuttle (A2.9.6).
 */
export const countShuttles = (taps: Tap[], edition: Standards): Count =>
  countWith(taps, ({ atMs, as }, count) => {
    if (as === 'finish') {
      const beeps = shuttlesAt(atMs, edition);
      count.result = beeps - warningsUpTo(count.warned, beeps);
      return { kind: 'finish' };
    }
    const shuttle = warnedShuttleAt(atMs, edition);
    const inARow = warningsUpTo(count.warned.add(shuttle), shuttle);
    if (inARow >= MOST_WARNINGS) count.result = shuttle - inARow;
    return { kind: 'warning', shuttle, inARow };
  });
