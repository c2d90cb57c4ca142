import type { App } from './app';
import { META, VALUES } from './device';
import { draftFor } from './draft';

/** Removes every test, group, setting and draft from this device. It leaves no tombstones.
 * `keep` names entries of VALUES that stay. */
export async function wipeDevice(app: App, keep: string[] = []): Promise<void> {
  await app.device.transact(async (tx) => {
    for (const { table, key } of await tx.getAll())
      if (table !== META && !(table === VALUES && keep.includes(key))) tx.delete(table, key);
  });
  draftFor(app).forget();
}
