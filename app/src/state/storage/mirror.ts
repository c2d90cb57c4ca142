import { isLive, valuesOf } from '@pfra/core/records/envelope';
import { readValues, type AnyKind } from '@pfra/core/records/kind';
import { createStore, type Store } from 'tinybase/store';
import type { Entry, Write } from '../../platform/storage-types';
import { rowOf } from './cells';
import { parseRecord } from './space';
import { META, NOTES, PENDING, prefixOf, RECORDS, WAITING, type Owner } from './tables';
import { parseStoredObject } from './transaction';
import type { Unwritten } from './unwritten';

/** A row for each table that is complete in the store, with the cell `done`. */
export const LOADED = 'loaded';
/** The table that has a row for each record of a kind that cannot be read. */
export const unreadableOf = (kind: string): string => `unreadable ${kind}`;

/** So many rows are checked between two frames. */
const ROWS_AT_A_TIME = 200;

/**
 * What screens read: one owner's stored values with the unwritten ones on top, in TinyBase. A kind is a table
 * of that name, a record a row and a field a cell.
 */
export interface Mirror {
  store: Store;
  /** Null until storage has been read. */
  owner(): Owner | null;
  follow(kind: AnyKind): void;
  /** The tables of storage that it follows for this owner. */
  tables(owner: Owner): string[];
  has(table: string): boolean;
  /** Shows these tables as they are in storage. For another owner, nothing of the last one stays. */
  fill(owner: Owner, tables: Map<string, Entry[]>): Promise<void>;
  apply(writes: Write[]): void;
  /** Shows a record again after its unwritten values have changed. */
  draw(kind: string, id: string): void;
}

export function createMirror(unwritten: Unwritten): Mirror {
  const store = createStore();
  const kinds = new Map<string, AnyKind>();
  /** JSON by table of storage and key. */
  const stored = new Map<string, Map<string, string>>();
  let owner: Owner | null = null;

  const nameOf = (table: string): string => table.slice(table.lastIndexOf('/') + 1);
  function setRow(table: string, id: string, values: object | undefined): void {
    const row = rowOf(values ?? {});
    if (Object.keys(row).length > 0) store.setRow(table, id, row);
    else store.delRow(table, id);
  }

  function drawRecord(kind: AnyKind, id: string, json: string | undefined): void {
    const record = parseRecord(json);
    const given = isLive(record) ? valuesOf(record) : kind.single ? {} : undefined;
    const values = given && readValues(kind, { ...given, ...unwritten.patchOf(owner, kind.name, id) });
    setRow(kind.name, id, values);
    setRow(
      unreadableOf(kind.name),
      id,
      json !== undefined && !record?.deleted && !values ? { id } : undefined,
    );
  }

  function apply(writes: Write[]): void {
    for (const { table, key, value } of writes) {
      const rows = stored.get(table);
      if (!rows || (rows.get(key) ?? null) === value) continue;
      if (value === null) rows.delete(key);
      else rows.set(key, value);
      const kind = kinds.get(nameOf(table));
      if (kind) drawRecord(kind, key, value ?? undefined);
      else setRow(nameOf(table), key, parseStoredObject(value));
    }
  }

  function draw(name: string, id: string): void {
    const kind = kinds.get(name);
    if (kind) drawRecord(kind, id, stored.get(prefixOf(owner ?? '') + RECORDS + name)?.get(id));
  }

  return {
    store,
    draw,
    owner: () => owner,
    follow: (kind) => void kinds.set(kind.name, kind),
    has: (table) => stored.has(table),
    apply: (writes) => store.transaction(() => apply(writes)),
    tables: (whose) => [
      META,
      WAITING,
      ...[NOTES, PENDING, ...[...kinds.keys()].map((kind) => RECORDS + kind)].map(
        (name) => prefixOf(whose) + name,
      ),
    ],
    async fill(whose, tables) {
      /** Tables that are too long for one frame, with the rows still to show. */
      const later = new Map<string, Entry[]>();
      store.transaction(() => {
        if (owner !== null && owner !== whose) {
          store.delTables();
          stored.clear();
        }
        owner = whose;
        store.setValue('owner', whose);
        for (const [table, entries] of tables) {
          const before = stored.get(table);
          if (!before) stored.set(table, new Map());
          if (!before && entries.length > ROWS_AT_A_TIME) {
            later.set(table, entries);
            continue;
          }
          const present = new Set(entries.map(({ key }) => key));
          const gone = [...(before?.keys() ?? [])].filter((key) => !present.has(key));
          apply([...entries, ...gone.map((key) => ({ table, key, value: null }))]);
          store.setCell(LOADED, nameOf(table), 'done', true);
        }
        for (const { kind, id } of unwritten.all()) draw(kind.name, id);
      });
      for (const [table, entries] of later) {
        for (let from = 0; from < entries.length; from += ROWS_AT_A_TIME) {
          await new Promise((resume) => setTimeout(resume));
          store.transaction(() => apply(entries.slice(from, from + ROWS_AT_A_TIME)));
        }
        store.setCell(LOADED, nameOf(table), 'done', true);
      }
    },
  };
}
