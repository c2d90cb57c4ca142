import { formatCount, formatTime, plural } from '../format';
import { limitError, type Limit } from '../scoring/limits';
import type { EventId } from '../terms';

const METRES: Partial<Record<EventId, number>> = { run2mi: 3218.688, walk2km: 2000 };

/** The usual tracks, in metres a lap. */
export const TRACKS = { '400 m': 400, '440 yd': 402.336 } as const;
export const TRACK_LIMIT: Limit = { name: 'A lap', kind: 'decimal', min: 20, max: 5000, unit: ' m' };

export const trackOf = (metres: number | undefined): number =>
  metres !== undefined && limitError(TRACK_LIMIT, metres) === null ? metres : TRACKS['400 m'];

export const trackName = (metres: number): string =>
  Object.entries(TRACKS).find(([, length]) => length === metres)?.[0] ?? `${metres} m`;

export const hasLaps = (event: EventId): boolean => event in METRES;

/** An event's distance on one track: whole laps from the start line, then any odd part. */
export interface Course {
  metres: number;
  trackMetres: number;
  laps: number;
  /** To the nearest metre. */
  oddMetres: number;
}

export function lapsOf(event: EventId, trackMetres: number): Course {
  const metres = METRES[event] ?? 0;
  const laps = Math.floor((metres + 0.5) / trackMetres);
  return { metres, trackMetres, laps, oddMetres: Math.max(Math.round(metres - laps * trackMetres), 0) };
}

/** "8 laps of 400 m, then 19 m more". */
export function describeCourse({ laps, oddMetres, trackMetres }: Course): string {
  const odd = `${formatCount(oddMetres)} m`;
  if (laps === 0) return `${odd}, which is less than one lap`;
  return `${plural(laps, 'lap')} of ${trackName(trackMetres)}${oddMetres > 0 ? `, then ${odd} more` : ''}`;
}

/** A name for the end of each lap, and of the odd part. The last is the finish. */
export function splitNames({ laps, oddMetres }: Course): string[] {
  const whole = Array.from({ length: laps }, (_, lap) => String(lap + 1));
  return oddMetres > 0 ? [...whole, 'Finish'] : whole;
}

/** The clock at each of those, at an even pace. It rounds down, so keeping to them makes the goal. */
export function splitTargets(course: Course, goalSeconds: number): number[] {
  return splitNames(course).map((_, index, { length }) =>
    index === length - 1
      ? goalSeconds
      : Math.floor((goalSeconds * (index + 1) * course.trackMetres) / course.metres + 1e-9),
  );
}

/** Runners are still in a bunch this far from the start, so nobody could mark each one. */
const BUNCHED_METRES = 50;

/**
 * How far a runner has come each time that they are marked by someone who stands at the finish line. The odd part
 * is therefore run first, and the last lap ends the course.
 */
export function crossingsOf({ metres, trackMetres, laps, oddMetres }: Course): number[] {
  const length = laps + (oddMetres > BUNCHED_METRES ? 1 : 0);
  return Array.from({ length }, (_, index) => metres - (length - 1 - index) * trackMetres);
}

/** The second half of a slow double tap comes within this time. */
export const SECOND_TAP_MS = 3000;
/** Nobody covers a metre faster. */
export const LEAST_MS_A_METRE = 100;

/** Whether a tap comes too soon after the last one to be the next split, as the second of a slow double tap does. */
export function isTooSoon({ laps, oddMetres }: Course, lapsMs: number[], elapsedMs: number): boolean {
  // An odd part can be a few strides long.
  const leastMs =
    lapsMs.length < laps ? SECOND_TAP_MS : Math.min(oddMetres * LEAST_MS_A_METRE, SECOND_TAP_MS);
  return elapsedMs - (lapsMs.at(-1) ?? 0) < leastMs;
}

/** "4 s ahead", "1:02 behind". */
export function describePace(aheadSeconds: number): string {
  if (aheadSeconds === 0) return 'On pace';
  const gap = Math.abs(aheadSeconds);
  return `${gap < 60 ? `${gap} s` : formatTime(gap)} ${aheadSeconds > 0 ? 'ahead' : 'behind'}`;
}
