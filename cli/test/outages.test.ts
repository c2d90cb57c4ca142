import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { testEnvelope } from '../../server/test/support/records';
import { ownPostgres, start, subscriber } from './support';

/** An address of `postgres` at which `pass` forwards what the server sends, or does not. */
async function relayTo(postgres, pass) {
  const path = `${new URL(postgres.url).searchParams.get('host')}/.s.PGSQL.5432`;
  const relay = createServer((near) => {
    const far = connect(path);
    for (const socket of [near, far])
      socket.on('error', () => undefined).on('close', () => [near, far].forEach((end) => end.destroy()));
    far.pipe(near);
    near.on('data', (bytes) => pass(bytes, far));
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void relay.close());
  return `postgres://pfra@127.0.0.1:${relay.address().port}/postgres`;
}

const push = async (server, { token }) =>
  (await server.send('PUT', '/sync/records', token, { records: [testEnvelope()] })).status;
const health = async (server) => (await server.send('GET', '/health')).status;

test('connections that drop at any step of a transaction leave the pool whole', async () => {
  let dropAt;
  const url = await relayTo(await ownPostgres(), (bytes, far) =>
    dropAt && bytes.includes(dropAt) ? far.destroy() : far.write(bytes),
  );
  const server = await start({ DATABASE_URL: url });
  const member = await subscriber(server);
  const statuses = new Set();
  for (dropAt of ['begin', 'insert into "records"', 'commit'])
    for (let time = 0; time < 11; time += 1) statuses.add(await push(server, member));
  dropAt = undefined;
  expect([await health(server), await push(server, member), ...statuses]).toEqual([200, 200, 503]);
});

test('with the database frozen, requests are refused and SIGTERM ends the server', async () => {
  const postgres = await ownPostgres();
  const [busy, idle, patient] = await Promise.all([1, 2, 3].map(() => start({ DATABASE_URL: postgres.url })));
  const member = await subscriber(busy);
  await Promise.all([idle, patient].map(health));
  const processes = [postgres, ...(await postgres.rowsOf('SELECT pid FROM pg_stat_activity'))];
  const signal = (name) =>
    processes.forEach(({ pid }) => {
      try {
        process.kill(pid, name);
      } catch {
        // It has ended by itself.
      }
    });
  signal('SIGSTOP');
  onTestFinished(() => signal('SIGCONT'));

  const requests = [health(patient), health(busy), ...Array.from({ length: 20 }, () => push(busy, member))];
  await Promise.race(requests);
  expect(await Promise.all([busy.stop('SIGTERM'), idle.stop('SIGTERM')])).toEqual([0, 0]);
  expect(new Set(await Promise.all(requests))).toEqual(new Set([503]));
  signal('SIGCONT');
  expect(await push(patient, member)).toBe(200);
});

test.each([
  ['between two statements', () => 0],
  ['within a statement', (bytes) => bytes.length - 50],
])('an instance frozen in mid-push, %s, holds up only that account, and not for good', async (_, cut) => {
  const postgres = await ownPostgres();
  let freeze, stalled;
  const hasFrozen = new Promise((resolve) => (freeze = resolve));
  const url = await relayTo(postgres, (bytes, far) => {
    if (far === stalled) return;
    if (!bytes.includes('insert into "records"')) return far.write(bytes);
    stalled = far;
    process.kill(frozen.pid, 'SIGSTOP');
    far.write(bytes.subarray(0, cut(bytes)), freeze);
  });
  const [frozen, healthy] = await Promise.all([url, postgres.url].map((to) => start({ DATABASE_URL: to })));
  const [member, other] = [await subscriber(healthy), await subscriber(healthy)];
  push(frozen, member).catch(() => undefined);
  await hasFrozen;

  const waiting = Promise.all(Array.from({ length: 20 }, () => push(healthy, member)));
  const blocked = async () => (await postgres.rowsOf('SELECT FROM pg_locks WHERE NOT granted')).length;
  await expect.poll(blocked, { timeout: 20_000 }).toBeGreaterThan(0);
  expect([await health(healthy), await push(healthy, other)]).toEqual([200, 200]);
  expect(await blocked()).toBeLessThanOrEqual(1);
  await waiting;
  await expect.poll(() => push(healthy, member), { timeout: 20_000 }).toBe(200);
});

test('a migration outlasts every limit on a request', async () => {
  const postgres = await ownPostgres();
  await postgres.rowsOf(`SELECT pg_advisory_lock(hashtext('pfra migrations'))`);
  const starting = start({ DATABASE_URL: postgres.url });
  const waitedLong = () =>
    postgres.rowsOf(`SELECT FROM pg_locks WHERE NOT granted AND waitstart < now() - interval '11 s'`);
  await expect.poll(waitedLong, { timeout: 40_000, interval: 250 }).toHaveLength(1);
  await postgres.rowsOf('SELECT pg_advisory_unlock_all()');
  expect(await health(await starting)).toBe(200);
});
