import { expect, test } from 'vitest';
import { afterLogging, draftOfEntry, practiceFormOf, readPractice } from '../../src/entry/practice-form';
import { factsOf, legacyFacts } from '../../src/records/facts';
import { againstBest, bestsOf, howOld, scoreMark } from '../../src/training/log';
import { blanksOf, isPartial } from '../../src/training/partial-test';
import { chartedIn, seriesWithPractice } from '../../src/training/practice-series';
import { testedToday } from '../../src/training/tested-today';
import { traineeOf } from '../../src/training/trainee';
import { exemptFrom, recordWith, testWith } from '../support';

const TODAY = '2027-01-06';
const FAILED = { age: 27, heightIn: 69, waistIn: 38, strengthValue: 50, coreValue: 48, cardioValue: 1024 };
const saved = (changes = {}, date = '2026-12-01') =>
  recordWith(factsOf(testWith({ ...FAILED, ...changes }), date));
const entry = (exercise, value, date = TODAY, altitudeGroup = 0) => ({
  id: `${exercise}-${date}`,
  exercise,
  value,
  date,
  altitudeGroup,
  createdAt: `${date}T12:00:00.000Z`,
});
const member = (tests = [], practice = [], profile = {}, form = {}) =>
  traineeOf({ today: TODAY, profile, tests, practice, form: testWith(form) });

test('one test is shown as saved, even after a birthday, until practice adds to it', () => {
  const [tests, profile] = [[saved()], { birthDate: '1996-12-20' }];
  expect(testedToday(member(tests, [entry('plank', 60, '2026-11-01')], profile))).toMatchObject({
    saved: tests[0],
    facts: { composite: 74 },
  });
  const later = testedToday(member(tests, [entry('run2mi', 930)], profile));
  expect(later.saved).toBeUndefined();
  expect(later.facts).toMatchObject({ ageAtTest: 30, cardioValue: 930, category: 'Satisfactory' });
  expect(later.used).toMatchObject({ cardio: { from: 'practice' }, core: { from: 'test' } });
});

test('what has no result is missing, an exemption is not, and neither gives a verdict', () => {
  expect(
    testedToday(member([], [entry('pushup1m', 40)], {}, { age: null, exempt: exemptFrom('core') })),
  ).toMatchObject({
    missing: ['bodyComp', 'cardio'],
    lacks: ['age'],
    facts: { composite: null, category: 'Pending' },
  });
});

test('bests count tests and practice, keep the first of a tie, and leave out a test that was not finished', () => {
  const tests = [saved({ strengthValue: 60, cardioValue: 'DNF' }, '2026-12-20'), saved()];
  const trainee = member(tests, [entry('run2mi', 1000), entry('situp1m', 48), entry('waist', 39)]);
  expect(bestsOf(trainee)).toMatchObject({
    run2mi: { value: 1000, from: 'practice' },
    situp1m: { from: 'test', date: '2026-12-01' },
    pushup1m: { value: 50 },
    waist: { value: 38 },
  });
  expect(bestsOf(trainee, `run2mi-${TODAY}`).run2mi.value).toBe(1024);
});

test.each([
  [990, true, 'New best: 10 s faster'],
  [1000, false, 'Equals your best'],
  [1010, false, 'Your best is 16:40'],
])('a run of %i s against a best of 1000', (value, isBest, words) =>
  expect(againstBest(entry('run2mi', value), entry('run2mi', 1000))).toEqual({ isBest, words }),
);

test('an entry earns what it would in a test at its own altitude, and nothing without a chart', () => {
  const high = factsOf(testWith({ ...FAILED, altitudeGroup: 4 }), TODAY).cardioPts;
  expect(high).toBeGreaterThan(saved().cardioPts);
  expect(scoreMark(member([saved()]), entry('run2mi', 1024, TODAY, 4)).tenths).toBe(high * 10);
  expect(scoreMark(member([], [], {}, { sex: null, age: null }), entry('plank', 90)).lacks).toBe(
    'sex and age',
  );
  expect(
    scoreMark(member([], [], { birthDate: '2008-01-01' }), entry('plank', 90, '2020-01-01')).tenths,
  ).toBeNull();
});

