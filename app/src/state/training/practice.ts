import type { PracticeDraft } from '@pfra/core/entry/practice-draft';
import type { Kind, Patch } from '@pfra/core/records/kind';
import { PRACTICE, type Practice, type PracticeResult } from '@pfra/core/training/practice';
import { perApp, useApp, type App } from '../app';
import { createRowCache } from '../storage/row-cache';
import { sharingUndo } from '../storage/shared-undo';
import { restore } from '../storage/restore';
import { useRowsInView } from '../storage/use-table-in-view';
import { protect } from '../tests/safe-copy';
import { putPractice, type Entry } from './put-practice';

export type { Entry };

export const practiceFor = perApp(({ database }) =>
  createRowCache(database.store, PRACTICE.name, (id, { result }: { result: PracticeResult }): Practice => ({
    id,
    ...result,
  })),
);

/** The whole log, in no order. Null until it has loaded. */
export const usePractice = (): Practice[] | null => useRowsInView(PRACTICE, practiceFor(useApp()));

/** Resolves once the entries are on disk. One whose id is there already takes its place, so a second tap adds nothing. */
export async function logPractice(app: App, entries: Entry[]): Promise<void> {
  await app.database.update((space) => putPractice(space, entries));
  protect(app);
}

/** Logs what was typed and empties its form in one transaction, so that a restart finds one or the other. */
export async function logTyped(
  app: App,
  entry: Entry,
  form: Kind<PracticeDraft>,
  emptied: Patch<PracticeDraft>,
): Promise<void> {
  await app.database.update(async (space) => {
    await putPractice(space, [entry]);
    await space.patch(form, form.name, emptied);
  });
  protect(app);
}

export const practiceDeletionsFor = perApp((app) =>
  sharingUndo(app, async ({ id }: Practice) => {
    const { database } = app;
    const owner = database.owner();
    const copy = await database.update((space) => space.remove(PRACTICE, id));
    return copy ? () => database.update((space) => restore(space, PRACTICE, copy), owner) : null;
  }),
);
