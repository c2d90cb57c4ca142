import type { TestRecord } from '@pfra/core/records/types';
import { useMemo } from 'react';
import { useIsPro } from './entitlement';
import { useTests, type SavedTests } from './tests';

export const FREE_TESTS = 5;

export interface VisibleTests extends SavedTests {
  /** The tests that the member's plan shows, newest first. The others stay stored. */
  visible: TestRecord[];
}

export function useVisibleTests(): VisibleTests | null {
  const tests = useTests();
  const isPro = useIsPro();
  return useMemo(
    () => tests && { ...tests, visible: isPro ? tests.all : tests.all.slice(0, FREE_TESTS) },
    [tests, isPro],
  );
}
