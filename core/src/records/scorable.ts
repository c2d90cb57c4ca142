import type { CalendarDate } from '../dates';
import { missingIn } from '../entry/missing';
import type { FormReading } from '../entry/test-form';
import { listOf } from '../format';
import { bodyFatLacksSex } from '../scoring/missing';
import { scoreTest } from '../scoring/score';
import type { TestInput } from '../scoring/types';
import { COMPONENTS } from '../terms';
import { isTaken } from './history';

/** A test on a future date is scored, but it has not happened. */
export const isWhatIf = (date: CalendarDate, today: CalendarDate): boolean => !isTaken({ date }, today);

/** Why a test cannot be saved, or null if it can. */
export function saveRefusal(input: TestInput, date: CalendarDate, today: CalendarDate): string | null {
  if (isWhatIf(date, today)) return 'A test with a future date is a what-if, and cannot be saved.';
  const missing = Object.keys(missingIn(input));
  if (missing.length > 0) return `The results cannot be scored without the ${listOf(missing)}.`;
  return bodyFatLacksSex(input) ? 'Choose the sex: the body fat standard depends on it.' : null;
}

/** Body fat is typed on Result, so its error does not stand in the way of a result. */
export const firstError = ({ errors }: FormReading): string | undefined =>
  Object.entries(errors).find(([field]) => field !== 'bodyFat')?.[1];

/** Whether anything was measured. A test of nothing but exemptions is shown, but there is nothing to save. */
export function hasResults(input: TestInput): boolean {
  const { components } = scoreTest(input);
  return COMPONENTS.some((component) => !['blank', 'exempt'].includes(components[component].status));
}

/** Whether a form has a result to show, with each figure on a known chart. */
export function isScorable(reading: FormReading): boolean {
  const { input } = reading;
  if (firstError(reading) || Object.keys(missingIn(input)).length > 0) return false;
  return hasResults(input) || COMPONENTS.some((component) => input.exempt[component]);
}
