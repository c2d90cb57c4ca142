import { z } from 'zod';
import { ALTITUDE_GROUPS, CATEGORIES, CHARTS, EVENTS, SEXES } from '../terms';
import { stampSchema as stamp } from './envelope';
import type { Kind } from './kind';
import { MAX_NOTE_LENGTH, TAGS, type TestFields, type TestRecord, type TestRow } from './types';

export const testId = z.guid().lowercase();
const label = z.string().max(20).nullable();
const flag = z.boolean().nullable();
// Wider than the scorer's limits: a legacy test keeps the figures that another standard gave it.
const measure = z.number().min(0).max(10_000).nullable();
const points = z.number().min(0).max(100).nullable();
const eventFlags = { strength: z.boolean(), core: z.boolean(), cardio: z.boolean() };
const status = z.enum(['blank', 'exempt', 'met', 'missed', 'dnf']);
const tag = z.enum(TAGS);
const note = z.string().max(MAX_NOTE_LENGTH);

/** The parts of a result that format 1 has. */
export const FORMAT_1_RESULT = {
  date: z.iso.date(),
  sex: z.enum(SEXES).nullable(),
  ageAtTest: z.int().min(0).max(120).nullable(),
  ageBand: label,
  chart: z.enum(CHARTS).nullable(),
  altitudeGroup: z.literal(ALTITUDE_GROUPS).nullable(),
  heightIn: measure,
  waistIn: measure,
  strengthEvent: z.enum(EVENTS.strength).nullable(),
  strengthValue: measure,
  coreEvent: z.enum(EVENTS.core).nullable(),
  coreValue: measure,
  cardioEvent: z.enum(EVENTS.cardio).nullable(),
  cardioValue: measure,
  exempt: z.strictObject({ bodyComp: z.boolean(), ...eventFlags }),
  didNotFinish: z.strictObject(eventFlags),
  bodyFatPct: points,
  whtr: z.number().min(0).max(2).nullable(),
  riskLevel: label,
  bodyCompPts: points,
  strengthPts: points,
  corePts: points,
  cardioPts: points,
  composite: points,
  prorated: flag,
  minimumsMet: flag,
  category: z.enum(CATEGORIES).nullable(),
  tier2Flag: flag,
  source: z.enum(['app', 'legacy']),
  standardsVersion: label,
  createdAt: stamp,
};

const RESULT = {
  ...FORMAT_1_RESULT,
  status: z.object({ bodyComp: status, strength: status, core: status, cardio: status }).optional(),
};

export const TEST: Kind<TestFields> = {
  name: 'test',
  synced: true,
  fields: { result: z.object(RESULT), tag, note },
  required: ['result'],
};

export const testRecordSchema = z.strictObject({
  id: testId,
  ...RESULT,
  tag: tag.nullable(),
  note,
  updatedAt: stamp,
  deleted: z.literal(false),
}) satisfies z.ZodType<TestRecord>;

export const testRowSchema = z.discriminatedUnion('deleted', [
  testRecordSchema,
  z.strictObject({ id: testId, updatedAt: stamp, deleted: z.literal(true) }),
]) satisfies z.ZodType<TestRow>;
