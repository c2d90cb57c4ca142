import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { ROOT } from './run';

export const BIN = `${ROOT}cli/bin/pfra.js`;

export interface Served {
  url: string;
  pid: number;
  /** All that it has printed. */
  output(): string;
  /** The exit status, once it has ended. */
  exited: Promise<number | null>;
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Starts the built `pfra serve` on a free port, for tests and benchmarks. It inherits none of the caller's settings. */
export function serve(
  args: string[],
  { bin = BIN, env = {} }: { bin?: string; env?: NodeJS.ProcessEnv } = {},
): Promise<Served> {
  const child = spawn(process.execPath, [bin, 'serve', '--port', '0', ...args], { env });
  const exited = once(child, 'close').then(([status]) => status as number | null);
  let output = '';
  return new Promise((resolve, reject) => {
    const stop: Served['stop'] = (signal) => {
      child.kill(signal);
      return exited;
    };
    const heard = (chunk: Buffer): void => {
      output += chunk;
      const url = /is at (\S+)\n/.exec(output)?.[1];
      if (url) resolve({ url, pid: child.pid ?? 0, output: () => output, exited, stop });
    };
    child.stdout.on('data', heard);
    child.stderr.on('data', heard);
    void exited.then(() => reject(new Error(output)));
  });
}
