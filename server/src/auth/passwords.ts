// Every hash and check of a password goes through the queue, and every check through the throttle.
import { ApiError, hasCode } from '@pfra/core/api/contract';
import { hashPassword, verifyPassword } from 'better-auth/crypto';
import type { AuthContext } from './context';
import type { Caller } from './sessions';
import { usersWithEmail, userWithId, type StoredUser } from './users';

export interface Credentials {
  email: string;
  password: string;
}

async function ifPasswordOf(user: StoredUser | undefined, password: string): Promise<StoredUser | undefined> {
  // An address without an account takes as long as one with.
  if (!user?.passwordHash) return void (await hashPassword(password));
  return (await verifyPassword({ hash: user.passwordHash, password })) ? user : undefined;
}

export const isPasswordOf = async (
  { queue }: AuthContext,
  user: StoredUser,
  password: string,
): Promise<boolean> => (await queue(() => ifPasswordOf(user, password))) !== undefined;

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
    let refusal: unknown = new ApiError('wrong_credentials');
    // Each account under the address has its own count, so that one's new password does not clear another's.
    for (const user of users.length > 0 ? users : [undefined]) {
      const found = await throttle
        .guess('password', guessesAt(email, user), address, () => ifPasswordOf(user, password), wording)
        .catch((error: unknown) =>
          hasCode(error, 'too_many_attempts') ? void (refusal = error) : Promise.reject(error),
        );
      if (found) return found;
    }
    throw refusal;
  });
}

/** A session has a count of its own, which nobody else's guesses reach. */
export function checkOwnPassword(
  { db, queue, throttle }: AuthContext,
  { id, tokenHash }: Caller,
  password: string,
  address: string,
): Promise<StoredUser> {
  const check = async (): Promise<StoredUser | undefined> => ifPasswordOf(await userWithId(db, id), password);
  return queue(async () => orRefuse(await throttle.guess('sessionPassword', tokenHash, address, check)));
}
