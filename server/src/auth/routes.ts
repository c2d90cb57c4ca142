import { PATHS } from '@pfra/core/api/contract';
import {
  accountExistsBody,
  accountExistsReply,
  changeEmailBody,
  changePasswordBody,
  confirmEmailBody,
  deleteAccountBody,
  doneReply,
  registerBody,
  requestResetBody,
  sessionReply,
  signInBody,
  whoReply,
} from '@pfra/core/api/schemas';
import type { FastifyRequest } from 'fastify';
import { DONE, SIGNED_IN as security, type Server } from '../http/server';
import { changePassword, deleteAccount, register, signIn } from './accounts';
import { changeEmail, confirmEmail, sendCode } from './confirmation';
import { describeUser, type AuthContext } from './context';
import { checkOwnPassword } from './passwords';
import { requestReset } from './resets';
import type { Sessions } from './sessions';
import { userWithId, type StoredUser } from './users';

export function authRoutes(server: Server, context: AuthContext, sessions: Sessions): void {
  const session = { 200: sessionReply };
  const who = { 200: whoReply };
  const done = { 200: doneReply };
  const withPassword = async (request: FastifyRequest<{ Body: { password: string } }>): Promise<StoredUser> =>
    checkOwnPassword(context, await sessions.callerOf(request), request.body.password, request.ip);

  server.post(PATHS.register, { schema: { body: registerBody, response: session } }, ({ body, ip }) =>
    register(context, body, ip),
  );

  server.post(PATHS.signIn, { schema: { body: signInBody, response: session } }, ({ body, ip }) =>
    signIn(context, body, ip),
  );

  server.get(PATHS.session, { schema: { security, response: who } }, async (request) => {
    const caller = await sessions.callerOf(request);
    await sessions.renew(caller);
    return { user: describeUser(context, caller) };
  });

  server.post(PATHS.signOut, { schema: { security, response: done } }, async (request) => {
    await sessions.end(await sessions.callerOf(request));
    return DONE;
  });

  server.post(PATHS.sendCode, { schema: { security, response: done } }, async (request) => {
    await sendCode(context, await sessions.callerOf(request), request.ip);
    return DONE;
  });

  server.post(
    PATHS.confirmEmail,
    { schema: { security, body: confirmEmailBody, response: who } },
    async (request) => ({
      user: await confirmEmail(context, await sessions.callerOf(request), request.body.code, request.ip),
    }),
  );

  server.post(
    PATHS.changeEmail,
    { schema: { security, body: changeEmailBody, response: who } },
    async (request) => ({
      user: await changeEmail(context, await withPassword(request), request.body.email, request.ip),
    }),
  );

  server.post(
    PATHS.changePassword,
    { schema: { security, body: changePasswordBody, response: session } },
    async (request) => changePassword(context, await withPassword(request), request.body.newPassword),
  );

  server.post(
    PATHS.requestReset,
    { schema: { body: requestResetBody, response: done } },
    async ({ body, ip }) => {
      await requestReset(context, body.email, ip);
      return DONE;
    },
  );

  server.post(
    PATHS.deleteAccount,
    { schema: { security, body: deleteAccountBody, response: done } },
    async (request) => {
      await deleteAccount(context, await withPassword(request));
      return DONE;
    },
  );

  // It needs no session: an id is random, so only a device that was signed in to the account can ask about it.
  server.post(
    PATHS.accountExists,
    { schema: { body: accountExistsBody, response: { 200: accountExistsReply } } },
    async ({ body }) => {
      const user = await userWithId(context.db, body.id);
      return { exists: user !== undefined, ...(user?.displaced && { displaced: true }) };
    },
  );
}
