import { PROFILE } from '@pfra/core/records/profile';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { emptied, patched } from '../../core/src/records/changes';
import { singleOf } from '../../core/src/records/kind';
import { GOAL } from '../../core/src/training/goal';
import { PROGRAMME } from '../../core/src/training/programme';
import { SCHEDULE } from '../../core/src/training/schedule';
import { ENGINES, refusal, startApp, useDatabase } from './support/harness';
import { deletedAt, edited, profileWith, pull, push, testEnvelope } from './support/records';

const UNCHANGED = { unchanged: true };
const LATER_KIND = { kind: 'later', id: 'a' };
const blankTraining = (nowMs) =>
  [GOAL, SCHEDULE, PROGRAMME].map((kind) =>
    emptied(singleOf(kind), undefined, Object.keys(kind.fields), nowMs),
  );
const BLANKS = Object.fromEntries(Object.keys(PROFILE.fields).map((name) => [name, null]));
const invalid = (...indexes) => indexes.map((index) => ({ index, code: 'invalid_record' }));
const heldBy = async (user) => new Set((await pull(user)).records);

describe.each(ENGINES)('sync on %s', (engine) => {
  const database = useDatabase(engine);
  async function twoUsers() {
    const app = await startApp(database);
    const [a, b] = await Promise.all([app.newUser({ pro: true }), app.newUser({ pro: true })]);
    return { ...app, a, b };
  }

  test('records come back as they were sent, to their own user, unknown kinds and fields too', async () => {
    const { a, b } = await twoUsers();
    expect(await pull(a)).toEqual({ unchanged: false, token: 'empty', records: [] });
    const record = testEnvelope({ note: "nul \0, half \ud83d, '); DROP TABLE records", laterFigure: 1 });
    const records = [
      edited(record, { weather: { rain: [true] } }, 1),
      edited({ kind: 'later', id: record.id }, { constructor: 1 }, 1),
      deletedAt(LATER_KIND, 1),
      profileWith({ heightIn: 70, unit: 'cm' }, 1),
    ];
    const { token } = await push(a, records, 'empty');
    await push(b, [edited(record, { note: 'b' }, 2)]);
    expect([await heldBy(a), await pull(a, token)]).toEqual([new Set(records), UNCHANGED]);
    expect((await pull(b, token)).records).toEqual([edited(record, { note: 'b' }, 2)]);
  });

  test('edits of different fields all survive, in one batch or in racing pushes', async () => {
    const { a, b } = await twoUsers();
    const record = testEnvelope();
    const noted = edited(record, { note: 'newest' }, 2);
    const versions = [
      edited(record, { tag: 'official' }, 3),
      noted,
      edited(record, { note: 'older' }, 1),
      record,
    ];
    await Promise.all([push(a, versions), ...versions.map((version) => push(b, [version]))]);
    for (const user of [a, b])
      expect((await pull(user)).records).toEqual([edited(noted, { tag: 'official' }, 3)]);
  });

  test('a push gets the next token only when its sender knows the whole backup', async () => {
    const { a } = await twoUsers();
    const record = testEnvelope();
    const first = await push(a, [record, null], 'empty');
    expect(first).toEqual({ refused: invalid(1), token: (await pull(a)).token });
    for (const nothingNew of [[], [record]])
      expect(await push(a, nothingNew, first.token)).toEqual({ refused: [], token: first.token });

    for (const since of ['empty', null, undefined])
      expect(await push(a, [testEnvelope()], since)).toEqual({ refused: [], token: null });
    expect((await pull(a, first.token)).records).toHaveLength(4);

    const tokenFor = async (...records) => (await push(a, records, (await pull(a)).token)).token;
    const other = testEnvelope();
    expect({
      storedAsSent: await tokenFor(edited(record, { note: 'new' }, 2)),
      lost: await tokenFor(record),
      merged: await tokenFor(edited(record, { tag: 'official' }, 3)),
      replacedInTheBatch: await tokenFor(other, deletedAt(other, 1)),
      trimmed: await tokenFor({ ...testEnvelope(), stray: 1 }),
    }).toEqual({
      storedAsSent: expect.any(String),
      lost: null,
      merged: null,
      replacedInTheBatch: null,
      trimmed: null,
    });
  });

  test('of racing pushes with one token, one gets the next', async () => {
    const { a } = await twoUsers();
    const replies = await Promise.all([1, 2, 3, 4].map(() => push(a, [testEnvelope()], 'empty')));
    expect([replies.filter(({ token }) => token).length, (await pull(a)).records.length]).toEqual([1, 4]);
  });

  test('a bad record is refused alone', async () => {
    const { a, call } = await twoUsers();
    const half = edited(LATER_KIND, { one: 'x'.repeat(2000) }, 1);
    const bad = [
      'text',
      testEnvelope({ date: 'x' }),
      testEnvelope({ id: 'not-a-uuid' }),
      { ...testEnvelope(), fields: {} },
      { ...half, id: 'a/b' },
      profileWith({ heightIn: 178 }, 1),
      deletedAt(profileWith({}, 1), 2),
      ...['group', 'member', 'draft'].map((kind) => deletedAt({ kind, id: kind }, 1)),
      edited({ kind: 'later', id: 'b' }, { one: 'x'.repeat(4000) }, 1),
      // Small enough alone, but not once it is merged.
      edited(LATER_KIND, { two: 'x'.repeat(2000) }, 2),
    ];
    expect((await push(a, [half, ...bad])).refused).toEqual(invalid(...bad.map((_, index) => index + 1)));
    expect((await pull(a)).records).toEqual([half]);

    const pushNested = async (depth, ms) => {
      const json = JSON.stringify({ records: [edited({ kind: 'later', id: 'c' }, { deep: '?' }, ms)] });
      const payload = json.replace('"?"', '['.repeat(depth) + ']'.repeat(depth));
      return (
        await call('PUT', '/sync/records', a.token, payload, {
          headers: { 'content-type': 'application/json' },
        })
      ).body.refused;
    };
    expect([await pushNested(200_000, 1), await pushNested(1900, 1), await pushNested(1899, 1)]).toEqual([
      invalid(0),
      [],
      [],
    ]);
  });

  test('an account holds 10,000 live tests, whatever else it holds', async () => {
    const { a } = await twoUsers();
    await push(a, [deletedAt(testEnvelope(), 1), edited(LATER_KIND, { x: 1 }, 1)]);
    await database.db.execute(
      `INSERT INTO records SELECT '${a.id}', 'test', n, false, '{}' FROM generate_series(1, 9999) n`,
    );
    expect((await push(a, [testEnvelope(), testEnvelope()])).refused).toEqual([
      { index: 1, code: 'account_full' },
    ]);
  });

  test('"unchanged" costs one query', async () => {
    const { a } = await twoUsers();
    const { token } = await push(a, [testEnvelope()], 'empty');
    const query = vi.spyOn(database.db.$client, 'query');
    onTestFinished(() => query.mockRestore());
    for (const path of ['/sync/records', '/sync/tests']) {
      query.mockClear();
      expect([(await a.call('GET', `${path}?since=${token}`)).body, query.mock.calls.length]).toEqual([
        UNCHANGED,
        1,
      ]);
    }
  });

  test('erasing needs no subscription, covers every kind, and keeps old copies from coming back', async () => {
    const { a, b, time } = await twoUsers();
    const records = [
      testEnvelope(),
      edited(LATER_KIND, { x: 1 }, 1),
      profileWith({ heightIn: 70, unit: 'cm' }, 1),
      patched(singleOf(PROGRAMME), undefined, { level: 'beginner' }, 1),
    ];
    for (const user of [a, b]) await push(user, records);
    await a.call('PUT', '/sandbox/subscription', { plan: null });
    expect(await a.call('PUT', '/sync/records', { records })).toMatchObject(
      refusal(403, 'subscription_required'),
    );
    expect((await a.call('POST', '/sync/erase', { since: (await pull(a)).token })).body).toEqual({
      ok: true,
    });
    await a.call('PUT', '/sandbox/subscription', { plan: 'yearly' });
    await push(a, records);
    expect(await heldBy(a)).toEqual(
      new Set([
        deletedAt(records[0], time.now),
        deletedAt(LATER_KIND, time.now),
        profileWith({ ...BLANKS, unit: null }, time.now),
        ...blankTraining(time.now),
      ]),
    );
    expect(await heldBy(b)).toEqual(new Set(records));
  });

  test('erasing with no body or no token blanks a profile that was never sent', async () => {
    const { a, b, time } = await twoUsers();
    await Promise.all([a.call('POST', '/sync/erase'), b.call('POST', '/sync/erase', {})]);
    for (const user of [a, b])
      expect(await heldBy(user)).toEqual(
        new Set([profileWith(BLANKS, time.now), ...blankTraining(time.now)]),
      );
  });

  test('an erase that arrives after a later change is refused', async () => {
    const { a } = await twoUsers();
    const { token } = await push(a, [testEnvelope()], 'empty');
    expect(await a.call('POST', '/sync/erase', { since: 'empty' })).toMatchObject(
      refusal(409, 'backup_changed'),
    );
    expect(await pull(a, token)).toEqual(UNCHANGED);
  });

  test('without the sandbox there is no such route, and its subscriptions grant nothing', async () => {
    const { a } = await twoUsers();
    const { call } = await startApp(database, { sandbox: false });
    expect(await call('PUT', '/sandbox/subscription', a.token, { plan: 'monthly' })).toMatchObject(
      refusal(404, 'not_found'),
    );
    expect(await call('PUT', '/sync/records', a.token, { records: [] })).toMatchObject(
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
    expect(routes).toHaveLength(17);
    // Verifying works signed out, so it reads its body first.
    const bodyFor = (path) => (path === '/billing/verify' ? { store: 'apple', token: 'x' } : undefined);
    for (const [method, path] of routes)
      expect(await call(method, path, 'nope', bodyFor(path))).toMatchObject(refusal(401, 'unauthenticated'));
  });

  test('bad requests get a stable code and nothing else', async () => {
    const { a, call } = await twoUsers();
    const put = (payload, type = 'application/json') =>
      call('PUT', '/sync/records', a.token, payload, { headers: { 'content-type': type } });
    const replies = [
      await put('{'),
      await put({ records: Array(251).fill(0) }),
      await put({ records: ['x'.repeat(1_100_000)] }),
      await put('x', 'text/xml'),
      await a.call('PUT', '/sync/tests', { tests: Array(251).fill(0) }),
      await a.call('POST', '/sync/erase', { since: 5 }),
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
    await database.db.execute(
      `ALTER TABLE records ADD CONSTRAINT jam CHECK (json NOT LIKE '%private note%')`,
    );
    expect(await push(a, [testEnvelope(), testEnvelope({ note: 'private note' })])).toEqual({
      code: 'internal',
      message: 'The server failed. Try again later.',
    });
    expect((await pull(a)).records).toEqual([]);
    expect(log.join()).toContain('23514');
    expect(log.join()).not.toContain('private note');
  });
});
