import { ApiError, PATHS } from '@pfra/core/api/contract';
import {
  accountExistsBody,
  accountExistsReply,
  changePasswordBody,
  deleteAccountBody,
  doneReply,
  registerBody,
  requestResetBody,
  sessionReply,
  signInBody,
  userReply,
} from '@pfra/core/api/schemas';
import { z } from 'zod';
import { DONE, SIGNED_IN, type Server } from '../http/server';
import type { Accounts } from './accounts';
import type { Sessions } from './sessions';

export function authRoutes(server: Server, accounts: Accounts, sessions: Sessions, canMail: boolean): void {
  const session = { 200: sessionReply };
  const done = { 200: doneReply };

  server.post(PATHS.register, { schema: { body: registerBody, response: session } }, ({ body, ip }) =>
    accounts.register(body, ip),
  );

  server.post(PATHS.signIn, { schema: { body: signInBody, response: session } }, ({ body, ip }) =>
    accounts.signIn(body, ip),
  );

  server.get(
    PATHS.session,
    { schema: { security: SIGNED_IN, response: { 200: z.object({ user: userReply }) } } },
    async (request) => {
      const { id, email, token } = await sessions.callerOf(request);
      await sessions.renew(token);
      return { user: { id, email } };
    },
  );

  server.post(PATHS.signOut, { schema: { security: SIGNED_IN, response: done } }, async (request) => {
    await sessions.end((await sessions.callerOf(request)).token);
    return DONE;
  });

  server.post(
    PATHS.changePassword,
    { schema: { security: SIGNED_IN, body: changePasswordBody, response: session } },
    async (request) => accounts.changePassword(await sessions.callerOf(request), request.body, request.ip),
  );

  // The answer is the same whether or not the email has an account.
  server.post(
    PATHS.requestReset,
    { schema: { body: requestResetBody, response: done } },
    async ({ body, ip }) => {
      if (!canMail) throw new ApiError('mail_not_configured');
      await accounts.requestReset(body.email, ip);
      return DONE;
    },
  );

  server.post(
    PATHS.deleteAccount,
    { schema: { security: SIGNED_IN, body: deleteAccountBody, response: done } },
    async (request) => {
      const { email } = await sessions.callerOf(request);
      await accounts.remove({ email, password: request.body.password }, request.ip);
      return DONE;
    },
  );

  // It needs no session: an id is random, so only a device that was signed in to the account can ask about it.
  server.post(
    PATHS.accountExists,
    { schema: { body: accountExistsBody, response: { 200: accountExistsReply } } },
    async ({ body }) => ({ exists: await accounts.exists(body.id) }),
  );
}
