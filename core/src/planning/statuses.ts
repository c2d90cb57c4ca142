import { addDays, type CalendarDate } from '../dates';
import type { Schedule, StatusKind } from '../training/schedule';
import { addMonths, monthEnd } from './months';

export type Status = NonNullable<Schedule['status']>;

interface StatusInfo {
  name: string;
  /** What its date is. */
  dateName: string;
  rule: string;
  /** The calendar month that follows its date, where one is given for getting ready. */
  period?: string;
}

/** 4.1.2, 4.1.5, 4.1.4 and 4.1.7. */
export const STATUS_INFO: Record<StatusKind, StatusInfo> = {
  hold: {
    name: 'PFRA Hold',
    dateName: 'Profile ends',
    rule: 'You do not test on PFRA Hold. When the profile ends you have one calendar month to recondition, and are due the month after.',
    period: 'Reconditioning',
  },
  deployed: {
    name: 'Deployed',
    dateName: 'Back at home station',
    rule: 'If you fall due while deployed, you have one calendar month to acclimatize on your return, and are due the month after.',
    period: 'Acclimatization',
  },
  birth: {
    name: 'Pregnant, or after a birth',
    dateName: 'Delivery',
    rule: 'You do not test while pregnant. After a pregnancy of 20 weeks or more you are due in the 13th month after delivery. For a shorter one, your provider decides.',
  },
  separating: {
    name: 'Separating or retiring',
    dateName: 'Last day of service',
    rule: 'With an approved separation or retirement within 12 months you take no further test. The order must be uploaded to myFitness.',
  },
};

/** The last day of the calendar month that is counted from the day after `date` (3.10.8, 3.10.9). */
export const periodEnd = (date: CalendarDate): CalendarDate =>
  date === monthEnd(date) ? monthEnd(date, 1) : addMonths(date, 1);

/** The first day on which a separation is within 12 months. */
export function exemptFrom(separation: CalendarDate): CalendarDate {
  const yearBefore = addMonths(separation, -12);
  return addMonths(yearBefore, 12) < separation ? addDays(yearBefore, 1) : yearBefore;
}

export const releases = (status: Status | undefined, today: CalendarDate): boolean =>
  status?.kind === 'separating' && exemptFrom(status.date) <= today;

/** The last day of the month that a status makes due. Null where it leaves the usual due date as it is. */
export function dueUnder({ kind, date }: Status, usual: CalendarDate | undefined): CalendarDate | null {
  if (kind === 'separating') return null;
  if (kind === 'birth') return monthEnd(date, 13);
  const by = monthEnd(periodEnd(date), 1);
  // A deployment only matters to someone who falls due before they have acclimatized.
  return kind === 'deployed' && usual !== undefined && usual >= by ? null : by;
}

/** Whether the status forbids a test on that day. A deployed member may volunteer for one. */
export const barsTestOn = ({ kind, date }: Status, day: CalendarDate): boolean =>
  (kind === 'hold' || kind === 'birth') && day <= date;
