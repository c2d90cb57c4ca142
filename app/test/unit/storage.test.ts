import 'fake-indexeddb/auto';
import { describe, expect, test, vi } from 'vitest';
import { readImport } from '../../../core/src/files/import/read-import';
import { inputOf } from '../../../core/src/records/facts';
import { FORM as TYPED } from '../../../core/test/groups/members';
import { recordWith } from '../../../core/test/support';
import { createStorage as onPhone } from '../../src/platform/storage.ts';
import { createStorage as inBrowser } from '../../src/platform/storage.web';
import { deleteFromDevice } from '../../src/state/account/deleting';
import { updateProfile } from '../../src/state/draft/profile';
import { groupsFor } from '../../src/state/groups/groups';
import { createDatabase } from '../../src/state/storage/database';
import { MIGRATIONS } from '../../src/state/storage/migrations';
import { deleteTest, relabelTest } from '../../src/state/tests/tests';
import { applyImport, exportFile } from '../../src/state/tests/transfer';
import { rawDatabase } from '../support/expo-sqlite';
import { addTests, everything, launch } from '../support/launch';

vi.stubGlobal('navigator', {});

const FLIGHT = { name: 'Flight', date: '2026-07-14', altitudeGroup: 0, standardsVersion: '2026-03' };

describe.each([
  ['SQLite', onPhone],
  ['IndexedDB', inBrowser],
])('on %s', (_engine, createStorage) => {
  const newStorage = () => createStorage(crypto.randomUUID());

  test('a half-typed test survives a restart, and a saved one takes its place', async () => {
    const storage = newStorage();
    const first = await launch(storage);
    first.draft.edit(TYPED);
    await first.flush();
    const second = await launch(storage);
    const id = await second.save();
    const third = await launch(storage);
    expect(third.tests()).toMatchObject([{ id, composite: 85.5 }]);
    expect(third.draft.current().form).toMatchObject({ sex: 'male', height: '70', waist: '' });
    expect(await everything(storage)).toContainEqual({
      table: 'nobody/pending',
      key: `test/${id}`,
      value: '{"inBackup":false}',
    });
  });

  test('nothing of someone else stays in storage once the form is the member’s again', async () => {
    const storage = newStorage();
    const { draft, flush } = await launch(storage);
    draft.edit({ waist: '31' });
    draft.scoreSomeoneElse()();
    draft.scoreSomeoneElse();
    draft.edit(TYPED);
    await flush();
    draft.returnToOwn();
    await flush();
    expect(draft.current().form.waist).toBe('31');
    expect(JSON.stringify(await everything(storage))).not.toContain(TYPED.waist);
  });

  test('a write that fails part-way keeps none of it, says so and keeps the form', async () => {
    const storage = newStorage();
    let broken = false;
    const failing = {
      ...storage,
      write: (work) =>
        storage.write(async (reader) => [
          ...(await work(reader)),
          ...(broken
            ? [
                ...Array(600).fill({ table: 'x', key: 'x', value: '1' }),
                { table: 'x', key: null, value: '1' },
              ]
            : []),
        ]),
    };
    const { draft, save, tests, flush } = await launch(failing);
    draft.edit(TYPED);
    await flush();
    const before = await everything(storage);
    broken = true;
    await expect(save()).rejects.toThrow(/would not store/);
    expect([await everything(storage), tests(), draft.current().form.waist]).toEqual([before, [], '34.5']);
    broken = false;
    await save();
    expect(tests()).toHaveLength(1);
  });

  test('after a failed load nothing is written, and a retry finds everything', async () => {
    const storage = newStorage();
    await addTests((await launch(storage)).app, [recordWith()]);
    const before = await everything(storage);
    let broken = true;
    const { app, draft, save, tests } = await launch({
      ...storage,
      read: (work) => (broken ? Promise.reject(new Error('I/O')) : storage.read(work)),
    });
    draft.edit(TYPED);
    await expect(save()).rejects.toThrow(/could not be opened/);
    expect([app.database.store.getValue('status'), await everything(storage)]).toEqual(['failed', before]);
    broken = false;
    await app.database.open();
    await save();
    expect(tests()).toHaveLength(2);
  });

  test('a later format is migrated once, and this version then leaves it untouched', async () => {
    const storage = newStorage();
    const running = await launch(storage);
    await addTests(running.app, [recordWith()]);
    const migrations = [
      ...MIGRATIONS,
      async (tx) => tx.put('new', 'runs', Number((await tx.get('new', 'runs')) ?? 0) + 1),
    ];
    for (let launches = 0; launches < 2; launches += 1)
      await createDatabase({ storage, now: Date.now, kinds: [], migrations }).open();
    const before = await everything(storage);
    for (const { app } of [running, await launch(storage)])
      await expect(deleteFromDevice(app)).rejects.toThrow(/newer version/);
    expect(before).toContainEqual({ table: 'new', key: 'runs', value: '1' });
    expect(await everything(storage)).toEqual(before);
  });

  test('what is typed while storage cannot be opened joins the stored draft', async () => {
    const storage = newStorage();
    const first = await launch(storage);
    first.draft.edit({ waist: '34.5' });
    await first.flush();
    let broken = true;
    const { app, draft, flush } = await launch({
      ...storage,
      read: (work) => (broken ? Promise.reject(new Error('I/O')) : storage.read(work)),
    });
    draft.edit({ age: '27' });
    broken = false;
    await app.database.open();
    draft.edit({ height: '70' });
    await flush();
    expect((await launch(storage)).draft.current().form).toMatchObject({
      waist: '34.5',
      age: '27',
      height: '70',
    });
  });

  test('while writes fail, every change shows, is exported, and is written by the next write that works', async () => {
    const storage = newStorage();
    let broken = false;
    const { app, store, draft, flush, tests } = await launch({
      ...storage,
      write: (work) => (broken ? Promise.reject(new Error('I/O')) : storage.write(work)),
    });
    const [record, groups] = [recordWith(), groupsFor(app)];
    await addTests(app, [record]);
    await groups.add(await groups.create(FLIGHT, null), [{ name: 'A', birthDate: null, form: {} }]);
    const [memberId] = store.getRowIds('member');
    broken = true;
    draft.edit({ waist: '31' });
    relabelTest(app, record.id, { note: 'windy' });
    updateProfile(app, { heightIn: 71 });
    groups.edit(memberId, { form: { strengthValue: '52' } });
    await flush();
    expect([store.getValue('unwritten'), tests()[0].note]).toEqual([
      expect.stringMatching(/would not store/),
      'windy',
    ]);
    expect(JSON.parse((await exportFile(app, { format: 'json', groups: true })).content)).toMatchObject({
      profile: { heightIn: { value: 71 } },
      tests: [{ note: 'windy' }],
      records: [{ kind: 'group' }, { kind: 'person' }, { fields: { strengthValue: { value: '52' } } }],
    });
    broken = false;
    await flush();
    const next = await launch(storage);
    expect([
      store.getValue('unwritten'),
      next.tests()[0].note,
      next.draft.current().form,
      groupsFor(next.app).member(memberId).form,
    ]).toMatchObject([undefined, 'windy', { waist: '31', height: '71' }, { strengthValue: '52' }]);
  });

  test('an unreadable record is kept and counted, a damaged field costs only itself, and any text is kept', async () => {
    const storage = newStorage();
    const updatedAt = '2027-01-01T00:00:00.000Z';
    const fields = { waist: { value: '33', updatedAt }, coreEvent: { value: 'x', updatedAt } };
    const damaged = ['test', 'group'].map((kind) => ({
      table: `nobody/records/${kind}`,
      key: 'bad',
      value: '{"id":',
    }));
    const value = JSON.stringify({ kind: 'draft', id: 'draft', updatedAt, deleted: false, fields });
    await storage.write(async () => [...damaged, { table: 'nobody/records/draft', key: 'draft', value }]);
    const { app, draft, store, tests } = await launch(storage);
    await addTests(app, [recordWith({ note: '\uFFFDmile' })]);
    expect([tests(), store.getRowIds('unreadable test'), store.getRowIds('unreadable group')]).toMatchObject([
      [{ note: '\uFFFDmile' }],
      ['bad'],
      ['bad'],
    ]);
    expect(draft.current().form).toMatchObject({ waist: '33', coreEvent: 'situp1m' });
    expect(await everything(storage)).toEqual(expect.arrayContaining(damaged));
  });

  test('a delete survives a restart, undo and import bring the test back, and the profile changes no test', async () => {
    const storage = newStorage();
    const record = recordWith();
    const { app, tests } = await launch(storage);
    expect([await addTests(app, [record]), await addTests(app, [record])]).toEqual([1, 0]);
    const before = tests();
    for (const bringBack of [(undo) => undo(), () => addTests(app, [record])]) {
      const undo = await deleteTest(app, record.id);
      expect((await launch(storage)).tests()).toEqual([]);
      await bringBack(undo);
    }
    updateProfile(app, { sex: 'female' });
    expect([tests(), before.length]).toEqual([before, 1]);
  });

  test('a fresh export adds nothing', async () => {
    const { app, draft, save } = await launch(newStorage());
    draft.edit(TYPED);
    await save();
    for (const format of ['json', 'csv']) {
      const file = await readImport((await exportFile(app, { format })).content, { today: app.today() });
      expect([file.tests.length, await applyImport(app, file)]).toEqual([
        1,
        { tests: 0, groups: 0, people: 0, updates: 0, profile: false, practice: 0, training: false },
      ]);
    }
  });

  test('a correction writes only what was changed in it', async () => {
    const { app, draft, save, tests } = await launch(newStorage());
    await addTests(app, [recordWith({ tag: 'official' })]);
    const [saved] = tests();
    draft.correct(saved, inputOf(saved));
    relabelTest(app, saved.id, { note: 'elsewhere', tag: 'diagnostic' });
    draft.edit({ coreValue: '50', tag: 'official' });
    await save();
    expect(tests()).toMatchObject([
      { coreValue: 50, tag: 'official', note: 'elsewhere', createdAt: saved.createdAt },
    ]);
  });
});

