import fs from 'node:fs';
import { expect, onTestFinished, test, vi } from 'vitest';
import { useDatabase } from './support/harness';

const database = useDatabase('PGlite');

test('the embedded database syncs what a commit wrote before it returns', async () => {
  const [writes, syncs] = [vi.spyOn(fs, 'writeSync'), vi.spyOn(fs, 'fsyncSync')];
  onTestFinished(() => void vi.restoreAllMocks());
  await database.db.execute('INSERT INTO migrations VALUES (100)');
  expect(syncs).toHaveBeenLastCalledWith(writes.mock.lastCall[0]);
  expect(syncs.mock.invocationCallOrder.at(-1)).toBeGreaterThan(writes.mock.invocationCallOrder.at(-1));
});
