import { useEffect, useState } from 'react';
import { useTable } from 'tinybase/ui-react';
import { Unreachable } from '../../services/api';
import { useApp, type App } from '../app';
import { draftFor } from '../draft/draft';
import { contentsOf } from '../storage/contents';
import type { Contents } from '../storage/space';
import { Refusal } from '../storage/storage-error';
import { NOBODY, NOTES, prefixOf } from '../storage/tables';
import { accountOf } from './account';
import { forget, release, waitingAccounts } from './ownership';
import { backendOf, dropToken } from './session';
import { syncFor } from './sync';

/**
 * Removes the data in view and signs out. It needs no server, and leaves no tombstones. With nobody signed in,
 * what other accounts left here goes too; under a sign-in, only that account's data does.
 */
export async function deleteFromDevice(app: App): Promise<void> {
  const account = accountOf(app);
  await app.database.update(async (space) => {
    const others = space.owner === NOBODY ? await waitingAccounts(space) : [];
    for (const { id } of [{ id: space.owner }, ...others]) if (id !== undefined) await forget(space, id);
  });
  draftFor(app).returnToOwn();
  if (account) await dropToken(app, account, true);
}

/**
 * Makes sure that the server answers, and that the backup has no more than the `agreed` number of tests.
 * It deletes nothing, so it can be called off.
 */
export async function checkBackup(app: App, agreed: number): Promise<void> {
  await syncFor(app).withRound((round) => round.pull());
  if ((await app.database.read(contentsOf)).tests > agreed)
    throw new Refusal('Another device has just added to the backup. Check the new count, then delete again.');
}

function withoutAnswer(error: unknown): never {
  if (!(error instanceof Unreachable)) throw error;
  throw new Refusal(
    'No answer came, so the backup may already be erased, and its tests may yet vanish here. Delete again to finish.',
  );
}

/** Erases the backup as `checkBackup` found it, and then this device's copy. */
export async function deleteEverywhere(app: App): Promise<void> {
  const { database } = app;
  const [owner, agreed] = await database.update(
    async (space) => [space.owner, await space.tx.getAllUnder(prefixOf(space.owner))] as const,
  );
  await syncFor(app).withRound(async (_round, token, account) => {
    const { token: since } = await database.update((space) => space.note('sync'), owner);
    await (await backendOf(app)).sync.erase(token, since ?? undefined).catch(withoutAnswer);
    await database.transact(async (space) => {
      for (const { table, key } of agreed) space.tx.write(table, key, null);
      // A test that was saved while the server took its time is not one that the member agreed to delete.
      await release(space, owner);
    });
    await dropToken(app, account, true);
  });
}

/** What the owner in view has on this device, and how much of it is backed up. Null until it is known. */
export function useContents(): Contents | null {
  const { database } = useApp();
  const [contents, setContents] = useState<Contents | null>(null);
  // Every write that changes them also changes a note, and loading a table does not.
  const notes = useTable(NOTES, database.store);
  useEffect(() => void database.read(contentsOf).then(setContents, () => undefined), [database, notes]);
  return contents;
}
