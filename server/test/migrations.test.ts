import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { liveWith } from '@pfra/core/records/envelope';
import { envelopeOf } from '@pfra/core/records/flat-test';
import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { readFixture } from '../../core/test/support';
import { migrate } from '../src/db/migrations';
import * as schema from '../src/db/schema';
import { ENGINES, FORM, PASSWORD, startApp, useDatabase } from './support/harness';
import { at, flatTestWith, pull, push, testEnvelope } from './support/records';

// Only its CommonJS build can load Node's own modules.
const { generateDrizzleJson, generateMigration } = createRequire(import.meta.url)('drizzle-kit/api');

const read = (path) => readFileSync(new URL(path, import.meta.url), 'utf8');
const dump = (version) => read(`fixtures/database-v${version}.sql`).split(';\n');

/** What every fixture holds: the tests and profile of the export, under one member. */
const EXPORT = JSON.parse(readFixture('export-v1.json'));
const RECORDS = [
  ...EXPORT.tests.map(envelopeOf),
  liveWith({ kind: 'profile', id: 'profile' }, EXPORT.profile),
];
const MEMBER = {
  id: '2Q2gM0gARlDTKYKuZm2GNs8MyG2MvQkp',
  email: 'member@example.com',
  session: 'fnxGWLZnreyQNXXA0oTV94K2VBsIxpNK',
  changeToken: '54b9ebf1-f628-4c96-aca0-9a16a57bce67',
};

// PostgreSQL 18 also lists NOT NULL among the constraints, under a name that outlives a column's renaming.
const STRUCTURE = `
  SELECT table_name AS owner, concat_ws(' ', row_number() OVER (PARTITION BY table_name ORDER BY ordinal_position),
    column_name, data_type, is_nullable, column_default) AS part
    FROM information_schema.columns WHERE table_schema = 'public'
  UNION SELECT conrelid::regclass::text, conname || ' ' || pg_get_constraintdef(oid)
    FROM pg_constraint WHERE connamespace = 'public'::regnamespace AND contype <> 'n'
  UNION SELECT tablename, indexdef FROM pg_indexes WHERE schemaname = 'public'
  ORDER BY 1, 2`;

test('schema.ts has no change that lacks a migration', async () => {
  const last = readdirSync(new URL('../src/db/sql/meta', import.meta.url))
    .filter((name) => name.endsWith('_snapshot.json'))
    .sort()
    .at(-1);
  const current = JSON.parse(JSON.stringify(generateDrizzleJson(schema)));
  expect(current.tables, 'Run npm run db:generate').toEqual(
    JSON.parse(read(`../src/db/sql/meta/${last}`)).tables,
  );
});

