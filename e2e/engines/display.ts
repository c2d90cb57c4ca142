import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Starts an X server on a free display, which it names once it is ready. */
export async function startDisplay() {
  const xvfb = spawn('Xvfb', ['-displayfd', '1', '-nolisten', 'tcp', '-screen', '0', '1280x1024x24'], {
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  const kill = () => xvfb.kill();
  process.once('exit', kill);
  const ended = once(xvfb, 'exit');
  const [number] = await Promise.race([
    once(xvfb.stdout, 'data'),
    ended.then(([status]) => Promise.reject(new Error(`Xvfb ended with status ${status}`))),
  ]);
  return {
    name: `:${String(number).trim()}`,
    async stop() {
      process.off('exit', kill);
      kill();
      await ended;
    },
  };
}
