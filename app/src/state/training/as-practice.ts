// A partial test becomes entries of the practice log. Each way is one transaction, and returns the way back.
import { DRAFT } from '@pfra/core/entry/draft';
import { factsOf } from '@pfra/core/records/facts';
import { flatten } from '@pfra/core/records/flat-test';
import { saveRefusal } from '@pfra/core/records/scorable';
import { TEST } from '@pfra/core/records/schema';
import { nextStamp } from '@pfra/core/records/stamp';
import type { TestResult } from '@pfra/core/records/types';
import { componentOf, PRACTICE } from '@pfra/core/training/practice';
import { resultsIn } from '@pfra/core/training/trainee';
import type { App } from '../app';
import { draftFor, withoutAll } from '../draft/draft';
import type { ReadDraft } from '../draft/read-draft';
import { fillProfile, storedValues } from '../draft/save-draft';
import { restore } from '../storage/restore';
import type { Space } from '../storage/space';
import { Refusal } from '../storage/storage-error';
import { protect } from '../tests/safe-copy';
import { putPractice, type Entry } from './put-practice';

export interface Logged {
  count: number;
  undo(): Promise<void>;
}

/** With the id of their draft or test, two tabs or devices that log it make the same entries. */
const entriesIn = (test: TestResult, draftId?: string): Entry[] =>
  resultsIn(test).map((result) => {
    const component = componentOf(result.exercise);
    return {
      ...result,
      id: draftId && `${draftId}-${component}`,
      altitudeGroup: component === 'cardio' ? result.altitudeGroup : 0,
    };
  });

async function removeAll(space: Space, ids: string[]): Promise<void> {
  for (const id of ids) await space.remove(PRACTICE, id);
}

/** Logs the results on Calculate and empties the form. Who the member is stays there, since no test records it. */
export async function logDraft(app: App, draft: ReadDraft): Promise<Logged> {
  const { database } = app;
  const refusal = saveRefusal(draft.input, draft.date, app.today());
  if (refusal) throw new Refusal(refusal);
  const facts = factsOf(draft.input, draft.date);
  const testId = draft.mode === 'own' ? draft.testId : undefined;
  const owner = database.owner();
  const { ids, typed } = await database.update(async (space) => {
    await fillProfile(space, facts);
    const stored = await storedValues(space, DRAFT);
    const { sex, age, height, chart } = stored;
    if (stored.testId === testId)
      await space.patch(DRAFT, DRAFT.name, { ...withoutAll(stored), sex, age, height, chart });
    const entries = entriesIn({ ...facts, createdAt: nextStamp(space.nowMs) }, testId);
    return { ids: await putPractice(space, entries), typed: stored };
  });
  draftFor(app).returnToOwn();
  protect(app);
  return {
    count: ids.length,
    undo: () =>
      database.update(async (space) => {
        await removeAll(space, ids);
        await space.patch(DRAFT, DRAFT.name, { ...withoutAll(await storedValues(space, DRAFT)), ...typed });
      }, owner),
  };
}

/** Takes a saved test out of History and logs its results. */
export async function moveToPractice(app: App, id: string): Promise<Logged> {
  const { database } = app;
  const owner = database.owner();
  const { copy, ids } = await database.update(async (space) => {
    const held = await space.remove(TEST, id);
    if (!held) throw new Refusal('This test has been deleted.');
    return { copy: held, ids: await putPractice(space, entriesIn(flatten(held), id)) };
  });
  return {
    count: ids.length,
    undo: () =>
      database.update(async (space) => {
        await removeAll(space, ids);
        await restore(space, TEST, copy);
      }, owner),
  };
}
