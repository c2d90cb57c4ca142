import { ApiError } from '@pfra/core/api/contract';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import type { Db } from '../db/database';
import { backups, session, user } from '../db/schema';

/** Some members open the app once a year. Each launch starts this time again. */
export const SESSION_SECONDS = 400 * 86_400;

export interface Caller {
  id: string;
  email: string;
  token: string;
  /** Of the caller's backup. It rides along so that "unchanged" costs one query. */
  changeToken: string | null;
}

export interface Sessions {
  /** Throws `unauthenticated` unless the request carries a live session. */
  callerOf(request: FastifyRequest): Promise<Caller>;
  renew(token: string): Promise<void>;
  end(token: string): Promise<void>;
}

export function createSessions(db: Db, clock: () => number): Sessions {
  const find = db
    .select({ id: user.id, email: user.email, token: session.token, changeToken: backups.changeToken })
    .from(session)
    .innerJoin(user, eq(user.id, session.userId))
    .leftJoin(backups, eq(backups.userId, session.userId))
    .where(
      and(eq(session.token, sql.placeholder('token')), gt(session.expiresAt, sql`${sql.placeholder('now')}`)),
    )
    .prepare('find_session');
  const callers = new WeakMap<FastifyRequest, Promise<Caller>>();
  async function lookUp({ headers }: FastifyRequest): Promise<Caller> {
    const token = /^Bearer (\w{1,100})$/i.exec(headers.authorization ?? '')?.[1];
    const [caller] = token ? await find.execute({ token, now: new Date(clock()).toISOString() }) : [];
    if (!caller) throw new ApiError('unauthenticated');
    return caller;
  }
  return {
    callerOf(request) {
      const caller = callers.get(request) ?? lookUp(request);
      callers.set(request, caller);
      return caller;
    },
    renew: async (token) =>
      void (await db
        .update(session)
        .set({ expiresAt: new Date(clock() + SESSION_SECONDS * 1000) })
        .where(eq(session.token, token))),
    end: async (token) => void (await db.delete(session).where(eq(session.token, token))),
  };
}
