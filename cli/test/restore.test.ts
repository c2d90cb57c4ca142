import { spawnSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { expect, test } from 'vitest';
import { findPostgres } from '../../scripts/tools';
import { testEnvelope } from '../../server/test/support/records';
import { ownPostgres, start, subscriber, temporaryFolder } from './support';

const MANUAL = readFileSync(new URL('../../docs/server.md', import.meta.url), 'utf8');
const stepWith = (program) => new RegExp(`^${program} .*`, 'm').exec(MANUAL)[0];

test('the documented backup and restore are all or nothing', async () => {
  const { url, rowsOf } = await ownPostgres();
  const cwd = temporaryFolder();
  const dump = join(cwd, 'pfra.dump');
  const PATH = findPostgres() + delimiter + process.env.PATH;
  const succeeds = (program, DATABASE_URL = url) =>
    spawnSync(stepWith(program), { shell: true, cwd, env: { PATH, DATABASE_URL } }).status === 0;

  const server = await start({ DATABASE_URL: url });
  const { token } = await subscriber(server);
  const [earlier, later] = [testEnvelope(), testEnvelope()];
  await server.call('PUT', '/sync/records', token, { records: [earlier] });
  expect(succeeds('pg_dump')).toBe(true);
  const whole = readFileSync(dump);
  await server.call('PUT', '/sync/records', token, { records: [later] });
  await server.stop();

  const contents = async () => [await rowsOf('TABLE records'), await rowsOf('TABLE pg_indexes')];
  const before = await contents();
  for (const length of [0, whole.length / 2, whole.length - 500, whole.length - 20]) {
    writeFileSync(dump, whole.subarray(0, length));
    expect([succeeds('pg_restore'), await contents()]).toEqual([false, before]);
  }

  writeFileSync(dump, whole);
  expect(succeeds('pg_dump', url.replace('/postgres?', '/missing?'))).toBe(false);
  expect(succeeds('pg_restore')).toBe(true);
  const restored = await start({ DATABASE_URL: url });
  expect((await restored.call('GET', '/sync/records', token)).records).toEqual([earlier]);
});
