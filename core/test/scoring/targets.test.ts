import fc from 'fast-check';
import { expect, test } from 'vitest';
import { altitudeGap } from '../../src/scoring/altitude-gap';
import { scoreBody } from '../../src/scoring/body';
import { scoreEvent } from '../../src/scoring/event';
import { LIMITS } from '../../src/scoring/limits';
import { eventLadder, maximumOf, minimumOf, nextStep, waistLadder } from '../../src/scoring/targets';
import { EDITION, testWith } from '../support';

const members = fc.record({
  edition: fc.constant(EDITION),
  sex: fc.constantFrom('male', 'female'),
  age: fc.integer({ min: 17, max: 65 }),
  chart: fc.constantFrom('standard', 'standard', 'specwar-eod'),
  altitudeGroup: fc.integer({ min: 0, max: 4 }),
});
const events = fc.constantFrom(...Object.keys(EDITION.events));
const seeded = { seed: 2026, numRuns: 300 };

test('doing what a target says, or better, earns its points, and one unit worse does not', () => {
  fc.assert(
    fc.property(members, events, fc.nat(60), (member, event, margin) => {
      const better = event === 'run2mi' ? -1 : 1;
      const ladder = eventLadder(event, member);
      expect(ladder.map(({ tenths }) => tenths)).toEqual(EDITION.events[event].tenths);
      for (const { value, tenths } of ladder) {
        expect(scoreEvent(event, value, member).tenths).toBe(tenths);
        expect(scoreEvent(event, value + better * margin, member).tenths).toBeGreaterThanOrEqual(tenths);
        expect(scoreEvent(event, value - better, member).tenths).toBeLessThan(tenths);
      }
    }),
    seeded,
  );
});

test('the next step gains exactly what it promises', () => {
  fc.assert(
    fc.property(members, events, fc.nat(), (member, event, pick) => {
      const { min, max } = LIMITS[event];
      const value = min + (pick % (max - min + 1));
      const { tenths } = scoreEvent(event, value, member);
      const ladder = eventLadder(event, member);
      const step = nextStep(ladder, { value, tenths });
      if (step === null) return void expect(tenths).toBe(maximumOf(ladder).tenths);
      const improved = value + (event === 'run2mi' ? -step.amount : step.amount);
      expect(scoreEvent(event, improved, member).tenths).toBe(tenths + step.gainTenths);
    }),
    seeded,
  );
});

test('each waist target is the largest half inch that earns its points', () => {
  for (let height = 48; height <= 90; height += 0.5) {
    for (const { value, tenths } of waistLadder(height, EDITION)) {
      expect(scoreBody(height, value / 2, EDITION).tenths).toBe(tenths);
      expect(scoreBody(height, value / 2 + 0.5, EDITION).tenths).toBeLessThan(tenths);
    }
  }
  expect([70, 68.5].map((height) => maximumOf(waistLadder(height, EDITION)))).toEqual([
    { tenths: 200, value: 69 },
    { tenths: 200, value: 68 },
  ]);
});

test('there are no targets until the chart is known', () => {
  expect(eventLadder('run2mi', testWith({ age: null }))).toBeNull();
});

test('in an altitude gap the target is the safe time, and both sides are told', () => {
  const member = testWith({ age: 42, altitudeGroup: 4 });
  const gap = { faster: { seconds: 1365, tenths: 0 }, slower: { seconds: 1366, tenths: 350 } };
  expect(minimumOf(eventLadder('run2mi', member)).value).toBe(1364);
  expect([1364, 1365, 1366, 1367].map((time) => altitudeGap(time, member))).toEqual([null, gap, gap, null]);
});

test('one second slower scores higher at 12 places, and each is reported', () => {
  const reported = [];
  for (const sex of ['male', 'female']) {
    for (const { fromAge } of EDITION.ageBands) {
      for (const altitudeGroup of [1, 2, 3, 4]) {
        const member = testWith({ sex, age: Math.max(fromAge, 17), altitudeGroup });
        const points = (time) => scoreEvent('run2mi', time, member).tenths;
        for (let time = 480; time < 2400; time += 1) {
          if (points(time + 1) > points(time)) reported.push(altitudeGap(time, member) !== null);
        }
      }
    }
  }
  expect(reported).toEqual(Array(12).fill(true));
});
