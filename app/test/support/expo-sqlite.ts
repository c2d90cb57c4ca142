// The calls of expo-sqlite that the app makes, over real SQLite. It is the WebAssembly build, which needs no compiler.
import sqlite from 'node-sqlite3-wasm';

const databases = new Map();

/** Opening a name again gives the same data, as a restart does. */
export function rawDatabase(name) {
  if (!databases.has(name)) databases.set(name, new sqlite.Database());
  return databases.get(name);
}

export async function openDatabaseAsync(name) {
  const db = rawDatabase(name);
  return {
    execAsync: async (sql) => db.exec(sql),
    runAsync: async (sql, values) => db.run(sql, values),
    getAllAsync: async (sql, values) => db.all(sql, values),
    getFirstAsync: async (sql, values) => db.get(sql, values),
    isInTransactionAsync: async () => db.inTransaction,
  };
}
