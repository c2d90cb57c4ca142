import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { readFixture, recordWith } from '../../core/test/support';
import { migrate } from '../src/db/migrations';
import { mergeBatch } from '../src/sync/merge-batch';
import { ENGINES, PASSWORD, refusal, startApp, useDatabase } from './support/harness';

const later = (row, changes) => ({
  ...row,
  updatedAt: new Date(Date.parse(row.updatedAt) + 1).toISOString(),
  ...changes,
});
const height = (value, ms) => ({ heightIn: { value, updatedAt: new Date(ms).toISOString() } });
const pull = async (user, since = '') => (await user.call('GET', `/sync/tests?since=${since}`)).body;
const push = async (user, ...tests) => (await user.call('PUT', '/sync/tests', { tests })).body;

describe.each(ENGINES)('sync on %s', (engine) => {
  const database = useDatabase(engine);
  async function twoUsers() {
    const app = await startApp(database);
    const [a, b] = await Promise.all([app.newUser({ pro: true }), app.newUser({ pro: true })]);
    return { ...app, a, b };
  }

  test('two users keep their own rows, digest and profile under one id', async () => {
    const { a, b } = await twoUsers();
    const row = recordWith({ note: "nul \0, half \ud83d, '); DROP TABLE tests" });
    await push(a, row);
    await push(b, later(row, { note: 'b' }));
    await a.call('PUT', '/sync/profile', height(70, 1));
    const { digest, tests } = await pull(a);
    expect([tests, await pull(a, digest)]).toEqual([[row], { unchanged: true }]);
    expect((await pull(b, digest)).tests).toMatchObject([{ note: 'b' }]);
    expect([
      (await a.call('GET', '/sync/profile')).body,
      (await b.call('GET', '/sync/profile')).body,
    ]).toEqual([height(70, 1), {}]);
  });

  test('the newest wins, also twice in a batch or in racing pushes, and a bad record is refused alone', async () => {
    const { a } = await twoUsers();
    const row = recordWith({ composite: 1 });
    const newest = later(later(row), { note: 'newest' });
    expect(await push(a, later(row), { ...row, date: 'x' }, row, null)).toEqual({
      refused: [1, 3].map((index) => ({ index, code: 'invalid_record' })),
    });
    await Promise.all([row, newest, later(row), row].map((version) => push(a, version)));
    const { digest, tests } = await pull(a);
    await push(a, row);
    expect([tests, await pull(a, digest)]).toEqual([[newest], { unchanged: true }]);
    await a.call('PUT', '/sync/profile', height(71, 2));
    expect((await a.call('PUT', '/sync/profile', height(70, 1))).body).toEqual(height(71, 2));
  });

  test('writing needs a subscription; downloading and erasing need only the session', async () => {
    const { a, b } = await twoUsers();
    const row = recordWith();
    for (const user of [a, b])
      await Promise.all([push(user, row), user.call('PUT', '/sync/profile', height(70, 1))]);
    await a.call('PUT', '/sandbox/subscription', { plan: null });
    for (const [path, body] of [
      ['/sync/tests', { tests: [] }],
      ['/sync/profile', {}],
    ])
      expect(await a.call('PUT', path, body)).toMatchObject(refusal(403, 'subscription_required'));
    expect([(await pull(a)).tests, (await b.call('GET', '/billing/entitlement')).body.pro]).toEqual([
      [row],
      true,
    ]);

    await a.call('POST', '/sync/erase');
    await a.call('PUT', '/sandbox/subscription', { plan: 'yearly' });
    await push(a, row);
    expect((await pull(a)).tests).toEqual([{ id: row.id, updatedAt: expect.any(String), deleted: true }]);
    expect((await a.call('PUT', '/sync/profile', height(70, 1))).body.heightIn.value).toBeNull();
    expect([(await pull(b)).tests, (await b.call('GET', '/sync/profile')).body]).toEqual([
      [row],
      height(70, 1),
    ]);
  });

  test('without the sandbox there is no such route, and its subscriptions grant nothing', async () => {
    const { a } = await twoUsers();
    const { call } = await startApp(database, { sandbox: false });
    expect(await call('PUT', '/sandbox/subscription', a.token, { plan: 'monthly' })).toMatchObject(
      refusal(404, 'not_found'),
    );
    expect(await call('PUT', '/sync/tests', a.token, { tests: [] })).toMatchObject(
      refusal(403, 'subscription_required'),
    );
    expect((await call('GET', '/config.json')).body).toEqual({ backend: true, sandbox: false });
  });

  test('every route that the description marks as signed-in refuses a bad token', async () => {
    const { call } = await startApp(database);
    const routes = Object.entries((await call('GET', '/openapi.json')).body.paths).flatMap(
      ([path, methods]) =>
        Object.entries(methods)
          .filter(([, { security }]) => security)
          .map(([method]) => [method, path]),
    );
    expect(routes).toHaveLength(12);
    // Verifying works signed out, so it reads its body first.
    const bodyFor = (path) => (path === '/billing/verify' ? { store: 'apple', token: 'x' } : undefined);
    for (const [method, path] of routes)
      expect(await call(method, path, 'nope', bodyFor(path))).toMatchObject(refusal(401, 'unauthenticated'));
  });

  test('bad requests get a stable code and nothing else', async () => {
    const { a, call } = await twoUsers();
    const put = (payload, type = 'application/json') =>
      call('PUT', '/sync/tests', a.token, payload, { headers: { 'content-type': type } });
    const replies = [
      await put('{'),
      await put({ tests: Array(251).fill(0) }),
      await put({ tests: ['x'.repeat(1_100_000)] }),
      await put('x', 'text/xml'),
      await a.call('PUT', '/sync/profile', height(178, 1)),
      await call('GET', '/%'),
    ];
    expect(replies.map(({ status, body }) => `${status} ${body.code} ${Object.keys(body)}`)).toEqual(
      [
        '400 bad_request',
        '400 bad_request',
        '413 too_large',
        '415 unsupported_type',
        '400 bad_request',
        '400 bad_request',
      ].map((line) => `${line} code,message`),
    );
    expect(replies[0].headers).toMatchObject({
      'x-content-type-options': 'nosniff',
      'cache-control': 'no-store',
      'content-security-policy': expect.stringContaining("default-src 'self'"),
    });
  });

  test('a database failure shows no SQL and logs no test', async () => {
    const { a, log } = await twoUsers();
    await database.db.execute(`ALTER TABLE tests ADD CONSTRAINT jam CHECK (json NOT LIKE '%private note%')`);
    expect(await push(a, recordWith(), recordWith({ note: 'private note' }))).toEqual({
      code: 'internal',
      message: 'The server failed. Try again later.',
    });
    expect((await pull(a)).tests).toEqual([]);
    expect(log.join()).toContain('23514');
    expect(log.join()).not.toContain('private note');
  });

  test('a database of version 1 opens whole, and one from a newer version is refused', async () => {
    const { db } = database;
    for (const statement of [
      'DROP SCHEMA public CASCADE',
      'CREATE SCHEMA public',
      ...readFileSync(new URL('fixtures/database-v1.sql', import.meta.url), 'utf8').split(';\n'),
    ]) {
      if (statement.trim()) await db.execute(statement);
    }
    await migrate(db);
    const { call } = await startApp(database);
    const { token } = (
      await call('POST', '/auth/sign-in', null, { email: 'member@example.com', password: PASSWORD })
    ).body;
    const { tests, profile } = JSON.parse(readFixture('export-v1.json'));
    expect(new Set((await call('GET', '/sync/tests', token)).body.tests)).toEqual(new Set(tests));
    expect((await call('GET', '/sync/profile', token)).body).toEqual(profile);
    await db.execute('INSERT INTO migrations VALUES (1000)');
    await expect(migrate(db)).rejects.toThrow(/newer version/);
  });
});

test('a full account refuses a new test, and still takes edits and deletes', () => {
  const [old, fresh] = [recordWith(), recordWith()];
  const { changed, refused } = mergeBatch(
    new Map([[old.id, old]]),
    [fresh, later(old), later(later(old), { deleted: true }), fresh],
    { rows: 10_000, live: 10_000 },
  );
  expect([refused, changed.map(({ deleted }) => deleted)]).toEqual([
    [{ index: 0, code: 'account_full' }],
    [true, false],
  ]);
});
