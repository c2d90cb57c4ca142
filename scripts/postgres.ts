import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { findPostgres } from './tools';

const NOBODY = 65_534;

/** Starts an empty PostgreSQL for a test or a benchmark. It listens on a socket in its own folder, not on a port. */
export async function startPostgres(): Promise<{ url: string; pid: number; stop(): Promise<void> }> {
  const programs = findPostgres();
  if (!programs) throw new Error('PostgreSQL is not installed. `npm test` installs it.');
  const folder = mkdtempSync(join(tmpdir(), 'pfra-pg-'));
  // PostgreSQL refuses to run as root.
  const user = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : undefined;
  if (user) chownSync(folder, NOBODY, NOBODY);
  const options = { ...user, cwd: folder };
  execFileSync(
    join(programs, 'initdb'),
    ['-D', folder, '-U', 'pfra', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync'],
    options,
  );

  const server = spawn(join(programs, 'postgres'), ['-D', folder, '-k', folder, '-h', ''], options);
  const ended = once(server, 'close');
  await new Promise((resolve, reject) => {
    let log = '';
    server.stderr.on(
      'data',
      (chunk) => (log = log.slice(-2000) + chunk).includes('ready to accept connections') && resolve(null),
    );
    void ended.then(() => reject(new Error(log)));
  });
  return {
    url: `postgres://pfra@localhost/postgres?host=${folder}`,
    pid: server.pid ?? 0,
    async stop() {
      server.kill('SIGINT');
      await ended;
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
