import { MAX_BATCH } from '@pfra/core/api/contract';
import type { PushReply } from '@pfra/core/api/schemas';
import { canonicalJson, merge, sameVersion } from '@pfra/core/records/merge';
import { mergeProfiles } from '@pfra/core/records/profile';
import { testRowSchema } from '@pfra/core/records/schema';
import type { TestRow } from '@pfra/core/records/types';
import type { SyncService } from '../services/sync-service';
import { putMarks, readAccount, readMarks, type Account, type SyncMarks } from './account';
import type { App } from './app';
import { putProfile, readProfile } from './profile';
import { PENDING, readRow, readRows, TESTS } from './test-rows';
import type { Transaction } from './transaction';

/** The session that began a round has ended, or the device's tests are not this account's. */
export class Superseded extends Error {}

/** Merges every id of either side. A row is pending exactly when it differs from the server's copy. */
async function mergeRows(tx: Transaction, theirs: Map<string, TestRow>): Promise<void> {
  const ours = await readRows(tx);
  const pending = new Set((await tx.getAll(PENDING)).map(({ key }) => key));
  for (const id of new Set([...ours.keys(), ...theirs.keys(), ...pending])) {
    const held = ours.get(id);
    const incoming = theirs.get(id);
    const winner = incoming ? merge(held, incoming) : held;
    if (winner !== held) tx.put(TESTS, id, winner);
    const differs = !sameVersion(winner, incoming);
    if (differs && !pending.has(id)) tx.put(PENDING, id, true);
    if (!differs && pending.has(id)) tx.delete(PENDING, id);
  }
}

/** One exchange with the server: download, and unless told not to, upload. It returns what the server refused. */
export async function syncRound(
  app: App,
  service: SyncService,
  token: string,
  account: Account,
  upload: boolean,
): Promise<PushReply['refused']> {
  const step = <T>(work: (tx: Transaction, marks: SyncMarks) => Promise<T> | T): Promise<T> =>
    app.device
      .transact(async (tx) => {
        const marks = await readMarks(tx);
        const current = (await readAccount(tx))?.session === account.session && marks.owner === account.id;
        return current ? { result: await work(tx, marks) } : null;
      })
      .then((done) => (done ? done.result : Promise.reject(new Superseded())));

  async function pull(): Promise<void> {
    const reply = await service.pull(token, await step((_tx, { digest }) => digest));
    if (reply.unchanged) return;
    const rows = reply.tests.flatMap((row) => testRowSchema.safeParse(row).data ?? []);
    await step(async (tx, marks) => {
      await mergeRows(tx, new Map(rows.map((row) => [row.id, row])));
      // Rows that this version cannot read must be offered again to a later one.
      putMarks(tx, { ...marks, digest: rows.length === reply.tests.length ? reply.digest : null });
    });
  }

  async function push(): Promise<PushReply['refused']> {
    const ids = await step(async (tx) => (await tx.getAll(PENDING)).map(({ key }) => key));
    const refused: PushReply['refused'] = [];
    for (let from = 0; from < ids.length; from += MAX_BATCH) {
      const rows = await step(async (tx, marks) => {
        // Forgotten first: whatever becomes of this push, the next pull compares every row.
        putMarks(tx, { ...marks, digest: null });
        return Promise.all(ids.slice(from, from + MAX_BATCH).map((id) => readRow(tx, id)));
      });
      refused.push(
        ...(
          await service.push(
            token,
            rows.filter((row) => row !== undefined),
          )
        ).refused,
      );
    }
    if (ids.length > 0) await pull();
    return refused;
  }

  await pull();
  const theirs = await service.pullProfile(token);
  const profile = await step(async (tx) => {
    const merged = mergeProfiles(await readProfile(tx), theirs);
    putProfile(tx, merged);
    return merged;
  });
  if (upload && canonicalJson(profile) !== canonicalJson(theirs)) await service.pushProfile(token, profile);
  const refused = upload ? await push() : [];
  await step((tx, marks) => putMarks(tx, { ...marks, lastSyncedAt: app.now() }));
  return refused;
}
