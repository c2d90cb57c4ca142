import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { ENGINES, startApp, useDatabase } from './support/harness';
import { edited, pull, push, testEnvelope } from './support/records';

describe.each(ENGINES)('large pulls on %s', (engine) => {
  const database = useDatabase(engine);

  /** A member with two full pages of tests. `beforePage` runs before each later page is read. */
  async function largeAccount(beforePage = () => undefined) {
    const app = await startApp(database);
    const user = await app.newUser({ pro: true });
    const tests = Array.from({ length: 500 }, () => testEnvelope());
    for (const from of [0, 250]) await push(user, tests.slice(from, from + 250));
    const execute = database.db.execute.bind(database.db);
    let pages = 0;
    const spy = vi.spyOn(database.db, 'execute').mockImplementation(async (query) => {
      if (pages++ > 0) await beforePage(user);
      return execute(query);
    });
    onTestFinished(() => spy.mockRestore());
    return { ...app, user, tests };
  }
  const idsOf = (records) => records.map(({ id }) => id).sort();

  test('are streamed, with each record once', async () => {
    const { user, tests } = await largeAccount();
    for (const name of ['records', 'tests']) {
      const { headers, body } = await user.call('GET', `/sync/${name}`);
      expect([headers['content-length'], idsOf(body[name])]).toEqual([undefined, idsOf(tests)]);
    }
  });

  test('a write during one leaves its token out of date', async () => {
    const missed = edited({ kind: 'earlier', id: 'a' }, { x: 1 }, 1);
    const { user } = await largeAccount((member) => push(member, [missed]));
    const { token, records } = await pull(user);
    expect(records).not.toContainEqual(missed);
    expect((await pull(user, token)).records).toContainEqual(missed);
  });

  test.each(['gzip', 'identity'])(
    'a failure half-way cannot pass for a shorter backup: %s',
    async (coding) => {
      const { server, user, log } = await largeAccount(() => Promise.reject(new Error('secret')));
      const url = await server.listen({ host: '127.0.0.1', port: 0 });
      const headers = {
        authorization: `Bearer ${user.token}`,
        'accept-encoding': coding,
        connection: 'close',
      };
      const outcome = await fetch(`${url}/sync/records`, { headers })
        .then(async (reply) => (await reply.json(), reply.ok))
        .catch(() => false);
      expect([outcome, log.join().includes('secret')]).toEqual([false, false]);
    },
  );
});
