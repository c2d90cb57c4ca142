import { DRAFT } from '@pfra/core/entry/draft';
import { isLive, valuesOf } from '@pfra/core/records/envelope';
import { factsOf } from '@pfra/core/records/facts';
import { flatten } from '@pfra/core/records/flat-test';
import { singleOf } from '@pfra/core/records/kind';
import { PROFILE } from '@pfra/core/records/profile';
import { saveRefusal } from '@pfra/core/records/scorable';
import { TEST } from '@pfra/core/records/schema';
import type { TestFacts } from '@pfra/core/records/types';
import { newId } from '../../platform/ids';
import type { App } from '../app';
import { spaceOf, type Space } from '../storage/space';
import { Refusal } from '../storage/storage-error';
import { protect } from '../tests/safe-copy';
import { addsTo, correctTest, putTest } from '../tests/tests';
import { draftFor, withoutAll } from './draft';
import { type ReadDraft } from './read-draft';

export async function storedValues(space: Space, kind: { name: string }): Promise<Record<string, unknown>> {
  const record = await space.get(singleOf(kind));
  return isLive(record) ? valuesOf(record) : {};
}

/** Gives the profile the sex and height that it lacks. */
export async function fillProfile(space: Space, facts: TestFacts): Promise<void> {
  const { sex = facts.sex, heightIn = facts.heightIn } = await storedValues(space, PROFILE);
  // With the oldest stamp that it can have: a guess must not beat a value in a backup that is still on its way.
  await spaceOf(space.tx, space.owner, 0).patch(PROFILE, PROFILE.name, { sex, heightIn });
}

/**
 * Saves the test on Calculate and returns its id. If it is refused or the write fails, the form stays as it is.
 * A correction of a test that has been deleted resolves to null, unless told to `bringBack`.
 */
export async function saveDraft(
  app: App,
  draft: ReadDraft,
  bringBack: boolean = false,
): Promise<string | null> {
  const { input } = draft;
  const refusal = saveRefusal(input, draft.date, app.today());
  if (refusal) throw new Refusal(refusal);
  const facts = factsOf(input, draft.date);
  if (draft.mode === 'correction') {
    if (!(await correctTest(app, draft.original, { ...facts, ...draft.labels }, bringBack))) return null;
    draftFor(app).returnToOwn();
    return draft.original.id;
  }

  const testId = draft.mode === 'own' ? draft.testId : undefined;
  // One transaction, so that a restart finds either the draft or the test, never both or neither.
  const id = await app.database.update(async (space) => {
    const [twin, stored] = await Promise.all([
      testId === undefined ? undefined : space.get({ kind: TEST.name, id: testId }),
      storedValues(space, DRAFT),
      space.get(singleOf(PROFILE)),
    ]);
    // Another tab has saved this very draft.
    if (isLive(twin) && !addsTo(flatten(twin), facts)) return twin.id;
    await fillProfile(space, facts);
    const fresh = (twin ? undefined : testId) ?? newId();
    await putTest(space, fresh, { ...facts, tag: null, note: '', ...draft.labels });

    if (stored.testId === testId) await space.patch(DRAFT, DRAFT.name, withoutAll(stored));
    return fresh;
  });
  draftFor(app).returnToOwn();
  protect(app);
  return id;
}
