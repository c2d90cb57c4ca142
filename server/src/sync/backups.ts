import { randomUUID } from 'node:crypto';
import { MAX_BATCH } from '@pfra/core/api/contract';
import type { PushReply } from '@pfra/core/api/schemas';
import { tombstoneOf } from '@pfra/core/records/changes';
import { blankProfile, mergeProfiles, type StampedProfile } from '@pfra/core/records/profile';
import { testRowSchema } from '@pfra/core/records/schema';
import type { TestRow } from '@pfra/core/records/types';
import { and, count, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../db/database';
import { backups, tests } from '../db/schema';
import { mergeBatch } from './merge-batch';

/** The digest of a user who has no rows yet. */
export const NO_ROWS = 'empty';

/** Takes the user's lock for the rest of the transaction, and returns their profile. */
async function lockBackup(tx: Db, userId: string): Promise<StampedProfile> {
  const [row] = await tx
    .insert(backups)
    .values({ userId, digest: NO_ROWS, profile: '{}' })
    .onConflictDoUpdate({ target: backups.userId, set: { userId } })
    .returning();
  return JSON.parse(row?.profile ?? '{}');
}

async function rowsOf(tx: Db, userId: string, which: SQL): Promise<TestRow[]> {
  const rows = await tx
    .select({ json: tests.json })
    .from(tests)
    .where(and(eq(tests.userId, userId), which));
  return rows.map(({ json }) => JSON.parse(json));
}

/** Every change gets a digest that was never used before, so a restored database cannot pass for a later one. */
async function putRows(tx: Db, userId: string, rows: TestRow[]): Promise<void> {
  if (rows.length === 0) return;
  for (let from = 0; from < rows.length; from += MAX_BATCH) {
    await tx
      .insert(tests)
      .values(
        rows
          .slice(from, from + MAX_BATCH)
          .map((row) => ({ userId, id: row.id, deleted: row.deleted, json: JSON.stringify(row) })),
      )
      .onConflictDoUpdate({
        target: [tests.userId, tests.id],
        set: { deleted: sql`excluded.deleted`, json: sql`excluded.json` },
      });
  }
  await tx.update(backups).set({ digest: randomUUID() }).where(eq(backups.userId, userId));
}

async function putProfile(tx: Db, userId: string, profile: StampedProfile): Promise<StampedProfile> {
  await tx
    .update(backups)
    .set({ profile: JSON.stringify(profile) })
    .where(eq(backups.userId, userId));
  return profile;
}

/** The reply to a pull, as JSON. One statement reads rows and digest, so they belong together. */
export async function pullJson(db: Db, userId: string): Promise<string> {
  const joined = sql<
    string | null
  >`(SELECT string_agg(json, ',') FROM tests WHERE tests.user_id = ${userId})`;
  const [backup] = await db
    .select({ digest: backups.digest, joined })
    .from(backups)
    .where(eq(backups.userId, userId));
  return `{"unchanged":false,"digest":"${backup?.digest ?? NO_ROWS}","tests":[${backup?.joined ?? ''}]}`;
}

/** Merges in one transaction. It never scores a test, and refuses a bad record alone. */
export function push(db: Db, userId: string, sent: unknown[]): Promise<PushReply> {
  const incoming = sent.map((row) => testRowSchema.safeParse(row).data);
  return db.transaction(async (tx) => {
    await lockBackup(tx, userId);
    const held = new Map(
      (
        await rowsOf(
          tx,
          userId,
          inArray(
            tests.id,
            incoming.flatMap((row) => row?.id ?? []),
          ),
        )
      ).map((row) => [row.id, row]),
    );
    const [size = { rows: 0, live: 0 }] = await tx
      .select({ rows: count(), live: count(sql`nullif(${tests.deleted}, true)`) })
      .from(tests)
      .where(eq(tests.userId, userId));

    const { changed, refused } = mergeBatch(held, incoming, size);
    await putRows(tx, userId, changed);
    return { refused };
  });
}

export async function profileOf(db: Db, userId: string): Promise<StampedProfile> {
  const [backup] = await db
    .select({ profile: backups.profile })
    .from(backups)
    .where(eq(backups.userId, userId));
  return JSON.parse(backup?.profile ?? '{}');
}

export function pushProfile(db: Db, userId: string, sent: StampedProfile): Promise<StampedProfile> {
  return db.transaction(async (tx) =>
    putProfile(tx, userId, mergeProfiles(await lockBackup(tx, userId), sent)),
  );
}

/** Tombstones and blanks, not removal: another device would refill what was merely absent. */
export function erase(db: Db, userId: string, nowMs: number): Promise<void> {
  return db.transaction(async (tx) => {
    await putProfile(tx, userId, blankProfile(await lockBackup(tx, userId), nowMs));
    const live = await rowsOf(tx, userId, eq(tests.deleted, false));
    await putRows(
      tx,
      userId,
      live.map((row) => tombstoneOf(row, nowMs)),
    );
  });
}
