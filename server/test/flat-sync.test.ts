import { describe, expect, test } from 'vitest';
import { ENGINES, refusal, startApp, useDatabase } from './support/harness';
import {
  at,
  deletedAt,
  edited,
  flatTestWith,
  profileWith,
  pull as pullRecords,
  push as pushRecords,
  STATUS,
  testEnvelope,
} from './support/records';

const later = (row, changes) => ({
  ...row,
  updatedAt: new Date(Date.parse(row.updatedAt) + 1).toISOString(),
  ...changes,
});
const height = (value, ms) => ({ heightIn: { value, updatedAt: new Date(ms).toISOString() } });
const pull = async (user, since = '') => (await user.call('GET', `/sync/tests?since=${since}`)).body;
const push = async (user, ...tests) => (await user.call('PUT', '/sync/tests', { tests })).body;

describe.each(ENGINES)('the flat routes on %s', (engine) => {
  const database = useDatabase(engine);
  async function twoUsers() {
    const app = await startApp(database);
    const [a, b] = await Promise.all([app.newUser({ pro: true }), app.newUser({ pro: true })]);
    return { ...app, a, b };
  }

  test('two users keep their own rows, digest and profile under one id', async () => {
    const { a, b } = await twoUsers();
    const row = flatTestWith({ note: "nul \0, half \ud83d, '); DROP TABLE tests" });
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
    const row = flatTestWith({ composite: 1 });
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
    const row = flatTestWith();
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

  test('replies hold only what version 1 knows', async () => {
    const { a } = await twoUsers();
    const [row, gone] = [flatTestWith(), testEnvelope()];
    const record = testEnvelope({ ...row, laterFigure: 1 });
    const onlyResult = { ...record, fields: { result: record.fields.result } };
    await pushRecords(a, [
      edited(onlyResult, { weather: 'rain' }, 1),
      deletedAt(gone, 1),
      edited({ kind: 'later', id: row.id }, { x: 1 }, 1),
      profileWith({ heightIn: 70, unit: 'cm' }, 1),
    ]);
    const { tests, ...rest } = await pull(a);
    expect(rest).toEqual({ unchanged: false, digest: (await pullRecords(a)).token });
    expect(new Set(tests)).toEqual(
      new Set([
        { ...row, updatedAt: at(1) },
        { id: gone.id, updatedAt: at(1), deleted: true },
      ]),
    );
    expect((await a.call('GET', '/sync/profile')).body).toEqual(height(70, 1));
  });

  test('a flat row is refused for a key that version 1 does not have', async () => {
    const { a } = await twoUsers();
    const { id } = flatTestWith();
    expect(
      await push(
        a,
        flatTestWith({ status: STATUS }),
        { id, updatedAt: at(1), deleted: true, note: '' },
        testEnvelope(),
      ),
    ).toEqual({ refused: [0, 1, 2].map((index) => ({ index, code: 'invalid_record' })) });
  });

  test('the profile keeps a field that the server does not know, and leaves it out of the reply', async () => {
    const { a } = await twoUsers();
    const put = (body) => a.call('PUT', '/sync/profile', body);
    expect([(await put({})).body, await pullRecords(a, 'empty')]).toEqual([{}, { unchanged: true }]);
    const profile = profileWith({ heightIn: 70, unit: ['cm'] }, 1);
    expect((await put(profile.fields)).body).toEqual(height(70, 1));
    expect((await put(height(178, 2))).body).toEqual({
      code: 'bad_request',
      message: 'heightIn/value: Not a valid heightIn',
    });
    for (const body of [
      { unit: 'cm' },
      { heightIn: { ...height(70, 2).heightIn, x: 1 } },
      [],
      profileWith({ unit: 'x'.repeat(4000) }, 2).fields,
    ])
      expect(await put(body)).toMatchObject(refusal(400, 'bad_request'));
    expect((await pullRecords(a)).records).toEqual([profile]);
  });

  test('an echo of an earlier pull undoes nothing, whichever change arrives first', async () => {
    for (const echoFirst of [false, true]) {
      const { a } = await twoUsers();
      const record = testEnvelope({ note: 'z, the old note' });
      const [noted, tagged] = [edited(record, { note: 'new' }, 1), edited(record, { tag: 'official' }, 2)];
      await pushRecords(a, [tagged]);
      const [echo] = (await pull(a)).tests;
      if (echoFirst) await push(a, echo);
      await pushRecords(a, [noted]);
      const before = await pullRecords(a);
      expect(before.records).toEqual([edited(noted, { tag: 'official' }, 2)]);
      expect([await push(a, echo), await pullRecords(a)]).toEqual([{ refused: [] }, before]);
    }
  });

  test('a flat tag does not blank a note that was added meanwhile, but clearing the note alone does', async () => {
    const { a } = await twoUsers();
    const row = flatTestWith();
    await push(a, row);
    await pushRecords(a, [edited((await pullRecords(a)).records[0], { note: 'windy' }, 5)]);
    await push(a, { ...row, tag: 'official', updatedAt: at(9) });
    const [both] = (await pull(a)).tests;
    expect(both).toMatchObject({ tag: 'official', note: 'windy', updatedAt: at(10) });
    await push(a, later(both, { note: '' }));
    expect((await pull(a)).tests).toMatchObject([{ tag: 'official', note: '' }]);
  });

  test('a flat edit keeps the parts that it cannot see, unless it replaces the result', async () => {
    const { a } = await twoUsers();
    await pushRecords(a, [edited(testEnvelope(), { weather: 'rain' }, 0)]);
    const [row] = (await pull(a)).tests;
    const stored = async () => (await pullRecords(a)).records[0].fields;
    await push(a, row, later(row, { note: 'edit' }));
    expect(await stored()).toMatchObject({
      result: { value: { status: STATUS } },
      note: { value: 'edit' },
      weather: { value: 'rain' },
    });
    await push(a, later(later(row), { composite: 1 }));
    const { composite, status } = (await stored()).result.value;
    expect([composite, status]).toEqual([1, undefined]);
  });
});
