import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { startPostgres } from '../../scripts/postgres';
import { edited, testEnvelope } from '../../server/test/support/records';
import { start, subscriber, temporaryFolder } from './support';

let postgres;
beforeAll(async () => void (postgres = await startPostgres()));
afterAll(() => postgres.stop());

const dataFolder = () => ['--sandbox', '--data', temporaryFolder()];

test.each(['PGlite', 'PostgreSQL'])(
  'killing the server in mid-write loses nothing acknowledged, and no batch is split, on %s',
  async (engine) => {
    const settings = [engine === 'PGlite' ? {} : { DATABASE_URL: postgres.url }, dataFolder()];
    const first = await start(...settings);
    const { token } = await subscriber(first);
    const acknowledged = [];
    const batches = Array.from({ length: 30 }, () => Array.from({ length: 50 }, () => testEnvelope()));
    await Promise.allSettled(
      batches.map(async (records) => {
        expect(await first.call('PUT', '/sync/records', token, { records })).toEqual({
          refused: [],
          token: null,
        });
        if (acknowledged.push(records) === 5) await first.stop('SIGKILL');
      }),
    );
    const { records } = await (await start(...settings)).call('GET', '/sync/records', token);
    expect(acknowledged.length).toBeGreaterThanOrEqual(5);
    expect(records.map(({ id }) => id)).toEqual(
      expect.arrayContaining(acknowledged.flat().map(({ id }) => id)),
    );
    expect(records.length % 50).toBe(0);
  },
);

test('two instances on one PostgreSQL agree', async () => {
  const servers = await Promise.all([1, 2].map(() => start({ DATABASE_URL: postgres.url })));
  const { token } = await subscriber(servers[0]);
  const record = testEnvelope();
  const versions = Array.from({ length: 20 }, (_, ms) => edited(record, { note: String(ms) }, ms));
  await Promise.all(
    versions
      .toReversed()
      .map((version, index) =>
        servers[index % 2].call('PUT', '/sync/records', token, { records: [version] }),
      ),
  );
  const [one, two] = await Promise.all(servers.map(({ call }) => call('GET', '/sync/records', token)));
  expect([one, one.records]).toEqual([two, [versions[19]]]);
});

test('serves the app compressed, at its own addresses, on loopback', async () => {
  const { url } = await start({ DATABASE_URL: postgres.url }, []);
  expect(url).toMatch(/^http:\/\/127\.0\.0\.1:/);
  const get = (path) => fetch(url + path, { headers: { accept: 'text/html', 'accept-encoding': 'br' } });
  const page = await get('/history/test/1');
  const script = await get(/"(\/assets\/[^"]+\.js)"/.exec(await page.text())[1]);
  expect(
    [page, script].map(({ headers }) => [headers.get('content-encoding'), headers.get('cache-control')]),
  ).toEqual([
    ['br', 'no-cache'],
    ['br', 'public, max-age=31536000, immutable'],
  ]);
  expect([
    (await get('/assets/gone.js')).status,
    (await get('/history')).status,
    (await get('/health')).status,
  ]).toEqual([404, 200, 200]);
});

test('a reset goes out by SMTP and is not printed', async () => {
  let deliver;
  const delivered = new Promise((resolve) => (deliver = resolve));
  const smtp = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    onData: (stream, _session, done) =>
      stream
        .toArray()
        .then((chunks) => chunks.join('').includes('Subject: Reset') && deliver(chunks.join('')))
        .then(() => done()),
  });
  await new Promise((resolve) => smtp.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => void smtp.close());
  const server = await start(
    {
      DATABASE_URL: postgres.url,
      SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
      MAIL_FROM: 'app@example.com',
      PUBLIC_URL: 'https://pfra.example',
    },
    [],
  );
  const { email } = await subscriber(server);
  await server.call('POST', '/auth/request-reset', '', { email });
  expect(await delivered).toMatch(new RegExp(`To: ${email}.*https://pfra.example/reset-password`, 's'));
  expect(server.output()).not.toContain('token');
});

test.each([
  [{ DATABASE_URL: 'mysql://user:secret@db' }, /DATABASE_URL: must start with postgres/],
  [{ APPLE_BUNDLE_ID: 'x' }, /Set APPLE_APP_ID/],
  [{ TRUSTED_PROXIES: 'true' }, /TRUSTED_PROXIES/],
  [{ SMTP_URL: 'smtp://127.0.0.1', MAIL_FROM: 'a@example.com' }, /Set PUBLIC_URL/],
])('bad settings stop the start: %j', async (env, message) => {
  await expect(start(env)).rejects.toThrow(message);
});
