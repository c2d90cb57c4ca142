import type { CalendarDate } from '@pfra/core/dates';
import { nextDue } from '@pfra/core/planning/next-test';
import { useApp } from '../app';
import { useProfile } from '../draft/profile';
import { useTests } from '../tests/use-tests';

export interface NextTest {
  /** The booked day, or else the last day of the due month. */
  date: CalendarDate;
  booked: boolean;
}

/** Undefined until the records have loaded, and null where no test is known to be due. */
export function useNextTest(): NextTest | null | undefined {
  const today = useApp().today();
  const { service = 'regular' } = useProfile();
  const tests = useTests();
  if (!tests) return undefined;
  const due = nextDue(tests, service, today);
  return due && { date: due.by, booked: false };
}
