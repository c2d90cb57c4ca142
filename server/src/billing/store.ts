import { setTimeout as sleep } from 'node:timers/promises';
import { ApiError } from '@pfra/core/api/contract';

/** Names one subscription within a store. */
export interface StoreKey {
  environment: string;
  reference: string;
}

/** What a receipt shows before the store is asked. */
export interface Receipt extends StoreKey {
  /** The store signed it, so it was not made up. */
  signed: boolean;
  boughtAt?: number;
}

/** What a store says of a subscription now. */
export interface StoreStatus {
  productId: string | null;
  /** Gives access until `expiresAt`. */
  active: boolean;
  expiresAt: Date | null;
  willRenew: boolean;
  unacknowledged: boolean;
  /** The reference that a plan change replaced. */
  replaces?: string;
}

/** Its calls throw `invalid_receipt` for a definite "not ours" and `store_unavailable` when there is no answer. */
export interface Store {
  readReceipt(token: string): Promise<Receipt>;
  /** Null for a genuine notification that concerns no subscription. */
  keyOfNotification(body: unknown, authorization: string | undefined): Promise<StoreKey | null>;
  status(key: StoreKey): Promise<StoreStatus>;
  acknowledge?(key: StoreKey): Promise<void>;
}

export type Stores = Partial<Record<'apple' | 'google', Store>>;

export interface Patience {
  timeoutMs: number;
  /** The pause before each further try. */
  retryAfterMs: number[];
}

export const PATIENCE: Patience = { timeoutMs: 4000, retryAfterMs: [200, 800] };

/** Stops waiting with `store_unavailable`. The work itself goes on. */
export function within<T>(timeoutMs: number, work: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new ApiError('store_unavailable')), timeoutMs);
    void work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/**
 * What a failed call means. Only `no such purchase` is a verdict. A `lasting` failure, such as a refused key or a
 * rate limit, will not have passed a moment later.
 */
export type Failure = 'no such purchase' | 'passing' | 'lasting';

/** For an error that says no more than its HTTP status, if it has one. */
export const failureOfStatus = (status: number | undefined): Failure =>
  status === undefined || status >= 500 || status === 408 ? 'passing' : 'lasting';

export async function askStore<T>(
  call: () => Promise<T>,
  failureOf: (error: unknown) => Failure,
  { timeoutMs, retryAfterMs: [pause, ...later] }: Patience,
): Promise<T> {
  try {
    return await within(timeoutMs, call());
  } catch (error) {
    const failure = failureOf(error);
    if (failure === 'no such purchase') throw new ApiError('invalid_receipt');
    if (failure === 'lasting' || pause === undefined) throw new ApiError('store_unavailable');
    await sleep(pause);
    return askStore(call, failureOf, { timeoutMs, retryAfterMs: later });
  }
}
