import { dateFromParts, dateParts, daysInMonth, monthName, type CalendarDate } from '../dates';

/** The same day so many months on, or that month's last day if it is shorter. */
export function addMonths(date: CalendarDate, months: number): CalendarDate {
  const from = dateParts(date);
  const count = from.year * 12 + from.month - 1 + months;
  const [year, month] = [Math.floor(count / 12), (count % 12) + 1];
  return dateFromParts({ year, month, day: Math.min(from.day, daysInMonth(year, month)) });
}

export const monthStart = (date: CalendarDate): CalendarDate => `${date.slice(0, 8)}01`;

/** The last day of the month that is so many months after this date's. */
export function monthEnd(date: CalendarDate, monthsOn = 0): CalendarDate {
  const { year, month } = dateParts(addMonths(date, monthsOn));
  return dateFromParts({ year, month, day: daysInMonth(year, month) });
}

/** "January 2027". */
export function formatMonth(date: CalendarDate): string {
  const { year, month } = dateParts(date);
  return `${monthName(month)} ${year}`;
}
