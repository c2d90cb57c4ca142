import { boolean, integer, pgTable, primaryKey, text, timestamp } from 'drizzle-orm/pg-core';

const instant = (name: string) => timestamp(name, { withTimezone: true });
const stamps = { createdAt: instant('created_at').notNull(), updatedAt: instant('updated_at').notNull() };

// The first four tables are better-auth's, under the names that it looks for.
export const user = pgTable('users', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  email: text('email').notNull(),
  emailVerified: boolean('email_verified').notNull(),
  image: text('image'),
  ...stamps,
});

export const session = pgTable('sessions', {
  id: text('id').primaryKey(),
  userId: text('user_id').notNull(),
  token: text('token').notNull(),
  expiresAt: instant('expires_at').notNull(),
  ipAddress: text('ip_address'),
  userAgent: text('user_agent'),
  ...stamps,
});

export const account = pgTable('credentials', {
  id: text('id').primaryKey(),
  userId: text('user_id').notNull(),
  accountId: text('account_id').notNull(),
  providerId: text('provider_id').notNull(),
  password: text('password'),
  accessToken: text('access_token'),
  refreshToken: text('refresh_token'),
  idToken: text('id_token'),
  accessTokenExpiresAt: instant('access_token_expires_at'),
  refreshTokenExpiresAt: instant('refresh_token_expires_at'),
  scope: text('scope'),
  ...stamps,
});

export const verification = pgTable('verifications', {
  id: text('id').primaryKey(),
  identifier: text('identifier').notNull(),
  value: text('value').notNull(),
  expiresAt: instant('expires_at').notNull(),
  ...stamps,
});

export const throttles = pgTable('throttles', {
  key: text('key').primaryKey(),
  count: integer('count').notNull(),
  endsAt: instant('ends_at').notNull(),
});

/** One row a user. Locking it puts that user's writes in order. */
export const backups = pgTable('backups', {
  userId: text('user_id').primaryKey(),
  digest: text('digest').notNull(),
  profile: text('profile').notNull(),
});

/** `json` is text, not jsonb, which would refuse a note that holds a NUL or half of a surrogate pair. */
export const tests = pgTable(
  'tests',
  {
    userId: text('user_id').notNull(),
    id: text('id').notNull(),
    deleted: boolean('deleted').notNull(),
    json: text('json').notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);

export const subscriptions = pgTable(
  'subscriptions',
  {
    store: text('store', { enum: ['apple', 'google', 'sandbox'] }).notNull(),
    environment: text('environment').notNull(),
    /** Apple's original transaction id, or Google's purchase token. */
    reference: text('reference').notNull(),
    userId: text('user_id'),
    productId: text('product_id'),
    active: boolean('active').notNull(),
    expiresAt: instant('expires_at'),
    willRenew: boolean('will_renew').notNull(),
    unacknowledged: boolean('unacknowledged').notNull(),
    /** A plan change gave it a successor. It never grants again. */
    replaced: boolean('replaced').notNull().default(false),
    checkedAt: instant('checked_at').notNull(),
  },
  (table) => [primaryKey({ columns: [table.store, table.environment, table.reference] })],
);
