import * as z from 'zod/mini';
import type { Kind } from '../records/kind';
import type { Step } from './programs';

/** What has been typed or done on one event's timer. */
export interface TimerNotes {
  /** The time or the shuttles to aim for, as typed. */
  goal?: string;
  /** The goal was worked out for someone else, so the result is not the member's. */
  forGuest?: boolean;
  /** The result as typed, in place of the clock's. */
  corrected?: string;
  /** The values that went to the practice log and to Calculate. */
  logged?: number;
  used?: number;
}

export interface TimerDraft {
  events?: Record<string, TimerNotes>;
  /** Intervals that were asked for, and wait until the ones under way have been ended. */
  waiting?: { title: string; steps: Step[] };
  /** The length of a lap, as typed. */
  track?: string;
}

const [text, number] = [z.optional(z.string()), z.optional(z.number())];

export const TIMER_DRAFT: Kind<TimerDraft> = {
  name: 'timer-draft',
  synced: false,
  single: true,
  passing: true,
  fields: {
    events: z.record(
      z.string(),
      z.object({
        goal: text,
        forGuest: z.optional(z.boolean()),
        corrected: text,
        logged: number,
        used: number,
      }),
    ),
    waiting: z.object({
      title: z.string(),
      steps: z.array(z.object({ label: z.string(), seconds: z.number() })),
    }),
    track: z.string(),
  },
};
