import { formatCount } from '@pfra/core/format';
import { isLive } from '@pfra/core/records/envelope';
import { newestFirst, savedTestOf } from '@pfra/core/records/flat-test';
import { sameContent } from '@pfra/core/records/merge';
import { TEST } from '@pfra/core/records/schema';
import { nextStamp } from '@pfra/core/records/stamp';
import { MAX_TESTS, type SavedTest, type TestFacts, type TestLabels } from '@pfra/core/records/types';
import { newId } from '../../platform/ids';
import { perApp, type App } from '../app';
import { createRowCache } from '../storage/row-cache';
import { restore } from '../storage/restore';
import type { Space } from '../storage/space';
import { Refusal } from '../storage/storage-error';
import { protect } from './safe-copy';

type Content = TestFacts & TestLabels;

export const testsFor = perApp(({ database }) =>
  createRowCache(database.store, TEST.name, savedTestOf, newestFirst),
);

/** Call it after adding tests: it calls the transaction off if there are now too many. */
export async function checkTestCount(space: Space): Promise<void> {
  // Tombstones count only towards the rows, so few rows need no closer look.
  if ((await space.tx.getAll(space.tableOf(TEST.name))).length <= MAX_TESTS) return;
  if ((await space.all(TEST.name)).filter(isLive).length > MAX_TESTS)
    throw new Refusal(`That would make more than ${formatCount(MAX_TESTS)} tests, which is the limit.`);
}

/** Writes a whole test, whether or not there is one under this id. */
export function putTest(
  space: Space,
  id: string,
  { tag, note, ...facts }: Content & { createdAt?: string },
): Promise<void> {
  const result = { createdAt: nextStamp(space.nowMs), ...facts };
  space.setNote('lastSaved', { id });
  return space.patch(TEST, id, { result, tag, note }, true);
}

export async function addPastTest(app: App, content: Content): Promise<void> {
  await app.database.update(async (space) => {
    await putTest(space, newId(), content);
    await checkTestCount(space);
  });
  protect(app);
}

/** Whether any of these facts differs from the test's. A test from format 1 lacks `status`, and that is no difference. */
export const addsTo = (test: SavedTest, facts: Partial<TestFacts>): boolean =>
  Object.entries(facts).some(
    ([name, value]) => name !== 'status' && !sameContent(value, test[name as keyof TestFacts]),
  );

export const relabelTest = ({ database }: App, id: string, labels: Partial<TestLabels>): void =>
  database.change(TEST, id, labels);

/**
 * Writes the labels given, and the result if it differs from that of `original`, the test as the correction began.
 * So edits made elsewhere since stay.
 * If the test has been deleted it writes nothing and resolves to false, unless told to `bringBack`.
 */
export function correctTest(
  { database }: App,
  original: SavedTest,
  changes: Partial<Content>,
  bringBack: boolean,
): Promise<boolean> {
  const { id, tag, note, ...result } = { ...original, ...changes };
  return database.update(async (space) => {
    const present = isLive(await space.get({ kind: TEST.name, id }));
    if (present) {
      if (result.date !== original.date) space.setNote('lastSaved', { id });
      await space.patch(TEST, id, {
        ...(addsTo(original, result) && { result }),
        tag: changes.tag,
        note: changes.note,
      });
    } else if (bringBack) await putTest(space, id, { ...result, tag, note });
    return present || bringBack;
  });
}

/** Returns the function that brings the test back, or null if it was gone already. */
export async function deleteTest({ database }: App, id: string): Promise<(() => Promise<void>) | null> {
  const owner = database.owner();
  const copy = await database.update((space) => space.remove(TEST, id));
  if (!copy) return null;
  return () => database.update((space) => restore(space, TEST, copy), owner);
}
