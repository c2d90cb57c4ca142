import { fstatSync, writeFileSync } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { explained } from './system-error';

const STDOUT = 1;

/** Writes everything to standard output, or throws the cause. */
export async function print(chunks: Buffer[]): Promise<void> {
  try {
    // Node's stream takes a file's short write for a whole one.
    if (fstatSync(STDOUT).isFile()) for (const chunk of chunks) writeFileSync(STDOUT, chunk);
    else await pipeline(chunks, process.stdout);
  } catch (error) {
    // A reader such as `head` may close the pipe early.
    if ((error as NodeJS.ErrnoException).code !== 'EPIPE')
      throw explained(error, 'The results are not all written');
  }
}
