import { TEST } from '@pfra/core/records/schema';
import type { SavedTest } from '@pfra/core/records/types';
import { useMemo } from 'react';
import { useIsPro } from '../account/entitlement';
import { useApp } from '../app';
import { useValues } from '../storage/hooks';
import type { Notes } from '../storage/space';
import { NOTES } from '../storage/tables';
import { useRowsInView } from '../storage/use-table-in-view';
import { testsFor } from './tests';

/** Every test, newest first, whatever the subscription. Null until loaded. */
export function useTests(): SavedTest[] | null {
  const tests = testsFor(useApp());
  return useRowsInView(TEST, tests);
}

export const FREE_TESTS = 5;

export interface VisibleTests {
  all: SavedTest[];
  /** The tests that the member's plan lists, newest first. The others stay stored. */
  listed: SavedTest[];
  /** The test last saved here, if it is too old to be listed. A slip in it can still be found and fixed. */
  lastSaved: SavedTest | undefined;
  /** The tests that can be opened: both of those. */
  visible: SavedTest[];
}

export function useVisibleTests(): VisibleTests | null {
  const all = useTests();
  const isPro = useIsPro();
  const listed = useMemo(() => (isPro ? all : all?.slice(0, FREE_TESTS)), [all, isPro]);
  // Only a hidden test matters, so a save draws nothing again where none is hidden.
  const { id } = useValues<Notes['lastSaved']>(NOTES, listed?.length === all?.length ? '' : 'lastSaved');
  return useMemo(() => {
    if (!all || !listed) return null;
    const lastSaved = all.slice(listed.length).find((test) => test.id === id);
    return { all, listed, lastSaved, visible: lastSaved ? [...listed, lastSaved] : listed };
  }, [all, listed, id]);
}
