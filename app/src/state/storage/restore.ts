import { restored } from '@pfra/core/records/changes';
import type { Live } from '@pfra/core/records/envelope';
import type { KindOfChange, Space } from './space';

/** Brings back a record from the copy that `remove` returned. */
export async function restore(space: Space, kind: KindOfChange, copy: Live): Promise<void> {
  const held = await space.get(copy);
  const record = restored(held, copy, space.nowMs);
  if (record !== held) await space.put(record, held, kind.synced);
}
