import { expect, test } from 'vitest';
import { describeChange, scaleOf } from '../../src/records/measures';
import {
  bestOf,
  comparableSets,
  describeSeries,
  directionOf,
  resultsOf,
  seriesOf,
} from '../../src/records/series';
import { recordWith } from '../support';

/** From oldest to newest. */
const tests = (...changes) => changes.map((change) => recordWith(change)).reverse();
const best = (list, measure) => bestOf(seriesOf(list, measure), scaleOf(measure))?.value;
const FAILED = { category: 'Unsatisfactory' };

test('a series leaves out what was not scored, and says the trend', () => {
  const list = tests(
    { date: '2026-04-01', composite: 80 },
    { date: '2026-04-02', composite: 91 },
    { date: '2026-04-10', composite: null },
    { date: '2026-12-01', composite: 88 },
  );
  expect(describeSeries('Composite', seriesOf(list, 'composite'), 'composite')).toBe(
    'Composite, 3 tests: up 8.0, from 80.0 on 1 April 2026 to 88.0 on 1 December 2026. Best: 91.0 on 2 April 2026.',
  );
});

test('a failed test is never a best, even an imported one without a category', () => {
  const list = tests({ composite: 80, strengthValue: 40 }, { ...FAILED, composite: 100, strengthValue: 67 });
  expect([best(list, 'composite'), best(list, 'pushup1m')]).toEqual([800, 40]);
  expect(best(tests({ source: 'legacy', category: null, composite: 74.9 }), 'composite')).toBeUndefined();
  expect(best(tests({ source: 'legacy', category: null, composite: 75 }), 'composite')).toBe(750);
});

test('events are never mixed, and each has its own better', () => {
  const list = tests(
    { cardioValue: 900, coreEvent: 'plank', coreValue: 100, waistIn: 33 },
    { cardioValue: 930, coreEvent: 'plank', coreValue: 120, waistIn: 34 },
    { cardioEvent: 'hamr', cardioValue: 60, waistIn: 35 },
    { cardioEvent: 'walk2km', cardioValue: null, waistIn: null },
  );
  expect(seriesOf(list, 'run2mi').map(({ value }) => value)).toEqual([900, 930]);
  expect(['run2mi', 'plank', 'waist'].map((measure) => best(list, measure))).toEqual([900, 120, 33]);
  expect(resultsOf(list, 'cardio')).toEqual({ taken: ['run2mi', 'hamr'], latest: 'hamr' });
  expect(resultsOf([], 'core')).toEqual({ taken: [], latest: undefined });
});

test.each([
  ['run2mi', 900, 930, '30 s slower'],
  ['run2mi', 990, 930, '1:00 faster'],
  ['plank', 100, 120, '20 s longer'],
  ['plank', 180, 110, '1:10 shorter'],
  ['hamr', 60, 59, '1 fewer shuttle'],
  ['waist', 34, 34.5, '0.5 in larger'],
  ['situp1m', 40, 40, 'no change'],
])('%s from %d to %d is "%s"', (measure, from, to, words) => {
  expect(describeChange(scaleOf(measure), from, to)).toBe(words);
});

test('passing or failing outranks the points', () => {
  const direction = (...two) => directionOf(...seriesOf(tests(...two), 'composite'));
  expect([
    direction({ composite: 80 }, { ...FAILED, composite: 100 }),
    direction({ ...FAILED, composite: 100 }, { composite: 80 }),
    direction({ composite: 80 }, { composite: 80 }),
  ]).toEqual(['failed', 'recovered', 'level']);
});

test('points from different charts stand apart', () => {
  const list = tests({ date: '2025-01-01' }, {}, { chart: 'specwar-eod' }, {});
  expect(comparableSets(list)).toEqual([[list[0], list[2]], [list[1]], [list[3]]]);
});
