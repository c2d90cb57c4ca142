import { addDays, ageOn, dateParts, isCalendarDate, type CalendarDate } from '../dates';
import { verdictOf } from '../records/compare';
import { isTaken } from '../records/history';
import type { Service } from '../records/profile';
import type { SavedTest } from '../records/types';
import { ageBandFor } from '../standards/bands';
import type { Standards } from '../standards/types';
import { monthEnd } from './months';
import type { CalendarEvent } from '../training/calendar';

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

/** Only a test with a verdict is a whole one. A test that was given up has one: it is Unsatisfactory. */
const isWhole = (test: SavedTest): boolean => verdictOf(test) !== 'Pending';

/** The usual cycle, from the last whole official test that has been taken by `today`. `tests` is newest first. */
export function nextDue(tests: SavedTest[], service: Service, today: CalendarDate): Due | null {
  const after = tests.find((test) => test.tag === 'official' && isTaken(test, today) && isWhole(test));
  if (!after) return null;
  const months = verdictOf(after) === 'Unsatisfactory' ? MONTHS_AFTER_FAILING : CYCLES[service].months;
  return { by: monthEnd(after.date, months), months, after };
}

const DIAGNOSTIC_DAYS = 365;

function recentDiagnostics(tests: SavedTest[], today: CalendarDate): SavedTest[] {
  const since = addDays(today, -DIAGNOSTIC_DAYS);
  return tests.filter(
    (test) => test.tag === 'diagnostic' && test.date > since && isTaken(test, today) && isWhole(test),
  );
}

/** The whole tests among those tagged Diagnostic, in the 365 days that end today. */
export function diagnosticsUsed(
  tests: SavedTest[],
  service: Service,
  today: CalendarDate,
): { used: number; allowed: number } {
  return { used: recentDiagnostics(tests, today).length, allowed: CYCLES[service].diagnostics };
}

/** The day on which a member who has used their diagnostics has one again. Null while they have one left. */
export function diagnosticBackOn(
  tests: SavedTest[],
  service: Service,
  today: CalendarDate,
): CalendarDate | null {
  const blocking = recentDiagnostics(tests, today)[CYCLES[service].diagnostics - 1];
  return blocking ? addDays(blocking.date, DIAGNOSTIC_DAYS) : null;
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

/** An event on the due date or the booked day, with a reminder 30 days before. */
export const dueEvent = ({ by, booked }: { by: CalendarDate; booked?: boolean }): CalendarEvent => ({
  uid: 'pfra-next-test',
  date: by,
  title: booked ? 'PFRA test day' : 'PFRA due by today',
  description: 'myFitness has your official due date.',
  remindDaysBefore: 30,
});
