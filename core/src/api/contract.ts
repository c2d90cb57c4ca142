/** What app and server agree on, apart from the shapes in schemas.ts. */

export const PATHS = {
  config: '/config.json',
  health: '/health',
  register: '/auth/register',
  signIn: '/auth/sign-in',
  signOut: '/auth/sign-out',
  changePassword: '/auth/change-password',
  requestReset: '/auth/request-reset',
  sendCode: '/auth/send-code',
  confirmEmail: '/auth/confirm-email',
  changeEmail: '/auth/change-email',
  deleteAccount: '/auth/delete-account',
  accountExists: '/auth/account-exists',
  session: '/session',
  records: '/sync/records',
  tests: '/sync/tests',
  profile: '/sync/profile',
  erase: '/sync/erase',
  verify: '/billing/verify',
  entitlement: '/billing/entitlement',
  sandboxSubscription: '/sandbox/subscription',
} as const;

/** The server's plain web pages. */
export const PAGES = {
  reset: '/reset-password',
  confirm: '/confirm-email',
  deleteAccount: '/delete-account',
} as const;

export const MAX_BODY_BYTES = 1_048_576;
export const MAX_BATCH = 250;
/** Records of every kind, with tombstones. Tests alone are limited by MAX_TESTS. */
export const MAX_ROWS = 50_000;
/** One record as JSON. */
export const MAX_RECORD_CHARACTERS = 4000;
export const PASSWORD_LENGTH = { min: 10, max: 128 } as const;
/** Of the code that confirms an email. */
export const CODE_DIGITS = 8;

/** Each stable error code, with its status and its words for the user. */
export const ERRORS = {
  bad_request: [400, 'The request is not valid.'],
  invalid_reset_link: [
    400,
    'This reset link is incomplete, has expired or was already used. If you have just chosen a password, sign in with it. Ask for a new one in the app if you need to.',
  ],
  wrong_code: [400, 'That code is wrong or has expired. Check it, or send a new one.'],
  unauthenticated: [401, 'Sign in to go on.'],
  wrong_credentials: [403, 'The email or password is wrong.'],
  subscription_required: [403, 'Backup needs a subscription.'],
  email_unconfirmed: [403, 'Confirm your email to back up.'],
  not_found: [404, 'There is nothing at this address.'],
  email_taken: [409, 'This email already has an account. Sign in, or reset its password.'],
  owned_elsewhere: [409, 'This subscription belongs to another account.'],
  backup_changed: [409, 'Another device has just changed the backup. Try again.'],
  too_large: [413, 'The request is too large.'],
  unsupported_type: [415, 'Send the request as JSON.'],
  invalid_receipt: [422, 'The store does not know this purchase as one of ours.'],
  too_many_attempts: [429, 'Too many attempts. Try again later.'],
  internal: [500, 'The server failed. Try again later.'],
  store_not_configured: [501, 'This server is not set up for that store, so the purchase cannot be checked.'],
  mail_not_configured: [501, 'This server is not set up to send email.'],
  store_unavailable: [503, 'The store cannot be reached. Try again later.'],
  unavailable: [503, 'The server is not ready. Try again later.'],
} as const;
export type ErrorCode = keyof typeof ERRORS;

/** A refusal that our own server gave, or is to give. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string = ERRORS[code][1],
    /** Nothing was done, and the same request may be sent again after this long. It travels as `Retry-After`. */
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}

export const hasCode = (error: unknown, code: ErrorCode): boolean =>
  error instanceof ApiError && error.code === code;

/** What the web app learns from whatever serves it. Static hosting gives the build's own copy: no backend. */
export interface HostConfig {
  backend: boolean;
  sandbox: boolean;
}