describe.each(ENGINES)('migrations on %s', (engine) => {
  const database = useDatabase(engine);
  const rowsOf = async (query) => (await database.db.execute(query)).rows;

  async function replaceWith(statements) {
    for (const statement of ['DROP SCHEMA public CASCADE', 'CREATE SCHEMA public', ...statements])
      if (statement.trim()) await database.db.execute(statement);
  }

  async function openAsMember() {
    await migrate(database.db);
    const { call } = await startApp(database, { clock: () => Date.UTC(2027, 1) });
    return { anonymous: call, call: (method, url, body) => call(method, url, MEMBER.session, body) };
  }

  test.each([1, 2, 3])(
    'a database of version %i opens whole, with its session and password',
    async (version) => {
      await replaceWith(dump(version));
      const member = await openAsMember();
      const { token, records } = await pull(member);
      expect([token, new Set(records)]).toEqual([MEMBER.changeToken, new Set(RECORDS)]);
      const { digest, tests } = (await member.call('GET', '/sync/tests')).body;
      expect([digest, new Set(tests)]).toEqual([MEMBER.changeToken, new Set(EXPORT.tests)]);
      expect((await member.call('GET', '/sync/profile')).body).toEqual(EXPORT.profile);

      expect((await member.call('GET', '/billing/entitlement')).body).toMatchObject({
        pro: true,
        productId: 'yearly',
      });
      expect(await push(member, [testEnvelope()], token)).toEqual({ refused: [], token: expect.any(String) });
      const signIn = await member.anonymous('POST', '/auth/sign-in', null, {
        email: MEMBER.email,
        password: PASSWORD,
      });
      expect(signIn.body.user).toEqual({ id: MEMBER.id, email: MEMBER.email });
    },
  );

  test('the upgrade hashes sessions, and keeps the reset links that are newer than the password', async () => {
    const link = (token, createdAt) => {
      const identifier = createHash('sha256').update(`reset-password:${token}`).digest('base64url');
      return `INSERT INTO verifications VALUES ('${token}', '${identifier}', '${MEMBER.id}', '2027-02-01 00:30Z', '${createdAt}', '${createdAt}')`;
    };
    await replaceWith([...dump(1), link('older', '2027-01-01'), link('newer', '2027-01-31 23:30Z')]);
    const { anonymous } = await openAsMember();
    expect(JSON.stringify(await rowsOf('TABLE sessions'))).not.toContain(MEMBER.session);
    const reset = async (token) =>
      (await anonymous('POST', `/reset-password?token=${token}`, null, 'password=a+new+password', FORM)).body;
    expect(await reset('older')).toContain('Ask for a new one');
    expect(await reset('newer')).toContain('Password changed');
  });

  test('the upgrade takes many batches, tombstones, any note and an empty profile', async () => {
    const rows = [
      flatTestWith({ note: 'nul \0, half \ud83d, {"\\,} NULL' }),
      ...Array.from({ length: 2100 }, () => ({ id: crypto.randomUUID(), updatedAt: at(1), deleted: true })),
    ];
    await replaceWith([...dump(1), 'DELETE FROM tests', `UPDATE backups SET profile = '{}'`]);
    const values = rows.map((row) => sql`(${MEMBER.id}, ${row.id}, ${row.deleted}, ${JSON.stringify(row)})`);
    await database.db.execute(sql`INSERT INTO tests VALUES ${sql.join(values, sql`,`)}`);
    const member = await openAsMember();
    const byId = (list) => Object.fromEntries(list.map((row) => [row.id, row]));
    expect(byId((await pull(member)).records)).toEqual(byId(rows.map(envelopeOf)));
    expect(byId((await member.call('GET', '/sync/tests')).body.tests)).toEqual(byId(rows));
    expect(await rowsOf('SELECT id FROM records WHERE NOT deleted')).toEqual([{ id: rows[0].id }]);
  });

  test('an upgrade that fails leaves version 1 as it was', async () => {
    await replaceWith([...dump(1), `UPDATE backups SET profile = 'damaged'`]);
    const contents = () => Promise.all([STRUCTURE, 'TABLE tests', 'TABLE migrations'].map(rowsOf));
    const before = await contents();
    await expect(migrate(database.db)).rejects.toThrow(/JSON/);
    expect(await contents()).toEqual(before);
  });

  test('fresh and upgraded databases have the structure that schema.ts describes', async () => {
    await replaceWith(await generateMigration(generateDrizzleJson({}), generateDrizzleJson(schema)));
    const described = await rowsOf(STRUCTURE);
    expect(described).toContainEqual({
      owner: 'records',
      part: 'records_pkey PRIMARY KEY (user_id, kind, id)',
    });
    for (const start of [[], dump(1), dump(2), dump(3)]) {
      await replaceWith(start);
      await migrate(database.db);
      expect((await rowsOf(STRUCTURE)).filter(({ owner }) => owner !== 'migrations')).toEqual(described);
    }
  });

  test('the upgrade is counted, so that version 1 refuses it as this one refuses a later', async () => {
    await replaceWith(dump(1));
    await migrate(database.db);
    expect(await rowsOf('TABLE migrations')).toEqual([{ version: 1 }, { version: 2 }, { version: 3 }]);
    await database.db.execute('INSERT INTO migrations VALUES (4)');
    await expect(migrate(database.db)).rejects.toThrow(/newer version/);
  });
});
