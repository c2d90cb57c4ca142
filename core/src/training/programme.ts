import * as z from 'zod/mini';
import type { CalendarDate } from '../dates';
import type { Kind } from '../records/kind';

export const LEVELS = ['beginner', 'intermediate', 'advanced'] as const;
export type Level = (typeof LEVELS)[number];

/** What the running in each session prepares for. */
export const RUNNING = ['run2mi', 'hamr', 'none'] as const;
export type Running = (typeof RUNNING)[number];

/** How the member trains. */
export interface Programme {
  level?: Level;
  /** Chosen once, so that logging another event does not change the week. */
  running?: Running;
  startedOn?: CalendarDate;
  /** On a medical profile, the provider's plan takes the place of ours. */
  medical?: boolean;
  /** The length of one lap of their track. */
  trackMetres?: number;
}

export const PROGRAMME: Kind<Programme> = {
  name: 'programme',
  synced: true,
  single: true,
  fields: {
    level: z.enum(LEVELS),
    running: z.enum(RUNNING),
    startedOn: z.iso.date(),
    medical: z.boolean(),
    trackMetres: z.number().check(z.gt(0)),
  },
};

/** A session that was ticked off. Its id names its week and its place there, so two devices tick the same one. */
export const SESSION: Kind<{ doneOn: CalendarDate }> = {
  name: 'session',
  synced: true,
  fields: { doneOn: z.iso.date() },
  required: ['doneOn'],
};

/** The hour of this device's reminders. It counts only for the owner who chose it. */
export const REMINDERS: Kind<{ daily?: { hour: number; owner: string } }> = {
  name: 'reminders',
  synced: false,
  single: true,
  passing: true,
  fields: { daily: z.object({ hour: z.int().check(z.gte(0), z.lte(23)), owner: z.string() }) },
};

export const RUNNING_NAMES: Record<Running, string> = {
  run2mi: '2-mile run',
  hamr: 'HAMR',
  none: 'No running',
};