test('a full disk is named, and loses nothing', async () => {
  const name = crypto.randomUUID();
  const { app, tests } = await launch(onPhone(name));
  await addTests(app, [recordWith()]);
  rawDatabase(`${name}.db`).exec('PRAGMA max_page_count = 20');
  await expect(
    addTests(
      app,
      Array.from({ length: 500 }, () => recordWith()),
    ),
  ).rejects.toThrow(/out of space/);
  expect([tests().length, (await launch(onPhone(name))).tests().length]).toEqual([1, 1]);
});

test('two tabs writing at once keep every write, and each sees the other’s', async () => {
  const name = crypto.randomUUID();
  const [one, two] = [await launch(inBrowser(name)), await launch(inBrowser(name))];
  const shared = recordWith();
  await addTests(one.app, [shared]);
  relabelTest(one.app, shared.id, { note: 'one' });
  relabelTest(two.app, shared.id, { tag: 'official' });
  await Promise.all(
    Array.from({ length: 44 }, (_, index) => addTests([one, two][index % 2].app, [recordWith()])),
  );
  await expect.poll(() => [one.tests().length, two.tests().length], { timeout: 20_000 }).toEqual([45, 45]);
  expect(two.tests().find(({ id }) => id === shared.id)).toMatchObject({ note: 'one', tag: 'official' });
});

test('two tabs that save one draft at the same moment make one test', async () => {
  const name = crypto.randomUUID();
  const one = await launch(inBrowser(name));
  one.draft.edit(TYPED);
  await one.flush();
  const two = await launch(inBrowser(name));
  const ids = await Promise.all([one.save(), two.save()]);
  expect((await launch(inBrowser(name))).tests().map(({ id }) => [id, id])).toEqual([ids]);
});

test('a spreadsheet that would pass 10,000 tests is refused whole', async () => {
  const { app, tests } = await launch(onPhone(crypto.randomUUID()));
  await addTests(app, [recordWith()]);
  const rows = Array.from({ length: 10_000 }, () => recordWith({ composite: 50 }));
  await expect(applyImport(app, { own: false, tests: rows, others: [] })).rejects.toThrow(/more than 10,000/);
  expect(tests()).toHaveLength(1);
});
