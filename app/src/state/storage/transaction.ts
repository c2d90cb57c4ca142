import type { Entry, StorageReader, Write } from '../../platform/storage-types';

/** Its reads see its own writes. Await nothing but those reads: IndexedDB ends a transaction that does. */
export interface Transaction extends StorageReader {
  /** Stores the value as JSON. */
  put(table: string, key: string, value: unknown): void;
  /** Stores text as it is, or with null removes the entry. */
  write(table: string, key: string, value: string | null): void;
  /** The last write to each entry. Nothing reaches storage until they are committed. */
  writes(): Write[];
}

export function beginTransaction(reader: StorageReader): Transaction {
  const writes = new Map<string, Write>();
  /** Each entry is fetched once: a request to storage costs far more than the work on its answer. */
  const reads = new Map<string, Promise<string | undefined>>();
  const place = (table: string, key: string): string => `${table}\n${key}`;
  const write: Transaction['write'] = (table, key, value) =>
    void writes.set(place(table, key), { table, key, value });
  const withWrites = (stored: Entry[], within: (table: string) => boolean): Entry[] => [
    ...stored.filter(({ table, key }) => !writes.has(place(table, key))),
    ...[...writes.values()].filter((entry): entry is Entry => entry.value !== null && within(entry.table)),
  ];
  return {
    async get(table, key) {
      const at = place(table, key);
      const written = writes.get(at);
      if (written) return written.value ?? undefined;
      if (!reads.has(at)) reads.set(at, reader.get(table, key));
      return reads.get(at);
    },
    getAll: async (table) => withWrites(await reader.getAll(table), (name) => name === table),
    getAllUnder: async (prefix) =>
      withWrites(await reader.getAllUnder(prefix), (name) => name.startsWith(prefix)),
    put: (table, key, value) => write(table, key, JSON.stringify(value)),
    write,
    writes: () => [...writes.values()],
  };
}

/** Stored JSON as a value; undefined when it is absent or damaged. */
export function parseStored(json: string | null | undefined): unknown {
  try {
    return typeof json === 'string' ? JSON.parse(json) : undefined;
  } catch {
    return undefined;
  }
}

/** Stored JSON as an object that this app wrote; empty when it is absent or damaged. */
export function parseStoredObject<T = Record<string, unknown>>(json: string | null | undefined): Partial<T> {
  return { ...(parseStored(json) as Partial<T>) };
}
