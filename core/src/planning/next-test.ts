import {
  addDays,
  ageOn,
  dateFromParts,
  dateParts,
  daysInMonth,
  isCalendarDate,
  monthName,
  type CalendarDate,
} from '../dates';
import { verdictOf } from '../records/compare';
import { isTaken } from '../records/history';
import type { Service } from '../records/profile';
import type { SavedTest } from '../records/types';
import { ageBandFor } from '../standards/bands';
import type { Standards } from '../standards/types';

/** 3.4, 3.10 and 3.8.2. */
const CYCLES: Record<Service, { months: number; diagnostics: number }> = {
  regular: { months: 6, diagnostics: 2 },
  reserveGuard: { months: 12, diagnostics: 1 },
};
const MONTHS_AFTER_FAILING = 3;

export interface Due {
  /** The last day of the due month. */
  by: CalendarDate;
  months: number;
  after: SavedTest;
}

/** From the last official test with a verdict that has been taken by `today`. `tests` is newest first. */
export function nextDue(tests: SavedTest[], service: Service, today: CalendarDate): Due | null {
  for (const test of tests) {
    if (test.tag !== 'official' || !isTaken(test, today)) continue;
    const category = verdictOf(test);
    if (category === 'Pending') continue;
    const months = category === 'Unsatisfactory' ? MONTHS_AFTER_FAILING : CYCLES[service].months;
    const taken = dateParts(test.date);
    const count = taken.year * 12 + taken.month - 1 + months;
    const [year, month] = [Math.floor(count / 12), (count % 12) + 1];
    return { by: dateFromParts({ year, month, day: daysInMonth(year, month) }), months, after: test };
  }
  return null;
}

/** "January 2027". */
export function dueMonth({ by }: Due): string {
  const { year, month } = dateParts(by);
  return `${monthName(month)} ${year}`;
}

/** In the 365 days that end today. */
export function diagnosticsUsed(
  tests: SavedTest[],
  service: Service,
  today: CalendarDate,
): { used: number; allowed: number } {
  const since = addDays(today, -365);
  const used = tests.filter(({ tag, date }) => tag === 'diagnostic' && date > since && date <= today).length;
  return { used, allowed: CYCLES[service].diagnostics };
}

/** The birthday, after today and by the due date, that moves the member to another chart. */
export function chartChange(
  birthDate: CalendarDate,
  today: CalendarDate,
  by: CalendarDate,
  edition: Standards,
): { on: CalendarDate; band: string } | null {
  const age = ageOn(birthDate, today);
  const next = edition.ageBands[edition.ageBands.indexOf(ageBandFor(Math.max(age, 0), edition)) + 1];
  if (!next) return null;
  const year = dateParts(birthDate).year + next.fromAge;
  const birthday = `${year}${birthDate.slice(4)}`;
  const on = isCalendarDate(birthday) ? birthday : `${year}-03-01`;
  return on <= by ? { on, band: next.id } : null;
}

/** An all-day iCalendar event on the due date, with a reminder 30 days before. */
export function dueEvent(due: Due, nowMs: number): string {
  const compact = (text: string): string => text.replace(/[-:]|\.\d+/g, '');
  return [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//PFRA Calculator//EN',
    'BEGIN:VEVENT',
    `UID:pfra-due-${due.after.id}`,
    `DTSTAMP:${compact(new Date(nowMs).toISOString())}`,
    `DTSTART;VALUE=DATE:${compact(due.by)}`,
    `DTEND;VALUE=DATE:${compact(addDays(due.by, 1))}`,
    'SUMMARY:PFRA due by today',
    'DESCRIPTION:An estimate. myFitness has your official due date.',
    'BEGIN:VALARM',
    'ACTION:DISPLAY',
    'DESCRIPTION:PFRA due in 30 days',
    'TRIGGER:-P30D',
    'END:VALARM',
    'END:VEVENT',
    'END:VCALENDAR',
    '',
  ].join('\r\n');
}
