// What is said about the next test, beside its date.
import { addDays, formatDate, type CalendarDate } from '../dates';
import { verdictOf } from '../records/compare';
import { addMonths, formatMonth, monthStart } from './months';
import type { Outlook } from './outlook';
import { barsTestOn, dueUnder, exemptFrom, periodEnd, releases, STATUS_INFO } from './statuses';

const long = (date: CalendarDate): string => formatDate(date, 'long');

/** Where the due month came from, or why there is none. */
export function reasonFor({ due, cycle, said: { month, status }, released }: Outlook): string {
  if (month) return `As you copied it from myFitness on ${long(month.setOn)}.`;
  if (status && (released || due?.from === 'status')) return STATUS_INFO[status.kind].rule;
  if (!cycle) return 'Save a test with the Official tag, or say below what you know.';
  const usual = `${cycle.months} months after your official test of ${long(cycle.after.date)}.`;
  if (status?.kind === 'separating')
    return `${usual} From ${long(exemptFrom(status.date))} your separation is within 12 months, and you take no further test.`;
  return status ? `${usual} You are back in time, so the deployment does not move it.` : usual;
}

/** The day from which a member who failed may retest without the commander's approval (3.10.3). */
const retestFrom = ({ cycle }: Outlook): CalendarDate | null =>
  cycle && verdictOf(cycle.after) === 'Unsatisfactory' ? monthStart(cycle.by) : null;

/** Where the dates disagree with each other or with today. */
export function warningsFor(outlook: Outlook): string[] {
  const { today, due, cycle, booked, said } = outlook;
  const { status } = said;
  const retest = retestFrom(outlook);
  const moved = status && dueUnder(status, cycle?.by);
  const warnings: string[] = [];
  if (said.booked && !booked)
    warnings.push(
      `Your booked day, ${long(said.booked.on)}, has passed. Save that test as Official, or book another day.`,
    );
  if (booked && due && booked > due.by)
    warnings.push(`Your booked day is after your due month, ${formatMonth(due.by)}. Check with your unit.`);
  if (booked && status && barsTestOn(status, booked))
    warnings.push(
      `You may not test ${status.kind === 'hold' ? 'on PFRA Hold' : 'while pregnant'}. Book a day after ${long(status.date)}.`,
    );
  if (booked && retest && booked < retest)
    warnings.push(`Your booked day is an early retest, so it needs your commander’s approval.`);
  if (due?.from === 'status' && status?.kind === 'hold' && cycle && cycle.by > due.by)
    warnings.push(
      `Without the hold you would be due later, in ${formatMonth(cycle.by)}. Check which myFitness shows.`,
    );
  if (due?.from === 'myFitness' && moved && moved !== due.by)
    warnings.push(
      `Your status alone would make it ${formatMonth(moved)}. Check that myFitness still shows ${formatMonth(due.by)}.`,
    );
  if (due?.from === 'myFitness' && releases(status, today))
    warnings.push('Your status alone would mean no further test. Remove the month once myFitness drops it.');
  return warnings;
}

/** What an official Unsatisfactory asks of the member (5.6.3, 5.6.4, 3.10.3). Empty after a pass. */
export function stepsAfterFailing(outlook: Outlook): string[] {
  const { cycle, service, released } = outlook;
  const retest = retestFrom(outlook);
  if (!cycle || !retest) return [];
  const failed = cycle.after.date;
  return [
    service === 'reserveGuard'
      ? `Enroll in fitness reconditioning within 60 days: by ${long(addDays(failed, 60))}.`
      : `Enroll in fitness reconditioning within 10 duty days of ${long(failed)}.`,
    'Give your unit fitness program manager your own remedial plan, with its dates, times and places.',
    ...(released ? [] : [`A retest before ${long(retest)} needs your commander’s approval.`]),
  ];
}

/** One month before the booked day (3.4.4). Null without one. */
export const diagnosticFrom = ({ booked }: Outlook): CalendarDate | null => booked && addMonths(booked, -1);

export interface Milestone {
  date: CalendarDate;
  name: string;
  /** The day that is counted down to. */
  main?: boolean;
}

/** The dates from the last official test to the next, in order, with today among them. */
export function milestonesOf({ today, cycle, due, booked, said: { status } }: Outlook): Milestone[] {
  const milestones: Milestone[] = [];
  if (cycle) milestones.push({ date: cycle.after.date, name: 'Last official test' });
  milestones.push({ date: today, name: 'Today' });
  if (status) {
    const { dateName, period } = STATUS_INFO[status.kind];
    milestones.push({ date: status.date, name: dateName });
    if (period) milestones.push({ date: periodEnd(status.date), name: `${period} ends` });
    if (status.kind === 'separating')
      milestones.push({ date: exemptFrom(status.date), name: 'No further test from here' });
  }
  if (due) milestones.push({ date: monthStart(due.by), name: 'Due month begins' });
  if (booked) milestones.push({ date: booked, name: 'Booked test', main: true });
  if (due) milestones.push({ date: due.by, name: 'Last day to test', main: !booked });
  return milestones.sort((a, b) => (a.date < b.date ? -1 : a.date > b.date ? 1 : 0));
}
