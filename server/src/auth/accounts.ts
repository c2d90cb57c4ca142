import type { Session } from '@pfra/core/api/schemas';
import type { Db } from '../db/database';
import { offerCode } from './confirmation';
import { describeUser, type AuthContext } from './context';
import { checkCredentials, guessesAt, hashNewPassword, type Credentials } from './passwords';
import { beginSession } from './sessions';
import { addUser, removeUser, setPassword, withCheckedUser, type StoredUser } from './users';

const KNOWN_ADDRESS_MS = 365 * 24 * 3_600_000;

const sessionFor = async (context: AuthContext, tx: Db, user: StoredUser): Promise<Session> => ({
  token: await beginSession(tx, user.id, context.clock()),
  user: describeUser(context, user),
});

export async function register(
  context: AuthContext,
  { email, password }: Credentials,
  address: string,
): Promise<Session> {
  const { db, clock, throttle } = context;
  const takeBack = await throttle.attempt('register', email, address);
  // A request that the queue turns away is not counted.
  const passwordHash = await hashNewPassword(context, password).catch(takeBack);
  const session = await db.transaction(async (tx) =>
    sessionFor(context, tx, await addUser(tx, { email, passwordHash, confirmed: false }, new Date(clock()))),
  );
  if (session.user.mustConfirm) await offerCode(context, session.user, address);
  return session;
}

export async function signIn(
  context: AuthContext,
  credentials: Credentials,
  address: string,
): Promise<Session> {
  const checked = await checkCredentials(context, credentials, address);
  // Without mail, no reset can lift a lock.
  if (!context.outbox)
    await context.throttle.trust(guessesAt(checked.email, checked), address, KNOWN_ADDRESS_MS);
  return withCheckedUser(context.db, checked, (tx, user) => sessionFor(context, tx, user));
}

/** Ends every session, and returns a new one. `checked` has just given the old password. */
export async function changePassword(
  context: AuthContext,
  checked: StoredUser,
  newPassword: string,
): Promise<Session> {
  const passwordHash = await hashNewPassword(context, newPassword);
  return withCheckedUser(context.db, checked, async (tx, user) => {
    await setPassword(tx, user.id, passwordHash, new Date(context.clock()));
    return sessionFor(context, tx, user);
  });
}

export const deleteAccount = ({ db }: AuthContext, checked: StoredUser): Promise<void> =>
  withCheckedUser(db, checked, (tx, { id }) => removeUser(tx, id));
