import * as z from 'zod/mini';
import type { CalendarDate } from '../dates';
import type { Kind } from '../records/kind';
import { COMPONENTS, type Component } from '../terms';
import { MARK_SHAPE, withinLimits, type Mark } from './practice';

/** A score to reach by a date, and the results that would give it. An exempt component has no marks. */
export interface Goal {
  tenths: number;
  date: CalendarDate;
  setOn: CalendarDate;
  /** Where the member stood when it was set. */
  start: Partial<Record<Component, Mark>>;
  targets: Partial<Record<Component, Mark>>;
}

const marks = z.partialRecord(z.enum(COMPONENTS), z.object(MARK_SHAPE).check(withinLimits));

/** The goal is one field, so that a merge never mixes one goal's date with another's targets. */
export const GOAL: Kind<{ goal?: Goal }> = {
  name: 'goal',
  synced: true,
  single: true,
  fields: {
    goal: z.object({
      tenths: z.int().check(z.gte(0), z.lte(1000)),
      date: z.iso.date(),
      setOn: z.iso.date(),
      start: marks,
      targets: marks,
    }),
  },
};
