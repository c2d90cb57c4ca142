import { fromFormat1 } from './from-format-1';
import { fromFormat2 } from './from-format-2';
import { StorageError } from './storage-error';
import { META } from './tables';
import type { Transaction } from './transaction';

/** It reads no clock, so that it gives the same entries each time that it runs. */
export type Migration = (tx: Transaction) => Promise<void>;

/** Entry n turns format n + 1 into format n + 2, so the current format is the length plus one. */
export const MIGRATIONS: Migration[] = [fromFormat1, fromFormat2];

/**
 * Every transaction begins with this, so an older store can be read while a full disk keeps it from being
 * rewritten, and a store that another tab has made newer is never touched.
 */
export async function migrate(tx: Transaction, migrations: Migration[]): Promise<void> {
  const current = migrations.length + 1;
  const stored = await tx.get(META, 'format');
  // An empty store has no format yet.
  const format = Number(stored ?? current);
  if (!(format <= current)) throw new StorageError('newer');
  for (const migration of migrations.slice(format - 1)) await migration(tx);
  if (stored === undefined || format < current) tx.put(META, 'format', current);
}
