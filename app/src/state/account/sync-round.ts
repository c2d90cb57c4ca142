import { hasCode, MAX_BATCH } from '@pfra/core/api/contract';
import type { PushReply } from '@pfra/core/api/schemas';
import { asEnvelope, isLive, keyOf, type Address, type Envelope } from '@pfra/core/records/envelope';
import { isSynced } from '@pfra/core/records/kinds';
import { merge, sameContent } from '@pfra/core/records/merge';
import type { SyncService } from '../../services/sync-service';
import type { Database } from '../storage/database';
import type { PendingMark, Space } from '../storage/space';
import { Refusal } from '../storage/storage-error';
import type { Account } from '../storage/tables';
import { withCopy } from '../tests/bring-in';
import { isCurrent } from './session';

/** The session that began a round has ended, so its replies are dropped. */
export class Superseded extends Refusal {
  constructor() {
    super('That account is no longer signed in here.');
  }
}

/** Merges every record of either side. Afterwards one is pending exactly when it differs from the server's copy. */
async function mergeAll(space: Space, backup: Envelope[]): Promise<void> {
  const { tx, pendingTable } = space;
  const byKey = (records: Envelope[]): Map<string, Envelope> =>
    new Map(records.filter(({ kind }) => isSynced(kind)).map((record) => [keyOf(record), record]));
  const [ours, theirs] = [byKey(await space.all()), byKey(backup)];
  const marks = new Map((await tx.getAll(pendingTable)).map(({ key, value }) => [key, value]));
  const justRestored = new Set((await space.note('restored')).keys);
  for (const key of new Set([...ours.keys(), ...theirs.keys(), ...marks.keys()])) {
    const [held, incoming] = [ours.get(key), theirs.get(key)];
    let merged = incoming ? merge(held, incoming) : held;
    if (isLive(held) && justRestored.has(key)) merged = withCopy(merged, held, false, space.nowMs);
    if (merged && merged !== held) tx.put(space.tableOf(merged.kind), merged.id, merged);
    const mark = sameContent(merged, incoming)
      ? null
      : JSON.stringify({ inBackup: isLive(incoming) } satisfies PendingMark);
    if (mark !== (marks.get(key) ?? null)) tx.write(pendingTable, key, mark);
  }
}

async function pendingIn({ tx, pendingTable }: Space): Promise<Address[]> {
  return (await tx.getAll(pendingTable)).map(({ key }) => {
    const [kind = '', id = ''] = key.split('/');
    return { kind, id };
  });
}

const tokenIn = async (space: Space): Promise<string | null> => (await space.note('sync')).token ?? null;

interface Start {
  since: string | null;
  restores: number | undefined;
}

export interface Round {
  /** Downloads the backup, unless it is as this device last saw it. */
  pull(): Promise<void>;
  /** Uploads what is pending, and pulls only if it must. It returns what the server refused. */
  exchange(): Promise<PushReply['refused']>;
}

/**
 * The stored token names the state of the backup that the pending marks describe: every record without a mark
 * is the same there. Each step keeps that true in one transaction, so rounds may overlap, as in two tabs.
 */
export function roundOf(
  database: Database,
  service: SyncService,
  sessionToken: string,
  account: Account,
): Round {
  const checked =
    <T>(work: (space: Space) => Promise<T>) =>
    async (space: Space): Promise<T> =>
      (await isCurrent(space, account)) ? work(space) : Promise.reject(new Superseded());
  const step = <T>(work: (space: Space) => Promise<T>): Promise<T> => database.transact(checked(work));

  /** What a request starts from. */
  const startOf = async (space: Space): Promise<Start> => ({
    since: await tokenIn(space),
    restores: (await space.note('restored')).count,
  });
  /** Notes that the backup has been seen, after every restore that came before the request. */
  async function remember(space: Space, start: Start, token: string | null): Promise<void> {
    space.setNote('sync', { token, lastSyncedAt: space.nowMs });
    if ((await startOf(space)).restores === start.restores) space.setNote('restored', null);
  }

  async function pull(): Promise<void> {
    const start = await step(startOf);
    const reply = await service.pull(sessionToken, start.since);
    if (reply.unchanged) return step(async (space) => remember(space, start, await tokenIn(space)));
    const records = reply.records.flatMap((record) => asEnvelope(record) ?? []);
    await step(async (space) => {
      await mergeAll(space, records);
      // What this version cannot read at all must be offered again to a later one.
      await remember(space, start, records.length === reply.records.length ? reply.token : null);
    });
  }

  /** `inStep` says that the device knows the backup as it now is, and need not pull. */
  async function push(addresses: Address[]): Promise<PushReply & { inStep: boolean }> {
    const { start, records } = await step(async (space) => ({
      start: await startOf(space),
      records: (await Promise.all(addresses.map(space.get))).filter((record) => record !== undefined),
    }));
    const reply = await service.push(sessionToken, start.since, records);
    const inStep = await step(async (space) => {
      if (reply.token === null || (await tokenIn(space)) !== start.since) return false;
      const refused = new Set(reply.refused.map(({ index }) => index));
      const settle = async (sent: Envelope): Promise<void> => {
        // A record that was edited during the push stays pending.
        if (sameContent(await space.get(sent), sent)) space.tx.write(space.pendingTable, keyOf(sent), null);
        else space.tx.put(space.pendingTable, keyOf(sent), { inBackup: isLive(sent) } satisfies PendingMark);
      };
      await Promise.all(records.filter((_record, index) => !refused.has(index)).map(settle));
      await remember(space, start, reply.token);
      return true;
    });
    return { ...reply, inStep };
  }

  async function pushPending(): Promise<{ refused: PushReply['refused']; inStep: boolean }> {
    const pending = await step(pendingIn);
    const replies = [];
    for (let from = 0; from < pending.length; from += MAX_BATCH)
      replies.push(await push(pending.slice(from, from + MAX_BATCH)));
    return {
      refused: replies.flatMap(({ refused }) => refused),
      inStep: replies.every(({ inStep }) => inStep),
    };
  }

  return {
    pull,
    async exchange() {
      if (
        await step(async (space) => (await tokenIn(space)) === null || (await pendingIn(space)).length === 0)
      )
        await pull();
      const first = await pushPending().catch(async (error: unknown) => {
        // Hearing of a "Delete everywhere" needs no subscription and no confirmed email.
        if (hasCode(error, 'subscription_required') || hasCode(error, 'email_unconfirmed')) await pull();
        throw error;
      });
      if (first.inStep) return first.refused;
      await pull();
      // The pull may show that a restored server lacks more.
      return (await pushPending()).refused;
    },
  };
}
