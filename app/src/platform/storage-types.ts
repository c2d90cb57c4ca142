export interface Entry {
  table: string;
  key: string;
  value: string;
}

/** A null value deletes the entry. */
export type Write = Omit<Entry, 'value'> & { value: string | null };

export interface StorageReader {
  get(table: string, key: string): Promise<string | undefined>;
  getAll(table: string): Promise<Entry[]>;
  /** The entries of every table whose name starts with this. Table names are ASCII. */
  getAllUnder(prefix: string): Promise<Entry[]>;
}

/**
 * Durable text, by table and key. Calls must not overlap, and `work` may await only its reader:
 * IndexedDB ends a transaction that waits for anything else.
 */
export interface Storage {
  read<T>(work: (reader: StorageReader) => Promise<T>): Promise<T>;
  /** Reads and writes in one transaction. It resolves once the writes are on disk, and otherwise keeps none. */
  write(work: (reader: StorageReader) => Promise<Write[]>): Promise<Write[]>;
  /** Calls back with the tables that another browser tab wrote to. */
  onWrittenElsewhere(listener: (tables: string[]) => void): void;
  /** Text that is written at once and outlives a reload, which can cut a transaction short. Phones have none. */
  stash?: { get(): string | null; set(text: string | null): void };
  /** Whether the system has promised not to erase the data by itself. With `ask`, it is asked to. */
  isPersistent(ask: boolean): Promise<boolean>;
}

/** A few short secrets, kept apart from the database. */
export interface Secrets {
  get(key: string): Promise<string | null>;
  set(key: string, value: string | null): Promise<void>;
}
