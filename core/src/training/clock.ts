import * as z from 'zod/mini';
import type { Kind } from '../records/kind';
import type { Program } from './programs';

/** A started timer. It holds instants and never counts, so it is right however long the app was closed. */
export interface Clock {
  title: string;
  program: Program;
  /** When the count-in ends, in milliseconds since 1970. */
  startMs: number;
  /** These are from the start. */
  stoppedMs?: number;
  lapsMs: number[];
}

export const STEPS = z.array(z.object({ label: z.string(), seconds: z.number() }));

const program = z.object({
  leadInMs: z.number(),
  endsAtMs: z.number(),
  openEnded: z.optional(z.boolean()),
  cues: z.array(z.object({ atMs: z.number(), sound: z.enum(['beep', 'signal']) })),
  steps: z.optional(STEPS),
});

interface DeviceClocks {
  /** The practice timers, each under an id of its own, so that starting one never touches another. */
  clocks?: Record<string, Clock>;
  /** A heat holds its own clock. None runs after this instant, so a later launch need not read the heats. */
  heatsUntilMs?: number;
}

export const CLOCKS: Kind<DeviceClocks> = {
  name: 'clocks',
  synced: false,
  single: true,
  passing: true,
  fields: {
    heatsUntilMs: z.number(),
    clocks: z.record(
      z.string(),
      z.object({
        title: z.string(),
        program,
        startMs: z.number(),
        stoppedMs: z.optional(z.number()),
        lapsMs: z.array(z.number()),
      }),
    ),
  },
};

/** A clock is 'forgotten' when it waited for Stop and ran out instead. Its time is then no result. */
export type Phase = 'running' | 'stopped' | 'finished' | 'forgotten';

/** Whether its end is still ahead, stopped or not. */
export const hasTimeLeft = ({ program, startMs }: Clock, nowMs: number): boolean =>
  nowMs - startMs < program.endsAtMs;

export function phaseOf(clock: Clock, nowMs: number): Phase {
  if (clock.stoppedMs !== undefined) return 'stopped';
  if (hasTimeLeft(clock, nowMs)) return 'running';
  return clock.program.openEnded ? 'forgotten' : 'finished';
}

/** Negative during the count-in. */
export const elapsedOf = ({ program, startMs, stoppedMs }: Clock, nowMs: number): number =>
  stoppedMs ?? Math.min(nowMs - startMs, program.endsAtMs);

export const started = (title: string, program: Program, nowMs: number): Clock => ({
  title,
  program,
  startMs: nowMs + program.leadInMs,
  lapsMs: [],
});

export const stopped = (clock: Clock, nowMs: number): Clock =>
  phaseOf(clock, nowMs) === 'running' ? { ...clock, stoppedMs: elapsedOf(clock, nowMs) } : clock;

/** As if it had never been stopped. */
export const resumed = ({ title, program, startMs, lapsMs }: Clock): Clock => ({
  title,
  program,
  startMs,
  lapsMs,
});

/** From where it was stopped. */
export const continued = (clock: Clock, nowMs: number): Clock => ({
  ...resumed(clock),
  startMs: nowMs - elapsedOf(clock, nowMs),
});

export const lapped = (clock: Clock, nowMs: number): Clock => ({
  ...clock,
  lapsMs: [...clock.lapsMs, elapsedOf(clock, nowMs)],
});

export const withoutLastLap = (clock: Clock): Clock => ({ ...clock, lapsMs: clock.lapsMs.slice(0, -1) });
