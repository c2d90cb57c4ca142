import { filledFrom, restored } from '@pfra/core/records/changes';
import { isLive, keyOf, type Envelope, type Live } from '@pfra/core/records/envelope';
import { isSynced, kindNamed } from '@pfra/core/records/kinds';
import type { Space } from '../storage/space';

/** `held` with a copy brought back into it. With `newer`, later values of the profile replace those that it has. */
export function withCopy(
  held: Envelope | undefined,
  copy: Live,
  newer: boolean,
  nowMs: number,
): Envelope | undefined {
  return kindNamed(copy.kind)?.single
    ? filledFrom(isLive(held) ? held : undefined, copy, newer, nowMs)
    : restored(held, copy, nowMs);
}

/** Brings copies of records into a space, from a file or from another owner. */
export async function bringIn(
  space: Space,
  copies: Live[],
  newer: boolean,
  stored?: Envelope[],
): Promise<void> {
  // One read serves a large file.
  const records = new Map((stored ?? (await space.all())).map((record) => [keyOf(record), record]));
  for (const copy of copies) {
    const held = records.get(keyOf(copy));
    const record = withCopy(held, copy, newer, space.nowMs);
    if (record === held || !isLive(record)) continue;
    await space.put(record, held, isSynced(copy.kind));
    records.set(keyOf(copy), record);
  }
  const { keys = [], count = 0 } = await space.note('restored');
  const synced = copies.filter(({ kind }) => isSynced(kind)).map(keyOf);
  if (synced.length > 0)
    space.setNote('restored', { keys: [...new Set([...keys, ...synced])], count: count + 1 });
}
