import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { startServer } from '@pfra/server/start';
import { UsageError } from './usage-error';

export const HELP = `Usage: pfra serve [--port N] [--host H] [--data DIR] [--sandbox]

Serves the app and its backend.

  --port N    Port to listen on; 0 picks a free one (default: PORT, or 8080)
  --host H    Address to listen on (default: 127.0.0.1)
  --data DIR  Folder of the embedded database (default: ./data); unused with DATABASE_URL
  --sandbox   Lets anyone subscribe for free, and prints reset emails. Not for production.

The other settings are environment variables: see docs/server.md.`;

/** By then every request has been answered or cut, and only background work can be left. */
const STOP_MS = 20_000;

export async function run(args: string[]): Promise<number> {
  const { values } = parseArgs({
    args,
    options: {
      port: { type: 'string', default: process.env.PORT || '8080' },
      host: { type: 'string', default: '127.0.0.1' },
      data: { type: 'string', default: 'data' },
      sandbox: { type: 'boolean', default: false },
    },
  });
  if (!/^\d+$/.test(values.port) || Number(values.port) > 65_535)
    throw new UsageError('--port takes a number from 0 to 65535.');

  const { url, stop } = await startServer({
    host: values.host,
    port: Number(values.port),
    dataFolder: values.data,
    webRoot: fileURLToPath(new URL('../../app/dist', import.meta.url)),
    sandbox: values.sandbox,
    env: process.env,
  });
  // A second signal, such as the one npm passes on after Ctrl-C, must not cut the shutdown short.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => undefined);
  const stopped = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  console.log(`PFRA Calculator${values.sandbox ? ' (sandbox)' : ''} is at ${url}`);
  await stopped;
  setTimeout(() => {
    console.error('pfra: Stopped with background work unfinished.');
    process.exit(2);
  }, STOP_MS).unref();
  await stop();
  return 0;
}
