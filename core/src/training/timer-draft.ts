import * as z from 'zod/mini';
import type { Kind } from '../records/kind';
import { ALTITUDE_GROUPS, type AltitudeGroup } from '../terms';
import { STEPS } from './clock';
import type { Step } from './programs';

/** What an event's timer is started with. */
export interface Setup {
  /** The time or the shuttles to aim for, as typed. */
  goal?: string;
  /** It is for the guest on Calculate, so the result is not the member's. */
  forGuest?: boolean;
}

/** What goes with an event's clock. Its setup is fixed at the start. */
export interface Attempt extends Setup {
  trackMetres: number;
  altitudeGroup: AltitudeGroup;
  /** The result as typed, in place of the clock's. */
  corrected?: string;
  /** Whether the result, as it now stands, has gone to the practice log, and to Calculate. */
  logged?: boolean;
  used?: boolean;
}

export interface TimerDraft {
  /** Both are by event. */
  setups?: Record<string, Setup>;
  attempts?: Record<string, Attempt>;
  /** Intervals that were asked for while others were under way. */
  waiting?: { title: string; steps: Step[] };
  /** The length of an unusual lap, as typed. */
  track?: string;
}

export const isKept = (attempt: Attempt | undefined): boolean => Boolean(attempt?.logged || attempt?.used);

const [text, flag] = [z.optional(z.string()), z.optional(z.boolean())];
const SETUP = { goal: text, forGuest: flag };

export const TIMER_DRAFT: Kind<TimerDraft> = {
  name: 'timer-draft',
  synced: false,
  single: true,
  passing: true,
  fields: {
    setups: z.record(z.string(), z.object(SETUP)),
    attempts: z.record(
      z.string(),
      z.object({
        ...SETUP,
        trackMetres: z.number().check(z.gt(0)),
        altitudeGroup: z.literal(ALTITUDE_GROUPS),
        corrected: text,
        logged: flag,
        used: flag,
      }),
    ),
    waiting: z.object({ title: z.string(), steps: STEPS }),
    track: z.string(),
  },
};
