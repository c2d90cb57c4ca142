import { DrizzleQueryError, sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Database, Db } from './database';
import { migrate } from './migrations';
import { CONNECT_MS, createPool, ignore } from './pool';

/** On a connection of its own, since it may work, or wait for another instance's turn, for many minutes. */
async function migrateWithoutLimits(url: string): Promise<void> {
  const client = new pg.Client({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_MS,
    keepAlive: true,
  });
  await client.on('error', ignore).connect();
  try {
    await drizzle(client).transaction(async (tx) => {
      // A role or a pooler's shared connection may bring limits along. Only a frozen instance idles for a minute.
      await tx.execute(sql`
        SET LOCAL application_name = 'pfra migration';
        SET LOCAL statement_timeout = 0;
        SET LOCAL lock_timeout = 0;
        SET LOCAL idle_in_transaction_session_timeout = '1min'`);
      await migrate(tx);
    });
  } finally {
    await client.end();
  }
}

/** Drizzle's own never gives the connection back when `begin` fails. */
function transactionsOn(pool: pg.Pool): Db['transaction'] {
  return async (work, config) => {
    const client = await pool.connect().catch((error: Error) => {
      throw new DrizzleQueryError('begin', [], error);
    });
    let failure: Error | undefined;
    try {
      const connection: Db = drizzle(client);
      return await connection.transaction(work, config);
    } catch (error) {
      if (error instanceof DrizzleQueryError) failure = error.cause;
      throw error;
    } finally {
      // As for a single statement, the pool drops a connection on which a query failed.
      client.release(failure);
    }
  };
}

export async function open(url: string): Promise<Database> {
  await migrateWithoutLimits(url);
  const { pool, close } = createPool(url);
  const db: Db = drizzle(pool);
  db.transaction = transactionsOn(pool);
  return { db, close };
}
