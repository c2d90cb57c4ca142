import type { Transaction } from './transaction';

export type Migration = (tx: Transaction) => Promise<void>;

/** Entry n turns format n + 1 into format n + 2, so the current format is the length plus one. */
export const MIGRATIONS: Migration[] = [];
