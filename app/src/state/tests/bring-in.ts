import { additionsFrom, restored } from '@pfra/core/records/changes';
import { isLive, keyOf, type Live } from '@pfra/core/records/envelope';
import { isSynced, kindNamed } from '@pfra/core/records/kinds';
import type { Space } from '../storage/space';

/**
 * Brings copies of records into a space, from a file or from another owner, and returns those that changed
 * something. The profile keeps the values that it has, unless `newer` lets later ones replace them.
 */
export async function bringIn(space: Space, copies: Live[], newer: boolean): Promise<Live[]> {
  // One read serves a large file.
  const records = new Map((await space.all()).map((record) => [keyOf(record), record]));
  const changed = new Map<string, Live>();
  for (const copy of copies) {
    const held = records.get(keyOf(copy));
    const kind = kindNamed(copy.kind);
    if (kind?.single) {
      const additions = additionsFrom(isLive(held) ? held : undefined, copy, newer);
      await space.patch(kind, copy.id, additions);
      continue;
    }
    const record = restored(held, copy, space.nowMs);
    if (record === held) continue;
    await space.put(record, held, isSynced(copy.kind));
    records.set(keyOf(copy), record);
    changed.set(keyOf(copy), record);
  }
  return [...changed.values()];
}
