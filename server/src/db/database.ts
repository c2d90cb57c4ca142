import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

export type Db = PgDatabase<PgQueryResultHKT>;

export interface Database {
  db: Db;
  close(): Promise<void>;
}

/** Drizzle wraps a driver's error in one that quotes the query and its values. */
function withoutQuery(error: unknown): never {
  throw error instanceof Error && error.cause instanceof Error ? error.cause : error;
}

// Each engine is loaded on demand, so that a server on PostgreSQL needs neither WebAssembly nor native code.
export async function openPostgres(url: string): Promise<Database> {
  return (await import('./postgres')).open(url).catch(withoutQuery);
}

export async function openEmbedded(folder: string): Promise<Database> {
  return (await import('./embedded')).open(folder).catch(withoutQuery);
}
