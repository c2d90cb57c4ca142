// The one source of the database's structure: `npm run db:generate` writes the SQL in sql/ from it.
// Keys and indexes have the names that PostgreSQL gives by default, which is what version 1 databases hold.
import { sql } from 'drizzle-orm';
import {
  boolean,
  foreignKey,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  type AnyPgColumn,
  type ForeignKeyBuilder,
} from 'drizzle-orm/pg-core';

const instant = (name: string) => timestamp(name, { withTimezone: true });
const stamps = { createdAt: instant('created_at').notNull(), updatedAt: instant('updated_at').notNull() };
const owner = (table: string, userId: AnyPgColumn): ForeignKeyBuilder =>
  foreignKey({ name: `${table}_user_id_fkey`, columns: [userId], foreignColumns: [user.id] });

// The first four tables have better-auth's layout.
export const user = pgTable(
  'users',
  {
    id: text('id').primaryKey(),
    name: text('name').notNull(),
    email: text('email').notNull(),
    emailVerified: boolean('email_verified').notNull(),
    image: text('image'),
    ...stamps,
    /** A reset gave its unconfirmed address to a new account. It still opens with its own password. */
    displaced: boolean('displaced').notNull().default(false),
  },
  (table) => [
    uniqueIndex('users_email_holder_idx')
      .on(table.email)
      .where(sql`NOT displaced`),
    index('users_email_idx').on(table.email),
  ],
);

export const session = pgTable(
  'sessions',
  {
    id: text('id').primaryKey(),
    userId: text('user_id').notNull(),
    tokenHash: text('token').notNull().unique('sessions_token_key'),
    expiresAt: instant('expires_at').notNull(),
    ipAddress: text('ip_address'),
    userAgent: text('user_agent'),
    ...stamps,
  },
  (table) => [
    owner('sessions', table.userId).onDelete('cascade'),
    index('sessions_user_id_idx').on(table.userId),
  ],
);

export const account = pgTable(
  'credentials',
  {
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
  },
  (table) => [
    owner('credentials', table.userId).onDelete('cascade'),
    index('credentials_user_id_idx').on(table.userId),
  ],
);

export const verification = pgTable(
  'verifications',
  {
    id: text('id').primaryKey(),
    /** The secret's hash. */
    identifier: text('identifier').notNull(),
    /** The user's id. */
    value: text('value').notNull(),
    expiresAt: instant('expires_at').notNull(),
    ...stamps,
    purpose: text('purpose', { enum: ['reset', 'confirm'] })
      .notNull()
      .default('reset'),
  },
  (table) => [
    index('verifications_identifier_idx').on(table.identifier),
    index('verifications_value_idx').on(table.value),
  ],
);

export const throttles = pgTable('throttles', {
  key: text('key').primaryKey(),
  count: integer('count').notNull(),
  endsAt: instant('ends_at').notNull(),
});

/** One row a user. Locking it puts that user's writes in order. */
export const backups = pgTable(
  'backups',
  {
    userId: text('user_id').primaryKey(),
    /** Replaced at every change to the user's records. */
    changeToken: text('change_token').notNull(),
  },
  (table) => [owner('backups', table.userId).onDelete('cascade')],
);

/** Envelopes of every kind. `json` is text, not jsonb, which would refuse a NUL or half of a surrogate pair. */
export const records = pgTable(
  'records',
  {
    userId: text('user_id').notNull(),
    kind: text('kind').notNull(),
    id: text('id').notNull(),
    deleted: boolean('deleted').notNull(),
    json: text('json').notNull(),
  },
  (table) => [
    primaryKey({ name: 'records_pkey', columns: [table.userId, table.kind, table.id] }),
    owner('records', table.userId).onDelete('cascade'),
  ],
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
  (table) => [
    primaryKey({ name: 'subscriptions_pkey', columns: [table.store, table.environment, table.reference] }),
    owner('subscriptions', table.userId).onDelete('set null'),
    index('subscriptions_user_id_idx').on(table.userId),
    index('subscriptions_checked_at_idx')
      .on(table.checkedAt)
      .where(sql`unacknowledged`),
  ],
);
