import { GROUP, MEMBER } from '../../../core/src/groups/kinds';
import { TEST } from '../../../core/src/records/schema';
import { createApp } from '../../src/state/app';
import { draftFor } from '../../src/state/draft/draft';
import { readDraft } from '../../src/state/draft/read-draft';
import { saveDraft } from '../../src/state/draft/save-draft';
import { applyImport } from '../../src/state/tests/transfer';
import { testsFor } from '../../src/state/tests/tests';
import { memorySecrets } from './memory';

/** The app's state without its screens. No frame is ever painted, so a change waits until something flushes it. */
export async function launch(storage, surroundings = {}) {
  const app = createApp({
    storage,
    secrets: memorySecrets(),
    now: () => Date.UTC(2027, 0, 6, 12),
    afterPaint: () => undefined,
    ...surroundings,
  });
  await Promise.all([TEST, GROUP, MEMBER].map(app.database.load));
  // This waits for the write that follows the opening.
  await app.database.flush();
  const draft = draftFor(app);
  return {
    app,
    draft,
    store: app.database.store,
    tests: testsFor(app).all,
    flush: app.database.flush,
    save: (bringBack) => saveDraft(app, readDraft(draft.current(), app.today()), bringBack),
  };
}

/** Imports flat tests, and returns how many changed anything. */
export const addTests = async (app, tests) =>
  (await applyImport(app, { own: true, tests, others: [] })).tests;

export const everything = (storage) => storage.read((reader) => reader.getAllUnder(''));