test.each([
  [TODAY, 'today'],
  ['2027-01-05', 'yesterday'],
  ['2026-12-24', '13 days ago'],
  ['2026-12-23', '2 weeks ago'],
  ['2026-07-01', '6 months ago'],
  ['2024-01-01', '3 years ago'],
])('%s was %s', (date, words) => expect(howOld(date, TODAY)).toBe(words));

test('a test is partial only with a blank beside a result', () => {
  expect(blanksOf(saved({ waistIn: null, coreValue: null }))).toEqual(['bodyComp', 'core']);
  expect(isPartial(saved({ coreValue: null }))).toBe(true);
  expect(isPartial(saved({ coreValue: null, exempt: exemptFrom('core') }))).toBe(false);
  expect(isPartial(saved({ coreValue: 'DNF', cardioValue: null }))).toBe(false);
  expect(isPartial({ ...legacyFacts(TODAY), waistIn: 34 })).toBe(false);
});

test('the form opens on the usual event, reads back an entry, and refuses the future', () => {
  const trainee = member([], [entry('plank', 90)]);
  const read = (draft) => readPractice(practiceFormOf(trainee, draft), TODAY);
  expect(read({ coreValue: '230', altitudeGroup: 3 }).mark).toMatchObject({
    exercise: 'plank',
    value: 150,
    altitudeGroup: 0,
  });
  expect(read({ component: 'bodyComp', waist: '34.9' }).mark.value).toBe(34.5);
  for (const one of [entry('plank', 5), entry('hamr', 0, '2024-02-29', 2), entry('waist', 33.5)])
    expect(one).toMatchObject(read(draftOfEntry(one)).mark);
  expect(read({ coreValue: '230', date: '2027-01-07' })).toMatchObject({
    mark: null,
    errors: { date: expect.stringMatching(/future/) },
  });
  expect(afterLogging(practiceFormOf(trainee, { coreValue: '230', waist: '34' }))).not.toHaveProperty(
    'waist',
  );
});

test('practice joins the line of its own event, in date order', () => {
  const [tests, practice] = [
    [saved()],
    [entry('hamr', 50), entry('run2mi', 1000, '2026-12-01'), entry('run2mi', 1100, '2026-11-01')],
  ];
  const line = seriesWithPractice(tests, practice, 'run2mi');
  expect(line.map(({ value, test }) => [value, Boolean(test)])).toEqual([
    [1100, false],
    [1024, true],
    [1000, false],
  ]);
  expect(chartedIn('cardio', tests, practice)).toEqual({ taken: ['run2mi', 'hamr'], latest: 'hamr' });
});

test('an older run does not stand in for one that was not finished', () => {
  const tests = [saved({ cardioValue: 'DNF' }), saved({ cardioValue: 840 }, '2026-06-01')];
  expect(testedToday(member(tests)).facts.category).toBe('Unsatisfactory');
  expect(testedToday(member(tests, [entry('pushup1m', 55)])).missing).toEqual(['cardio']);
  expect(testedToday(member(tests, [entry('run2mi', 840)])).facts.category).toBe('Satisfactory');
});

test('the last test is the newest one, also if it has only a score', () => {
  const past = recordWith({ ...legacyFacts('2026-12-20'), composite: 72 });
  expect(testedToday(member([past, saved({ cardioValue: 840 })])).facts.composite).toBe(72);
});

test('the profile’s chart outranks the last test’s', () => {
  const trainee = member([saved()], [entry('pushup1m', 55)], { chart: 'specwar-eod' });
  expect(testedToday(trainee).facts.chart).toBe('specwar-eod');
});
