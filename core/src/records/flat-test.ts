// A test is an envelope where it is stored and synced, and one flat object on screens, in files and in format 1.
import { valuesOf, type Envelope, type Live } from './envelope';
import { nextStamp } from './stamp';
import type { SavedTest, TestFacts, TestFields, TestLabels, TestRecord, TestRow } from './types';

export const savedTestOf = (id: string, { result, tag, note }: TestFields): SavedTest => ({
  id,
  ...result,
  tag: tag ?? null,
  note: note ?? '',
});

/** The record must be a readable test. */
export const flatten = (record: Live): TestRecord => ({
  ...savedTestOf(record.id, valuesOf(record) as unknown as TestFields),
  updatedAt: record.updatedAt,
  deleted: false,
});

/** A flat row does not say which field changed last, so all three get its stamp. */
export function envelopeOf(row: TestRecord): Live;
export function envelopeOf(row: TestRow): Envelope;
export function envelopeOf(row: TestRow): Envelope {
  if (row.deleted) return { kind: 'test', id: row.id, updatedAt: row.updatedAt, deleted: true };
  const { id, tag, note, updatedAt, deleted, ...result } = row;
  return {
    kind: 'test',
    id,
    updatedAt,
    deleted,
    fields: {
      result: { value: result, updatedAt },
      tag: { value: tag, updatedAt },
      note: { value: note, updatedAt },
    },
  };
}

export function newTest(id: string, content: TestFacts & TestLabels, nowMs: number): TestRecord {
  const stamp = nextStamp(nowMs);
  return { id, ...content, createdAt: stamp, updatedAt: stamp, deleted: false };
}

const descending = (a: string, b: string): number => (a < b ? 1 : a > b ? -1 : 0);

/** By test date, then by when the test was saved. */
export function newestFirst(a: SavedTest, b: SavedTest): number {
  return descending(a.date, b.date) || descending(a.createdAt, b.createdAt) || descending(a.id, b.id);
}
