import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { afterImport, newRecord, supersede, tombstoneOf } from '../../src/records/changes';
import { factsOf, inputOf, legacyFacts } from '../../src/records/facts';
import { merge } from '../../src/records/merge';
import { changeProfile, mergeProfiles, profileOf } from '../../src/records/profile';
import { stampedProfileSchema, testRowSchema } from '../../src/records/schema';
import { exemptFrom, recordWith, testWith } from '../support';

describe('a record', () => {
  test('holds the rounded waist (acceptance check 7)', () => {
    expect(factsOf(testWith({ heightIn: 67.2, waistIn: 33.3 }), '2026-07-14')).toMatchObject({
      heightIn: 67,
      waistIn: 33,
      whtr: 0.49,
    });
  });

  test.each([
    {},
    { strengthValue: 'DNF' },
    { exempt: exemptFrom('bodyComp', 'cardio') },
    { waistIn: 42, strengthValue: 55, coreValue: 50, cardioValue: 938, bodyFatPct: 26 },
  ])('fits the schema and gives back its input: %j', (changes) => {
    const facts = factsOf(testWith(changes), '2026-07-14');
    const record = recordWith(facts);
    expect(testRowSchema.parse(record)).toEqual(record);
    expect(factsOf(inputOf(facts), '2026-07-14')).toEqual(facts);
  });

  test('from elsewhere, or from an edition that this build lacks, is never scored again', () => {
    const legacy = newRecord(crypto.randomUUID(), { ...legacyFacts('2024-03-14'), tag: null, note: '' }, 0);
    expect(testRowSchema.parse(legacy)).toEqual(legacy);
    expect([legacy, recordWith({ standardsVersion: '2031-01' })].map(inputOf)).toEqual([null, null]);
  });
});

describe('merging', () => {
  const record = recordWith();
  const versions = fc
    .record({ ms: fc.nat(2), deleted: fc.boolean(), note: fc.constantFrom('', 'a', 'b') })
    .map(({ ms, deleted, note }) => ({
      ...(deleted ? { id: record.id } : { ...record, note }),
      deleted,
      updatedAt: new Date(ms).toISOString(),
    }));

  test('gives the same row in any order', () => {
    fc.assert(
      fc.property(versions, versions, versions, (a, b, c) => {
        expect(merge(merge(a, b), c)).toEqual(merge(merge(c, a), b));
        expect(merge(a, b)).toEqual(merge(b, a));
      }),
      { seed: 7 },
    );
  });

  test('takes the newest, and the tombstone on a tie', () => {
    const tied = { id: record.id, updatedAt: record.updatedAt, deleted: true };
    expect(merge(record, tied)).toBe(tied);
    expect(merge(tied, supersede(tied, record, 0)).deleted).toBe(false);
  });

  test('a change wins although the clock was set back', () => {
    expect(merge(record, tombstoneOf(record, 0)).deleted).toBe(true);
  });

  test('an import brings back a deleted test, and adds nothing twice', () => {
    const tombstone = tombstoneOf(record, 0);
    const restored = afterImport(tombstone, record, 0);
    expect(merge(tombstone, restored)).toMatchObject({ deleted: false, composite: 100 });
    expect(afterImport(restored, record, 0)).toBe(restored);
  });
});

describe('the profile', () => {
  test('stamps only what was changed, and merges field by field', () => {
    const phone = changeProfile({}, { sex: 'female', heightIn: 64, birthDate: null }, 1000);
    const tablet = changeProfile({}, { heightIn: 64.5 }, 2000);
    expect(Object.keys(phone)).toEqual(['sex', 'heightIn']);
    expect(profileOf(mergeProfiles(tablet, phone))).toMatchObject({
      sex: 'female',
      heightIn: 64.5,
      birthDate: null,
    });
  });

  test('refuses a value that the form would refuse', () => {
    const valid = (changes) => stampedProfileSchema.safeParse(changeProfile({}, changes, 0)).success;
    expect([{ heightIn: 70 }, { heightIn: 178 }, { birthDate: '1999-02-30' }].map(valid)).toEqual([
      true,
      false,
      false,
    ]);
  });
});
