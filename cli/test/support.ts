import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { onTestFinished } from 'vitest';
import { startPostgres } from '../../scripts/postgres';
import { serve } from '../../scripts/serve';

export function temporaryFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'pfra-data-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}

/** `pfra serve` for one test. `send` gives the reply, and `call` its body. */
export async function start(env, args = ['--sandbox']) {
  const server = await serve(args, { env });
  onTestFinished(() => server.stop('SIGKILL'));
  const send = (method, path, token, body) =>
    fetch(server.url + path, {
      method,
      body: JSON.stringify(body),
      headers: { 'content-type': 'application/json', authorization: `Bearer ${token}` },
    });
  return { ...server, send, call: async (...request) => (await send(...request)).json() };
}

export async function subscriber({ call }) {
  const { token, user } = await call('POST', '/auth/register', '', {
    email: `${crypto.randomUUID()}@example.com`,
    password: 'correct horse',
  });
  await call('PUT', '/sandbox/subscription', token, { plan: 'monthly' });
  return { token, ...user };
}

/** A PostgreSQL for one test, with a connection of the test's own. */
export async function ownPostgres() {
  const postgres = await startPostgres();
  const client = new pg.Client(postgres.url);
  await client.connect();
  onTestFinished(() => client.end().then(postgres.stop));
  return { ...postgres, rowsOf: async (query, values) => (await client.query(query, values)).rows };
}
