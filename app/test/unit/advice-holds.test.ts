import fc from 'fast-check';
import { expect, test } from 'vitest';
import { adviceFor } from '../../../core/src/planning/advice';
import { applyChanges, planGoal } from '../../../core/src/planning/goal';
import { neededIn, reaches, withResult } from '../../../core/src/planning/needed';
import { scoreTest } from '../../../core/src/scoring/score';
import { betterResults, EVENT_PARTS, nearTier2 } from '../../../core/test/planning/arbitrary';
import { exemptFrom, testWith, valueOf } from '../../../core/test/support';
import { hintFor } from '../../src/features/calculate/guidance';

const RUNS = { seed: 15, numRuns: 300 };
const goals = fc.oneof(fc.constantFrom(750, 900), fc.integer({ min: 700, max: 1000 }));
const hint = (input, component) => hintFor(input, scoreTest(input), component);
const onTier2 = (changes = {}) =>
  testWith({
    age: 27,
    waistIn: 42,
    strengthValue: 57,
    coreValue: 52,
    cardioValue: valueOf('16:45'),
    bodyFatPct: 24,
    ...changes,
  });

test('a plan, and the advice on Result, hold for every better result', () => {
  fc.assert(
    fc.property(nearTier2, goals, (input, goal) => {
      const { mends, reached, singles, mix } = planGoal(input, goal);
      const advice = adviceFor(input);
      const promises = [
        ...[reached && { changes: [] }, ...singles, mix].map((route) => [route, goal]),
        ...[advice?.easiest, advice?.alone].map((route) => [route, advice?.goalTenths]),
      ];
      for (const [route, tenths] of promises.filter(([route]) => route)) {
        const done = applyChanges(input, [...mends.changes, ...route.changes]);
        for (const component of route.changes.map((change) => change.component))
          expect(betterResults(done, component).filter((t) => !reaches(scoreTest(t), tenths))).toEqual([]);
      }
    }),
    RUNS,
  );
});

test('the result needed in the last component holds for every better one', () => {
  fc.assert(
    fc.property(nearTier2, goals, fc.constantFrom('bodyComp', ...EVENT_PARTS), (input, goal, component) => {
      const needed = neededIn(input, component, goal);
      if (!needed) return;
      const better = betterResults(withResult(input, component, needed.value), component);
      expect(better.filter((t) => !reaches(scoreTest(t), goal))).toEqual([]);
    }),
    RUNS,
  );
});

test('a hint is one short line, and names the first better result that loses Tier 2 points', () => {
  let stops = 0;
  fc.assert(
    fc.property(nearTier2, fc.constantFrom(...EVENT_PARTS), (input, component) => {
      const line = hint(input, component) ?? '';
      expect(line.length).toBeLessThanOrEqual(56);
      const better = betterResults(input, component);
      const scores = better.map(scoreTest);
      const drop = scores.findIndex((score, index) => {
        const before = scores[index - 1];
        const ends = before?.tier2 === 'met' && score.tier2 === 'none' && before.minimumsMet;
        return ends && score.compositeTenths < before.compositeTenths;
      });
      if (drop === -1) return;
      stops += 1;
      expect(valueOf(/Tier 2 ends at (\d+(?::\d\d)?)/.exec(line)?.[1] ?? '')).toBe(
        better[drop][`${component}Value`],
      );
    }),
    RUNS,
  );
  expect(stops).toBeGreaterThan(10);
});

test('one second faster is not a gain where it ends Tier 2', () => {
  expect(hint(onTier2({ cardioValue: valueOf('14:14') }), 'cardio')).toBe(
    'Tier 2 ends at 14:13: the total falls to 75.0',
  );
});

test('a failing member hears when Tier 2 could pass them', () => {
  expect(adviceFor(onTier2({ bodyFatPct: null })).tier2).toMatchObject({ maxBodyFatPct: 26 });
  expect(adviceFor(onTier2({ bodyFatPct: 30 })).tier2).toBeNull();
  expect(hint(onTier2({ bodyFatPct: null, strengthValue: 45, cardioValue: null }), 'cardio')).toMatch(
    /^To pass, with Tier 2 met: \d\d:\d\d or faster$/,
  );
});

test('a walker with the walk blank is told the time, and an exempt component needs nothing', () => {
  const walker = testWith({ cardioEvent: 'walk2km', cardioValue: null });
  expect(neededIn(walker, 'cardio', 750)).toEqual({ tenths: 0, value: valueOf('16:16') });
  expect(hint(walker, 'cardio')).toBe('To pass: 16:16 or faster');
  expect(neededIn(testWith({ exempt: exemptFrom('cardio') }), 'cardio', 750)).toBeNull();
});
