import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { Entry, Storage, StorageReader, Write } from './storage-types';

const SCHEMA = `
  PRAGMA synchronous = FULL;
  PRAGMA secure_delete = ON;
  CREATE TABLE IF NOT EXISTS entries (
    "table" TEXT NOT NULL, key TEXT NOT NULL, value TEXT NOT NULL, PRIMARY KEY ("table", key)
  )`;

/** Three parameters each, within SQLite's limit of 32,766 a statement. */
const WRITES_PER_STATEMENT = 500;

function readerOf(db: SQLiteDatabase): StorageReader {
  return {
    get: async (table, key) =>
      (await db.getFirstAsync<Entry>('SELECT * FROM entries WHERE "table" = ? AND key = ?', [table, key]))
        ?.value,
    getAll: (table) => db.getAllAsync<Entry>('SELECT * FROM entries WHERE "table" = ?', [table]),
    getAllUnder: (prefix) =>
      db.getAllAsync<Entry>('SELECT * FROM entries WHERE "table" >= ? AND "table" < ?', [
        prefix,
        `${prefix}\x7f`,
      ]),
  };
}

async function apply(db: SQLiteDatabase, writes: Write[]): Promise<void> {
  const puts = writes.filter(({ value }) => value !== null);
  for (let from = 0; from < puts.length; from += WRITES_PER_STATEMENT) {
    const batch = puts.slice(from, from + WRITES_PER_STATEMENT);
    await db.runAsync(
      `INSERT OR REPLACE INTO entries VALUES ${batch.map(() => '(?, ?, ?)').join()}`,
      batch.flatMap(({ table, key, value }) => [table, key, value]),
    );
  }
  const deletes = writes.filter(({ value }) => value === null).map(({ table, key }) => [table, key]);
  if (deletes.length === 0) return;
  await db.runAsync(
    'DELETE FROM entries WHERE ("table", key) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))',
    [JSON.stringify(deletes)],
  );
}

export function createStorage(name: string = 'pfra'): Storage {
  let opened: SQLiteDatabase | undefined;
  const connect = async (): Promise<SQLiteDatabase> => {
    if (opened) return opened;
    const db = await openDatabaseAsync(`${name}.db`);
    await db.execAsync(SCHEMA);
    return (opened = db);
  };

  return {
    read: async (work) => work(readerOf(await connect())),
    async write(work) {
      const db = await connect();
      await db.execAsync('BEGIN IMMEDIATE');
      try {
        const writes = await work(readerOf(db));
        await apply(db, writes);
        await db.execAsync('COMMIT');
        return writes;
      } catch (error) {
        // SQLite rolls back by itself on a full disk; a second rollback would throw and hide that cause.
        if (await db.isInTransactionAsync()) await db.execAsync('ROLLBACK');
        throw error;
      }
    },
    // A phone runs one copy of the app, and does not evict its documents.
    onWrittenElsewhere: () => undefined,
    isPersistent: async () => true,
  };
}
