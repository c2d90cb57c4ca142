// The calls of expo-sqlite that the app makes, over real SQLite.
import Database from 'better-sqlite3';

const databases = new Map();

/** Opening a name again gives the same data, as a restart does. */
export function rawDatabase(name) {
  if (!databases.has(name)) databases.set(name, new Database(':memory:'));
  return databases.get(name);
}

export async function openDatabaseAsync(name) {
  const db = rawDatabase(name);
  return {
    execAsync: async (sql) => void db.exec(sql),
    runAsync: async (sql, values) => db.prepare(sql).run(values),
    getAllAsync: async (sql, values) => db.prepare(sql).all(values),
    getFirstAsync: async (sql, values) => db.prepare(sql).get(values) ?? null,
    isInTransactionAsync: async () => db.inTransaction,
  };
}
