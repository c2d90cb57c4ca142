import { newestFirst, savedTestOf } from '@pfra/core/records/flat-test';
import { TEST } from '@pfra/core/records/schema';
import type { SavedTest } from '@pfra/core/records/types';
import { useMemo } from 'react';
import { useIsPro } from '../account/entitlement';
import { perApp, useApp } from '../app';
import { useLoaded, useTableInView } from '../storage/hooks';
import { createRowCache } from '../storage/row-cache';

export const testsFor = perApp(({ database }) => createRowCache(database.store, TEST.name, savedTestOf, newestFirst));

/** Every test, newest first, whatever the subscription. Null until loaded. */
export function useTests(): SavedTest[] | null {
  const tests = testsFor(useApp());
  useTableInView(TEST.name);
  return useLoaded(TEST) ? tests.all() : null;
}

export const FREE_TESTS = 5;

export interface VisibleTests {
  all: SavedTest[];
  /** The tests that the member's plan shows, newest first. The others stay stored. */
  visible: SavedTest[];
}

export function useVisibleTests(): VisibleTests | null {
  const all = useTests();
  const isPro = useIsPro();
  return useMemo(() => all && { all, visible: isPro ? all : all.slice(0, FREE_TESTS) }, [all, isPro]);
}
