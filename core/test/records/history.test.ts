import { expect, test } from 'vitest';
import { updateTest } from '../../src/files/import/update-test';
import { nextDue } from '../../src/planning/next-test';
import { ageConflict } from '../../src/records/birth-date';
import { factsOf, legacyFacts } from '../../src/records/facts';
import { envelopeOf, flatten } from '../../src/records/flat-test';
import { canBeLatest, historyOf } from '../../src/records/history';
import { allowedCategories, categoryError } from '../../src/records/past-category';
import { resultLines } from '../../src/records/result-lines';
import { fittedNote } from '../../src/records/types';
import { exemptFrom, recordWith, testWith } from '../support';

const TODAY = '2027-01-06';

test('a test is compared with the last one that has a score on its kind of chart', () => {
  const tests = [
    { date: '2072-01-01' },
    { date: '2026-12-01' },
    { date: '2026-11-01', chart: 'specwar-eod' },
    { date: '2026-10-01', composite: null },
    { date: '2026-09-01' },
    { date: '2025-09-01' },
  ].map(recordWith);
  expect(historyOf(tests, TODAY).map(({ before }) => before?.date)).toEqual([
    undefined,
    '2026-09-01',
    undefined,
    '2026-09-01',
    undefined,
    undefined,
  ]);
});

test('the latest test has been taken, and has a score or a verdict', () => {
  const tests = [
    { date: '2027-01-07' },
    { composite: null, category: 'Pending' },
    { composite: null, category: 'Unsatisfactory' },
    { date: TODAY },
  ];
  expect(tests.map((changes) => canBeLatest(recordWith(changes), TODAY))).toEqual([false, false, true, true]);
});

test('a test dated in the future sets no due month', () => {
  const [ahead, taken] = ['2072-01-01', TODAY].map((date) => recordWith({ date, tag: 'official' }));
  expect([nextDue([ahead, taken], 'regular', TODAY).by, nextDue([ahead], 'regular', TODAY)]).toEqual([
    '2027-07-31',
    null,
  ]);
});

test('a result is compared only with the same event', () => {
  const facts = (changes) => factsOf(testWith(changes), TODAY);
  const lines = (changes) =>
    resultLines(facts(changes), facts()).map((line) => Object.values(line).filter(Boolean).join(' '));
  expect(lines({ waistIn: 33.5, strengthEvent: 'hrpushup2m', strengthValue: 40, cardioValue: 793 })).toEqual([
    'Waist 33.5 +1.5',
    'Hand-release 40',
    'Sit-ups 58',
    'Run 13:13 −0:12',
  ]);
  expect(lines({ exempt: exemptFrom('bodyComp', 'core'), strengthValue: 'DNF', cardioValue: null })).toEqual([
    'Waist Exempt',
    'Push-ups Stopped',
    'Core Exempt',
  ]);
});

test.each([
  [74.9, ['Unsatisfactory']],
  [75, ['Satisfactory', 'Unsatisfactory']],
  [89.9, ['Satisfactory', 'Unsatisfactory']],
  [90, ['Excellent', 'Satisfactory', 'Unsatisfactory']],
])('a past score of %d allows %j', (composite, allowed) => {
  const score = { date: '2025-06-01', composite, category: null };
  expect(allowedCategories(score)).toEqual(allowed);
  expect(categoryError({ ...score, category: 'Excellent' }) === null).toBe(composite >= 90);
});

test('a file that changes 82 to 72 does not leave the test Satisfactory', () => {
  const held = recordWith({ ...legacyFacts('2026-07-14'), composite: 82, category: 'Satisfactory' });
  const after = (composite) =>
    flatten(
      updateTest(envelopeOf(held), envelopeOf({ ...held, composite, category: null }), false, 0).record,
    );
  expect([after(72), after(80)]).toMatchObject([
    { composite: 72, category: null },
    { composite: 80, category: 'Satisfactory' },
  ]);
});

test('a birth date is held against the age on the day of the test', () => {
  const saved = recordWith({ date: '2026-07-14', ageAtTest: 29 });
  expect(ageConflict('1996-07-15', saved)).toBeNull();
  expect(ageConflict('1996-07-14', saved)).toMatch(/30 on 14 Jul 2026.*age 29/);
});

test('a long note is not cut inside an emoji', () => {
  expect(fittedNote(`${'n'.repeat(199)}🏃`)).toBe('n'.repeat(199));
});
