// Format 1 had one set of tables for whoever used the device: `tests`, `pending`, `values`, `groups` and
// `members <group id>`. Its `values` entry `sync` named the account that the tests belonged to.
import { patched } from '@pfra/core/records/changes';
import { asEnvelope, fieldsSchema, keyOf, liveWith, type Envelope } from '@pfra/core/records/envelope';
import { envelopeOf } from '@pfra/core/records/flat-test';
import type { TestRow } from '@pfra/core/records/types';
import type { Entry } from '../../platform/storage-types';
import { contentsOf, holdsAnything } from './contents';
import { spaceOf, type PendingMark, type Space } from './space';
import { ACCOUNT, META, NOBODY, WAITING, type Account } from './tables';
import { parseStoredObject, type Transaction } from './transaction';

/** The only edition that format 1 could score. */
const EDITION = '2026-03';

/** What cannot be converted is carried over as it is, to be counted as unreadable. */
function keep(space: Space, kind: string, { key, value }: Entry, record: Envelope | undefined): void {
  space.tx.write(space.tableOf(kind), key, record ? JSON.stringify(record) : value);
}

/** Drafts and groups had no stamps, so any change beats them. */
const unstamped = (kind: string, id: string, values: object): Envelope | undefined =>
  patched({ kind, id }, undefined, { ...values }, 0);

function markPending({ tx, pendingTable }: Space, record: Envelope): void {
  tx.put(pendingTable, keyOf(record), { inBackup: false } satisfies PendingMark);
}

function moveGroups(space: Space, entries: Entry[]): void {
  const positions = new Map<unknown, number>();
  for (const entry of entries.filter(({ table }) => table === 'groups')) {
    const { id, memberIds, ...group } = parseStoredObject(entry.value);
    if (Array.isArray(memberIds)) memberIds.forEach((memberId, index) => positions.set(memberId, index));
    keep(
      space,
      'group',
      entry,
      id ? unstamped('group', entry.key, { ...group, standardsVersion: EDITION }) : undefined,
    );
  }
  for (const entry of entries.filter(({ table }) => table.startsWith('members '))) {
    const { form, ...member } = parseStoredObject<{ form: object }>(entry.value);
    const place = { groupId: entry.table.slice('members '.length), position: positions.get(entry.key) };
    keep(space, 'member', entry, form && unstamped('member', entry.key, { ...form, ...member, ...place }));
  }
}

export async function fromFormat1(tx: Transaction): Promise<void> {
  const entries = (await tx.getAllUnder('')).filter(({ table }) => table !== META);
  for (const { table, key } of entries) tx.write(table, key, null);
  const valueOf = <T>(name: string): Partial<T> =>
    parseStoredObject<T>(entries.find(({ table, key }) => table === 'values' && key === name)?.value);
  const signedIn = valueOf<Account>('account');
  const marks = valueOf<{ owner: string | null; lastSyncedAt: number | null }>('sync');
  const pending = new Set(entries.filter(({ table }) => table === 'pending').map(({ key }) => key));

  // While a second account was signed in, what had not been synced may be either person's.
  const owner = marks.owner ?? signedIn.id ?? NOBODY;
  const second = signedIn.id !== undefined && signedIn.id !== owner ? signedIn.id : null;
  const synced = spaceOf(tx, owner, 0);
  const unsynced = second ? spaceOf(tx, NOBODY, 0) : synced;

  for (const entry of entries.filter(({ table }) => table === 'tests')) {
    const record = asEnvelope(envelopeOf(parseStoredObject(entry.value) as TestRow));
    const space = pending.has(entry.key) ? unsynced : synced;
    keep(space, 'test', entry, record);
    if (record && pending.has(entry.key)) markPending(space, record);
  }
  const fields = Object.entries(valueOf<object>('profile')).filter(
    ([name, field]) => fieldsSchema.safeParse({ [name]: field }).success,
  );
  if (fields.length > 0) {
    const profile = liveWith({ kind: 'profile', id: 'profile' }, Object.fromEntries(fields));
    tx.put(unsynced.tableOf(profile.kind), profile.id, profile);
    if (!(Date.parse(profile.updatedAt) <= (marks.lastSyncedAt ?? 0))) markPending(unsynced, profile);
  }
  const { edits, ...labels } = valueOf<{ edits: object }>('draft');
  const draft = unstamped('draft', 'draft', { ...edits, ...labels });
  if (draft) tx.put(spaceOf(tx, second ?? owner, 0).tableOf(draft.kind), draft.id, draft);
  moveGroups(unsynced, entries);

  if (marks.lastSyncedAt) synced.setNote('sync', { token: null, lastSyncedAt: marks.lastSyncedAt });
  if (second) {
    const [theirs, unowned] = [await contentsOf(synced), await contentsOf(unsynced)];
    if (holdsAnything(theirs)) tx.put(WAITING, owner, { id: owner, ...theirs });
    if (holdsAnything(unowned)) spaceOf(tx, second, 0).setNote('question', { ...unowned, declined: false });
  }
  if (signedIn.id !== undefined) tx.put(META, ACCOUNT, signedIn);
  // Signed out, the account's tests were still in view, and they stay so.
  else if (owner !== NOBODY) tx.put(META, ACCOUNT, { id: owner, unconfirmed: true } satisfies Account);
}
