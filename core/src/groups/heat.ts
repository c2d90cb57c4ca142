import * as z from 'zod/mini';
import type { Kind } from '../records/kind';
import { EVENTS, type EventId } from '../terms';

/** One administrator supervises no more members than this (3.15.6.1). */
export const MAX_LANES = 12;

/** Runners and walkers share a `run` heat. */
export const HEAT_EVENTS = ['run', 'hamr', 'plank'] as const;
export type HeatEvent = (typeof HEAT_EVENTS)[number];

const TIMED_EVENTS = ['run2mi', 'walk2km', 'hamr', 'plank'] as const;
export type TimedEvent = (typeof TIMED_EVENTS)[number];

/** A tap on a member's tile. What it counts for is worked out from the whole log, so it follows every correction. */
export interface Tap {
  /** The member's place in `memberIds`. */
  lane: number;
  /** From the start. */
  atMs: number;
  /** What the leader says it is, however it would otherwise be read. */
  as?: 'lap' | 'finish';
  /** Why it does not count. A `repeat` is the second half of a double tap. */
  off?: 'undone' | 'repeat';
}

/** A timed result that has been dealt with. */
export interface Settled {
  event: TimedEvent;
  text: string;
  /** What the heat wrote it over. Absent where the heat wrote nothing, and so has nothing to take back. */
  before?: string;
}

export interface HeatFields {
  groupId: string;
  event: HeatEvent;
  /** From 1, within the group and event. */
  number: number;
  /** Absent until the leader chooses, or starts with those who were offered. */
  memberIds?: string[];
  /** One tap for each runner, at the finish. */
  finishOnly?: boolean;
  trackMetres?: number;
  /** When the count-in ends, in milliseconds since 1970, and the edition that sets the beeps. */
  start?: { atMs: number; standardsVersion: string };
  /** By member, the event that the start moved them from. */
  movedFrom?: Record<string, EventId>;
  /** When the leader ended it, from the start. */
  stoppedMs?: number;
  /** In the order in which they were made. None is ever removed. */
  taps?: Tap[];
  /** By lane. */
  settled?: Record<string, Settled>;
}

export type HeatKey = Pick<HeatFields, 'groupId' | 'event' | 'number'>;

/** Two taps or two tabs that open the next heat open the same one. */
export const heatId = ({ groupId, event, number }: HeatKey): string => `${groupId}-${event}-${number}`;

/** A heat stays on the device that timed it. Its results are written to the members, and travel with them. */
export const HEAT: Kind<HeatFields> = {
  name: 'heat',
  synced: false,
  passing: true,
  fields: {
    groupId: z.string(),
    event: z.enum(HEAT_EVENTS),
    number: z.int(),
    memberIds: z.array(z.string()).check(z.maxLength(MAX_LANES)),
    finishOnly: z.boolean(),
    trackMetres: z.number().check(z.gt(0)),
    start: z.object({ atMs: z.number(), standardsVersion: z.string() }),
    movedFrom: z.record(z.string(), z.enum([...EVENTS.core, ...EVENTS.cardio])),
    stoppedMs: z.number(),
    taps: z.array(
      z.object({
        lane: z.int(),
        atMs: z.number(),
        as: z.optional(z.enum(['lap', 'finish'])),
        off: z.optional(z.enum(['undone', 'repeat'])),
      }),
    ),
    settled: z.record(
      z.string(),
      z.object({ event: z.enum(TIMED_EVENTS), text: z.string(), before: z.optional(z.string()) }),
    ),
  },
  required: ['groupId', 'event', 'number'],
};
