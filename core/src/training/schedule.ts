import * as z from 'zod/mini';
import type { CalendarDate } from '../dates';
import type { Kind } from '../records/kind';

export const STATUSES = ['hold', 'deployed', 'birth', 'separating'] as const;
export type StatusKind = (typeof STATUSES)[number];

/** What the member has said about their next test. `setOn` tells whether a later official test has made it stale. */
export interface Schedule {
  /** The last day of a month copied from myFitness. */
  month?: { by: CalendarDate; setOn: CalendarDate };
  booked?: { on: CalendarDate; setOn: CalendarDate };
  /** `date` is the end of the profile, the return, the delivery or the separation. */
  status?: { kind: StatusKind; date: CalendarDate; setOn: CalendarDate };
}

const day = z.iso.date();

export const SCHEDULE: Kind<Schedule> = {
  name: 'schedule',
  synced: true,
  single: true,
  fields: {
    month: z.object({ by: day, setOn: day }),
    booked: z.object({ on: day, setOn: day }),
    status: z.object({ kind: z.enum(STATUSES), date: day, setOn: day }),
  },
};
