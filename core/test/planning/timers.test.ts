import { describe, expect, test } from 'vitest';
import { EMPTY_FORM } from '../../src/entry/test-form';
import { timedResult } from '../../src/entry/timed-result';
import { scoreTest } from '../../src/scoring/score';
import { continued, elapsedOf, lapped, phaseOf, resumed, started, stopped } from '../../src/training/clock';
import {
  lapsOf,
  describeCourse,
  describePace,
  isTooSoon,
  splitTargets,
  trackOf,
  TRACKS,
} from '../../src/training/laps';
import { intervalProgram, programFor, stepAt } from '../../src/training/programs';
import { testDay } from '../../src/training/test-day';
import { EDITION, exemptFrom, testWith } from '../support';

describe('a clock', () => {
  const run = started('Run', programFor('run2mi', [], EDITION), 1000);

  test('resumes as if it had not been stopped, and continues from a pause', () => {
    const halted = stopped(lapped(run, 121_000), 201_000);
    expect(
      [halted, resumed(halted), continued(halted, 230_000)].map((clock) => elapsedOf(clock, 231_000)),
    ).toEqual([200_000, 230_000, 201_000]);
    expect(resumed(halted).lapsMs).toEqual([120_000]);
  });

  test('a run that is never stopped is forgotten, and a countdown is finished', () => {
    const countdown = started('Push-ups', programFor('pushup1m', [], EDITION), 1000);
    expect([run, stopped(run, 9e6), countdown].map((clock) => phaseOf(clock, 9e6))).toEqual([
      'forgotten',
      'forgotten',
      'finished',
    ]);
  });

  test('intervals signal the end of each step', () => {
    const steps = [
      { label: 'Run', seconds: 30 },
      { label: 'Turn', seconds: 2 },
    ];
    expect(
      intervalProgram(steps)
        .cues.map(({ atMs, sound }) => atMs / 1000 + sound[0])
        .join(' '),
    ).toBe('-3b -2b -1b 0s 27b 28b 29b 30s 32s');
    expect([-500, 30_000, 40_000].map((ms) => Object.values(stepAt(steps, ms)))).toEqual([
      [0, 30_000],
      [1, 2000],
      [1, 0],
    ]);
  });
});

describe('a course', () => {
  test.each([
    ['run2mi', 400, '8 laps of 400 m, then 19 m more', [119, 238, 357, 477, 596, 715, 835, 954, 960]],
    ['run2mi', TRACKS['440 yd'], '8 laps of 440 yd', [120, 240, 360, 480, 600, 720, 840, 960]],
    ['walk2km', 400, '5 laps of 400 m', [192, 384, 576, 768, 960]],
    ['walk2km', TRACKS['440 yd'], '4 laps of 440 yd, then 391 m more', [193, 386, 579, 772, 960]],
    ['run2mi', 1609.4, '2 laps of 1609.4 m', [480, 960]],
    ['walk2km', 5000, '2,000 m, which is less than one lap', [960]],
  ])('%s on laps of %d m is %s', (event, metres, words, targets) => {
    const course = lapsOf(event, metres);
    expect([describeCourse(course), splitTargets(course, 960)]).toEqual([words, targets]);
  });

  test('a second tap is no lap, but a finish a few strides on counts', () => {
    const course = lapsOf('run2mi', 402);
    const laps = Array.from({ length: 8 }, (_, lap) => (lap + 1) * 120_000);
    expect([isTooSoon(course, laps.slice(0, 1), 121_500), isTooSoon(course, laps, 960_900)]).toEqual([
      true,
      false,
    ]);
  });

  test('pace is said in words, and an impossible track is not used', () => {
    expect([4, 0, -62].map(describePace)).toEqual(['4 s ahead', 'On pace', '1:02 behind']);
    expect([undefined, 0.001, 200].map(trackOf)).toEqual([400, 400, 200]);
  });
});

describe('test day', () => {
  const member = (changes = {}) =>
    testWith({ age: 27, waistIn: 34, strengthValue: 55, coreValue: 50, cardioValue: null, ...changes });

  test.each([
    ['run2mi', 1],
    ['hamr', -1],
  ])('what the %s needs is exact', (cardioEvent, worse) => {
    const input = member({ cardioEvent });
    const { pass, excellent } = testDay(input);
    expect(
      [pass, pass + worse, excellent, excellent + worse].map(
        (cardioValue) => scoreTest({ ...input, cardioValue }).category,
      ),
    ).toEqual(['Satisfactory', 'Unsatisfactory', 'Excellent', 'Satisfactory']);
  });

  test('a walker gets the limit, unless the rest falls short', () => {
    const input = member({ cardioEvent: 'walk2km' });
    const { pass, excellent } = testDay(input);
    expect([pass, pass + 1].map((cardioValue) => scoreTest({ ...input, cardioValue }).category)).toEqual([
      'Satisfactory',
      'Unsatisfactory',
    ]);
    expect(excellent).toBeNull();
    expect(testDay({ ...input, strengthValue: 30, coreValue: 33 })).toMatchObject({
      pass: null,
      tier2: null,
    });
  });

  test('Tier 2 is offered before body fat is known, and named once it is counted on', () => {
    const input = member({ waistIn: 42, strengthValue: 57, coreValue: 52 });
    const [before, after] = [input, { ...input, bodyFatPct: 24 }].map(testDay);
    expect(before.tier2).toEqual({ measured: false, maxPct: 26, otherwise: after.pass });
    expect(after.tier2).toEqual({ measured: true, maxPct: 26, otherwise: before.pass });
    expect(scoreTest({ ...input, bodyFatPct: 24, cardioValue: after.pass })).toMatchObject({
      tier2: 'met',
      category: 'Satisfactory',
    });
    expect(testDay({ ...input, bodyFatPct: 30 }).pass).toBe(before.pass);
  });

  test('it says what is lacking or already lost, and follows whichever component is last', () => {
    expect(testDay(member({ age: null, coreValue: null }))).toEqual({
      kind: 'waiting',
      lacking: ['age', 'core'],
    });
    expect(testDay(member({ strengthValue: 5, coreValue: null }))).toEqual({
      kind: 'failed',
      component: 'strength',
      finished: true,
    });
    expect(testDay(member({ coreValue: null, cardioValue: 900 })).component).toBe('core');
    expect(testDay(member({ exempt: exemptFrom('cardio') })).component).toBe('core');
  });
});

test("a timer's result names what it replaces on the form, and keeps another event's", () => {
  const form = { ...EMPTY_FORM, cardioValue: '1530' };
  const put = (from, event, value) =>
    timedResult(from, { today: '2027-01-06', birthDate: null }, ['cardio', event], value);
  const run = put(form, 'run2mi', 960);
  expect([run.replaces, { ...form, ...run.edits, ...run.undo }]).toEqual(['15:30', form]);
  expect(put(form, 'hamr', 40)).toMatchObject({
    replaces: null,
    edits: { cardioValue: '40', setAside: { run2mi: '1530' } },
  });
  const byLevel = { ...EMPTY_FORM, cardioEvent: 'hamr', hamrByLevel: true, hamrLevel: '2', hamrShuttle: '3' };
  expect(put(byLevel, 'hamr', 40).replaces).toBe('10');
});
