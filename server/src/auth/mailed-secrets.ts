// Reset links and confirmation codes, which the database holds as hashes.
import { randomUUID } from 'node:crypto';
import { and, eq, gt, lte, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../db/database';
import { user, verification } from '../db/schema';
import { hashOf } from './secrets';

type Purpose = typeof verification.$inferSelect.purpose;

const HOUR_MS = 3_600_000;
const PURPOSES: Record<Purpose, { prefix: string; lifeMs: number }> = {
  reset: { prefix: 'reset-password:', lifeMs: HOUR_MS },
  confirm: { prefix: 'confirm-email:', lifeMs: 24 * HOUR_MS },
};

const identifierOf = (purpose: Purpose, secret: string): string => hashOf(PURPOSES[purpose].prefix + secret);

/**
 * Stores a secret for the account that `which` picks, and says whether there is one. It is one statement either
 * way, and waits for a change of address that is under way.
 */
export async function issue(
  db: Db,
  purpose: Purpose,
  secret: string,
  which: SQL | undefined,
  nowMs: number,
): Promise<boolean> {
  const at = (ms: number): SQL => sql`${new Date(ms).toISOString()}::timestamptz`;
  const { rows } = (await db.execute(sql`
    INSERT INTO ${verification} (id, purpose, identifier, value, expires_at, created_at, updated_at)
    SELECT ${randomUUID()}, ${purpose}, ${identifierOf(purpose, secret)}, ${user.id},
      ${at(nowMs + PURPOSES[purpose].lifeMs)}, ${at(nowMs)}, ${at(nowMs)}
    FROM ${user} WHERE ${which} FOR SHARE RETURNING id`)) as { rows: unknown[] };
  return rows.length > 0;
}

/** The id of the account that has such a live secret. */
export async function holderOf(
  db: Db,
  purpose: Purpose,
  { secret, userId }: { secret: string; userId?: string } | { secret?: undefined; userId: string },
  nowMs: number,
): Promise<string | undefined> {
  const [row] = await db
    .select({ userId: verification.value })
    .from(verification)
    .where(
      and(
        eq(verification.purpose, purpose),
        gt(verification.expiresAt, new Date(nowMs)),
        secret === undefined ? undefined : eq(verification.identifier, identifierOf(purpose, secret)),
        userId === undefined ? undefined : eq(verification.value, userId),
      ),
    );
  return row?.userId;
}

export async function forgetExpiredSecrets(db: Db, nowMs: number): Promise<void> {
  await db.delete(verification).where(lte(verification.expiresAt, new Date(nowMs)));
}
