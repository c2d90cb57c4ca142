import { expect, test } from 'vitest';
import { adviceFor } from '../../src/planning/advice';
import { applyChanges } from '../../src/planning/goal';
import { standingOf } from '../../src/planning/standing';
import { scoreTest } from '../../src/scoring/score';
import { isFigureSettled } from '../../src/entry/tier2-figure';
import { recordWith, testWith } from '../support';

function* tests() {
  for (const sex of ['male', 'female'])
    for (const altitudeGroup of [0, 4])
      for (const waistIn of [32, 37, 39, 42])
        for (const bodyFatPct of [null, 20, 40])
          for (const strengthValue of ['DNF', 5, 31, 50])
            for (const coreValue of [34, 50])
              for (const [cardioEvent, cardioValue] of [
                ['run2mi', 850],
                ['run2mi', 1100],
                ['run2mi', 1365],
                ['hamr', 45],
                ['walk2km', 900],
                ['walk2km', 1500],
              ])
                yield testWith({
                  sex,
                  age: 42,
                  altitudeGroup,
                  waistIn,
                  bodyFatPct,
                  strengthValue,
                  coreValue,
                  cardioEvent,
                  cardioValue,
                });
}

test('following any advice earns the category and the composite that it promises', () => {
  let followed = 0;
  for (const input of tests()) {
    const advice = adviceFor(input);
    const { category } = scoreTest(input);
    if (category === 'Unsatisfactory') expect(advice.easiest).not.toBeNull();
    if (category === 'Excellent' || (category === 'Satisfactory' && input.cardioEvent === 'walk2km'))
      expect(advice).toBeNull();
    for (const route of [advice?.easiest, advice?.alone].filter(Boolean)) {
      const after = scoreTest(applyChanges(input, [...advice.mends, ...route.changes]));
      expect(advice.goal === 'pass' ? ['Satisfactory', 'Excellent'] : ['Excellent']).toContain(
        after.category,
      );
      expect(after.compositeTenths).toBe(route.score.compositeTenths);
      followed += 1;
    }
  }
  expect(followed).toBeGreaterThan(1000);
}, 60_000);

test('with the points there, the missed minimum is the whole advice', () => {
  expect(adviceFor(testWith({ coreValue: 32 }))).toMatchObject({
    goal: 'pass',
    shortTenths: 0,
    mends: [{ component: 'core', from: 32, to: 33 }],
    easiest: { changes: [] },
    alone: null,
  });
});

test('a test is compared with the one before its date, and is a best only above every pass', () => {
  const [later, failed, earlier] = [
    recordWith({ date: '2026-09-01', composite: 88 }),
    recordWith({ date: '2026-06-01', composite: 100, category: 'Unsatisfactory' }),
    recordWith({ date: '2026-04-01', composite: 80 }),
  ];
  const standing = (changes, self) =>
    standingOf(recordWith(changes), [later, failed, earlier], '2030-01-01', self);
  expect(standing({ composite: 85 })).toEqual({ before: failed });
  expect(standing({ composite: 88 }).beaten).toBeUndefined();
  expect(standing({ composite: 89 }).beaten).toBe(later);
  expect(standing({ composite: 99, category: 'Unsatisfactory' }).beaten).toBeUndefined();
  expect(standing({ date: later.date, composite: 85 }, later)).toEqual({ before: failed, beaten: earlier });
  expect(standing({ chart: 'specwar-eod' })).toEqual({});
});

test('a body fat figure is settled once no key could change its verdict', () => {
  const settled = (sex) =>
    ['', '2', '3', '7', '8', '24', '26', '26.', '26.4', '30', '36'].filter((text) =>
      isFigureSettled(text, testWith({ sex })),
    );
  expect(settled('male')).toEqual(['8', '24', '26.4', '30', '36']);
  expect(settled('female')).toEqual(['8', '24', '26', '26.', '26.4', '30']);
});
