import * as z from 'zod/mini';
import type { CalendarDate } from '../dates';
import type { Kind } from '../records/kind';
import type { Stamp } from '../records/stamp';
import { LIMITS } from '../scoring/limits';
import type { TestInput } from '../scoring/types';
import { ALTITUDE_GROUPS, CHARTS, COMPONENTS, SEXES, type Component } from '../terms';
import { MARK_SHAPE, withinLimits, type Mark } from './practice';

export type Marks = Partial<Record<Component, Mark>>;

/** A score to reach by a date, and the results that would give it. An exempt component has no marks. */
export interface Goal {
  tenths: number;
  date: CalendarDate;
  setOn: CalendarDate;
  /** Where the member stood when it was set. */
  start: Marks;
  targets: Marks;
  /** The plan leaves the waist as it is. */
  waistFixed?: boolean;
  /** Whom it was planned for, with their age on its date, for when no test or profile says. */
  member?: Pick<TestInput, 'sex' | 'age' | 'heightIn' | 'chart' | 'altitudeGroup'>;
  /** When it was set, if from a test typed on Calculate. That test then stands in for every earlier result. */
  typedAt?: Stamp;
}

export const MARKS = z.partialRecord(z.enum(COMPONENTS), z.object(MARK_SHAPE).check(withinLimits));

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
      start: MARKS,
      targets: MARKS,
      waistFixed: z.optional(z.boolean()),
      member: z.optional(
        z.object({
          sex: z.nullable(z.enum(SEXES)),
          age: z.nullable(z.int()),
          heightIn: z.nullable(z.number().check(z.gte(LIMITS.height.min), z.lte(LIMITS.height.max))),
          chart: z.enum(CHARTS),
          altitudeGroup: z.literal(ALTITUDE_GROUPS),
        }),
      ),
      typedAt: z.optional(z.string()),
    }),
  },
};
