import { ageOn } from '@pfra/core/dates';
import { isTaken } from '@pfra/core/records/history';
import { useApp } from '../app';
import { useTests } from './use-tests';

/** The age at the last test, with the whole years since. Null if no test has one. */
export function useLastAge(): number | null {
  const today = useApp().today();
  const last = useTests()?.find((test) => test.ageAtTest !== null && isTaken(test, today));
  return last ? Number(last.ageAtTest) + ageOn(last.date, today) : null;
}
