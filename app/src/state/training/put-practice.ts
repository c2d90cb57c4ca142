import { nextStamp } from '@pfra/core/records/stamp';
import { PRACTICE, type Practice, type PracticeResult } from '@pfra/core/training/practice';
import { newId } from '../../platform/ids';
import type { Space } from '../storage/space';

/** A correction gives its `createdAt`, and so keeps its place among the entries of its day. */
export type Entry = Omit<PracticeResult, 'createdAt'> & Partial<Pick<Practice, 'id' | 'createdAt'>>;

/** Writes the entries, and returns their ids. */
export async function putPractice(space: Space, entries: Entry[]): Promise<string[]> {
  const ids: string[] = [];
  for (const { id = newId(), createdAt = nextStamp(space.nowMs), ...entry } of entries) {
    const { exercise, value, date, altitudeGroup } = entry;
    await space.patch(PRACTICE, id, { result: { exercise, value, date, altitudeGroup, createdAt } }, true);
    ids.push(id);
  }
  return ids;
}
