import { ApiError } from '@pfra/core/api/contract';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../db/database';
import { records, user } from '../db/schema';
import type { AuthContext } from './context';
import { resetEmail } from './emails';
import { holderOf, issue } from './mailed-secrets';
import { guessesAt, hashNewPassword, isPasswordOf } from './passwords';
import { newToken } from './secrets';
import { addUser, lockUser, removeUser, setAddress, setPassword, userWithId, type StoredUser } from './users';

/** Nothing in its outcome depends on whether the email has an account, so it does not wait for the message. */
export async function requestReset(
  { db, clock, throttle, outbox, origin }: AuthContext,
  email: string,
  address: string,
): Promise<void> {
  if (!outbox) throw new ApiError('mail_not_configured');
  await outbox.check();
  await throttle.attempt('reset', email, address);
  const token = newToken();
  if (await issue(db, 'reset', token, and(eq(user.email, email), eq(user.displaced, false)), clock()))
    outbox.post(resetEmail(email, token, origin()));
}

async function userOfLink(db: Db, token: string, nowMs: number): Promise<StoredUser> {
  const id = await holderOf(db, 'reset', { secret: token }, nowMs);
  const found = id && (await userWithId(db, id));
  if (!found) throw new ApiError('invalid_reset_link');
  return found;
}

/** A link may outlive the mail settings that sent it, so only the sandbox passes over an unconfirmed address. */
const startsOver = ({ confirms, outbox }: AuthContext, { confirmed }: StoredUser): boolean =>
  !confirmed && (confirms || !outbox);

const hasBackup = async (db: Db, id: string): Promise<boolean> =>
  (await db.$count(records, and(eq(records.userId, id), eq(records.deleted, false)))) > 0;

/** Throws unless the link is live. It says whether using it would leave a backup behind. */
export async function checkLink(context: AuthContext, token: string): Promise<{ leavesBackup: boolean }> {
  const found = await userOfLink(context.db, token, context.clock());
  return { leavesBackup: startsOver(context, found) && (await hasBackup(context.db, found.id)) };
}

export type ResetOutcome = 'changed' | 'confirmed' | 'started';

/**
 * A link proves who reads the mailbox, not who made the account. So under an unconfirmed address it makes a new
 * account, and an old one with a backup stays with whoever has its password or session. The link together with
 * that password proves both, and confirms the account.
 */
export async function resetPassword(
  context: AuthContext,
  token: string,
  password: string,
  address: string,
): Promise<ResetOutcome> {
  const { db, clock, throttle } = context;
  const found = await userOfLink(db, token, clock());
  const { id, email } = found;
  const known = startsOver(context, found) && (await isPasswordOf(context, found, password));
  const passwordHash = await hashNewPassword(context, password);
  const outcome = await db.transaction(async (tx): Promise<ResetOutcome> => {
    await lockUser(tx, id);
    const current = await userOfLink(tx, token, clock());
    const now = new Date(clock());
    if (known) await setAddress(tx, id, { ...current, confirmed: true });
    if (known || !startsOver(context, current)) {
      await setPassword(tx, id, passwordHash, now);
      return known ? 'confirmed' : 'changed';
    }
    const displaced = await hasBackup(tx, id);
    await (displaced ? setAddress(tx, id, { ...current, displaced }) : removeUser(tx, id));
    await addUser(tx, { email, passwordHash, confirmed: true }, now);
    return displaced ? 'started' : 'changed';
  });
  await throttle.trust(guessesAt(email, { passwordHash }), address);
  return outcome;
}
