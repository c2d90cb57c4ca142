import type { StorageReader, Write } from '../platform/storage-types';

/**
 * Reads see the store as it was when the transaction began, not the transaction's own writes.
 * Await nothing but these reads.
 */
export interface Transaction extends StorageReader {
  /** Stores the value as JSON. */
  put(table: string, key: string, value: unknown): void;
  delete(table: string, key: string): void;
}

/** Runs `work` and returns what it asked to write, with the last write to each entry. */
export async function collectWrites(
  reader: StorageReader,
  work: (tx: Transaction) => Promise<void> | void,
): Promise<Write[]> {
  const writes = new Map<string, Write>();
  const write = (table: string, key: string, value: string | null): void =>
    void writes.set(`${table}/${key}`, { table, key, value });
  await work({
    ...reader,
    put: (table, key, value) => write(table, key, JSON.stringify(value)),
    delete: (table, key) => write(table, key, null),
  });
  return [...writes.values()];
}

/** Stored JSON as a value; undefined when it is absent or damaged. */
export function parseStored(json: string | undefined): unknown {
  try {
    return json === undefined ? undefined : JSON.parse(json);
  } catch {
    return undefined;
  }
}

/** Stored JSON as an object whose fields are yet to be checked; empty when it is absent or damaged. */
export function parseStoredObject(json: string | undefined): Record<string, unknown> {
  return { ...(parseStored(json) as object) };
}
