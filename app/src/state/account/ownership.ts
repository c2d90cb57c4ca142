// The only code that moves data from one owner to another, or out of view.
import { DRAFT } from '@pfra/core/entry/draft';
import { isLive, keyOf, valuesOf, type Envelope } from '@pfra/core/records/envelope';
import { singleOf } from '@pfra/core/records/kind';
import { isSynced } from '@pfra/core/records/kinds';
import { contentsOf, holdsAnything } from '../storage/contents';
import { parseRecord, spaceOf, type Space } from '../storage/space';
import {
  ACCOUNT,
  META,
  NOBODY,
  prefixOf,
  readAccount,
  WAITING,
  type Account,
  type Owner,
} from '../storage/tables';
import { parseStoredObject } from '../storage/transaction';
import { bringIn } from '../tests/bring-in';
import type { WaitingAccount } from './account';

const other = ({ tx, nowMs }: Space, owner: Owner): Space => spaceOf(tx, owner, nowMs);
const isTyped = (draft: Envelope | undefined): boolean =>
  isLive(draft) && Object.keys(valuesOf(draft)).length > 0;

/** Two drafts are never mixed: where both owners have one, each keeps their own. */
async function moveDraft(from: Space, to: Space): Promise<void> {
  const draft = await from.get(singleOf(DRAFT));
  if (!isTyped(draft) || isTyped(await to.get(singleOf(DRAFT)))) return;
  to.tx.put(to.tableOf(DRAFT.name), DRAFT.name, draft);
  to.tx.write(from.tableOf(DRAFT.name), DRAFT.name, null);
}

/** Tombstones are left behind, so one owner's deletes never reach another's tests. */
async function move(from: Space, to: Space, newer: boolean): Promise<void> {
  const { tx } = from;
  await moveDraft(from, to);
  const entries = (await tx.getAllUnder(prefixOf(from.owner))).filter(
    ({ table }) => table !== from.tableOf(DRAFT.name),
  );
  const records = from.tableOf('');
  const copies = [];
  for (const { table, key, value } of entries) {
    tx.write(table, key, null);
    if (!table.startsWith(records)) continue;
    const record = parseRecord(value);
    if (isLive(record)) copies.push(record);
    // A damaged record goes along as it is.
    const target = to.tableOf(table.slice(records.length));
    if (!record && (await tx.get(target, key)) === undefined) tx.write(target, key, value);
  }
  await bringIn(to, copies, newer);
}

/** Removes an owner's data from the device, and the account with it. */
export async function forget(space: Space, owner: Owner): Promise<void> {
  const { tx } = space;
  for (const { table, key } of await tx.getAllUnder(prefixOf(owner))) tx.write(table, key, null);
  tx.write(WAITING, owner, null);
  if ((await readAccount(tx))?.id === owner) tx.write(META, ACCOUNT, null);
}

/** What an account had on this device becomes nobody's. */
export async function release(space: Space, accountId: string): Promise<void> {
  await move(other(space, accountId), other(space, NOBODY), true);
  await forget(space, accountId);
}

/** What is nobody's joins this account. Its own profile values stay. */
export async function adopt(space: Space): Promise<void> {
  await move(other(space, NOBODY), space, false);
  space.setNote('question', null);
}

/** What an unconfirmed account has not synced may be anyone's, so it becomes nobody's. Its deletes are dropped. */
async function releaseUnsynced(from: Space): Promise<void> {
  const { tx, pendingTable } = from;
  const pending = new Set((await tx.getAll(pendingTable)).map(({ key }) => key));
  const unsynced = (await from.all()).filter(
    (record) => record.kind !== DRAFT.name && (pending.has(keyOf(record)) || !isSynced(record.kind)),
  );
  for (const record of unsynced) {
    tx.write(from.tableOf(record.kind), record.id, null);
    tx.write(pendingTable, keyOf(record), null);
  }
  await moveDraft(from, other(from, NOBODY));
  await bringIn(other(from, NOBODY), unsynced.filter(isLive), true);
}

/** The account's data leaves the view, and waits for its next sign-in. */
export async function setAside(space: Space, { id, email, unconfirmed }: Account): Promise<void> {
  if (unconfirmed) await releaseUnsynced(other(space, id));
  const contents = await contentsOf(other(space, id));
  space.tx.write(META, ACCOUNT, null);
  space.tx.put(WAITING, id, { id, email, ...contents } satisfies WaitingAccount);
}

export async function waitingAccounts({ tx }: Space): Promise<Partial<WaitingAccount>[]> {
  return (await tx.getAll(WAITING)).map(({ value }) => parseStoredObject<WaitingAccount>(value));
}

export interface Arrival {
  account: Account;
  isNew: boolean;
  /** Accounts with data on this device that the server no longer has. */
  deleted: string[];
}

/** Brings an account's data into view. A new one takes what was nobody's already; anything else is asked about. */
export async function enter(space: Space, { account, isNew, deleted }: Arrival): Promise<void> {
  const { tx } = space;
  const before = await readAccount(tx);
  if (before) await setAside(space, before);
  const released = (await waitingAccounts(space)).filter(
    ({ id }) => id !== undefined && deleted.includes(id),
  );
  for (const id of deleted) await release(space, id);
  const someoneElses = before?.unconfirmed || released.some(({ email }) => email !== account.email);
  tx.write(WAITING, account.id, null);
  tx.put(META, ACCOUNT, account);

  const own = other(space, account.id);
  const unowned = await contentsOf(other(space, NOBODY));
  if (isNew && !someoneElses) return adopt(own);
  if (!holdsAnything(unowned)) {
    own.setNote('question', null);
    return moveDraft(other(space, NOBODY), own);
  }
  const asked = await own.note('question');
  // The same question is not pressed again at each sign-in.
  const declined =
    asked.declined === true &&
    (['tests', 'groups', 'people', 'practice'] as const).every(
      (name) => (asked[name] ?? 0) === unowned[name],
    );
  own.setNote('question', { ...unowned, declined });
}
