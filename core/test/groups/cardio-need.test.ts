import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatResult } from '../../src/format';
import { cardioNeed } from '../../src/groups/cardio-need';
import { LIMITS } from '../../src/scoring/limits';
import { scoreTest } from '../../src/scoring/score';
import { exemptFrom, testWith } from '../support';

const between = (min, max) => fc.integer({ min, max });
const mostly = (usual, ...rare) => fc.oneof({ weight: 12, arbitrary: usual }, fc.constantFrom(...rare));

const members = fc
  .record({
    sex: mostly(fc.constantFrom('male', 'female'), null),
    age: mostly(between(17, 65), null),
    chart: mostly(fc.constant('standard'), 'specwar-eod'),
    altitudeGroup: between(0, 4),
    heightIn: mostly(between(62, 74), null),
    waistIn: mostly(
      between(60, 90).map((halves) => halves / 2),
      null,
    ),
    strengthValue: mostly(between(25, 65), null, 'DNF', 0),
    coreValue: mostly(between(28, 58), null, 'DNF', 0),
    cardioEvent: fc.constantFrom('run2mi', 'hamr', 'walk2km'),
    cardioValue: fc.constantFrom(null, 'DNF', 50, 900),
    bodyFatPct: fc.constantFrom(null, null, 20, 40),
    exempt: fc
      .oneof(fc.constant([]), fc.subarray(['bodyComp', 'strength', 'core']))
      .map((names) => exemptFrom(...names)),
  })
  .map(testWith);

/** Tries every result from the best down, and gives the last one before the first that does not hold. */
function weakestWhere(input, holds) {
  const { min, max } = LIMITS[input.cardioEvent];
  const [best, step] = input.cardioEvent === 'hamr' ? [max, -1] : [min, 1];
  let value = best;
  while (value >= min && value <= max && holds(scoreTest({ ...input, cardioValue: value }))) value += step;
  return value === best ? null : value - step;
}

const passes = ({ category }) => category === 'Satisfactory' || category === 'Excellent';

/** The need, from the scorer alone. */
function searched(input) {
  const best = scoreTest({ ...input, cardioValue: input.cardioEvent === 'hamr' ? 150 : 480 });
  if (!best.minimumsMet) return { kind: 'cannot', value: null };
  if (best.category === 'Pending') {
    const value = weakestWhere(input, ({ components }) => components.cardio.status === 'met');
    return { kind: value === null ? 'unknown' : 'minimum', value };
  }
  if (passes(best)) return { kind: 'pass', value: weakestWhere(input, passes) };
  if (best.tier2 === 'needed' && input.sex === null) return { kind: 'unknown', value: null };
  const value = weakestWhere({ ...input, bodyFatPct: input.bodyFatPct ?? 20 }, passes);
  return { kind: value === null ? 'cannot' : 'tier2', value };
}

test('the need and every better result pass, and one step worse does not', () => {
  const seen = new Set();
  fc.assert(
    fc.property(members, (input) => {
      const { text, ...need } = cardioNeed(input);
      expect(need).toEqual(searched(input));
      if (need.value !== null) expect(text).toContain(formatResult(input.cardioEvent, need.value));
      seen.add(`${need.kind} ${input.cardioEvent} ${input.altitudeGroup}`);
    }),
    { seed: 2026, numRuns: 4000 },
  );
  // Each of the five kinds, in each event, at each altitude.
  expect(seen.size).toBe(5 * 3 * 5);
}, 60_000);

const MEMBER = { age: 27, waistIn: 42, strengthValue: 50, coreValue: 48, cardioValue: null };

test.each([
  [{ waistIn: 34.5 }, 'pass', 'Needs 19:55 to pass'],
  [{ strengthValue: null }, 'minimum', 'Minimum 19:55; a pass depends on the missing results'],
  [{ strengthValue: 10 }, 'cannot', 'Cannot pass: Push-ups minimum missed'],
  [{ coreValue: 'DNF' }, 'cannot', 'Cannot pass: Sit-ups not finished'],
  [{ bodyFatPct: 30 }, 'cannot', 'Cannot pass with the other results'],
  [{ age: null }, 'unknown', 'Needs age'],
  [{ exempt: exemptFrom('cardio') }, 'unknown', 'Exempt'],
])('with %j the need is %s', (changes, kind, text) => {
  expect(cardioNeed(testWith({ ...MEMBER, ...changes }))).toMatchObject({ kind, text });
});

test('a need that rests on Tier 2 says so until body fat is measured', () => {
  const before = cardioNeed(testWith(MEMBER));
  expect(before.text).toMatch(/^Needs \d\d:\d\d and Tier 2 to pass$/);
  expect(cardioNeed(testWith({ ...MEMBER, bodyFatPct: 26 }))).toMatchObject({
    kind: 'pass',
    value: before.value,
  });
});

test('a walker who is exempt from all else is given the limit, not a failure', () => {
  const walker = testWith({
    ...MEMBER,
    cardioEvent: 'walk2km',
    exempt: exemptFrom('bodyComp', 'strength', 'core'),
  });
  expect(cardioNeed(walker)).toEqual({ kind: 'minimum', value: 976, text: 'Needs 16:16 to pass the walk' });
});

test('nobody is told that they cannot pass while Tier 2 waits for their sex', () => {
  expect(cardioNeed(testWith({ ...MEMBER, chart: 'specwar-eod', sex: null })).kind).toBe('unknown');
});
