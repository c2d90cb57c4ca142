// The data step from version 1 to 2. It names the tables as they are at that step, whatever schema.ts says later.
// The JSON is read here and not in SQL, because PostgreSQL's JSON types refuse a note that holds a NUL.
import { liveWith, type Envelope } from '@pfra/core/records/envelope';
import { envelopeOf } from '@pfra/core/records/flat-test';
import { singleOf } from '@pfra/core/records/kind';
import { PROFILE } from '@pfra/core/records/profile';
import { sql, type SQL } from 'drizzle-orm';
import type { Db } from './database';

const ROWS_AT_A_TIME = 1000;

interface FlatRow {
  user_id: string;
  json: string;
}

async function copyToRecords(tx: Db, source: SQL, convert: (json: string) => Envelope): Promise<void> {
  await tx.execute(sql`DECLARE flat_rows NO SCROLL CURSOR FOR ${source}`);
  for (;;) {
    const { rows } = (await tx.execute(sql.raw(`FETCH ${ROWS_AT_A_TIME} FROM flat_rows`))) as {
      rows: FlatRow[];
    };
    if (rows.length === 0) break;
    const records = rows.map(({ json }) => convert(json));
    await tx.execute(sql`
      INSERT INTO records (user_id, kind, id, deleted, json) SELECT * FROM unnest(
        ${sql.param(rows.map((row) => row.user_id))}::text[],
        ${sql.param(records.map(({ kind }) => kind))}::text[],
        ${sql.param(records.map(({ id }) => id))}::text[],
        ${sql.param(records.map(({ deleted }) => deleted))}::boolean[],
        ${sql.param(records.map((record) => JSON.stringify(record)))}::text[])`);
  }
  await tx.execute(sql`CLOSE flat_rows`);
}

export async function convertFlatBackups(tx: Db): Promise<void> {
  await copyToRecords(tx, sql`SELECT user_id, json FROM tests`, (json) => envelopeOf(JSON.parse(json)));
  await copyToRecords(tx, sql`SELECT user_id, profile AS json FROM backups WHERE profile <> '{}'`, (json) =>
    liveWith(singleOf(PROFILE), JSON.parse(json)),
  );
}
