import { execFileSync } from 'node:child_process';
import { mkdirSync, utimesSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { testEnvelope } from '../../server/test/support/records';
import { start, subscriber, temporaryFolder } from './support';

const startIn = (folder) => start({}, ['--sandbox', '--data', folder]);

test('a paused server keeps its folder, and a killed one frees it', async () => {
  const folder = temporaryFolder();
  const first = await startIn(folder);
  process.kill(first.pid, 'SIGSTOP');
  utimesSync(join(folder, 'lock'), 0, 0);
  await expect(startIn(folder)).rejects.toThrow(/Another pfra server is using/);
  await first.stop('SIGKILL');
  expect(await (await startIn(folder)).stop('SIGTERM')).toBe(0);
});

test("an earlier version's lock holds while that server renews it", async () => {
  const folder = temporaryFolder();
  const lock = join(folder, 'lock');
  mkdirSync(lock);
  utimesSync(lock, new Date(), new Date(Date.now() + 60_000));
  await expect(startIn(folder)).rejects.toThrow(/Another pfra server is using/);
  utimesSync(lock, 0, 0);
  await startIn(folder);
});

test.runIf(process.platform === 'linux')(
  'a disk that takes no more ends the server with the cause, and loses nothing acknowledged',
  async () => {
    const folder = temporaryFolder();
    const server = await startIn(folder);
    const { token } = await subscriber(server);
    const push = (record) => server.call('PUT', '/sync/records', token, { records: [record] });
    const kept = testEnvelope();
    await push(kept);

    execFileSync('prlimit', ['--pid', String(server.pid), '--fsize=100000']);
    await expect(push(testEnvelope())).rejects.toThrow();
    expect([await server.exited, server.output()]).toEqual([2, expect.stringMatching(/File too large/)]);
    expect((await (await startIn(folder)).call('GET', '/sync/records', token)).records).toEqual([kept]);
  },
);
