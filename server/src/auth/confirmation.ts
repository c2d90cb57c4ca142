// An address is confirmed by a code together with the account's session or password. A link that worked by
// itself would let whoever owns a mistyped address confirm it, and then reset their way in.
import { ApiError, hasCode } from '@pfra/core/api/contract';
import type { User } from '@pfra/core/api/schemas';
import { and, eq } from 'drizzle-orm';
import { user } from '../db/schema';
import { describeUser, mustConfirm, type AuthContext, type Identity } from './context';
import { codeEmail } from './emails';
import { holderOf, issue } from './mailed-secrets';
import type { Message } from './mailer';
import { newCode } from './secrets';
import { lockUser, setAddress, withCheckedUser, type StoredUser } from './users';

async function newCodeEmail(
  { db, clock, origin }: AuthContext,
  { id, email }: User,
): Promise<Message | null> {
  const code = newCode();
  const issued = await issue(db, 'confirm', code, and(eq(user.id, id), eq(user.email, email)), clock());
  return issued ? codeEmail(email, code, origin()) : null;
}

/** Mails a code unasked, unless one is live or too many have gone. It does not wait for the mail server. */
export async function offerCode(context: AuthContext, who: User, address: string): Promise<void> {
  if (await holderOf(context.db, 'confirm', { userId: who.id }, context.clock())) return;
  const allowed = await context.throttle
    .attempt('codeEmail', who.email, address)
    .catch((error: unknown) => (hasCode(error, 'too_many_attempts') ? null : Promise.reject(error)));
  const message = allowed && (await newCodeEmail(context, who));
  if (message) context.outbox?.post(message);
}

/** Mails another code, and throws if the mail server does not take it. */
export async function sendCode(context: AuthContext, who: Identity, address: string): Promise<void> {
  if (!mustConfirm(context, who)) return;
  const takeBack = await context.throttle.attempt('codeEmail', who.email, address);
  const message = await newCodeEmail(context, who);
  if (message) await context.outbox?.sendNow(message).catch(takeBack);
}

export async function confirmEmail(
  context: AuthContext,
  who: Identity,
  code: string,
  address: string,
): Promise<User> {
  if (!mustConfirm(context, who)) return describeUser(context, who);
  await context.throttle.attempt('code', `${who.id} ${who.email}`, address);
  return context.db.transaction(async (tx) => {
    const current = await lockUser(tx, who.id);
    if (!current || !(await holderOf(tx, 'confirm', { secret: code, userId: who.id }, context.clock())))
      throw new ApiError('wrong_code');
    const confirmed = { ...current, confirmed: true, displaced: false };
    await setAddress(tx, who.id, confirmed).catch(inUse);
    return describeUser(context, confirmed);
  });
}

function inUse(error: unknown): never {
  throw hasCode(error, 'email_taken')
    ? new ApiError(
        'email_taken',
        'Another account has this email. Use a different one, or delete that account first.',
      )
    : error;
}

/** Corrects an address that has not been confirmed. `checked` has just given the password. */
export async function changeEmail(
  context: AuthContext,
  checked: StoredUser,
  email: string,
  address: string,
): Promise<User> {
  // Like registering, it tells whether an address is taken, so the two share their limits.
  await context.throttle.attempt('register', email, address);
  const changed = await withCheckedUser(context.db, checked, async (tx, current) => {
    if (current.confirmed) throw new ApiError('bad_request', 'A confirmed email cannot be changed.');
    await setAddress(tx, current.id, { email, confirmed: false, displaced: false }).catch(inUse);
    return describeUser(context, { ...current, email });
  });
  if (changed.mustConfirm) await offerCode(context, changed, address);
  return changed;
}
