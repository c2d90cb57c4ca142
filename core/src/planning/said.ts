// What a member may say about their next test, and how long it stays true.
import { formatDate, type CalendarDate } from '../dates';
import type { Schedule } from '../training/schedule';
import { addMonths, monthEnd, monthStart } from './months';
import type { Status } from './statuses';

/**
 * A member on hold or pregnant cannot test, so any later test ends that status. One who is deployed or separating
 * can, so only a test after its date does.
 */
const outlives = ({ kind, date, setOn }: Status, tested: CalendarDate): boolean =>
  tested <= date && (kind === 'deployed' || kind === 'separating' || tested <= setOn);

/**
 * What still stands after the last official test. A month or a day is used up by a test taken after it was entered,
 * or in that month, or on that day. One entered on the day of a test is otherwise about the next.
 */
export function stillTrue({ month, booked, status }: Schedule, tested: CalendarDate | undefined): Schedule {
  if (tested === undefined) return { month, booked, status };
  return {
    month: month && tested <= month.setOn && tested < monthStart(month.by) ? month : undefined,
    booked: booked && tested <= booked.setOn && tested < booked.on ? booked : undefined,
    status: status && outlives(status, tested) ? status : undefined,
  };
}

/** A pregnancy and the 13 months after it come to less than this. */
const MONTHS_AHEAD = 24;
const MONTHS_OVERDUE = 3;

/** The last days of the months that myFitness may show as due. */
export function monthChoices(today: CalendarDate, tested: CalendarDate | undefined): CalendarDate[] {
  return Array.from({ length: MONTHS_OVERDUE + MONTHS_AHEAD }, (_, index) =>
    monthEnd(today, index - MONTHS_OVERDUE),
  ).filter((by) => tested === undefined || tested < monthStart(by));
}

/** Why a day cannot be booked, or null. */
export function bookingError(
  on: CalendarDate,
  today: CalendarDate,
  tested: CalendarDate | undefined,
): string | null {
  if (on < today) return 'That day has passed. Choose today or a later day.';
  if (on === tested) return 'You already have an official test on that day.';
  return on > addMonths(today, MONTHS_AHEAD) ? 'That is more than two years away. Check the year.' : null;
}

/** Why a status cannot have its date, or null. */
export function statusError(
  { kind, date }: Pick<Status, 'kind' | 'date'>,
  today: CalendarDate,
  tested: CalendarDate | undefined,
): string | null {
  if (tested !== undefined && date < tested)
    return `Your official test of ${formatDate(tested, 'long')} came after that, so it sets your due month.`;
  if (kind === 'birth' && date > addMonths(today, 10))
    return 'That is more than ten months away. Check the year.';
  const far = date < addMonths(today, -MONTHS_AHEAD) || date > addMonths(today, 120);
  return far ? 'That is years from today. Check the year.' : null;
}
