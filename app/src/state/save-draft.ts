import { newRecord } from '@pfra/core/records/changes';
import { factsOf } from '@pfra/core/records/facts';
import { changeProfile, profileOf } from '@pfra/core/records/profile';
import { newId } from '../platform/ids';
import type { App } from './app';
import { draftFor, type ReadDraft } from './draft';
import { putProfile, readProfile } from './profile';
import { putLocalRow } from './test-rows';
import { reviseTest } from './tests';

/** Saves the test on Calculate and returns its id. If the write fails, the form stays as it is. */
export async function saveDraft(app: App, draft: ReadDraft): Promise<string> {
  const actions = draftFor(app);
  const content = { ...factsOf(draft.input, draft.date), ...draft.labels };
  if (draft.mode === 'correction') {
    await reviseTest(app, draft.record, content);
    actions.returnToOwn();
    return draft.record.id;
  }

  const record = newRecord(newId(), content, app.now());
  // One transaction, so that a restart finds either the draft or the test, never both or neither.
  await app.device.transact(async (tx) => {
    putLocalRow(tx, record);
    actions.discard(tx);
    const stamped = await readProfile(tx);
    const { sex, heightIn } = profileOf(stamped);
    putProfile(
      tx,
      changeProfile(stamped, { sex: sex ?? record.sex, heightIn: heightIn ?? record.heightIn }, app.now()),
    );
  });
  actions.forget();
  app.device.protect();
  return record.id;
}
