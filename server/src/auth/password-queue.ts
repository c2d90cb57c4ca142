import { availableParallelism } from 'node:os';
import { ApiError } from '@pfra/core/api/contract';
import { plural } from '@pfra/core/format';

export interface QueueLimits {
  /** How many run at once. */
  slots: number;
  /** How many may wait, and for how long. */
  places: number;
  patienceMs: number;
}

/** scrypt shares Node's four worker threads with file reads and gzip, so it gets two of them at most. */
const LIMITS: QueueLimits = { slots: availableParallelism() > 2 ? 2 : 1, places: 16, patienceMs: 4000 };
const LONGEST_RETRY_MS = 30_000;

/** Runs work that hashes a password, or throws `unavailable` with the time to retry, having done none of it. */
export type PasswordQueue = <T>(work: () => Promise<T>) => Promise<T>;

export function createPasswordQueue({ slots, places, patienceMs }: QueueLimits = LIMITS): PasswordQueue {
  const waiting = new Set<() => void>();
  let running = 0;
  let typicalMs = 100;
  let promisedUntil = 0;

  /** Each caller is given a later time than the last, so that they return as fast as they can be served. */
  function busy(): ApiError {
    const now = performance.now();
    promisedUntil = Math.min(Math.max(promisedUntil, now) + typicalMs / slots, now + LONGEST_RETRY_MS);
    const seconds = Math.max(1, Math.round((promisedUntil - now) / 1000));
    return new ApiError(
      'unavailable',
      `The server is busy. Try again in ${plural(seconds, 'second')}.`,
      seconds,
    );
  }

  function turn(): Promise<void> {
    if (waiting.size >= places) return Promise.reject(busy());
    return new Promise((resolve, reject) => {
      const begin = (): void => {
        waiting.delete(begin);
        clearTimeout(timer);
        resolve();
      };
      const timer = setTimeout(() => {
        waiting.delete(begin);
        reject(busy());
      }, patienceMs);
      waiting.add(begin);
    });
  }

  return async (work) => {
    if (running < slots) running += 1;
    else await turn();
    const began = performance.now();
    try {
      return await work();
    } finally {
      typicalMs += (performance.now() - began - typicalMs) / 8;
      const [next] = waiting;
      if (next) next();
      else running -= 1;
    }
  };
}
