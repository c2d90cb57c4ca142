import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, onTestFinished } from 'vitest';
import { startPostgres } from '../../../scripts/postgres';
import { createApp } from '../../src/app';
import { openEmbedded, openPostgres } from '../../src/db/database';

export const ENGINES = ['PGlite', 'PostgreSQL'];
export const PASSWORD = 'correct horse';
export const FORM = { headers: { 'content-type': 'application/x-www-form-urlencoded' } };

/** An empty database for the tests of one `describe`. */
export function useDatabase(engine) {
  const holder = {};
  beforeAll(async () => {
    const folder = mkdtempSync(join(tmpdir(), 'pfra-db-'));
    const postgres = engine === 'PostgreSQL' && (await startPostgres());
    const { db, close } = await (postgres ? openPostgres(postgres.url) : openEmbedded(folder));
    Object.assign(holder, {
      db,
      async close() {
        await close();
        if (postgres) await postgres.stop();
        rmSync(folder, { recursive: true });
      },
    });
  });
  afterAll(() => holder.close?.());
  return holder;
}

/** A server for one test, with a clock that the test sets and the emails and log lines that it wrote. */
export async function startApp({ db }, options = {}) {
  const time = { now: Date.now() };
  const [mail, log] = [[], []];
  const server = await createApp({
    db,
    clock: () => time.now,
    stores: {},
    mailer: { send: async (message) => void mail.push(message) },
    sandbox: true,
    publicUrl: 'https://pfra.example',
    log: { level: 'info', stream: { write: (line) => log.push(line) } },
    // Nobody is turned away because the machine is busy.
    passwordQueue: { slots: 2, places: 1000, patienceMs: 60_000 },
    ...options,
  });
  onTestFinished(() => server.close());

  async function call(method, url, token, payload, extra = {}) {
    const reply = await server.inject({
      method,
      url,
      payload,
      ...extra,
      headers: { ...(token && { authorization: `Bearer ${token}` }), ...extra.headers },
    });
    return {
      status: reply.statusCode,
      headers: reply.headers,
      body: reply.headers['content-type']?.includes('json') ? reply.json() : reply.body,
    };
  }
  const codeFor = (email) => /\d{4} \d{4}/.exec(mail.findLast(({ to }) => to === email).text)[0];
  async function newUser({ pro = false, confirmed = true } = {}) {
    const email = `${crypto.randomUUID()}@example.com`;
    const { token, user } = (await call('POST', '/auth/register', null, { email, password: PASSWORD })).body;
    const as = (method, url, payload) => call(method, url, token, payload);
    if (confirmed && user.mustConfirm) await as('POST', '/auth/confirm-email', { code: codeFor(email) });
    if (pro) await as('PUT', '/sandbox/subscription', { plan: 'monthly' });
    return { id: user.id, email, token, call: as };
  }
  return { server, time, mail, log, call, codeFor, newUser };
}

export const refusal = (status, code) => ({ status, body: { code } });
