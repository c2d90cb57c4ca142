import { ApiError, hasCode } from '@pfra/core/api/contract';
import type { Session } from '@pfra/core/api/schemas';
import { newId } from '../platform/ids';
import { Unreachable } from '../services/api';
import type { Credentials } from '../services/auth-service';
import type { Backend } from '../services/services';
import { ACCOUNT, accountFor, putMarks, readAccount, readMarks, type Account } from './account';
import type { App } from './app';
import { VALUES } from './device';
import { parseStoredObject } from './transaction';

const TOKEN = 'session';

export async function backendOf(app: App): Promise<Backend> {
  const { backend } = await app.services().catch(() => ({ backend: null }));
  if (!backend) throw new Unreachable();
  return backend;
}

async function tokenOf({ secrets }: App, { session }: Account): Promise<string | null> {
  const stored = parseStoredObject((await secrets.get(TOKEN)) ?? undefined);
  return stored.session === session ? String(stored.token) : null;
}

/** Ends this session on the device, unless a later one has replaced it. Tests and profile stay. */
async function forgetSession(app: App, account: Account): Promise<void> {
  await app.device.transact(async (tx) => {
    if ((await readAccount(tx))?.session === account.session) tx.delete(VALUES, ACCOUNT);
  });
  if ((await tokenOf(app, account)) !== null) await app.secrets.set(TOKEN, null);
}

/** Runs a call with the session's token. Only our own server's 401 ends the session. */
export async function withSession<T>(
  app: App,
  call: (token: string, account: Account) => Promise<T>,
): Promise<T> {
  const account = accountFor(app).get();
  if (!account) throw new ApiError('unauthenticated');
  try {
    const token = await tokenOf(app, account);
    if (token === null) throw new ApiError('unauthenticated');
    return await call(token, account);
  } catch (error) {
    if (hasCode(error, 'unauthenticated')) await forgetSession(app, account);
    throw error;
  }
}

async function begin(app: App, { token, user }: Session): Promise<void> {
  const account: Account = { ...user, session: newId() };
  await app.secrets.set(TOKEN, JSON.stringify({ session: account.session, token }));
  await app.device.transact(async (tx) => {
    tx.put(VALUES, ACCOUNT, account);
    putMarks(tx, { owner: (await readMarks(tx)).owner ?? user.id, digest: null, lastSyncedAt: null });
  });
}

export const register = async (app: App, credentials: Credentials): Promise<void> =>
  begin(app, await (await backendOf(app)).auth.register(credentials));

export const signIn = async (app: App, credentials: Credentials): Promise<void> =>
  begin(app, await (await backendOf(app)).auth.signIn(credentials));

export const requestReset = async (app: App, email: string): Promise<unknown> =>
  (await backendOf(app)).auth.requestReset(email);

export const checkSession = (app: App): Promise<unknown> =>
  withSession(app, async (token) => (await backendOf(app)).auth.check(token));

/** It works offline. The server is told if it can be reached. */
export async function signOut(app: App): Promise<void> {
  const account = accountFor(app).get();
  if (!account) return;
  const token = await tokenOf(app, account);
  await forgetSession(app, account);
  if (token !== null)
    backendOf(app)
      .then(({ auth }) => auth.signOut(token))
      .catch(() => undefined);
}

export function changePassword(
  app: App,
  passwords: { password: string; newPassword: string },
): Promise<void> {
  return withSession(app, async (token) =>
    begin(app, await (await backendOf(app)).auth.changePassword(token, passwords)),
  );
}

export function deleteAccount(app: App, password: string): Promise<void> {
  return withSession(app, async (token, account) => {
    await (await backendOf(app)).auth.deleteAccount(token, password);
    await forgetSession(app, account);
  });
}
