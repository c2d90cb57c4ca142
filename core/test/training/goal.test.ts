import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../../src/dates';
import { reaches } from '../../src/planning/needed';
import { factsOf } from '../../src/records/facts';
import { scoreTest } from '../../src/scoring/score';
import { COMPONENTS } from '../../src/terms';
import { changeAWeek, courseOf, goalCheckpoints } from '../../src/training/course';
import { GOAL } from '../../src/training/goal';
import { goalFrom, readGoalForm } from '../../src/training/goal-form';
import { canTrade, countedIn, firstTargets, fittedTargets, marksIn, trade } from '../../src/training/targets';
import { testOn, traineeOf, withMarks } from '../../src/training/trainee';
import { betterResults, nearTier2 } from '../planning/arbitrary';
import { exemptFrom, recordWith, testWith } from '../support';

const SET_ON = '2027-01-06';
const day = (days) => addDays(SET_ON, days);
const FAILED = { age: 27, waistIn: 38, strengthValue: 40, coreValue: 40, cardioValue: 1080 };
const BLANK = { sex: null, age: null, heightIn: null, waistIn: null };

const saved = (changes, date = day(-1)) => recordWith(factsOf(testWith({ ...FAILED, ...changes }), date));
const logged = (days, exercise, value) => ({
  id: `${days}${exercise}`,
  date: day(days),
  createdAt: `${day(days)}T12:00:00.000Z`,
  altitudeGroup: 0,
  exercise,
  value,
});
const member = (days, { tests = [saved()], practice = [], profile = {} } = {}) =>
  traineeOf({ today: day(days), profile, tests, practice, form: testWith(BLANK) });
function keep(trainee = member(0), form = {}, on = (date) => testOn(trainee, date), typedAt) {
  return goalFrom(readGoalForm(form, { today: SET_ON, offered: day(70), on }), SET_ON, typedAt);
}
const logOf = (days, marks) =>
  Object.values(marks).map(({ exercise, value }) => logged(days, exercise, value));

test('targets reach the goal after any trades, and so does every better result, with Tier 2 or without', () => {
  const steps = fc.array(fc.tuple(fc.constantFrom(...COMPONENTS), fc.constantFrom(1, -1)), { maxLength: 8 });
  fc.assert(
    fc.property(
      nearTier2,
      fc.constantFrom(750, 830, 900),
      fc.boolean(),
      steps,
      (today, tenths, waistFixed, moves) => {
        const aim = { today, tenths, waistFixed };
        let targets = firstTargets(aim);
        if (!targets) return waistFixed;
        for (const [component, by] of moves) {
          const traded = trade(aim, targets, component, by);
          expect(canTrade(aim, targets, component, by)).toBe(traded !== null);
          targets = traded ?? targets;
        }
        const marks = marksIn(targets);
        if (waistFixed) expect(marks.bodyComp.value).toBe(today.waistIn);
        expect(marksIn(fittedTargets(aim, marks))).toEqual(marks);
        const better = countedIn(today).flatMap((component) =>
          betterResults(withMarks(today, marks), component),
        );
        expect(better.filter((input) => !reaches(scoreTest(input), tenths))).toEqual([]);
      },
    ),
    { seed: 15, numRuns: 200 },
  );
});

test('more push-ups buy a slower run, and a slower run asks for more elsewhere', () => {
  const aim = { today: testWith({ ...FAILED, coreValue: 60 }), tenths: 850, waistFixed: true };
  const first = firstTargets(aim);
  const harder = [1, 1].reduce((targets, by) => trade(aim, targets, 'strength', by), first);
  expect(harder.strengthValue).toBeGreaterThan(first.strengthValue);
  expect(harder.cardioValue).toBeGreaterThan(first.cardioValue);
  expect(trade(aim, first, 'cardio', -1).strengthValue).toBeGreaterThan(first.strengthValue);
  expect(trade(aim, first, 'bodyComp', 1)).toBeNull();
});

