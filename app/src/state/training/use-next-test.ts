import { nextTestIn, outlookOf, type NextTest, type Outlook } from '@pfra/core/planning/outlook';
import { SCHEDULE } from '@pfra/core/training/schedule';
import { useMemo } from 'react';
import { useApp } from '../app';
import { useProfile } from '../draft/profile';
import { useSingle } from '../storage/use-single';
import { useTests } from '../tests/use-tests';

export type { NextTest };

/** Null until the records have loaded. A test that the free plan hides can still set the due month. */
export function useOutlook(): Outlook | null {
  const today = useApp().today();
  const { service = 'regular' } = useProfile();
  const tests = useTests();
  const [schedule] = useSingle(SCHEDULE);
  return useMemo(
    () => tests && schedule && outlookOf(tests, service, schedule, today),
    [tests, service, schedule, today],
  );
}

/** Undefined until the records have loaded, and null where nothing is known of the next test. */
export function useNextTest(): NextTest | null | undefined {
  const outlook = useOutlook();
  return useMemo(() => (outlook ? nextTestIn(outlook) : undefined), [outlook]);
}
