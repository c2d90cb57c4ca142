import { ApiError, PATHS } from '@pfra/core/api/contract';
import { doneReply, pullQuery, pullReply, pushBody, pushReply } from '@pfra/core/api/schemas';
import { stampedProfileSchema } from '@pfra/core/records/schema';
import type { FastifyRequest } from 'fastify';
import type { Sessions } from '../auth/sessions';
import type { Subscriptions } from '../billing/subscriptions';
import type { Db } from '../db/database';
import { DONE, SIGNED_IN as security, type Server } from '../http/server';
import { erase, NO_ROWS, profileOf, pullJson, push, pushProfile } from './backups';

interface Parts {
  db: Db;
  clock(): number;
  sessions: Sessions;
  subscriptions: Subscriptions;
}

export function syncRoutes(server: Server, { db, clock, sessions, subscriptions }: Parts): void {
  const userOf = async (request: FastifyRequest): Promise<string> => (await sessions.callerOf(request)).id;
  async function subscriberOf(request: FastifyRequest): Promise<string> {
    const userId = await userOf(request);
    if (!(await subscriptions.mayWrite(userId))) throw new ApiError('subscription_required');
    return userId;
  }
  const profile = { 200: stampedProfileSchema };

  server.get(
    PATHS.tests,
    { schema: { security, querystring: pullQuery, response: { 200: pullReply } } },
    async (request, reply) => {
      const { id, digest } = await sessions.callerOf(request);
      // The rows were checked when they were written, and go out as the text that they are stored as.
      const json =
        request.query.since === (digest ?? NO_ROWS) ? '{"unchanged":true}' : await pullJson(db, id);
      return reply.type('application/json; charset=utf-8').send(json as never);
    },
  );

  server.put(
    PATHS.tests,
    { schema: { security, body: pushBody, response: { 200: pushReply } } },
    async (request) => push(db, await subscriberOf(request), request.body.tests),
  );

  server.get(PATHS.profile, { schema: { security, response: profile } }, async (request) =>
    profileOf(db, await userOf(request)),
  );

  server.put(
    PATHS.profile,
    { schema: { security, body: stampedProfileSchema, response: profile } },
    async (request) => pushProfile(db, await subscriberOf(request), request.body),
  );

  server.post(PATHS.erase, { schema: { security, response: { 200: doneReply } } }, async (request) => {
    await erase(db, await userOf(request), clock());
    return DONE;
  });
}
