import { createHash } from 'node:crypto';
import { ApiError } from '@pfra/core/api/contract';
import { eq, lte, sql } from 'drizzle-orm';
import type { Db } from '../db/database';
import { throttles } from '../db/schema';

const WINDOW_MS = 15 * 60_000;

/**
 * Attempts in a window: by one address on one account, on one account, and from one address. A whole base
 * may share an address, so that limit is high, and an attempt that an earlier limit stopped does not count.
 */
const LIMITS = {
  password: [10, 30, 2000],
  reset: [3, 6, 300],
  register: [10, 30, 300],
};

export interface Throttle {
  /** Counts an attempt, or throws `too_many_attempts`. It returns the function that takes the count back. */
  attempt(kind: keyof typeof LIMITS, email: string, address: string): Promise<() => Promise<void>>;
  forgetExpired(): Promise<void>;
}

/** The counts are in the database, so every instance sees them. */
export function createThrottle(db: Db, clock: () => number): Throttle {
  async function count(key: string): Promise<number> {
    const over = lte(throttles.endsAt, new Date(clock()));
    const [row] = await db
      .insert(throttles)
      .values({ key, count: 1, endsAt: new Date(clock() + WINDOW_MS) })
      .onConflictDoUpdate({
        target: throttles.key,
        set: {
          count: sql`CASE WHEN ${over} THEN 1 ELSE ${throttles.count} + 1 END`,
          endsAt: sql`CASE WHEN ${over} THEN excluded.ends_at ELSE ${throttles.endsAt} END`,
        },
      })
      .returning();
    return row?.count ?? 1;
  }

  return {
    async attempt(kind, email, address) {
      const keys = [
        [email, address],
        [email, null],
        [null, address],
      ].map((who) =>
        createHash('sha256')
          .update(JSON.stringify([kind, who]))
          .digest('base64'),
      );
      for (const [index, key] of keys.entries()) {
        if ((await count(key)) > (LIMITS[kind][index] ?? 0)) throw new ApiError('too_many_attempts');
      }
      return async () => {
        for (const key of keys)
          await db
            .update(throttles)
            .set({ count: sql`${throttles.count} - 1` })
            .where(eq(throttles.key, key));
      };
    },
    forgetExpired: async () =>
      void (await db.delete(throttles).where(lte(throttles.endsAt, new Date(clock())))),
  };
}
