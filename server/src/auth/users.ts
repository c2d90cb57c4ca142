// Accounts as the database keeps them.
import { randomUUID } from 'node:crypto';
import { ApiError } from '@pfra/core/api/contract';
import { and, desc, eq } from 'drizzle-orm';
import type { Db } from '../db/database';
import { account, session, user, verification } from '../db/schema';

export interface StoredUser {
  id: string;
  email: string;
  confirmed: boolean;
  displaced: boolean;
  passwordHash: string | null;
}

const selectUsers = (db: Db) =>
  db
    .select({
      id: user.id,
      email: user.email,
      confirmed: user.emailVerified,
      displaced: user.displaced,
      passwordHash: account.password,
    })
    .from(user)
    .innerJoin(account, eq(account.userId, user.id));

/** The account that holds the address, then any that it displaced. */
export const usersWithEmail = (db: Db, email: string): Promise<StoredUser[]> =>
  selectUsers(db).where(eq(user.email, email)).orderBy(user.displaced, desc(user.createdAt));

export const userWithId = async (db: Db, id: string): Promise<StoredUser | undefined> =>
  (await selectUsers(db).where(eq(user.id, id)))[0];

/** Locking the row puts in order everything that changes an account or begins a session. */
export async function lockUser(tx: Db, id: string): Promise<StoredUser | undefined> {
  await tx.select({ id: user.id }).from(user).where(eq(user.id, id)).for('no key update');
  return userWithId(tx, id);
}

/** Runs `work` under the account's lock, unless its password has changed since it was checked. */
export function withCheckedUser<T>(
  db: Db,
  checked: StoredUser,
  work: (tx: Db, current: StoredUser) => Promise<T>,
): Promise<T> {
  return db.transaction(async (tx) => {
    const current = await lockUser(tx, checked.id);
    if (!current || current.passwordHash !== checked.passwordHash) throw new ApiError('wrong_credentials');
    return work(tx, current);
  });
}

const UNIQUE_VIOLATION = '23505';

function asEmailTaken(error: Error): never {
  throw (error.cause as { code?: string } | undefined)?.code === UNIQUE_VIOLATION
    ? new ApiError('email_taken')
    : error;
}

export async function addUser(
  tx: Db,
  details: Pick<StoredUser, 'email' | 'confirmed' | 'passwordHash'>,
  now: Date,
): Promise<StoredUser> {
  const { email, confirmed, passwordHash } = details;
  const id = randomUUID();
  const stamps = { createdAt: now, updatedAt: now };
  await tx
    .insert(user)
    .values({ id, email, name: '', emailVerified: confirmed, ...stamps })
    .catch(asEmailTaken);
  await tx
    .insert(account)
    .values({ id, userId: id, accountId: id, providerId: 'credential', password: passwordHash, ...stamps });
  return { ...details, id, displaced: false };
}

/** Ends every reset link and confirmation code of the account. */
async function endMailedSecrets(tx: Db, id: string): Promise<void> {
  await tx.delete(verification).where(eq(verification.value, id));
}

/** What was mailed before stops working. It throws `email_taken` if another account holds the address. */
export async function setAddress(
  tx: Db,
  id: string,
  { email, confirmed, displaced }: Pick<StoredUser, 'email' | 'confirmed' | 'displaced'>,
): Promise<void> {
  await tx
    .update(user)
    .set({ email, emailVerified: confirmed, displaced })
    .where(eq(user.id, id))
    .catch(asEmailTaken);
  await endMailedSecrets(tx, id);
}

/** Ends every session and reset link. */
export async function setPassword(tx: Db, id: string, passwordHash: string, now: Date): Promise<void> {
  await tx.update(account).set({ password: passwordHash, updatedAt: now }).where(eq(account.userId, id));
  await tx.delete(session).where(eq(session.userId, id));
  await tx.delete(verification).where(and(eq(verification.value, id), eq(verification.purpose, 'reset')));
}

/** Its sessions and backup go with it. Its subscriptions stay, without an owner. */
export async function removeUser(tx: Db, id: string): Promise<void> {
  await endMailedSecrets(tx, id);
  await tx.delete(user).where(eq(user.id, id));
}
