import { setTimeout as sleep } from 'node:timers/promises';
import { ApiError } from '@pfra/core/api/contract';

/** Names one subscription within a store. */
export interface StoreKey {
  environment: string;
  reference: string;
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
  keyOfReceipt(token: string): Promise<StoreKey>;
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

/** Three tries end well within the time that the app waits. */
export const PATIENCE: Patience = { timeoutMs: 4000, retryAfterMs: [200, 800] };

/** Calls a store. `statusOf` gives the HTTP status of a failure that had one. */
export async function askStore<T>(
  call: () => Promise<T>,
  statusOf: (error: unknown) => number | undefined,
  retryAfterMs: number[],
): Promise<T> {
  try {
    return await call();
  } catch (error) {
    const status = statusOf(error) ?? 500;
    if ([400, 404, 410].includes(status)) throw new ApiError('invalid_receipt');
    const [pause, ...later] = retryAfterMs;
    // A refused key or a rate limit will not have passed a moment later.
    if (status < 500 || pause === undefined) throw new ApiError('store_unavailable');
    await sleep(pause);
    return askStore(call, statusOf, later);
  }
}
