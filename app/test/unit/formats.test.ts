// What earlier releases stored opens whole.
import 'fake-indexeddb/auto';
import { readFileSync } from 'node:fs';
import { describe, expect, test, vi } from 'vitest';
import { envelopeOf } from '../../../core/src/records/flat-test';
import { readFixture, recordWith } from '../../../core/test/support';
import { createStorage as onPhone } from '../../src/platform/storage.ts';
import { createStorage as inBrowser } from '../../src/platform/storage.web';
import { accountOf } from '../../src/state/account/account';
import { deleteFromDevice } from '../../src/state/account/deleting';
import { register, signIn, signOut, withSession } from '../../src/state/account/session';
import { updateProfile } from '../../src/state/draft/profile';
import { deleteTest } from '../../src/state/tests/tests';
import { groupsFor, ROSTERS } from '../../src/state/groups/groups';
import { addTests, everything, launch } from '../support/launch';
import { memorySecrets } from '../support/memory';

vi.stubGlobal('navigator', {});

const deviceFixture = (format) =>
  JSON.parse(readFileSync(new URL(`../fixtures/device-v${format}.json`, import.meta.url), 'utf8'));
const { tests: TESTS } = JSON.parse(readFixture('export-v1.json'));
const value = (key, content) => ({ table: 'values', key, value: JSON.stringify(content) });
const session = async ({ email }) => ({ token: 'token', user: { id: email[0], email } });
const auth = {
  register: session,
  exists: async () => true,
  signIn: session,
  signOut: async () => undefined,
};

describe.each([
  ['SQLite', onPhone],
  ['IndexedDB', inBrowser],
])('on %s', (_engine, createStorage) => {
  async function open(entries, { wrap = (storage) => storage, secrets = memorySecrets() } = {}) {
    const storage = createStorage(crypto.randomUUID());
    await storage.write(async () => entries);
    return {
      storage,
      ...(await launch(wrap(storage), { secrets, loadServices: async () => ({ backend: { auth } }) })),
    };
  }
  /** The fixture as account "a" left it, with only its first test still to sync. */
  const ofAccount = (...entries) => [
    ...deviceFixture(1).filter(({ table, key }) => table !== 'pending' || key === TESTS[0].id),
    value('sync', { owner: 'a', digest: 'digest', lastSyncedAt: Date.UTC(2026, 7, 1) }),
    ...entries,
  ];
  function expectWhole({ app, store, draft, tests }) {
    const [groupId] = store.getRowIds('group');
    const { indexes, member } = groupsFor(app);
    expect(tests()).toEqual(TESTS.map((test) => ({ ...test, updatedAt: undefined, deleted: undefined })));
    expect(draft.current()).toMatchObject({ birthDate: '1999-05-02', form: { sex: 'male', waist: '34.5' } });
    expect(store.getRow('group', groupId)).toEqual({
      name: 'Flight',
      date: '2026-07-14',
      altitudeGroup: 0,
      standardsVersion: '2026-03',
    });
    expect(indexes.getSliceRowIds(ROSTERS, groupId).map(member)).toEqual([
      {
        personId: deviceFixture(3).find(({ table }) => table.endsWith('/person')).key,
        name: 'Member A',
        birthDate: null,
        form: { sex: 'male', age: '27', height: '70', strengthValue: '50' },
      },
    ]);
  }

  test.each([1, 2, 3])('a store of format %i opens whole, and a wipe empties it', async (format) => {
    const device = await open(deviceFixture(format));
    expectWhole(device);
    expectWhole(await launch(device.storage));
    await deleteFromDevice(device.app);
    expect([
      device.tests(),
      (await everything(device.storage)).filter(({ table }) => table !== 'meta'),
    ]).toEqual([[], []]);
  });

  test('format 1 is shown whole, and left as it is, while it cannot be rewritten', async () => {
    const device = await open(deviceFixture(1), {
      wrap: (storage) => ({ ...storage, write: () => Promise.reject(new Error('quota')) }),
    });
    expectWhole(device);
    expect(new Set(await everything(device.storage))).toEqual(new Set(deviceFixture(1)));
  });

  test('format 1 keeps its roster order, its tombstones and its damaged entries', async () => {
    const tombstone = { id: crypto.randomUUID(), updatedAt: TESTS[0].updatedAt, deleted: true };
    const memberIds = ['c', 'a', 'b'];
    const group = { id: 'g', name: 'G', date: '2026-07-14', altitudeGroup: 2, memberIds, startedAtMs: 5 };
    const { app, store, storage } = await open([
      { table: 'meta', key: 'format', value: '1' },
      { table: 'tests', key: 'bad', value: '{"id":' },
      { table: 'tests', key: tombstone.id, value: JSON.stringify(tombstone) },
      { table: 'groups', key: 'g', value: JSON.stringify(group) },
      ...memberIds.map((key) => ({
        table: 'members g',
        key,
        value: JSON.stringify({ name: key, birthDate: '2000-01-01', form: {} }),
      })),
    ]);
    expect([
      groupsFor(app).indexes.getSliceRowIds(ROSTERS, 'g'),
      store.getCell('group', 'g', 'startedAtMs'),
      store.getRowIds('unreadable test'),
    ]).toEqual([memberIds, 5, ['bad']]);
    expect((await everything(storage)).map((entry) => entry.value)).toEqual(
      expect.arrayContaining(['{"id":', JSON.stringify(envelopeOf(tombstone))]),
    );
  });

  test('a session of format 1 goes on, with what was pending', async () => {
    const secrets = memorySecrets();
    await secrets.set('session', JSON.stringify({ session: 's', token: 'old token' }));
    const device = await open(
      ofAccount(value('account', { id: 'a', email: 'a@example.com', session: 's' })),
      { secrets },
    );
    expectWhole(device);
    expect([
      await withSession(device.app, async (token) => token),
      device.store.getRowIds('pending'),
    ]).toEqual(['old token', [`test/${TESTS[0].id}`]]);
  });

  test('an account that had signed out keeps its tests in view, and gets nothing unsynced without a question', async () => {
    const device = await open(ofAccount());
    const { app, store, tests } = device;
    expectWhole(device);
    await addTests(app, [recordWith()]);
    await deleteTest(app, TESTS[1].id);
    updateProfile(app, { sex: 'female' });
    await signIn(app, { email: 'a@example.com' });
    expect([tests().length, store.getRowCount('pending'), store.getRow('profile', 'profile')]).toEqual([
      4,
      0,
      {},
    ]);
    expect(store.getRow('notes', 'question')).toMatchObject({ tests: 2, groups: 1, profile: true });
  });

  test('a new account there is asked too, and only about what was not synced', async () => {
    const { app, store, tests } = await open(ofAccount());
    await register(app, { email: 'b@example.com' });
    expect([tests(), store.getCell('notes', 'question', 'tests')]).toEqual([[], 1]);
  });

  test('a second account that had not answered gets no synced test of the first, and is asked about the rest', async () => {
    const { app, store, tests } = await open(
      ofAccount(value('account', { id: 'b', email: 'b@example.com', session: 's' })),
    );
    expect([accountOf(app).id, tests(), store.getRow('notes', 'question')]).toMatchObject([
      'b',
      [],
      { tests: 1, groups: 1, profile: true },
    ]);
    await signOut(app);
    await signIn(app, { email: 'a@example.com' });
    expect([tests().length, store.getRowCount('pending')]).toEqual([5, 0]);
  });
});
