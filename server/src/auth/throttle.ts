import { ApiError } from '@pfra/core/api/contract';
import { plural } from '@pfra/core/format';
import { and, eq, gt, inArray, lte, sql } from 'drizzle-orm';
import type { Db } from '../db/database';
import { throttles } from '../db/schema';
import { hashOf } from './secrets';

const WINDOW_MS = 15 * 60_000;

/**
 * Attempts in a window: by one address on one subject, on one subject, and from one address. A whole base
 * may share an address, so that limit is high, and an attempt that an earlier limit stopped does not count.
 */
const LIMITS = {
  password: [10, 30, 2000],
  sessionPassword: [10, 10, Infinity],
  code: [10, 10, Infinity],
  codeEmail: [6, 6, 600],
  reset: [3, 6, 300],
  register: [10, 30, 300],
};
type Kind = keyof typeof LIMITS;

/** The words of a refusal, given a wait such as "3 minutes". */
type Wording = (wait: string) => string;
const tooMany: Wording = (wait) => `Too many attempts. Try again in ${wait}.`;

export interface Throttle {
  /** Counts an attempt, or throws `too_many_attempts`. It returns the function that takes the count back and throws the error that it is given. */
  attempt(kind: Kind, subject: string, address: string): Promise<(error: unknown) => Promise<never>>;
  /**
   * Runs `check` unless a limit is reached, and counts it only if it finds nothing. Checks that are under way
   * are not counted yet, so the caller must bound how many run at once.
   */
  guess<T>(
    kind: Kind,
    subject: string,
    address: string,
    check: () => Promise<T | undefined>,
    wording?: Wording,
  ): Promise<T | undefined>;
  /** For one window, or for `forMs`, only this address's own guesses at the subject can stop it. */
  trust(subject: string, address: string, forMs?: number): Promise<void>;
  forgetExpired(): Promise<void>;
}

const keyOf = (...parts: (string | null)[]): string => hashOf(JSON.stringify(parts));

const limitsOf = (kind: Kind, subject: string, address: string): { key: string; limit: number }[] =>
  [keyOf(kind, subject, address), keyOf(kind, subject, null), keyOf(kind, null, address)].map(
    (key, index) => ({
      key,
      limit: LIMITS[kind][index] ?? 0,
    }),
  );

/** The counts are in the database, so every instance sees them. */
export function createThrottle(db: Db, clock: () => number): Throttle {
  function refusal(endsAtMs: number, wording: Wording = tooMany): ApiError {
    const seconds = Math.max(1, Math.ceil((endsAtMs - clock()) / 1000));
    return new ApiError('too_many_attempts', wording(plural(Math.ceil(seconds / 60), 'minute')), seconds);
  }

  async function count(key: string, forMs: number = WINDOW_MS): Promise<{ count: number; endsAt: Date }> {
    const over = lte(throttles.endsAt, new Date(clock()));
    const first = { key, count: 1, endsAt: new Date(clock() + forMs) };
    const [row = first] = await db
      .insert(throttles)
      .values(first)
      .onConflictDoUpdate({
        target: throttles.key,
        set: {
          count: sql`CASE WHEN ${over} THEN 1 ELSE ${throttles.count} + 1 END`,
          endsAt: sql`CASE WHEN ${over} THEN excluded.ends_at ELSE ${throttles.endsAt} END`,
        },
      })
      .returning();
    return row;
  }

  async function countAll(limits: { key: string; limit: number }[], wording?: Wording): Promise<void> {
    for (const { key, limit } of limits) {
      const row = await count(key);
      if (row.count > limit) throw refusal(row.endsAt.getTime(), wording);
    }
  }

  return {
    async attempt(kind, subject, address) {
      const limits = limitsOf(kind, subject, address);
      await countAll(limits);
      return async (error) => {
        for (const { key } of limits)
          await db
            .update(throttles)
            .set({ count: sql`${throttles.count} - 1` })
            .where(eq(throttles.key, key));
        throw error;
      };
    },
    async guess(kind, subject, address, check, wording) {
      const all = limitsOf(kind, subject, address);
      const trusted = keyOf('trusted', subject, address);
      const rows = await db
        .select()
        .from(throttles)
        .where(
          and(
            inArray(throttles.key, [trusted, ...all.map(({ key }) => key)]),
            gt(throttles.endsAt, new Date(clock())),
          ),
        );
      const limits = rows.some(({ key }) => key === trusted) ? all.slice(0, 1) : all;
      const reached = rows.filter((row) =>
        limits.some(({ key, limit }) => key === row.key && row.count >= limit),
      );
      if (reached.length > 0)
        throw refusal(Math.max(...reached.map(({ endsAt }) => endsAt.getTime())), wording);
      const found = await check();
      if (found === undefined) await countAll(limits, wording);
      return found;
    },
    trust: async (subject, address, forMs) => void (await count(keyOf('trusted', subject, address), forMs)),
    forgetExpired: async () =>
      void (await db.delete(throttles).where(lte(throttles.endsAt, new Date(clock())))),
  };
}
