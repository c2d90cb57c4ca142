import { openDB, type DBSchema, type IDBPDatabase, type IDBPObjectStore, type IDBPTransaction } from 'idb';
import { whileThawed } from './frozen-page';
import type { Entry, Storage, StorageReader } from './storage-types';

interface Schema extends DBSchema {
  entries: { key: [string, string]; value: Entry };
}

function readerOf(
  entries: IDBPObjectStore<Schema, ['entries'], 'entries', IDBTransactionMode>,
): StorageReader {
  return {
    get: async (table, key) => (await entries.get([table, key]))?.value,
    // An array sorts after every string, so this range spans the table's keys.
    getAll: (table) => entries.getAll(IDBKeyRange.bound([table], [table, []])),
    getAllUnder: (prefix) => entries.getAll(IDBKeyRange.bound([prefix], [`${prefix}\x7f`])),
  };
}

export function createStorage(name: string = 'pfra'): Storage {
  const tabs = new BroadcastChannel(name);
  let opened: IDBPDatabase<Schema> | undefined;
  const forget = (): void => {
    opened?.close();
    opened = undefined;
  };
  // Safari can drop a connection without saying so. After any failure the next call opens a new one.
  const reconnecting = (error: unknown): never => {
    forget();
    throw error;
  };
  const connect = async (): Promise<IDBPDatabase<Schema>> =>
    (opened ??= await openDB<Schema>(name, undefined, {
      upgrade: (db) => db.createObjectStore('entries', { keyPath: ['table', 'key'] }),
      blocking: forget,
      terminated: forget,
    }));

  const begin = async <M extends IDBTransactionMode>(
    mode: M,
  ): Promise<IDBPTransaction<Schema, ['entries'], M>> =>
    (await connect()).transaction('entries', mode, { durability: 'strict' });

  const write: Storage['write'] = (work) =>
    whileThawed(
      () => begin('readwrite'),
      async (transaction) => {
        const { store } = transaction;
        const requests: Promise<unknown>[] = [transaction.done];
        try {
          const writes = await work(readerOf(store));
          for (const { table, key, value } of writes) {
            requests.push(value === null ? store.delete([table, key]) : store.put({ table, key, value }));
          }
          await Promise.all(requests);
          if (writes.length > 0) tabs.postMessage([...new Set(writes.map(({ table }) => table))]);
          return writes;
        } catch (error) {
          void Promise.allSettled(requests);
          // A request that throws at once leaves the transaction open, and it would commit the writes before it.
          if (!transaction.error) transaction.abort();
          throw error;
        }
      },
    );

  return {
    read: (work) =>
      whileThawed(
        () => begin('readonly'),
        ({ store, done }) => {
          // A request reports the same failure.
          done.catch(() => undefined);
          return work(readerOf(store));
        },
      ).catch(reconnecting),
    write: (work) => write(work).catch(reconnecting),
    onWrittenElsewhere: (listener) =>
      tabs.addEventListener('message', ({ data }: MessageEvent<string[]>) => listener(data)),
    stash: {
      get: () => sessionStorage.getItem(`${name}.stash`),
      set: (text) =>
        text === null
          ? sessionStorage.removeItem(`${name}.stash`)
          : sessionStorage.setItem(`${name}.stash`, text),
    },
    // Absent on plain HTTP.
    isPersistent: async (ask) => (await navigator.storage?.[ask ? 'persist' : 'persisted']()) ?? false,
  };
}