test('checkpoints climb week by week to the targets, and the log is ahead, on course or behind', () => {
  const goal = keep(member(0), { choice: 'excellent' });
  expect(GOAL.fields.goal.safeParse(goal).success).toBe(true);
  const points = goalCheckpoints(goal, member(0));
  expect(points.map(({ date }) => date)).toEqual([7, 14, 21, 28, 35, 42, 49, 56, 63, 70].map(day));
  expect(points[9].marks).toEqual(goal.targets);
  const gain = 1080 - goal.targets.cardio.value;
  expect(points[4].marks.cardio.value).toBe(1080 - Math.floor(gain / 2));
  expect(changeAWeek(courseOf(goal, member(0)).legs[3], SET_ON, goal.date)).toBeCloseTo(gain / 10);

  const status = (days, marks = {}) => courseOf(goal, member(days, { practice: logOf(days, marks) })).status;
  expect(status(0)).toBe('on course');
  expect(status(22)).toBe('behind');
  expect(status(22, points[2].marks)).toBe('on course');
  expect(status(22, points[4].marks)).toBe('ahead');
  expect(status(22, { ...points[4].marks, core: { exercise: 'situp1m', value: 5 } })).toBe('behind');
  expect(status(22, goal.targets)).toBe('reached');
  expect(status(70)).toBe('behind');
  expect(status(71)).toBe('date passed');
  expect(status(71, goal.targets)).toBe('reached');
});

test('a goal is planned on its date’s chart', () => {
  const trainee = member(0, { profile: { birthDate: '1997-02-01' }, tests: [saved({ age: 29 })] });
  expect(keep(trainee).member.age).toBe(30);
  expect(keep(trainee, { date: day(14) }).member.age).toBe(29);
  expect([day(0), day(800), null].map((date) => keep(trainee, { date }))).toEqual([null, null, null]);
});

test.each([
  ['event', { practice: [logged(2, 'hamr', 38), logged(3, 'hamr', 40)] }],
  ['height', { tests: [saved({ heightIn: 66 }, day(3))] }],
  ['birth date', { profile: { birthDate: '2005-01-01' } }],
  ['exemption', { tests: [saved({ exempt: exemptFrom('cardio') }, day(3))] }],
  ['walk', { practice: [logged(2, 'walk2km', 1110), logged(3, 'walk2km', 1100)] }],
])('after a change of %s the targets still reach the goal', (_, changes) => {
  const goal = keep();
  expect(courseOf(goal, member(3)).refitted).toBe(false);
  const { aim, targets, refitted } = courseOf(goal, member(3, changes));
  expect(refitted).toBe(true);
  expect(Object.keys(marksIn(targets))).toEqual(countedIn(aim.today));
  expect(targets.cardioEvent).toBe(aim.today.cardioEvent);
  expect(reaches(scoreTest(withMarks(aim.today, marksIn(targets))), 750)).toBe(true);
});

test('one try at another event leaves the goal alone, and a change to one with its minimum missed is behind', () => {
  const [goal, tried] = [keep(), [logged(1, 'plank', 30)]];
  expect(courseOf(goal, member(1, { practice: tried }))).toMatchObject({ refitted: false });
  expect(courseOf(goal, member(2, { practice: [...tried, logged(2, 'plank', 31)] })).status).toBe('behind');
});

test('a new event keeps its points, and starts from its first result', () => {
  const goal = keep();
  const cardio = (course) => scoreTest(course.targets).components.cardio.tenths;
  const course = courseOf(goal, member(20, { practice: [logged(3, 'hamr', 40), logged(20, 'hamr', 44)] }));
  expect(cardio(course)).toBe(cardio(courseOf(goal, member(0))));
  expect(course.legs[3]).toMatchObject({ start: { value: 40, date: day(3) }, now: 44 });
});

test('a goal from a test that was never saved stands on it until later results come', () => {
  const typed = testWith({ ...FAILED, heightIn: 69, strengthValue: 35, exempt: exemptFrom('core') });
  const goal = keep(undefined, {}, () => typed, `${SET_ON}T09:00:00.000Z`);
  for (const tests of [[], [saved()]]) {
    const { aim, refitted } = courseOf(goal, member(2, { tests, practice: [logged(2, 'run2mi', 1050)] }));
    expect(aim.today).toEqual({ ...typed, coreValue: null, cardioValue: 1050 });
    expect(refitted).toBe(false);
  }
  expect(courseOf(goal, member(2, { tests: [saved({}, day(1))] })).aim.today.strengthValue).toBe(40);
});

test('a blank walk gets its limit, a run not finished its minimum or more, and nothing to score no plan', () => {
  const plan = (changes) => firstTargets({ today: testWith(changes), tenths: 750, waistFixed: false });
  expect(plan({ cardioEvent: 'walk2km', cardioValue: null }).cardioValue).toBe(976);
  expect(scoreTest(plan({ cardioValue: 'DNF' })).components.cardio.tenths).toBe(350);
  expect(plan({ exempt: exemptFrom(...COMPONENTS) })).toBeNull();
});
