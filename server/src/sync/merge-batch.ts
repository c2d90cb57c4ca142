import { MAX_ROWS } from '@pfra/core/api/contract';
import type { PushReply } from '@pfra/core/api/schemas';
import { merge } from '@pfra/core/records/merge';
import { MAX_TESTS, type TestRow } from '@pfra/core/records/types';

/** The rows that a push changes, each id once, and the ones refused. An undefined row was not valid. */
export function mergeBatch(
  held: Map<string, TestRow>,
  incoming: (TestRow | undefined)[],
  stored: { rows: number; live: number },
): PushReply & { changed: TestRow[] } {
  let size = stored;
  const changed = new Map<string, TestRow>();
  const refused: PushReply['refused'] = [];
  incoming.forEach((row, index) => {
    if (!row) return void refused.push({ index, code: 'invalid_record' });
    const before = changed.get(row.id) ?? held.get(row.id);
    if (merge(before, row) === before) return;
    const next = {
      rows: size.rows + Number(!before),
      live: size.live + Number(!row.deleted) - Number(before?.deleted === false),
    };
    if (next.rows > MAX_ROWS || next.live > MAX_TESTS)
      return void refused.push({ index, code: 'account_full' });
    size = next;
    changed.set(row.id, row);
  });
  return { changed: [...changed.values()], refused };
}
