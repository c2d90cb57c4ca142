import 'fake-indexeddb/auto';
import { readFileSync } from 'node:fs';
import { describe, expect, test, vi } from 'vitest';
import { readFixture, recordWith } from '../../../core/test/support';
import { createStorage as onPhone } from '../../src/platform/storage.ts';
import { createStorage as inBrowser } from '../../src/platform/storage.web';
import { createApp } from '../../src/state/app';
import { createDevice } from '../../src/state/device';
import { draftFor, readDraft } from '../../src/state/draft';
import { groupsFor } from '../../src/state/groups';
import { profileFor, updateProfile } from '../../src/state/profile';
import { saveDraft } from '../../src/state/save-draft';
import { addTests, deleteTest, restoreTest, reviseTest, testsFor } from '../../src/state/tests';
import { wipeDevice } from '../../src/state/wipe';
import { rawDatabase } from '../support/expo-sqlite';

vi.stubGlobal('navigator', {});

const TYPED = {
  sex: 'male',
  age: '27',
  height: '70',
  waist: '34.5',
  strengthValue: '50',
  coreValue: '48',
  cardioValue: '1530',
};

async function launch(storage) {
  const app = createApp({ storage, now: () => Date.UTC(2027, 0, 6, 12) });
  await app.device.load('tests');
  const draft = draftFor(app);
  return {
    app,
    draft,
    tests: () => testsFor(app).get()?.all,
    save: () => saveDraft(app, readDraft(draft.current.get(), app.today())),
    settled: () => app.device.load('tests'),
  };
}
const everything = (storage) => storage.read((reader) => reader.getAll());

describe.each([
  ['SQLite', onPhone],
  ['IndexedDB', inBrowser],
])('on %s', (_engine, createStorage) => {
  const newStorage = () => createStorage(crypto.randomUUID());

  test('a half-typed test survives a restart, and a saved one takes its place', async () => {
    const storage = newStorage();
    const first = await launch(storage);
    first.draft.edit(TYPED);
    await first.settled();
    const second = await launch(storage);
    const id = await second.save();
    const third = await launch(storage);
    expect(third.tests()).toMatchObject([{ id, composite: 85.5 }]);
    expect(third.draft.current.get().form).toMatchObject({ sex: 'male', height: '70', waist: '' });
    expect(await everything(storage)).toContainEqual({ table: 'pending', key: id, value: 'true' });
  });

  test('scoring someone else touches neither the draft nor the profile', async () => {
    const storage = newStorage();
    const { draft, settled } = await launch(storage);
    draft.edit({ waist: '31' });
    await settled();
    const before = await everything(storage);
    draft.scoreSomeoneElse();
    draft.edit(TYPED);
    draft.clear();
    draft.returnToOwn();
    await settled();
    expect([await everything(storage), draft.current.get().form.waist]).toEqual([before, '31']);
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
    const { draft, save, tests, settled } = await launch(failing);
    draft.edit(TYPED);
    await settled();
    const before = await everything(storage);
    broken = true;
    await expect(save()).rejects.toThrow(/would not store/);
    expect([await everything(storage), tests(), draft.current.get().form.waist]).toEqual([
      before,
      [],
      '34.5',
    ]);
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
    expect([app.device.status.get(), await everything(storage)]).toEqual(['failed', before]);
    broken = false;
    await app.device.open();
    await save();
    expect(tests()).toHaveLength(2);
  });

  test('a later format is migrated once, and this version then leaves it untouched', async () => {
    const storage = newStorage();
    const running = await launch(storage);
    await addTests(running.app, [recordWith()]);
    let runs = 0;
    for (let launches = 0; launches < 2; launches += 1)
      await createDevice(storage, [async (tx) => tx.put('values', 'added', (runs += 1))]).open();
    const before = await everything(storage);
    for (const { app } of [running, await launch(storage)])
      await expect(wipeDevice(app)).rejects.toThrow(/newer version/);
    expect([runs, await everything(storage)]).toEqual([1, before]);
  });

  test('an unreadable record is kept and counted, and hides no other', async () => {
    const storage = newStorage();
    const damaged = { table: 'tests', key: 'bad', value: '{"id":' };
    await storage.write(async () => [
      damaged,
      { table: 'values', key: 'draft', value: '{"edits":{"waist":"33","coreEvent":"x"}}' },
    ]);
    const { app, draft } = await launch(storage);
    await addTests(app, [recordWith()]);
    expect(testsFor(app).get()).toMatchObject({ unreadable: 1, all: [{}] });
    expect(draft.current.get().form).toMatchObject({ waist: '33', coreEvent: 'situp1m' });
    expect(await everything(storage)).toContainEqual(damaged);
  });

  test('a delete survives a restart, undo and import bring the test back, and the profile changes no test', async () => {
    const storage = newStorage();
    const record = recordWith();
    const { app, tests } = await launch(storage);
    expect([await addTests(app, [record]), await addTests(app, [record])]).toEqual([1, 0]);
    for (const bringBack of [() => restoreTest(app, record), () => addTests(app, [record])]) {
      await deleteTest(app, record);
      expect((await launch(storage)).tests()).toEqual([]);
      await bringBack();
    }
    await updateProfile(app, { sex: 'female' });
    expect(tests()).toEqual([{ ...record, updatedAt: expect.any(String) }]);
  });

  test('a store of format 1 opens whole, and a wipe empties it', async () => {
    const storage = newStorage();
    await storage.write(async () =>
      JSON.parse(readFileSync(new URL('../fixtures/device-v1.json', import.meta.url), 'utf8')),
    );
    const { app, draft, tests } = await launch(storage);
    await app.device.load('groups');
    const [group] = groupsFor(app).all.get();
    await app.device.load(`members ${group.id}`);
    expect(tests()).toEqual(JSON.parse(readFixture('export-v1.json')).tests);
    expect([profileFor(app).get().birthDate, draft.current.get().form.waist]).toEqual(['1999-05-02', '34.5']);
    expect(groupsFor(app).member(group.id, group.memberIds[0]).get()).toMatchObject({
      name: 'Member A',
      form: { strengthValue: '50' },
    });
    await wipeDevice(app);
    expect([tests(), (await everything(storage)).filter(({ table }) => table !== 'meta')]).toEqual([[], []]);
  });
});

test('a full disk is named, and loses nothing', async () => {
  const name = crypto.randomUUID();
  const { app, tests } = await launch(onPhone(name));
  await addTests(app, [recordWith()]);
  rawDatabase(`${name}.db`).pragma('max_page_count = 20');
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
  await Promise.all([
    reviseTest(one.app, shared, { note: 'one' }),
    reviseTest(two.app, shared, { tag: 'official' }),
    ...Array.from({ length: 44 }, (_, index) => addTests([one, two][index % 2].app, [recordWith()])),
  ]);
  await expect.poll(() => [one.tests().length, two.tests().length], { timeout: 20_000 }).toEqual([45, 45]);
  expect(two.tests().find(({ id }) => id === shared.id)).toMatchObject({ note: 'one', tag: 'official' });
});

test('an import that would pass 10,000 tests is refused whole', async () => {
  const { app, tests } = await launch(onPhone(crypto.randomUUID()));
  await addTests(app, [recordWith()]);
  await expect(
    addTests(
      app,
      Array.from({ length: 10_000 }, () => recordWith()),
    ),
  ).rejects.toThrow(/more than 10,000/);
  expect(tests()).toHaveLength(1);
});
