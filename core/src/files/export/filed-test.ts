import { z } from 'zod';
import { stampSchema, type Live } from '../../records/envelope';
import { envelopeOf, flatten } from '../../records/flat-test';
import { testRecordSchema } from '../../records/schema';
import type { Stamp } from '../../records/stamp';
import type { TestRecord } from '../../records/types';

const FIELDS = ['result', 'tag', 'note'] as const;
export const STAMP_COLUMNS = FIELDS.map((field) => `${field}ChangedAt` as const);

/** A test in an export. A field's own stamp is there only where it is not `updatedAt`. */
export type FiledTest = TestRecord & Partial<Record<(typeof STAMP_COLUMNS)[number], Stamp>>;

const changedAt = z.optional(stampSchema);
export const filedTestSchema: z.ZodType<FiledTest> = testRecordSchema.extend({
  resultChangedAt: changedAt,
  tagChangedAt: changedAt,
  noteChangedAt: changedAt,
});

/** The test as this version knows it, and whether that is all of it. The record must be a readable test. */
export function filed(record: Live): { test: FiledTest; whole: boolean } {
  const parts = Object.entries(flatten(record));
  const known = parts.filter(([name]) => Object.hasOwn(testRecordSchema.shape, name));
  const test = Object.fromEntries(known) as unknown as FiledTest;
  for (const field of FIELDS) {
    const stamp = record.fields[field]?.updatedAt ?? test.createdAt;
    if (stamp < record.updatedAt) test[`${field}ChangedAt`] = stamp;
  }
  const knownFields = Object.keys(record.fields).every((name) => FIELDS.some((field) => field === name));
  return { test, whole: knownFields && known.length === parts.length };
}

export function unfiled({ resultChangedAt, tagChangedAt, noteChangedAt, ...test }: FiledTest): Live {
  const record = envelopeOf(test);
  const stamps = { result: resultChangedAt, tag: tagChangedAt, note: noteChangedAt };
  for (const field of FIELDS) {
    const [stamp, stamped] = [stamps[field], record.fields[field]];
    if (stamp && stamped && stamp < test.updatedAt) stamped.updatedAt = stamp;
  }
  return record;
}
