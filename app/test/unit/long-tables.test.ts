import { afterEach, expect, test, vi } from 'vitest';
import { MEMBER } from '../../../core/src/groups/kinds';
import { createDatabase } from '../../src/state/storage/database';
import { LOADED } from '../../src/state/storage/mirror';
import { ACCOUNT, META } from '../../src/state/storage/tables';
import { memoryStorage } from '../support/memory';

afterEach(() => void vi.useRealTimers());

async function open(storage) {
  const database = createDatabase({ storage, now: () => 1, afterPaint: () => undefined, kinds: [] });
  await database.open();
  return database;
}

/** A device that has read 20 groups of 50 from storage, and has had no frame in which to show any. */
async function loading() {
  let tell;
  const storage = { ...memoryStorage(), onWrittenElsewhere: (listener) => (tell = listener) };
  const otherTab = await open(storage);
  await otherTab.update(async (space) => {
    for (let index = 0; index < 1000; index += 1)
      await space.patch(MEMBER, `m${index}`, { groupId: `g${index % 20}` }, true);
  });
  const database = await open(storage);
  vi.useFakeTimers();
  const loaded = database.load(MEMBER);
  await database.flush();
  const finish = () => Promise.all([vi.runAllTimersAsync(), loaded]);
  const hear = () => tell(['nobody/records/member']);
  return { database, store: database.store, storage, otherTab, finish, hear };
}

test('one group is shown and written to before the others have loaded', async () => {
  const { database, store, storage, finish } = await loading();
  database.hurry(MEMBER, 'g1');
  expect(store.getRowCount('member')).toBe(50);
  database.change(MEMBER, 'm1', { waist: '34' });
  await database.update((space) => space.remove(MEMBER, 'm999'));
  expect(storage.entries.get('nobody/records/member\nm1').value).toContain('"34"');
  expect(store.hasRow(LOADED, 'member')).toBe(false);
  await finish();
  expect(store.hasRow(LOADED, 'member')).toBe(true);
  expect([store.getRowCount('member'), store.getCell('member', 'm1', 'waist')]).toEqual([999, '34']);
});

test('another tab’s writes share one reading, and do not end the loading early', async () => {
  const { database, store, storage, otherTab, finish, hear } = await loading();
  await otherTab.update((space) => space.patch(MEMBER, 'm999', { waist: '35' }));
  const read = vi.spyOn(storage, 'read');
  for (let key = 0; key < 10; key += 1) hear();
  await database.flush();
  await database.flush();
  expect(read).toHaveBeenCalledTimes(1);
  expect([store.hasRow(LOADED, 'member'), store.getCell('member', 'm999', 'waist')]).toEqual([false, '35']);
  await finish();
  expect([store.getRowCount('member'), store.getCell('member', 'm999', 'waist')]).toEqual([1000, '35']);
});

test('nothing that was still loading for one owner is shown to the next', async () => {
  const { database, store, finish } = await loading();
  await database.transact(({ tx }) => tx.put(META, ACCOUNT, { id: 'account' }));
  database.hurry(MEMBER, 'g1');
  await finish();
  expect([store.hasRow(LOADED, 'member'), store.getRowCount('member')]).toEqual([true, 0]);
});
