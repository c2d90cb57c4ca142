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
/** A row for each table that has been read from storage, though its rows may still be on their way into the store. */
export const FETCHED = 'fetched';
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
  fill(owner: Owner, tables: Map<string, Entry[]>): void;
  /** A long table comes into the store between frames. This resolves once all of it, or of every table, has. */
  filled(name?: string): Promise<unknown>;
  /** Of a kind that is still coming in, shows now every record that refers to this id. */
  hurry(kind: string, id: string): void;
  apply(writes: Write[]): void;
  /** Shows a record again after its unwritten values have changed. */
  draw(kind: string, id: string): void;
}

interface Backlog {
  table: string;
  keys: Set<string>;
  /** The ids that `hurry` has dealt with. */
  hurried: Set<string>;
  done?: Promise<void>;
}

export function createMirror(unwritten: Unwritten): Mirror {
  const store = createStore();
  const kinds = new Map<string, AnyKind>();
  /** JSON by table of storage and key. */
  const stored = new Map<string, Map<string, string>>();
  /** By table of the store: the keys that are read and not shown yet. */
  const backlogs = new Map<string, Backlog>();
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

  function show(table: string, key: string): void {
    const [name, json] = [nameOf(table), stored.get(table)?.get(key)];
    const kind = kinds.get(name);
    if (kind) drawRecord(kind, key, json);
    else setRow(name, key, parseStoredObject(json));
    backlogs.get(name)?.keys.delete(key);
  }

  async function workOff(backlog: Backlog): Promise<void> {
    const { table, keys } = backlog;
    const [name, order] = [nameOf(table), [...keys]];
    for (let from = 0; from < order.length; from += ROWS_AT_A_TIME) {
      await new Promise((resume) => setTimeout(resume));
      // Another owner has come into view.
      if (backlogs.get(name) !== backlog) return backlogs.get(name)?.done;
      store.transaction(() => {
        for (const key of order.slice(from, from + ROWS_AT_A_TIME)) if (keys.has(key)) show(table, key);
      });
    }
    backlogs.delete(name);
    store.setCell(LOADED, name, 'done', true);
  }

  function apply(writes: Write[]): void {
    for (const { table, key, value } of writes) {
      const rows = stored.get(table);
      if (!rows || (rows.get(key) ?? null) === value) continue;
      if (value === null) rows.delete(key);
      else rows.set(key, value);
      show(table, key);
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
    filled: (name) =>
      Promise.all([...backlogs].map(([other, { done }]) => other === (name ?? other) && done)),
    hurry(kind, id) {
      const backlog = backlogs.get(kind);
      if (!backlog || backlog.hurried.has(id)) return;
      backlog.hurried.add(id);
      const { table, keys } = backlog;
      // Searching the JSON takes a small part of the time that checking it does. A false match is only shown early.
      const [rows, quoted] = [stored.get(table), JSON.stringify(id)];
      store.transaction(() => keys.forEach((key) => rows?.get(key)?.includes(quoted) && show(table, key)));
    },
    fill(whose, tables) {
      store.transaction(() => {
        if (owner !== null && owner !== whose) {
          store.delTables();
          stored.clear();
          backlogs.clear();
        }
        owner = whose;
        store.setValue('owner', whose);
        for (const [table, entries] of tables) {
          const before = stored.get(table);
          store.setCell(FETCHED, nameOf(table), 'done', true);
          if (!before && entries.length > ROWS_AT_A_TIME) {
            const rows = new Map(entries.map(({ key, value }) => [key, value]));
            const backlog: Backlog = { table, keys: new Set(rows.keys()), hurried: new Set() };
            stored.set(table, rows);
            backlogs.set(nameOf(table), backlog);
            backlog.done = workOff(backlog);
            continue;
          }
          if (!before) stored.set(table, new Map());
          const present = new Set(entries.map(({ key }) => key));
          const gone = [...(before?.keys() ?? [])].filter((key) => !present.has(key));
          apply([...entries, ...gone.map((key) => ({ table, key, value: null }))]);
          if (!backlogs.has(nameOf(table))) store.setCell(LOADED, nameOf(table), 'done', true);
        }
        for (const { kind, id } of unwritten.all()) draw(kind.name, id);
      });
    },
  };
}
