import { z } from 'zod';
import { ALTITUDE_GROUPS, CATEGORIES, CHARTS, EVENTS, SEXES } from '../terms';
import { isProfileValue, PROFILE_FIELDS, type ProfileField, type StampedProfile } from './profile';
import { MAX_NOTE_LENGTH, TAGS, type TestRecord, type TestRow, type Tombstone } from './types';

// Zod would otherwise compile its checks with `new Function`, which the web app's security policy forbids.
z.config({ jitless: true });

const id = z.guid().lowercase();
const stamp = z.iso.datetime({ precision: 3 });
const label = z.string().max(20).nullable();
const flag = z.boolean().nullable();
// Wider than the scorer's limits: a legacy test keeps the figures that another standard gave it.
const measure = z.number().min(0).max(10_000).nullable();
const points = z.number().min(0).max(100).nullable();
const status = z.enum(['blank', 'exempt', 'met', 'missed', 'dnf']);
const eventFlags = { strength: z.boolean(), core: z.boolean(), cardio: z.boolean() };

export const testRecordSchema = z.strictObject({
  id,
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
  status: z.strictObject({ bodyComp: status, strength: status, core: status, cardio: status }).optional(),
  tag: z.enum(TAGS).nullable(),
  note: z.string().max(MAX_NOTE_LENGTH),
  source: z.enum(['app', 'legacy']),
  standardsVersion: label,
  createdAt: stamp,
  updatedAt: stamp,
  deleted: z.literal(false),
}) satisfies z.ZodType<TestRecord>;

const tombstoneSchema = z.strictObject({
  id,
  updatedAt: stamp,
  deleted: z.literal(true),
}) satisfies z.ZodType<Tombstone>;

export const testRowSchema = z.discriminatedUnion('deleted', [
  testRecordSchema,
  tombstoneSchema,
]) satisfies z.ZodType<TestRow>;

const stampedField = (field: ProfileField): z.ZodType =>
  z
    .strictObject({
      value: z
        .union([z.string(), z.number(), z.null()])
        .refine((value) => isProfileValue(field, value), `Not a valid ${field}`),
      updatedAt: stamp,
    })
    .optional();

export const stampedProfileSchema = z.strictObject(
  Object.fromEntries(PROFILE_FIELDS.map((field) => [field, stampedField(field)])),
) as z.ZodType<StampedProfile, StampedProfile>;
