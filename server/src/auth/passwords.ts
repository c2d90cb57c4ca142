// Every hash and check of a password goes through the queue, and every check through the throttle.
import { ApiError } from '@pfra/core/api/contract';
import { hashPassword, verifyPassword } from 'better-auth/crypto';
import type { AuthContext } from './context';
import type { Caller } from './sessions';
import { usersWithEmail, userWithId, type StoredUser } from './users';

export interface Credentials {
  email: string;
  password: string;
}

async function firstWithPassword(users: StoredUser[], password: string): Promise<StoredUser | undefined> {
  // An address without an account takes as long as one with.
  if (users.length === 0) await hashPassword(password);
  for (const user of users)
    if (user.passwordHash && (await verifyPassword({ hash: user.passwordHash, password }))) return user;
  return undefined;
}

function orRefuse(user: StoredUser | undefined): StoredUser {
  if (!user) throw new ApiError('wrong_credentials');
  return user;
}

/** Guesses count against the password that they were aimed at, so a new one starts at none. */
export const guessesAt = (email: string, holder?: Pick<StoredUser, 'passwordHash'>): string =>
  `${email} ${holder?.passwordHash ?? ''}`;

export const hashNewPassword = ({ queue }: AuthContext, password: string): Promise<string> =>
  queue(() => hashPassword(password));

export function checkCredentials(
  { db, queue, throttle, outbox }: AuthContext,
  { email, password }: Credentials,
  address: string,
): Promise<StoredUser> {
  const wording = (wait: string): string =>
    `Too many wrong passwords. Try again in ${wait}${outbox ? ', or reset your password to sign in now' : ''}.`;
  return queue(async () => {
    const users = await usersWithEmail(db, email);
    const check = (): Promise<StoredUser | undefined> => firstWithPassword(users, password);
    return orRefuse(await throttle.guess('password', guessesAt(email, users[0]), address, check, wording));
  });
}

/** A session has a count of its own, which nobody else's guesses reach. */
export function checkOwnPassword(
  { db, queue, throttle }: AuthContext,
  { id, tokenHash }: Caller,
  password: string,
  address: string,
): Promise<StoredUser> {
  const check = async (): Promise<StoredUser | undefined> => {
    const user = await userWithId(db, id);
    return user && firstWithPassword([user], password);
  };
  return queue(async () => orRefuse(await throttle.guess('sessionPassword', tokenHash, address, check)));
}
