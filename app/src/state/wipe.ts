import type { App } from './app';
import { META } from './device';
import { draftFor } from './draft';

/** Removes every test, group, setting and draft from this device. It leaves no tombstones. */
export async function wipeDevice(app: App): Promise<void> {
  await app.device.transact(async (tx) => {
    for (const { table, key } of await tx.getAll()) if (table !== META) tx.delete(table, key);
  });
  draftFor(app).forget();
}
