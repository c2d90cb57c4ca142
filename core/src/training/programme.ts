import * as z from 'zod/mini';
import type { CalendarDate } from '../dates';
import type { Kind } from '../records/kind';

export const LEVELS = ['beginner', 'intermediate', 'advanced'] as const;

/** How the member trains. */
export interface Programme {
  level?: (typeof LEVELS)[number];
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
