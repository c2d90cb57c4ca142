import { describe, expect, test } from 'vitest';
import { outcomeOf } from '../../src/scoring/outcome';
import { mostRoom } from '../../src/scoring/room';
import { scoreTest } from '../../src/scoring/score';
import { EDITION, exemptFrom, readTable, testWith, valueOf } from '../support';

const optional = (text) => (text === '' ? null : valueOf(text));

describe('worked cases', () => {
  test.each(readTable('scoring-cases.csv').map((row) => [row.name, row]))('%s', (_name, row) => {
    const numbers = [
      'age',
      'altitudeGroup',
      'heightIn',
      'waistIn',
      'strengthValue',
      'coreValue',
      'cardioValue',
      'bodyFatPct',
    ];
    const input = testWith({
      ...Object.fromEntries(numbers.map((column) => [column, optional(row[column])])),
      ...Object.fromEntries(
        ['sex', 'chart', 'strengthEvent', 'coreEvent', 'cardioEvent']
          .filter((column) => row[column])
          .map((column) => [column, row[column]]),
      ),
      exempt: exemptFrom(...row.exempt.split(' ')),
    });
    const expected = Object.entries(row)
      .filter(([column]) => column.startsWith('expect '))
      .map(([column, text]) => [
        column.slice(7),
        column.endsWith('category') ? text : JSON.parse(text || 'null'),
      ]);
    expect(outcomeOf(scoreTest(input))).toEqual(Object.fromEntries(expected));
  });
});

describe('zero, blank, exempt and did-not-finish', () => {
  test.each(['sex', 'age', 'heightIn', 'waistIn', 'strengthValue', 'coreValue', 'cardioValue'])(
    'a blank %s gives no composite and no verdict',
    (field) => {
      expect(scoreTest(testWith({ [field]: null }))).toMatchObject({
        compositeTenths: null,
        category: 'Pending',
      });
    },
  );

  test('zero reps is a missed minimum', () => {
    expect(scoreTest(testWith({ coreValue: 0 }))).toMatchObject({
      compositeTenths: 850,
      category: 'Unsatisfactory',
    });
  });

  test('a missed minimum is known before the test is complete', () => {
    expect(scoreTest(testWith({ coreValue: 0, cardioValue: null }))).toMatchObject({
      minimumsMet: false,
      category: 'Pending',
    });
  });

  test('did-not-finish is Unsatisfactory, also with the rest blank', () => {
    expect(scoreTest(testWith({ strengthValue: 'DNF' }))).toMatchObject({
      compositeTenths: 850,
      category: 'Unsatisfactory',
    });
    expect(scoreTest(testWith({ coreValue: 'DNF', cardioValue: null }))).toMatchObject({
      compositeTenths: null,
      category: 'Unsatisfactory',
    });
    expect(scoreTest(testWith({ cardioEvent: 'walk2km', cardioValue: 'DNF' })).category).toBe(
      'Unsatisfactory',
    );
  });

  test('an exempt component ignores its event and result', () => {
    const score = scoreTest(
      testWith({ cardioEvent: 'walk2km', cardioValue: 'DNF', exempt: exemptFrom('cardio') }),
    );
    expect(score).toMatchObject({ compositeTenths: 1000, category: 'Excellent' });
  });

  test.each([
    [976, 'Pending'],
    [977, 'Unsatisfactory'],
  ])('with only a walk of %i s the category is %s', (cardioValue, category) => {
    const input = testWith({
      cardioEvent: 'walk2km',
      cardioValue,
      exempt: exemptFrom('bodyComp', 'strength', 'core'),
    });
    expect(scoreTest(input)).toMatchObject({ compositeTenths: null, category });
  });
});

describe('Tier 2', () => {
  const failing = { waistIn: 42, strengthValue: 40, coreValue: 40, cardioValue: 1140 };

  test.each([
    ['male', 26, 'met'],
    ['male', 26.4, 'notMet'],
    ['female', 36, 'met'],
    ['female', 36.1, 'notMet'],
  ])('%s at %d percent is %s', (sex, bodyFatPct, tier2) => {
    expect(scoreTest(testWith({ ...failing, sex, bodyFatPct })).tier2).toBe(tier2);
  });

  test('body fat changes nothing where Tier 2 does not apply', () => {
    expect(scoreTest(testWith({ waistIn: 42, bodyFatPct: 20 }))).toMatchObject({
      compositeTenths: 800,
      tier2: 'none',
    });
    expect(scoreTest(testWith({ ...failing, waistIn: 38, bodyFatPct: 20 }))).toMatchObject({
      prorated: false,
      tier2: 'none',
    });
  });
});

test('the component with the most room is the one with the largest gap in points', () => {
  const roomOf = (changes) =>
    mostRoom((component) => scoreTest(testWith(changes)).components[component].tenths, EDITION);
  expect(roomOf({ strengthValue: 52, cardioValue: 938 })).toEqual({ component: 'cardio', gapTenths: 60 });
  expect(roomOf({ exempt: exemptFrom('cardio') })).toBeNull();
});
