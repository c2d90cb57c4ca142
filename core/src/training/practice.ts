import * as z from 'zod/mini';
import type { CalendarDate } from '../dates';
import type { Kind } from '../records/kind';
import type { Stamp } from '../records/stamp';
import { limitError, LIMITS } from '../scoring/limits';
import {
  ALTITUDE_GROUPS,
  EVENT_COMPONENTS,
  EVENT_INFO,
  EVENTS,
  type AltitudeGroup,
  type Component,
  type EventId,
} from '../terms';

/** What can be practised and logged by itself. */
export type Exercise = EventId | 'waist';
export const EXERCISES = ['waist', ...EVENTS.strength, ...EVENTS.core, ...EVENTS.cardio] as const;

const COMPONENT_OF = new Map<Exercise, Component>(
  EVENT_COMPONENTS.flatMap((component) => EVENTS[component].map((event) => [event, component] as const)),
);

export const componentOf = (exercise: Exercise): Component => COMPONENT_OF.get(exercise) ?? 'bodyComp';

export const exerciseName = (exercise: Exercise): string =>
  exercise === 'waist' ? 'Waist' : EVENT_INFO[exercise].shortName;

/** A result in seconds, reps, shuttles, or inches of waist. */
export interface Mark {
  exercise: Exercise;
  value: number;
}

export const MARK_SHAPE = { exercise: z.enum(EXERCISES), value: z.number() };
export const withinLimits = z.refine<Mark>(
  ({ exercise, value }) => limitError(LIMITS[exercise], value) === null,
);

export interface PracticeResult extends Mark {
  date: CalendarDate;
  /** Where it was done, since a run at altitude earns more. */
  altitudeGroup: AltitudeGroup;
  createdAt: Stamp;
}

export type Practice = PracticeResult & { id: string };

/** One entry of the practice log. Like a test's, its result is one field, so that a merge never mixes two. */
export const PRACTICE: Kind<{ result: PracticeResult }> = {
  name: 'practice',
  synced: true,
  fields: {
    result: z
      .object({
        ...MARK_SHAPE,
        date: z.iso.date(),
        altitudeGroup: z.literal(ALTITUDE_GROUPS),
        createdAt: z.string(),
      })
      .check(withinLimits),
  },
  required: ['result'],
};
