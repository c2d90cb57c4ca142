import { merge } from './merge';
import { nextStamp } from './stamp';
import type { TestFacts, TestLabels, TestRecord, TestRow, Tombstone } from './types';

export function newRecord(id: string, content: TestFacts & TestLabels, nowMs: number): TestRecord {
  const stamp = nextStamp(nowMs);
  return { id, ...content, createdAt: stamp, updatedAt: stamp, deleted: false };
}

export function tombstoneOf({ id, updatedAt }: Pick<TestRow, 'id' | 'updatedAt'>, nowMs: number): Tombstone {
  return { id, updatedAt: nextStamp(nowMs, updatedAt), deleted: true };
}

/** `record` stamped so that it wins over `held`: an edit, or a deleted test brought back. */
export function supersede(held: TestRow | undefined, record: TestRecord, nowMs: number): TestRecord {
  return { ...record, updatedAt: nextStamp(nowMs, held?.updatedAt ?? record.updatedAt) };
}

/** The row after an import. It is `held` itself when the file adds nothing. */
export function afterImport(held: TestRow | undefined, imported: TestRecord, nowMs: number): TestRow {
  const winner = merge<TestRow>(held, imported);
  return winner.deleted ? supersede(held, imported, nowMs) : winner;
}

const descending = (a: string, b: string): number => (a < b ? 1 : a > b ? -1 : 0);

/** By test date, then by when the test was saved. */
export function newestFirst(a: TestRecord, b: TestRecord): number {
  return descending(a.date, b.date) || descending(a.createdAt, b.createdAt) || descending(a.id, b.id);
}
