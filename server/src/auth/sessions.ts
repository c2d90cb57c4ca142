import { randomUUID } from 'node:crypto';
import { ApiError } from '@pfra/core/api/contract';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import type { Db } from '../db/database';
import { backups, session, user } from '../db/schema';
import { hashOf, newToken } from './secrets';

/** Some members open the app once a year. Each launch starts this time again. */
const SESSION_MS = 400 * 86_400_000;

export interface Caller {
  id: string;
  email: string;
  confirmed: boolean;
  tokenHash: string;
  /** Of the caller's backup. It rides along so that "unchanged" costs one query. */
  changeToken: string | null;
}

export interface Sessions {
  /** Throws `unauthenticated` unless the request carries a live session. */
  callerOf(request: FastifyRequest): Promise<Caller>;
  renew(caller: Caller): Promise<void>;
  end(caller: Caller): Promise<void>;
}

/** Returns the token, which is not kept. */
export async function beginSession(tx: Db, userId: string, nowMs: number): Promise<string> {
  const token = newToken();
  const now = new Date(nowMs);
  await tx.insert(session).values({
    id: randomUUID(),
    userId,
    tokenHash: hashOf(token),
    expiresAt: new Date(nowMs + SESSION_MS),
    createdAt: now,
    updatedAt: now,
  });
  return token;
}

export function createSessions(db: Db, clock: () => number): Sessions {
  const find = db
    .select({
      id: user.id,
      email: user.email,
      confirmed: user.emailVerified,
      tokenHash: session.tokenHash,
      changeToken: backups.changeToken,
    })
    .from(session)
    .innerJoin(user, eq(user.id, session.userId))
    .leftJoin(backups, eq(backups.userId, session.userId))
    .where(
      and(
        eq(session.tokenHash, sql.placeholder('hash')),
        gt(session.expiresAt, sql`${sql.placeholder('now')}`),
      ),
    )
    .prepare('find_session');
  const callers = new WeakMap<FastifyRequest, Promise<Caller>>();
  async function lookUp({ headers }: FastifyRequest): Promise<Caller> {
    const token = /^Bearer (\w{1,100})$/i.exec(headers.authorization ?? '')?.[1];
    const [caller] = token
      ? await find.execute({ hash: hashOf(token), now: new Date(clock()).toISOString() })
      : [];
    if (!caller) throw new ApiError('unauthenticated');
    return caller;
  }
  return {
    callerOf(request) {
      const caller = callers.get(request) ?? lookUp(request);
      callers.set(request, caller);
      return caller;
    },
    renew: async ({ tokenHash }) =>
      void (await db
        .update(session)
        .set({ expiresAt: new Date(clock() + SESSION_MS) })
        .where(eq(session.tokenHash, tokenHash))),
    end: async ({ tokenHash }) => void (await db.delete(session).where(eq(session.tokenHash, tokenHash))),
  };
}
