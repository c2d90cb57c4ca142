import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { emptied, filledFrom, patched, restored, tombstoneOf } from '../../src/records/changes';
import { factsOf, inputOf, legacyFacts } from '../../src/records/facts';
import { merge } from '../../src/records/merge';
import { valuesOf } from '../../src/records/envelope';
import { envelopeOf, flatten, newTest } from '../../src/records/flat-test';
import { readValues } from '../../src/records/kind';
import { checkedEnvelope } from '../../src/records/kinds';
import { PROFILE } from '../../src/records/profile';
import { testRowSchema } from '../../src/records/schema';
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
    const legacy = newTest(crypto.randomUUID(), { ...legacyFacts('2024-03-14'), tag: null, note: '' }, 0);
    expect(testRowSchema.parse(legacy)).toEqual(legacy);
    expect([legacy, recordWith({ standardsVersion: '2031-01' })].map(inputOf)).toEqual([null, null]);
  });
});

describe('merging', () => {
  const record = envelopeOf(recordWith());
  const saved = Date.parse(record.updatedAt);
  const edited = (patch, ms, from = record) => patched(from, from, patch, saved + ms);
  const edits = fc
    .array(
      fc.tuple(fc.constantFrom('note', 'tag', 'constructor'), fc.constantFrom('a', 'b', null), fc.nat(3)),
      { maxLength: 3 },
    )
    .map((steps) => steps.reduce((from, [field, value, ms]) => edited({ [field]: value }, ms, from), record));
  const versions = fc.oneof(
    edits,
    edits.map((version) => tombstoneOf(version, 0)),
  );

  test('gives the same record in any order', () => {
    fc.assert(
      fc.property(edits, edits, edits, (a, b, c) => {
        expect(merge(merge(a, b), c)).toEqual(merge(merge(c, a), b));
      }),
      { seed: 7 },
    );
  });

  test('leaves two holders agreeing after one exchange, tombstones included', () => {
    fc.assert(
      fc.property(versions, versions, (a, b) => {
        const both = merge(a, b);
        expect([merge(b, a), merge(b, both)]).toEqual([both, both]);
        expect(merge(both, a)).toBe(both);
      }),
      { seed: 7 },
    );
  });

  test('keeps a note from one device and a tag from another, and never mixes two results', () => {
    const { value } = record.fields.result;
    const phone = edited({ note: 'windy', result: { ...value, waistIn: 40, composite: 85 } }, 5);
    const tablet = edited({ tag: 'official', result: { ...value, coreValue: 50 } }, 9);
    expect(flatten(merge(phone, tablet))).toMatchObject({
      note: 'windy',
      tag: 'official',
      waistIn: 32,
      coreValue: 50,
      composite: 100,
    });
  });

  test('lets a tombstone beat older changes and a tie, although the clock was set back, but not a later change', () => {
    const tombstone = tombstoneOf(record, 0);
    expect(Object.keys(tombstone)).toEqual(['kind', 'id', 'updatedAt', 'deleted']);
    expect(
      [record, edited({ note: 'a' }, 1), edited({ note: 'a' }, 2)].map(
        (other) => merge(other, tombstone).deleted,
      ),
    ).toEqual([true, true, false]);
  });

  test('restoring beats a tombstone, undoes no later edit, and adds nothing twice', () => {
    const tombstone = tombstoneOf(record, saved + 50);
    const back = restored(tombstone, record, 0);
    expect(flatten(merge(merge(tombstone, back), edited({ note: 'later' }, 5)))).toMatchObject({
      composite: 100,
      note: 'later',
    });
    expect(restored(back, record, 0)).toBe(back);
  });
});

describe('the profile', () => {
  const address = { kind: 'profile', id: 'profile' };
  const given = (values, ms) => patched(address, undefined, values, ms);

  test('stamps only what was changed, and merges field by field', () => {
    const phone = given({ sex: 'female', heightIn: 64, birthDate: null }, 1000);
    expect(Object.keys(phone.fields)).toEqual(['sex', 'heightIn']);
    expect(valuesOf(merge(given({ heightIn: 64.5 }, 2000), phone))).toEqual({
      sex: 'female',
      heightIn: 64.5,
    });
  });

  test('refuses a value that the form would refuse, and passes a field that it does not know', () => {
    const values = [{ heightIn: 70 }, { heightIn: 178 }, { birthDate: '1999-02-30' }, { rank: 'E-4' }];
    expect(values.map((each) => checkedEnvelope(given(each, 0)) !== undefined)).toEqual([
      true,
      false,
      false,
      true,
    ]);
    expect(readValues(PROFILE, Object.assign({}, ...values, { sex: 'male' }))).toEqual({ sex: 'male' });
  });

  test('takes from a copy what it lacks, and later values only when told to', () => {
    const held = patched(
      address,
      emptied(address, undefined, ['sex', 'service'], 5000),
      { heightIn: 70 },
      6000,
    );
    const copy = merge(given({ sex: 'male' }, 1000), given({ heightIn: 71 }, 9000));
    expect([false, true].map((newer) => valuesOf(filledFrom(held, copy, newer, 0)))).toEqual([
      { sex: 'male', heightIn: 70 },
      { sex: 'male', heightIn: 71 },
    ]);
  });

  test('restored from an old file, it does not beat an edit that this device has not seen', () => {
    const fromFile = filledFrom(undefined, given({ birthDate: '1990-01-01' }, 1000), true, 9000);
    expect(valuesOf(merge(fromFile, given({ birthDate: '1999-01-01' }, 2000)))).toEqual({
      birthDate: '1999-01-01',
    });
  });
});
