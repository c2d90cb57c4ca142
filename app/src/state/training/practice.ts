import { nextStamp } from '@pfra/core/records/stamp';
import { PRACTICE, type Practice, type PracticeResult } from '@pfra/core/training/practice';
import { newId } from '../../platform/ids';
import { perApp, useApp, type App } from '../app';
import { createRowCache } from '../storage/row-cache';
import { useRowsInView } from '../storage/use-table-in-view';
import { protect } from '../tests/safe-copy';

export const practiceFor = perApp(({ database }) =>
  createRowCache(database.store, PRACTICE.name, (id, { result }: { result: PracticeResult }): Practice => ({
    id,
    ...result,
  })),
);

/** The whole log, in no order. Null until it has loaded. */
export const usePractice = (): Practice[] | null => useRowsInView(PRACTICE, practiceFor(useApp()));

export type Entry = Omit<PracticeResult, 'createdAt'> & { id?: string };

/** Resolves once the entries are on disk. One whose id is there already takes its place, so a second tap adds nothing. */
export async function logPractice(app: App, entries: Entry[]): Promise<void> {
  await app.database.update(async (space) => {
    for (const { id = newId(), ...entry } of entries)
      await space.patch(PRACTICE, id, { result: { ...entry, createdAt: nextStamp(space.nowMs) } }, true);
  });
  protect(app);
}
