import { ApiError, hasCode } from '@pfra/core/api/contract';
import type { Session, User } from '@pfra/core/api/schemas';
import { newId } from '../../platform/ids';
import { Unreachable } from '../../services/api';
import type { AuthService, Credentials } from '../../services/auth-service';
import type { Backend } from '../../services/services';
import type { App } from '../app';
import type { Space } from '../storage/space';
import { Refusal } from '../storage/storage-error';
import { ACCOUNT, META, readAccount, type Account } from '../storage/tables';
import { parseStoredObject } from '../storage/transaction';
import { accountOf, type AccountInView } from './account';
import { enter, release, setAside, waitingAccounts } from './ownership';

const TOKEN = 'session';

export async function backendOf(app: App): Promise<Backend> {
  const { backend } = await app.services().catch(() => ({ backend: null }));
  if (!backend) throw new Unreachable();
  return backend;
}

async function tokenOf({ secrets }: App, { session }: Account): Promise<string | null> {
  const stored = parseStoredObject(await secrets.get(TOKEN));
  return session !== undefined && stored.session === session ? String(stored.token) : null;
}

/** Throws the token away, and tells the server if it can be reached. */
export async function dropToken(app: App, account: Account, tellServer: boolean): Promise<void> {
  const token = await tokenOf(app, account);
  if (token === null) return;
  await app.secrets.set(TOKEN, null);
  if (tellServer)
    backendOf(app)
      .then(({ auth }) => auth.signOut(token))
      .catch(() => undefined);
}

export const isCurrent = async ({ tx }: Space, { session }: Account): Promise<boolean> =>
  (await readAccount(tx))?.session === session;

/** Runs a call with the session's token. Only our own server's 401 ends the session, and the data stays in view. */
export async function withSession<T>(
  app: App,
  call: (token: string, account: Account) => Promise<T>,
): Promise<T> {
  const account = accountOf(app);
  if (!account?.session) throw new ApiError('unauthenticated');
  try {
    const token = await tokenOf(app, account);
    if (token === null) throw new ApiError('unauthenticated');
    return await call(token, account);
  } catch (error) {
    if (hasCode(error, 'unauthenticated')) {
      await app.database.transact(async (space) => {
        if (await isCurrent(space, account)) space.tx.put(META, ACCOUNT, { ...account, session: undefined });
      });
      await dropToken(app, account, false);
    }
    throw error;
  }
}

/** Stores a new session, unless the account in view is no longer one that `follows` accepts. */
async function begin(
  app: App,
  { token, user }: Session,
  follows: (current: Account | null) => boolean,
  store: (space: Space, account: Account) => Promise<void> | void,
): Promise<void> {
  const account: Account = { ...user, session: newId() };
  const late = new Refusal('Someone signed in or out here meanwhile. Try again.');
  if (!follows(accountOf(app))) throw late;
  await app.secrets.set(TOKEN, JSON.stringify({ session: account.session, token }));
  await app.database.transact(async (space) => {
    if (!follows(await readAccount(space.tx))) throw late;
    await store(space, account);
  });
}

async function authenticate(app: App, credentials: Credentials, isNew: boolean): Promise<void> {
  const { auth } = await backendOf(app);
  // Nobody can sign in to a deleted account, so its tests would otherwise wait out of view for ever.
  const suspects = await app.database.read(async (space) => [
    await readAccount(space.tx),
    ...(await waitingAccounts(space)).filter(
      ({ email }) => email === credentials.email || email === undefined,
    ),
  ]);
  const deleted: string[] = [];
  for (const { id } of suspects.filter((suspect) => suspect !== null))
    if (id !== undefined && !(await auth.exists(id))) deleted.push(id);
  const session = await (isNew ? auth.register(credentials) : auth.signIn(credentials));
  // So would those of an account that a reset replaced, whose password is forgotten. The member is asked about them.
  for (const { id, email } of isNew ? [] : suspects.filter((suspect) => suspect !== null)) {
    const isNamesake = id !== undefined && id !== session.user.id && email === credentials.email;
    if (isNamesake && !deleted.includes(id) && (await auth.isDisplaced(id))) deleted.push(id);
  }
  await begin(
    app,
    session,
    (current) => current?.session === undefined,
    (space, account) => enter(space, { account, isNew, deleted }),
  );
}

export const register = (app: App, credentials: Credentials): Promise<void> =>
  authenticate(app, credentials, true);

export const signIn = (app: App, credentials: Credentials): Promise<void> =>
  authenticate(app, credentials, false);

export const requestReset = async (app: App, email: string): Promise<unknown> =>
  (await backendOf(app)).auth.requestReset(email);

/** Makes a call that answers with the user, and keeps what it says of the email. */
export function learnUser(
  app: App,
  call: (auth: AuthService, token: string) => Promise<User>,
): Promise<{ user: User }> {
  return withSession(app, async (token, asked: AccountInView) => {
    const user = await call((await backendOf(app)).auth, token);
    const { email, mustConfirm } = user;
    if (email === asked.email && mustConfirm === asked.mustConfirm) return { user };
    await app.database.transact(async (space) => {
      if (await isCurrent(space, asked))
        space.tx.put(META, ACCOUNT, { ...(await readAccount(space.tx)), email, mustConfirm });
    });
    return { user };
  });
}

export const checkSession = (app: App): Promise<{ user: User }> =>
  learnUser(app, (auth, token) => auth.check(token));

/** It works offline. The account's data waits on the device, out of view. */
export async function signOut(app: App): Promise<void> {
  const account = accountOf(app);
  if (!account) return;
  await app.database.update((space) => setAside(space, account));
  await dropToken(app, account, true);
}

export function changePassword(
  app: App,
  passwords: { password: string; newPassword: string },
): Promise<void> {
  return withSession(app, async (token, { id }) =>
    begin(
      app,
      await (await backendOf(app)).auth.changePassword(token, passwords),
      (current) => current?.id === id,
      ({ tx }, account) => tx.put(META, ACCOUNT, account),
    ),
  );
}

/** What the account had on this device stays, as nobody's. */
export function deleteAccount(app: App, password: string): Promise<void> {
  return withSession(app, async (token, account) => {
    await (await backendOf(app)).auth.deleteAccount(token, password);
    await app.database.transact((space) => release(space, account.id));
    await dropToken(app, account, false);
  });
}
