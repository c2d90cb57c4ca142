import { z } from 'zod';
import { PLANS, type Entitlement } from './entitlement';
import { CODE_DIGITS, ERRORS, MAX_BATCH, PASSWORD_LENGTH, type ErrorCode } from './contract';

const { min, max } = PASSWORD_LENGTH;
const EMAIL_ERROR = 'Enter a valid email address';
const email = z.string().trim().toLowerCase().max(254, EMAIL_ERROR).check(z.email(EMAIL_ERROR));
const password = z
  .string()
  .min(1, 'Enter your password')
  .max(max, `A password has at most ${max} characters`);
export const newPassword = z
  .string()
  .min(min, `Use ${min} characters or more`)
  .max(max, `Use ${max} characters or fewer`);

export const registerBody = z.object({ email, password: newPassword });
export const signInBody = z.object({ email, password });
export const changePasswordBody = z.object({ password, newPassword });
export const requestResetBody = z.object({ email });
export const changeEmailBody = signInBody;
export const confirmEmailBody = z.object({
  code: z
    .string()
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .regex(new RegExp(`^\\d{${CODE_DIGITS}}$`), `Enter the ${CODE_DIGITS} digits from the email`),
});
export const deleteAccountBody = z.object({ password });

const userReply = z.object({
  id: z.string(),
  email: z.string(),
  mustConfirm: z.boolean().optional().describe('Uploads wait until the email is confirmed.'),
});
export type User = z.infer<typeof userReply>;
export const whoReply = z.object({ user: userReply });
export const sessionReply = z.object({ token: z.string(), user: userReply });
export type Session = z.infer<typeof sessionReply>;
export const doneReply = z.object({ ok: z.literal(true) });
export const errorReply = z.object({ code: z.enum(Object.keys(ERRORS) as ErrorCode[]), message: z.string() });

export const accountExistsBody = z.object({ id: z.string().regex(/^[\w-]{1,100}$/) });
export const accountExistsReply = z.object({
  exists: z.boolean(),
  displaced: z.boolean().optional().describe('A reset gave its unconfirmed email to a new account.'),
});

/** Names one state of a backup. The server replaces it at every change. */
const changeToken = z.string().max(100);

export const pullQuery = z.object({ since: changeToken.optional() });
/** Each record is checked by itself, so that one which cannot be read hides no other. */
export const pullReply = z.discriminatedUnion('unchanged', [
  z.object({ unchanged: z.literal(true) }),
  z.object({ unchanged: z.literal(false), token: changeToken, records: z.array(z.unknown()) }),
]);
export type PullReply = z.infer<typeof pullReply>;

export const batch = z
  .array(z.unknown().describe('A record as GET returns it. A bad one is refused alone.'))
  .max(MAX_BATCH, `Send at most ${MAX_BATCH} records at a time`);
export const pushBody = z.object({ since: changeToken.nullish(), records: batch });
export const pushReply = z.object({
  refused: z.array(z.object({ index: z.int(), code: z.enum(['invalid_record', 'account_full']) })),
  /** The next token, when the backup is now the one that `since` named with these records as they were sent. */
  token: changeToken.nullable(),
});
export type PushReply = z.infer<typeof pushReply>;

/** With `since`, a request that arrives late cannot erase what was backed up after it was sent. */
export const eraseBody = z.object({ since: changeToken.optional() }).nullish();

export const verifyBody = z.object({
  store: z.enum(['apple', 'google']),
  /** Apple's signed transaction, or Google's purchase token. */
  token: z
    .string()
    .max(20_000)
    .regex(/^\w[\w.-]*$/),
  /** Takes the subscription from the account that holds it. */
  move: z.boolean().optional(),
});
export const sandboxBody = z.object({ plan: z.enum(PLANS).nullable() });
export const entitlementReply = z.object({
  pro: z.boolean(),
  productId: z.string().nullable(),
  expiresAt: z.iso.datetime().nullable(),
  willRenew: z.boolean(),
  checkedAt: z.iso.datetime(),
}) satisfies z.ZodType<Entitlement>;
