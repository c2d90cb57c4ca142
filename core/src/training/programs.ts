import { LIMITS } from '../scoring/limits';
import type { Standards } from '../standards/types';
import { EVENT_INFO, type EventId } from '../terms';
import { hasLaps } from './laps';

/** A beep marks a step; a signal marks the start, the end and a new level. */
export type Sound = 'beep' | 'signal';

export interface Cue {
  /** From the start. The count-in is negative. */
  atMs: number;
  sound: Sound;
}

export interface Step {
  label: string;
  seconds: number;
}

/** One event's timer, as fixed times from its start, so that nothing can drift. */
export interface Program {
  leadInMs: number;
  endsAtMs: number;
  /** It is meant to be stopped before its end, as a run is. */
  openEnded?: boolean;
  cues: Cue[];
  steps?: Step[];
}

const COUNTDOWN_SECONDS: Partial<Record<EventId, number>> = {
  pushup1m: 60,
  situp1m: 60,
  hrpushup2m: 120,
  clrc2m: 120,
};
const SHUTTLE_METRES = 20;

const beepsAt = (...seconds: number[]): Cue[] =>
  seconds.map((second) => ({ atMs: second * 1000, sound: 'beep' }));
const START: Cue = { atMs: 0, sound: 'signal' };

const countedIn = (endsAtMs: number, cues: Cue[]): Program => ({
  leadInMs: 5000,
  endsAtMs,
  cues: [...beepsAt(-3, -2, -1), START, ...cues],
});

/** The end of each shuttle, up to the most that can be scored. */
function shuttleEnds({ hamrLevels }: Standards): Cue[] {
  let atMs = 0;
  return hamrLevels
    .flatMap(({ shuttles, practiceKmh }) =>
      Array.from({ length: shuttles }, (_, index): Cue => ({
        atMs: (atMs += (SHUTTLE_METRES * 3600) / practiceKmh),
        sound: index === shuttles - 1 ? 'signal' : 'beep',
      })),
    )
    .slice(0, LIMITS.hamr.max);
}

/** `markSeconds` are the plank's point steps or the lap targets. */
export function programFor(event: EventId, markSeconds: number[], edition: Standards): Program {
  if (hasLaps(event))
    return {
      leadInMs: 0,
      endsAtMs: LIMITS[event].max * 1000,
      openEnded: true,
      cues: [START, ...beepsAt(...markSeconds)],
    };
  if (event === 'hamr') {
    const ends = shuttleEnds(edition);
    return { ...countedIn(Math.max(...ends.map(({ atMs }) => atMs)), ends), openEnded: true };
  }
  const seconds = COUNTDOWN_SECONDS[event];
  if (seconds === undefined)
    return { ...countedIn(LIMITS.plank.max * 1000, beepsAt(...markSeconds)), openEnded: true };
  return countedIn(seconds * 1000, [
    ...beepsAt(seconds / 2, seconds - 3, seconds - 2, seconds - 1),
    { atMs: seconds * 1000, sound: 'signal' },
  ]);
}

/** Each step ends with a signal, after three beeps where it is long enough for them. */
export function intervalProgram(steps: Step[]): Program {
  let end = 0;
  const cues = steps.flatMap(({ seconds }): Cue[] => {
    end += seconds;
    return [
      ...(seconds > 5 ? beepsAt(end - 3, end - 2, end - 1) : []),
      { atMs: end * 1000, sound: 'signal' },
    ];
  });
  return { ...countedIn(end * 1000, cues), steps };
}

/** The step under way, which is the first during the count-in and the last after the end. */
export function stepAt(steps: Step[], elapsedMs: number): { index: number; leftMs: number } {
  let endMs = 0;
  for (const [index, { seconds }] of steps.entries()) {
    endMs += seconds * 1000;
    if (elapsedMs < endMs) return { index, leftMs: endMs - Math.max(elapsedMs, 0) };
  }
  return { index: steps.length - 1, leftMs: 0 };
}

export const isCountdown = (event: EventId): boolean => event in COUNTDOWN_SECONDS;

/** The result so far. Part of a second never counts in the member's favour. Null where reps must be counted. */
export function resultAt(event: EventId, elapsedMs: number, edition: Standards): number | null {
  if (isCountdown(event)) return null;
  if (event === 'hamr') return shuttleEnds(edition).filter(({ atMs }) => atMs <= elapsedMs).length;
  return Math.max(0, (EVENT_INFO[event].lowerIsBetter ? Math.ceil : Math.floor)(elapsedMs / 1000));
}
