import fc from 'fast-check';
import { expect, test } from 'vitest';
import { applyChanges, equalResults, planGoal } from '../../src/planning/goal';
import { ladderOf, neededIn } from '../../src/planning/needed';
import { scoreTest } from '../../src/scoring/score';
import { exemptFrom, testWith } from '../support';

const between = (min, max) => fc.integer({ min, max });
const results = (component, ranges) =>
  fc.oneof(
    ...Object.entries(ranges).map(([event, [min, max]]) =>
      fc.record({
        [`${component}Event`]: fc.constant(event),
        [`${component}Value`]: fc.oneof({ arbitrary: between(min, max), weight: 15 }, fc.constant('DNF')),
      }),
    ),
  );
const tests = fc
  .tuple(
    fc.record({
      sex: fc.constantFrom('male', 'female'),
      age: between(17, 65),
      altitudeGroup: between(0, 4),
      heightIn: between(60, 76),
      waistIn: between(28, 44),
      bodyFatPct: fc.option(between(15, 40), { freq: 2 }),
    }),
    results('strength', { pushup1m: [0, 70], hrpushup2m: [0, 55] }),
    results('core', { situp1m: [0, 60], clrc2m: [0, 60], plank: [0, 230] }),
    results('cardio', { run2mi: [780, 1800], hamr: [5, 90], walk2km: [900, 1200] }),
    fc
      .subarray(['bodyComp', 'strength', 'cardio'], { maxLength: 1 })
      .map((exempt) => ({ exempt: exemptFrom(...exempt) })),
  )
  .map((parts) => testWith(Object.assign({}, ...parts)));

test('every plan, scored, meets its goal, and no step of it can be dropped or eased', () => {
  fc.assert(
    fc.property(tests, fc.oneof(fc.constantFrom(750, 900), between(600, 1000)), (input, goal) => {
      const meets = (changes) => {
        const { minimumsMet, compositeTenths, tier2 } = scoreTest(applyChanges(input, changes));
        return minimumsMet && compositeTenths >= goal && (tier2 !== 'met' || goal <= 750);
      };
      const { mends, reached, singles, mix } = planGoal(input, goal);
      const routes = reached ? [{ changes: [] }] : [...singles, ...(mix ? [mix] : [])];
      expect(routes).not.toEqual([]);
      for (const { changes } of routes) {
        const whole = [...mends.changes, ...changes];
        expect(meets(whole)).toBe(true);
        for (const { component } of whole)
          expect(meets(whole.filter((change) => change.component !== component))).toBe(false);
        for (const step of changes) {
          for (const { value, tenths } of ladderOf(input, step.component)) {
            const easier = (value - step.from) * (step.to - value) > 0;
            if (tenths < step.tenths && easier) expect(meets([...whole, { ...step, to: value }])).toBe(false);
          }
        }
      }
    }),
    { seed: 90, numRuns: 500 },
  );
});

test('a missed minimum is mended first', () => {
  expect(planGoal(testWith({ strengthValue: 29 }), 750)).toMatchObject({
    reached: true,
    mends: { changes: [{ component: 'strength', from: 29, to: 30 }] },
  });
});

test('a goal out of reach has no route, and says how far one can get', () => {
  expect(planGoal(testWith({ waistIn: 42, coreValue: 50 }), 900, ['bodyComp'])).toMatchObject({
    reached: false,
    singles: [],
    mix: null,
    ceilingTenths: 800,
  });
});

test('with one component blank, it gives the result needed there', () => {
  const input = testWith({ age: 27, strengthValue: 44, coreValue: 42, cardioValue: null });
  expect(planGoal(input, 750)).toBeNull();
  expect(neededIn(input, 'cardio', 750)).toEqual({ tenths: 390, value: 1043 });
  expect(neededIn(input, 'cardio', 900)).toBeNull();
});

test('other events of a component have an equal result', () => {
  expect(equalResults(testWith(), 'cardio', 'run2mi', 440)).toEqual([
    { event: 'hamr', tenths: 440, value: 67 },
  ]);
});
