import { ageOn, formatDate, type CalendarDate } from '../dates';
import { limitError, LIMITS } from '../scoring/limits';
import type { TestFacts } from './types';

/** Why a profile cannot have this birth date, or null if it can. */
export const birthDateError = (birthDate: CalendarDate, today: CalendarDate): string | null =>
  limitError(LIMITS.age, ageOn(birthDate, today));

/** How a birth date contradicts the age that a test was saved with, or null if it does not. */
export function ageConflict(birthDate: CalendarDate, { date, ageAtTest }: TestFacts): string | null {
  const age = ageOn(birthDate, date);
  if (ageAtTest === null || age === ageAtTest) return null;
  return `That date makes you ${age} on ${formatDate(date)}, but this test was saved with age ${ageAtTest}.`;
}
