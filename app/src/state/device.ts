import { createStore } from 'tinybase/store';
import type { Storage, StorageReader } from '../platform/storage-types';
import { MIGRATIONS, type Migration } from './migrations';
import { asStorageError, StorageError } from './storage-error';
import { collectWrites, type Transaction } from './transaction';
import { createWatched, type Watched } from './watched';
import { createTurns } from './in-turn';

/** Small entries of the member's, such as the profile and the draft. Loaded at start. */
export const VALUES = 'values';
/** Small entries about this installation. Loaded at start, and kept when all data is deleted. */
export const META = 'meta';

export type DeviceStatus = 'opening' | 'ready' | 'failed' | 'newer';

/** The device's data: durable storage, mirrored in a TinyBase store that shows only what was written. */
export interface Device {
  status: Watched<DeviceStatus>;
  /** Opens the store, or tries again after a failure. It does not reject: see `status`. */
  open(): Promise<void>;
  /** Mirrors a table from now on. It does not reject: see `status`. */
  load(table: string): Promise<void>;
  /** Reads storage itself, whatever is mirrored. */
  read<T>(work: (reader: StorageReader) => Promise<T>): Promise<T>;
  /** Resolves once everything is on disk. Otherwise nothing is, and it rejects with a StorageError. */
  transact<T>(work: (tx: Transaction) => Promise<T> | T): Promise<T>;
  /** JSON by key; null until the table is loaded. Create each watch once. */
  watchTable(table: string): Watched<ReadonlyMap<string, string> | null>;
  watchEntry(table: string, key: string): Watched<string | undefined>;
  protect(): void;
}

export function createDevice(storage: Storage, migrations: Migration[] = MIGRATIONS): Device {
  const format = migrations.length + 1;
  const store = createStore();
  const status = createWatched<DeviceStatus>('opening');
  const mirrored = new Set([VALUES, META]);

  // One step at a time, so that the mirror changes in the order in which storage did.
  const inTurn = createTurns();

  /** An empty store has no format yet. One that this version does not know is never touched. */
  async function storedFormat(reader: StorageReader): Promise<number | null> {
    const stored = await reader.get(META, 'format');
    if (stored === undefined) return null;
    if (Number(stored) <= format) return Number(stored);
    status.set('newer');
    throw new StorageError('newer');
  }

  async function mirror(tables: string[]): Promise<void> {
    const loaded = await storage.read(async (reader) => {
      await storedFormat(reader);
      return Promise.all(tables.map((table) => reader.getAll(table)));
    });
    store.transaction(() => {
      for (const table of tables) store.delTable(table).setValue(table, true);
      for (const { table, key, value } of loaded.flat()) store.setCell(table, key, 'json', value);
    });
  }

  function migrateOnce(): Promise<unknown> {
    return storage.write((reader) =>
      collectWrites(reader, async (tx) => {
        // Read again, since another tab may have got here first.
        const from = (await storedFormat(tx)) ?? format;
        await migrations[from - 1]?.(tx);
        tx.put(META, 'format', Math.min(from + 1, format));
      }),
    );
  }

  const loading = (step: () => Promise<void>): Promise<void> =>
    inTurn(() =>
      step().catch((error: unknown) => status.set(error instanceof StorageError ? 'newer' : 'failed')),
    );

  const refresh = (tables: () => string[]): Promise<void> =>
    loading(async () => {
      if (status.get() === 'ready' && tables().length > 0) await mirror(tables());
    });
  storage.onWrittenElsewhere((tables) => void refresh(() => tables.filter((table) => mirrored.has(table))));

  const listening = (id: string) => (): void => void store.delListener(id);

  return {
    status,
    protect: storage.protect,
    open: () =>
      loading(async () => {
        while (((await storage.read(storedFormat)) ?? format) < format) await migrateOnce();
        await mirror([...mirrored]);
        status.set('ready');
      }),
    load(table) {
      mirrored.add(table);
      return refresh(() => (store.hasValue(table) ? [] : [table]));
    },
    read: (work) => inTurn(() => storage.read(work)),
    transact: <T>(work: (tx: Transaction) => Promise<T> | T) =>
      inTurn(async () => {
        if (status.get() !== 'ready') throw new StorageError(status.get() === 'newer' ? 'newer' : 'failed');
        let result!: T;
        const writes = await storage
          .write((reader) =>
            collectWrites(reader, async (tx) => {
              if ((await storedFormat(tx)) === null) tx.put(META, 'format', format);
              result = await work(tx);
            }),
          )
          .catch((error: unknown) => Promise.reject(asStorageError(error)));
        store.transaction(() => {
          for (const { table, key, value } of writes) {
            if (value === null) store.delRow(table, key);
            else if (store.hasValue(table)) store.setCell(table, key, 'json', value);
          }
        });
        return result;
      }),
    watchTable(table) {
      const snapshot = (): Map<string, string> | null =>
        store.hasValue(table)
          ? new Map(store.getRowIds(table).map((key) => [key, store.getCell(table, key, 'json') as string]))
          : null;
      const rows = createWatched(snapshot());
      store.addTableListener(table, () => rows.set(snapshot()));
      store.addValueListener(table, () => rows.set(rows.get() ?? snapshot()));
      return rows;
    },
    watchEntry: (table, key) => ({
      get: () => store.getCell(table, key, 'json') as string | undefined,
      subscribe: (listener) => listening(store.addRowListener(table, key, listener)),
    }),
  };
}
