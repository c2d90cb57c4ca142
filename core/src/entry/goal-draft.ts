import * as z from 'zod/mini';
import { addDays, type CalendarDate } from '../dates';
import type { Kind } from '../records/kind';
import { MARKS, type Marks } from '../training/goal';

export const GOAL_CHOICES = ['pass', 'excellent', 'other'] as const;
export type GoalChoice = (typeof GOAL_CHOICES)[number];

/** A goal, while it is planned. What is absent follows what the screen offers. */
export interface GoalForm {
  choice?: GoalChoice;
  other?: string;
  date?: CalendarDate | null;
  waistFixed?: boolean;
  /** Targets that the member traded for, and the results that they started from. */
  traded?: { start: Marks; targets: Marks };
}

const form = z.object({
  choice: z.optional(z.enum(GOAL_CHOICES)),
  other: z.optional(z.string()),
  date: z.optional(z.nullable(z.iso.date())),
  waistFixed: z.optional(z.boolean()),
  traded: z.optional(z.object({ start: MARKS, targets: MARKS })),
});

/** One form for the member's latest results, and one for the test on Calculate. */
export const GOAL_DRAFT: Kind<{ latest?: GoalForm; typed?: GoalForm }> = {
  name: 'goal-draft',
  synced: false,
  single: true,
  passing: true,
  fields: { latest: form, typed: form },
};

const TWO_YEARS = 731;

/** Why a goal cannot be set for this date, or null if it can. */
export function goalDateError(date: CalendarDate | null, today: CalendarDate): string | null {
  if (date === null) return 'Choose a date';
  if (date <= today) return 'Choose a date after today';
  return date > addDays(today, TWO_YEARS) ? 'Choose a date within two years' : null;
}
