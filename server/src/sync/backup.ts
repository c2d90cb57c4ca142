// The rules of a backup, apart from where it is kept. Every sync route writes through them.
import { ApiError, MAX_RECORD_CHARACTERS, MAX_ROWS } from '@pfra/core/api/contract';
import type { PushReply } from '@pfra/core/api/schemas';
import { emptied, tombstoneOf } from '@pfra/core/records/changes';
import { isLive, keyOf, type Address, type Envelope } from '@pfra/core/records/envelope';
import { singleOf } from '@pfra/core/records/kind';
import { checkedEnvelope, isSynced, kindNamed, KINDS } from '@pfra/core/records/kinds';
import { merge, sameContent } from '@pfra/core/records/merge';
import { PROFILE } from '@pfra/core/records/profile';
import { TEST } from '@pfra/core/records/schema';
import { MAX_TESTS } from '@pfra/core/records/types';

export interface BackupSize {
  /** Of every kind, with tombstones. */
  rows: number;
  /** Live ones. */
  tests: number;
}

/** One user's backup, which nobody else changes while it is held. */
export interface LockedBackup {
  /** The change token when the lock was taken. */
  token: string;
  /** Those of the records that it holds, tombstones included. */
  get(addresses: Address[]): Promise<Envelope[]>;
  live(): Promise<Envelope[]>;
  size(): Promise<BackupSize>;
  /** Takes each address at most once. It returns the new change token, which was never used before. */
  put(records: Envelope[]): Promise<string>;
}

export const PROFILE_ADDRESS = singleOf(PROFILE);

function isSmallEnough(candidate: unknown): boolean {
  try {
    return JSON.stringify(candidate).length <= MAX_RECORD_CHARACTERS;
  } catch {
    // It is nested too deeply to be written out.
    return false;
  }
}

function acceptable(candidate: unknown): Envelope | undefined {
  const record = checkedEnvelope(candidate);
  return record && isSynced(record.kind) && isSmallEnough(candidate) ? record : undefined;
}

/** Undefined when the change grows the account past a limit. There is always room for the profile and the goal. */
function sizeAfter(size: BackupSize, before: Envelope | undefined, after: Envelope): BackupSize | undefined {
  const testsIn = (record?: Envelope): number => Number(isLive(record) && record.kind === TEST.name);
  const rows = size.rows + Number(!before);
  const tests = size.tests + testsIn(after) - testsIn(before);
  const full = rows > Math.max(size.rows, MAX_ROWS) || tests > Math.max(size.tests, MAX_TESTS);
  return full && !kindNamed(after.kind)?.single ? undefined : { rows, tests };
}

/**
 * Merges what was sent. It never scores a test, and refuses a bad record alone. The reply has a token only when
 * the sender, who knew the backup at `since`, knows it now without a pull.
 */
export async function push(
  backup: LockedBackup,
  since: string | null | undefined,
  sent: unknown[],
): Promise<PushReply> {
  const incoming = sent.map(acceptable);
  const held = await backup.get(incoming.flatMap((record) => record ?? []));
  const stored = new Map(held.map((record) => [keyOf(record), record]));
  let size = await backup.size();
  const changed = new Map<string, Envelope>();
  const accepted: { key: string; asSent: unknown }[] = [];
  const refused: PushReply['refused'] = [];

  incoming.forEach((record, index) => {
    if (!record) return void refused.push({ index, code: 'invalid_record' });
    const key = keyOf(record);
    const before = stored.get(key);
    const after = merge(before, record);
    if (after !== before) {
      if (!isSmallEnough(after)) return void refused.push({ index, code: 'invalid_record' });
      const next = sizeAfter(size, before, after);
      if (!next) return void refused.push({ index, code: 'account_full' });
      size = next;
      stored.set(key, after);
      changed.set(key, after);
    }
    accepted.push({ key, asSent: sent[index] });
  });

  const senderKnows =
    since === backup.token && accepted.every(({ key, asSent }) => sameContent(stored.get(key), asSent));
  const token = changed.size > 0 ? await backup.put([...changed.values()]) : backup.token;
  return { refused, token: senderKnows ? token : null };
}

/** Tombstones and blanks, not removal: another device would refill what was merely absent. */
export async function erase(
  backup: LockedBackup,
  since: string | null | undefined,
  nowMs: number,
): Promise<void> {
  if (typeof since === 'string' && since !== backup.token) throw new ApiError('backup_changed');
  const live = await backup.live();
  await backup.put([
    ...live.filter(({ kind }) => !kindNamed(kind)?.single).map((record) => tombstoneOf(record, nowMs)),
    ...KINDS.filter(({ single, synced }) => single && synced).map((kind) =>
      emptied(
        singleOf(kind),
        live.find((record) => record.kind === kind.name),
        Object.keys(kind.fields),
        nowMs,
      ),
    ),
  ]);
}
