import { readFile } from 'node:fs/promises';
import { sql } from 'drizzle-orm';
import { convertFlatBackups } from './convert-flat-backups';
import type { Db } from './database';
import { hashSecrets } from './hash-secrets';

type Step = (tx: Db) => Promise<void>;

/** Runs a file that drizzle-kit wrote. The packaged command has its own copy of the folder beside it. */
function generated(name: string): Step {
  return async (tx) => {
    const text = await readFile(new URL(`sql/${name}.sql`, import.meta.url), 'utf8');
    // drizzle-kit names the schema in foreign keys alone, but the tables are wherever the search path puts them.
    for (const statement of text.replaceAll('"public".', '').split('--> statement-breakpoint'))
      await tx.execute(sql.raw(statement));
  };
}

/** Entry n makes version n + 1. A released entry is never edited. */
const MIGRATIONS: Step[][] = [
  [generated('0000_version-1')],
  [generated('0001_add-records'), convertFlatBackups, generated('0002_drop-flat-backups')],
  [generated('0003_confirm-addresses'), hashSecrets],
];

/** Instances that start together take turns, and all but the first find nothing to do. */
export async function migrate(db: Db): Promise<void> {
  await db.transaction(async (tx) => {
    await tx.execute(sql`SELECT pg_advisory_xact_lock(hashtext('pfra migrations'))`);
    await tx.execute(sql`CREATE TABLE IF NOT EXISTS migrations (version integer PRIMARY KEY)`);
    const version = await tx.$count(sql`migrations`);
    if (version > MIGRATIONS.length)
      throw new Error('The database is from a newer version of pfra and was left untouched.');
    for (const [index, steps] of MIGRATIONS.entries()) {
      if (index < version) continue;
      for (const step of steps) await step(tx);
      await tx.execute(sql`INSERT INTO migrations VALUES (${index + 1})`);
    }
  });
}
