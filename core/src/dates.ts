/** A local calendar day as `YYYY-MM-DD`, never an instant. Such strings sort by date. */
export type CalendarDate = string;

export const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
] as const;

/** `month` runs from 1 to 12. */
export interface DateParts {
  year: number;
  month: number;
  day: number;
}

const pad = (value: number, width: number): string => String(value).padStart(width, '0');

export function dateFromParts({ year, month, day }: DateParts): CalendarDate {
  return `${pad(year, 4)}-${pad(month, 2)}-${pad(day, 2)}`;
}

export function dateParts(date: CalendarDate): DateParts {
  return { year: Number(date.slice(0, 4)), month: Number(date.slice(5, 7)), day: Number(date.slice(8, 10)) };
}

export function daysInMonth(year: number, month: number): number {
  return new Date(Date.UTC(year, month, 0)).getUTCDate();
}

export function isCalendarDate(text: string): boolean {
  if (!/^\d{4}-\d{2}-\d{2}$/.test(text)) return false;
  const { year, month, day } = dateParts(text);
  return month >= 1 && month <= 12 && day >= 1 && day <= daysInMonth(year, month);
}

/** The day that the device's own calendar shows at an instant. */
export function localDate(epochMs: number): CalendarDate {
  const instant = new Date(epochMs);
  return dateFromParts({
    year: instant.getFullYear(),
    month: instant.getMonth() + 1,
    day: instant.getDate(),
  });
}

export const DAY_MS = 86_400_000;

/** Days since 1 January 1970, for distances and time axes. */
export function dayNumber(date: CalendarDate): number {
  const { year, month, day } = dateParts(date);
  return Date.UTC(year, month - 1, day) / DAY_MS;
}

export function addDays(date: CalendarDate, days: number): CalendarDate {
  return new Date((dayNumber(date) + days) * DAY_MS).toISOString().slice(0, 10);
}

/** Completed years. Someone born on 29 February gains a year on 1 March of a common year. */
export function ageOn(birthDate: CalendarDate, date: CalendarDate): number {
  const years = dateParts(date).year - dateParts(birthDate).year;
  return date.slice(5) < birthDate.slice(5) ? years - 1 : years;
}

export function monthName(month: number, style: 'short' | 'long' = 'long'): string {
  const name = MONTH_NAMES[month - 1] ?? '';
  return style === 'short' ? name.slice(0, 3) : name;
}

/** "14 Mar 2026" or "14 March 2026". */
export function formatDate(date: CalendarDate, style: 'short' | 'long' = 'short'): string {
  const { year, month, day } = dateParts(date);
  return `${day} ${monthName(month, style)} ${year}`;
}

/** "6 Jan". */
export const formatDayAndMonth = (date: CalendarDate): string => formatDate(date).slice(0, -5);
