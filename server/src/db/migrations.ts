import { sql } from 'drizzle-orm';
import type { Db } from './database';

const STAMPS = 'created_at timestamptz NOT NULL, updated_at timestamptz NOT NULL';
const OWNER = 'user_id text NOT NULL REFERENCES users ON DELETE CASCADE';

/** Entry n makes version n + 1. A released entry is never edited. */
const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE users (id text PRIMARY KEY, name text NOT NULL, email text NOT NULL UNIQUE,
      email_verified boolean NOT NULL, image text, ${STAMPS})`,
    `CREATE TABLE sessions (id text PRIMARY KEY, ${OWNER}, token text NOT NULL UNIQUE,
      expires_at timestamptz NOT NULL, ip_address text, user_agent text, ${STAMPS})`,
    'CREATE INDEX ON sessions (user_id)',
    `CREATE TABLE credentials (id text PRIMARY KEY, ${OWNER}, account_id text NOT NULL, provider_id text NOT NULL,
      password text, access_token text, refresh_token text, id_token text, access_token_expires_at timestamptz,
      refresh_token_expires_at timestamptz, scope text, ${STAMPS})`,
    'CREATE INDEX ON credentials (user_id)',
    `CREATE TABLE verifications (id text PRIMARY KEY, identifier text NOT NULL, value text NOT NULL,
      expires_at timestamptz NOT NULL, ${STAMPS})`,
    'CREATE INDEX ON verifications (identifier)',
    'CREATE TABLE throttles (key text PRIMARY KEY, count integer NOT NULL, ends_at timestamptz NOT NULL)',
    `CREATE TABLE backups (${OWNER} PRIMARY KEY, digest text NOT NULL, profile text NOT NULL)`,
    `CREATE TABLE tests (${OWNER}, id text NOT NULL, deleted boolean NOT NULL, json text NOT NULL, PRIMARY KEY (user_id, id))`,
    `CREATE TABLE subscriptions (store text NOT NULL, environment text NOT NULL, reference text NOT NULL,
      user_id text REFERENCES users ON DELETE SET NULL, product_id text, active boolean NOT NULL, expires_at timestamptz,
      will_renew boolean NOT NULL, unacknowledged boolean NOT NULL, replaced boolean NOT NULL DEFAULT false,
      checked_at timestamptz NOT NULL, PRIMARY KEY (store, environment, reference))`,
    'CREATE INDEX ON subscriptions (user_id)',
    'CREATE INDEX ON subscriptions (checked_at) WHERE unacknowledged',
  ],
];

/** Instances that start together take turns, and all but the first find nothing to do. */
export async function migrate(db: Db): Promise<void> {
  await db.transaction(async (tx) => {
    await tx.execute(sql`SELECT pg_advisory_xact_lock(hashtext('pfra migrations'))`);
    await tx.execute(sql`CREATE TABLE IF NOT EXISTS migrations (version integer PRIMARY KEY)`);
    const version = await tx.$count(sql`migrations`);
    if (version > MIGRATIONS.length)
      throw new Error('The database is from a newer version of pfra and was left untouched.');
    for (const [index, statements] of MIGRATIONS.entries()) {
      if (index < version) continue;
      for (const statement of statements) await tx.execute(sql.raw(statement));
      await tx.execute(sql`INSERT INTO migrations VALUES (${index + 1})`);
    }
  });
}
