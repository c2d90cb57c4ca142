import type { TestRecord } from '@pfra/core/records/types';
import { useEffect, useMemo } from 'react';
import { useApp } from './app';
import { useIsPro } from './entitlement';
import { TESTS } from './test-rows';
import { testsFor, type SavedTests } from './tests';
import { useInView } from './use-in-view';

/** Null until loaded. */
export function useTests(): SavedTests | null {
  const app = useApp();
  useEffect(() => void app.device.load(TESTS), [app]);
  return useInView(testsFor(app));
}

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
