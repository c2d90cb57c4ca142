import { describe, expect, test, vi } from 'vitest';
import { EMPTY_FORM, formFromInput, readForm, testDateError } from '../../src/entry/test-form';
import { read } from '../files/read';
import { scoreMember } from '../../src/groups/group';
import { boundsOf } from '../../src/planning/bounds';
import { applyChanges, planGoal } from '../../src/planning/goal';
import { factsOf, inputOf, predatesStandards } from '../../src/records/facts';
import { failureLine, summarize } from '../../src/records/summary';
import { explain } from '../../src/scoring/explain';
import { scoreTest } from '../../src/scoring/score';
import { checkStandards } from '../../src/standards/check';
import { editionByVersion, editionFor, editionOn } from '../../src/standards/editions';
import { resultAt } from '../../src/training/programs';
import { MADE_UP } from '../made-up-edition';
import { EDITION, testWith } from '../support';

vi.mock('../../src/standards/bundled', async (original) => ({
  EDITIONS: [(await original()).EDITIONS[0], (await import('../made-up-edition')).MADE_UP],
}));

const [BEFORE, AFTER] = ['2026-12-31', '2027-01-01'];
const OLD = testWith({ age: 27, waistIn: 34.5, strengthValue: 50, coreValue: 48, cardioValue: 930 });
const NEW = { ...OLD, edition: MADE_UP };
const composite = (input) => scoreTest(input).compositeTenths / 10;

test('the made-up edition is a valid one', () => {
  expect(checkStandards(MADE_UP)).toEqual([]);
});

test('an edition is found by date or by version', () => {
  expect(['2020-01-01', BEFORE, AFTER].map(editionOn)).toEqual([EDITION, EDITION, MADE_UP]);
  expect(['2027-01', '2031-01', null].map(editionByVersion)).toEqual([MADE_UP, undefined, undefined]);
});

test('a date under the older edition can still be scored', () => {
  expect([testDateError(BEFORE), predatesStandards({ date: BEFORE })]).toEqual([null, false]);
});

test.each([
  [BEFORE, 85.5, '2026-03'],
  [AFTER, 83, '2027-01'],
])('a new test on %s scores %d', (today, points, standardsVersion) => {
  const { input } = readForm(formFromInput(OLD, null), { today, birthDate: null });
  expect(factsOf(input, today)).toMatchObject({ composite: points, standardsVersion });
});

test.each([
  ['its date unchanged', BEFORE, '2026-03', BEFORE, '2026-03'],
  ['saved before the app had the edition of its date', AFTER, '2026-03', AFTER, '2026-03'],
  ['moved within one edition’s period', AFTER, '2026-03', '2027-02-01', '2026-03'],
  ['moved into a later edition', BEFORE, '2026-03', AFTER, '2027-01'],
  ['moved into an earlier edition', AFTER, '2027-01', BEFORE, '2026-03'],
])('a correction, %s', (_name, date, standardsVersion, corrected, expected) => {
  const context = { today: '2027-06-01', birthDate: null, saved: { date, standardsVersion } };
  expect(readForm(formFromInput(OLD, corrected), context).input.edition.version).toBe(expected);
});

test('no edition stands in for one that this build lacks', () => {
  expect(() => editionFor(AFTER, { date: AFTER, standardsVersion: '2031-01' })).toThrow(/2031-01/);
});

test('a group is scored by its version, whatever is in force', () => {
  const member = { name: 'A', birthDate: null, form: formFromInput(OLD, null) };
  const under = (standardsVersion) =>
    scoreMember({ date: AFTER, altitudeGroup: 0, standardsVersion }, member);
  expect(['2026-03', '2027-01'].map((version) => composite(under(version).input))).toEqual([85.5, 83]);
});

test('a roster’s rows take the edition of their own dates, or the one given', () => {
  const text = [
    'Date,Sex,Age,Height,Waist,Push-ups,Sit-ups,Run',
    ...[BEFORE, AFTER, ''].map((date) => `${date},M,27,70,34.5,50,48,15:30`),
  ].join('\n');
  const scores = (saved) => read(text, { date: AFTER, saved }).rows.map(({ input }) => composite(input));
  expect(scores(undefined)).toEqual([85.5, 83, 83]);
  expect(scores({ date: AFTER, standardsVersion: EDITION.version })).toEqual([85.5, 85.5, 85.5]);
});

describe('a saved walk that only the newer edition would pass', () => {
  const walk = { cardioEvent: 'walk2km', cardioValue: 1100 };
  const facts = factsOf({ ...OLD, ...walk }, AFTER);

  test('keeps each status', () => {
    expect(facts.status).toEqual({ bodyComp: 'met', strength: 'met', core: 'met', cardio: 'missed' });
    expect(factsOf({ ...NEW, ...walk }, AFTER).status.cardio).toBe('met');
  });

  test('is judged and explained by its own edition when it holds no status', () => {
    const format1 = { ...facts, status: undefined };
    expect(failureLine(format1)).toBe('Minimum missed: Walk');
    expect(explain(inputOf(format1))).toEqual(explain({ ...OLD, ...walk }));
  });

  test('shows what it holds when its edition is unknown', () => {
    const unknown = { ...facts, standardsVersion: '2031-01' };
    expect(failureLine(unknown)).toBe('Minimum missed: Walk');
    expect(summarize(unknown, 'strength')).toEqual(summarize(facts, 'strength'));
  });
});

test('two editions never share a ladder', () => {
  const bounds = (component) => [OLD, NEW, OLD].map((input) => boundsOf(input, component).max);
  expect(bounds('strength')).toEqual(['63', '69', '63']);
  expect(bounds('bodyComp')).toEqual(['34.5 in', '35.5 in', '34.5 in']);
});

test('a plan earns its goal under the edition that it was made for', () => {
  const { singles } = planGoal(NEW, 855);
  const { changes } = singles.find((route) => route.changes[0].component === 'strength');
  expect([changes[0].to, composite(applyChanges(NEW, changes))]).toEqual([56, 85.5]);
});

test('explanations use the edition’s figures', () => {
  const words = JSON.stringify(explain({ ...NEW, altitudeGroup: 1 }));
  expect(words).toContain('Excellent starts at 92');
  expect(words).toContain('10,500–10,999 ft');
});

test('HAMR levels and the timer follow the edition', () => {
  const form = { ...EMPTY_FORM, cardioEvent: 'hamr', hamrByLevel: true, hamrLevel: '2', hamrShuttle: '1' };
  expect(
    [BEFORE, AFTER].map((today) => readForm(form, { today, birthDate: null }).input.cardioValue),
  ).toEqual([8, 9]);
  expect([EDITION, MADE_UP].map((edition) => resultAt('hamr', 71_500, edition))).toEqual([8, 7]);
});
