// Backups as the database keeps them. A record was checked when it was written, and is trusted when it is read.
import { randomUUID } from 'node:crypto';
import { MAX_BATCH } from '@pfra/core/api/contract';
import type { Address, Envelope } from '@pfra/core/records/envelope';
import { TEST } from '@pfra/core/records/schema';
import { and, count, eq, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../db/database';
import { backups, records } from '../db/schema';
import type { Page } from '../http/json-list';
import type { BackupSize, LockedBackup } from './backup';
import { createTurns } from './turns';

/** The change token of a user who has written nothing yet. */
export const FIRST_TOKEN = 'empty';

async function recordsWhere(db: Db, userId: string, which: SQL): Promise<Envelope[]> {
  const rows = await db
    .select({ json: records.json })
    .from(records)
    .where(and(eq(records.userId, userId), which));
  return rows.map(({ json }) => JSON.parse(json));
}

export function recordsAt(db: Db, userId: string, addresses: Address[]): Promise<Envelope[]> {
  const kinds = sql.param(addresses.map(({ kind }) => kind));
  const ids = sql.param(addresses.map(({ id }) => id));
  return recordsWhere(
    db,
    userId,
    sql`(${records.kind}, ${records.id}) IN (SELECT * FROM unnest(${kinds}::text[], ${ids}::text[]))`,
  );
}

async function sizeOf(db: Db, userId: string): Promise<BackupSize> {
  const [size = { rows: 0, tests: 0 }] = await db
    .select({
      rows: count(),
      tests: count(sql`CASE WHEN ${records.kind} = ${TEST.name} AND NOT ${records.deleted} THEN 1 END`),
    })
    .from(records)
    .where(eq(records.userId, userId));
  return size;
}

/** The token is random, not a count, so that a restored database cannot pass for a later one. */
async function putRecords(tx: Db, userId: string, changed: Envelope[]): Promise<string> {
  const rows = changed.map((record) => {
    const { kind, id, deleted } = record;
    return { userId, kind, id, deleted, json: JSON.stringify(record) };
  });
  for (let from = 0; from < rows.length; from += MAX_BATCH) {
    await tx
      .insert(records)
      .values(rows.slice(from, from + MAX_BATCH))
      .onConflictDoUpdate({
        target: [records.userId, records.kind, records.id],
        set: { deleted: sql`excluded.deleted`, json: sql`excluded.json` },
      });
  }
  const changeToken = randomUUID();
  await tx.update(backups).set({ changeToken }).where(eq(backups.userId, userId));
  return changeToken;
}

/** One user's writes wait here, so that a held lock ties up one connection and not the pool. */
const inTurn = createTurns();

/** Runs `work` in one transaction, under the lock of the user's row. */
export function withBackup<T>(
  db: Db,
  userId: string,
  work: (backup: LockedBackup) => Promise<T>,
): Promise<T> {
  return inTurn(userId, () =>
    db.transaction(async (tx) => {
      const [locked] = await tx
        .insert(backups)
        .values({ userId, changeToken: FIRST_TOKEN })
        .onConflictDoUpdate({ target: backups.userId, set: { userId } })
        .returning();
      return work({
        token: locked?.changeToken ?? FIRST_TOKEN,
        get: (addresses) => recordsAt(tx, userId, addresses),
        live: () => recordsWhere(tx, userId, eq(records.deleted, false)),
        size: () => sizeOf(tx, userId),
        put: (changed) => putRecords(tx, userId, changed),
      });
    }),
  );
}

const PAGE_ROWS = 250;

interface Selection {
  userId: string;
  /** Every kind by default. */
  kind?: string;
  /** Turns a record's stored text into the text to send. */
  convert?(json: string): string;
}

/**
 * A user's records, a page at a time, holding no connection in between. A later page may show a later write, so
 * the change token that goes with them must be read first: the device then finds it out of date and pulls again.
 */
export async function pageOf(db: Db, selection: Selection, after?: Address): Promise<Page> {
  const { userId, kind, convert = (json) => json } = selection;
  const wanted = and(
    eq(records.userId, userId),
    kind === undefined ? undefined : eq(records.kind, kind),
    after && sql`(kind, id) > (${after.kind}, ${after.id})`,
  );
  // The planner expects an average account, which it might sort whole for each page. A limit that it cannot see
  // makes it follow the key.
  const { rows } = (await db.execute(
    sql`SELECT kind, id, json FROM ${records} WHERE ${wanted} ORDER BY kind, id LIMIT (SELECT ${PAGE_ROWS}::integer)`,
  )) as { rows: (Address & { json: string })[] };
  const last = rows[PAGE_ROWS - 1];
  return {
    items: Buffer.from(rows.map(({ json }) => convert(json)).join()),
    next: last && (() => pageOf(db, selection, last)),
  };
}
