// When the next test is, from the saved tests and from what the member has said.
import { dayNumber, formatDate, type CalendarDate } from '../dates';
import type { Service } from '../records/profile';
import type { SavedTest } from '../records/types';
import type { Schedule } from '../training/schedule';
import { formatMonth } from './months';
import { nextDue, type Due } from './next-test';
import { stillTrue } from './said';
import { dueUnder, releases } from './statuses';

export interface Outlook {
  today: CalendarDate;
  service: Service;
  /** The usual cycle, whether or not it decides. */
  cycle: Due | null;
  /** What the member has said, less what a later official test has made stale. */
  said: Schedule;
  /** The last day of the due month, and what set it. */
  due: { by: CalendarDate; from: 'myFitness' | 'status' | 'cycle' } | null;
  /** A booked day that is still to come. Once it has passed, the due month counts again. */
  booked: CalendarDate | null;
  /** An approved separation is within 12 months, and myFitness shows no due month. */
  released: boolean;
}

/** `tests` is newest first. A month from myFitness outranks a status, which outranks the usual cycle (3.4.1). */
export function outlookOf(
  tests: SavedTest[],
  service: Service,
  schedule: Schedule,
  today: CalendarDate,
): Outlook {
  const cycle = nextDue(tests, service, today);
  const said = stillTrue(schedule, cycle?.after.date);
  const released = !said.month && releases(said.status, today);
  const moved = said.status && dueUnder(said.status, cycle?.by);
  let due: Outlook['due'] = null;
  if (said.month) due = { by: said.month.by, from: 'myFitness' };
  else if (moved) due = { by: moved, from: 'status' };
  else if (cycle && !released) due = { by: cycle.by, from: 'cycle' };
  const booked = said.booked && said.booked.on >= today ? said.booked.on : null;
  return { today, service, cycle, said, due, booked, released };
}

export type NextTest = {
  booked: boolean;
  /** The due month has ended, even if a day is booked. */
  overdue: boolean;
  /** On PFRA Hold today. */
  onHold: boolean;
  /** "Next test due in April 2027". Every screen says it in these words. */
  phrase: string;
} & (
  | {
      noFurtherTest: false;
      /** The booked day, or else the last day of the due month. */
      date: CalendarDate;
      /** Zero on that day, and negative after it. */
      daysLeft: number;
    }
  | { noFurtherTest: true; date: null; daysLeft: null }
);

/** Short enough for one line of a board. */
function phraseFor(
  date: CalendarDate,
  today: CalendarDate,
  { booked, overdue, onHold }: Pick<NextTest, 'booked' | 'overdue' | 'onHold'>,
): string {
  if (booked) {
    const day = date === today ? 'today' : formatDate(date);
    return onHold || overdue ? `${onHold ? 'On hold' : 'Overdue'}, booked ${day}` : `Test booked for ${day}`;
  }
  const month = formatMonth(date);
  if (onHold) return `On hold, ${overdue ? 'was due' : 'due in'} ${month}`;
  return `${overdue ? 'Test was' : 'Next test'} due in ${month}`;
}

/** Null where nothing is known. */
export function nextTestIn({ today, said: { status }, due, booked, released }: Outlook): NextTest | null {
  const date = booked ?? due?.by;
  const overdue = due !== null && due.by < today;
  const onHold = status?.kind === 'hold' && today <= status.date;
  const facts = { booked: booked !== null, overdue, onHold };
  if (date === undefined)
    return released
      ? { ...facts, noFurtherTest: true, date: null, daysLeft: null, phrase: 'No further test is due' }
      : null;
  const daysLeft = dayNumber(date) - dayNumber(today);
  return { ...facts, noFurtherTest: false, date, daysLeft, phrase: phraseFor(date, today, facts) };
}
