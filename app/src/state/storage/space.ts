import { patched, tombstoneOf } from '@pfra/core/records/changes';
import {
  asEnvelope,
  isLive,
  keyOf,
  type Address,
  type Envelope,
  type Live,
} from '@pfra/core/records/envelope';
import type { AnyKind } from '@pfra/core/records/kind';
import { NOTES, PENDING, prefixOf, RECORDS, type Owner } from './tables';
import { parseStored, parseStoredObject, type Transaction } from './transaction';

/** A pending record differs from the backup's copy, or the backup has no copy of it. */
export interface PendingMark {
  inBackup: boolean;
}

/** How much an owner has on this device. */
export interface Contents {
  tests: number;
  groups: number;
  /** Absent from the counts that a device stored before it had a roster. */
  people?: number;
  profile: boolean;
  /** Both are absent from the counts that a device stored before it had training. */
  practice?: number;
  plan?: boolean;
  /** Tests that the backup lacks, and the other changes that it has not had. */
  unbacked: number;
  otherChanges: number;
}

/** What is known about an owner's data, beside the records. */
export interface Notes {
  sync: { token: string | null; lastSyncedAt: number };
  /** The records restored since the backup was last seen, in `count` imports. A delete that it had by then spares them. */
  restored: { keys: string[]; count: number };
  /** The last export, and what it held. */
  copy: { atMs: number; tests: number; groups: number; people: number };
  /** The last change made here that an export would hold. */
  changed: { atMs: number };
  /** The test last saved or corrected here, which opens on any plan. */
  lastSaved: { id: string };
  /** Where a leader last entered a group's results. It names no station once the last one is finished. */
  station: { groupId: string; stationId?: string; memberId?: string; byReadings: boolean };
  birthDateOffer: { declined: boolean };
  /** What was nobody's at sign-in, and has not been accepted into this account. */
  question: Contents & { declined: boolean };
}

export type KindOfChange = Pick<AnyKind, 'name' | 'synced' | 'single' | 'passing'>;

/** One owner's data, within one transaction. */
export interface Space {
  tx: Transaction;
  nowMs: number;
  owner: Owner;
  tableOf(kind: string): string;
  pendingTable: string;
  /** Undefined when the record is absent or damaged. */
  get(address: Address): Promise<Envelope | undefined>;
  /** Of one kind, or of every kind. */
  all(kind?: string): Promise<Envelope[]>;
  /** Writes a change made on this device, with its pending mark. Every change ends here. */
  put(record: Envelope, held: Envelope | undefined, synced: boolean, passing?: boolean): Promise<void>;
  /** A patch does not bring back a deleted record, nor make a missing one, unless told to `create`. */
  patch(kind: KindOfChange, id: string, patch: object, create?: boolean): Promise<void>;
  /** Returns the record as it was. */
  remove(kind: KindOfChange, id: string): Promise<Live | undefined>;
  note<K extends keyof Notes>(name: K): Promise<Partial<Notes[K]>>;
  setNote<K extends keyof Notes>(name: K, value: Notes[K] | null): void;
}

export const parseRecord = (json: string | null | undefined): Envelope | undefined =>
  asEnvelope(parseStored(json));

export function spaceOf(tx: Transaction, owner: Owner, nowMs: number): Space {
  const prefix = prefixOf(owner);
  const tableOf = (kind: string): string => prefix + RECORDS + kind;
  const pendingTable = prefix + PENDING;
  const get: Space['get'] = async ({ kind, id }) => parseRecord(await tx.get(tableOf(kind), id));

  const setNote: Space['setNote'] = (name, value) =>
    tx.write(prefix + NOTES, name, value && JSON.stringify(value));

  const put: Space['put'] = async (record, held, synced, passing) => {
    tx.put(tableOf(record.kind), record.id, record);
    if (!passing) setNote('changed', { atMs: nowMs });
    if (!synced) return;
    const mark = held && parseStoredObject<PendingMark>(await tx.get(pendingTable, keyOf(record)));
    tx.put(pendingTable, keyOf(record), { inBackup: mark?.inBackup ?? isLive(held) } satisfies PendingMark);
  };

  return {
    tx,
    nowMs,
    owner,
    tableOf,
    pendingTable,
    get,
    put,
    async all(kind) {
      const entries = await (kind === undefined ? tx.getAllUnder(tableOf('')) : tx.getAll(tableOf(kind)));
      return entries.flatMap(({ value }) => parseRecord(value) ?? []);
    },
    async patch({ name: kind, synced, single, passing }, id, patch, create = single) {
      const held = await get({ kind, id });
      if (!isLive(held) && !create) return;
      const base: Live | undefined = held?.deleted ? { ...held, deleted: false, fields: {} } : held;
      const record = patched({ kind, id }, base, { ...patch }, nowMs);
      if (record && record !== base) await put(record, held, synced, passing);
    },
    async remove({ name: kind, synced }, id) {
      const held = await get({ kind, id });
      if (!isLive(held)) return undefined;
      await put(tombstoneOf(held, nowMs), held, synced);
      return held;
    },
    note: async (name) => parseStoredObject(await tx.get(prefix + NOTES, name)),
    setNote,
  };
}
