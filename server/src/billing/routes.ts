import { PATHS } from '@pfra/core/api/contract';
import { doneReply, entitlementReply, sandboxBody, verifyBody } from '@pfra/core/api/schemas';
import type { Sessions } from '../auth/sessions';
import { DONE, SIGNED_IN, type Server } from '../http/server';
import type { Subscriptions } from './subscriptions';

export function billingRoutes(
  server: Server,
  subscriptions: Subscriptions,
  sessions: Sessions,
  sandbox: boolean,
): void {
  const response = { 200: entitlementReply };

  // Buying works signed out, so the session is optional here.
  server.post(
    PATHS.verify,
    { schema: { security: [...SIGNED_IN, {}], body: verifyBody, response } },
    async (request) => {
      const { store, token, move = false } = request.body;
      const caller = request.headers.authorization ? await sessions.callerOf(request) : null;
      return subscriptions.verify(store, token, { userId: caller && caller.id, address: request.ip }, move);
    },
  );

  server.get(PATHS.entitlement, { schema: { security: SIGNED_IN, response } }, async (request) =>
    subscriptions.entitlement((await sessions.callerOf(request)).id),
  );

  for (const store of ['apple', 'google'] as const) {
    server.post(
      `/billing/notifications/${store}`,
      { schema: { response: { 200: doneReply } } },
      async ({ body, headers }) => {
        await subscriptions.notified(store, body, headers.authorization);
        return DONE;
      },
    );
  }

  if (!sandbox) return;
  server.put(
    PATHS.sandboxSubscription,
    { schema: { security: SIGNED_IN, body: sandboxBody, response } },
    async (request) => {
      const { id } = await sessions.callerOf(request);
      await subscriptions.setSandbox(id, request.body.plan);
      return subscriptions.entitlement(id);
    },
  );
}
