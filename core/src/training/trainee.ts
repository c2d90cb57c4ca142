import { ageOn, type CalendarDate } from '../dates';
import { inputOf } from '../records/facts';
import { isTaken } from '../records/history';
import type { Profile } from '../records/profile';
import type { SavedTest, TestResult } from '../records/types';
import type { TestInput } from '../scoring/types';
import { editionOn } from '../standards/editions';
import { COMPONENTS, EVENT_COMPONENTS, type AltitudeGroup, type Component } from '../terms';
import { componentOf, type Mark, type Practice } from './practice';

/** A result of the member's, from the practice log or from a test. */
export interface Result extends Mark {
  date: CalendarDate;
  createdAt: string;
  altitudeGroup: AltitudeGroup;
  from: 'practice' | 'test';
}

/** What is known of a member who trains. */
export interface Trainee {
  today: CalendarDate;
  profile: Profile;
  /** The tests that have been taken, and every result in them and in the log. Both are newest first. */
  tests: SavedTest[];
  results: Result[];
  latest: Partial<Record<Component, Result>>;
  /** Their own form on Calculate, for what neither a test nor the profile says. */
  form: TestInput;
}

/** Later is greater. */
export const order = ({ date, createdAt }: Pick<Result, 'date' | 'createdAt'>): string => date + createdAt;

export function resultsIn(test: TestResult): Result[] {
  const { date, createdAt, waistIn } = test;
  const marks = EVENT_COMPONENTS.flatMap((component): Mark[] => {
    const [exercise, value] = [test[`${component}Event`], test[`${component}Value`]];
    return exercise === null || value === null ? [] : [{ exercise, value }];
  });
  if (waistIn !== null) marks.push({ exercise: 'waist', value: waistIn });
  return marks.map((mark) => ({
    ...mark,
    date,
    createdAt,
    altitudeGroup: test.altitudeGroup ?? 0,
    from: 'test',
  }));
}

/** The results last worked out for a log. Years of it take a while to sort, and every screen of Train asks. */
const sorted = new WeakMap<
  readonly Practice[],
  { tests: SavedTest[]; today: CalendarDate; results: Result[] }
>();

export function resultsOf(tests: SavedTest[], practice: readonly Practice[], today: CalendarDate): Result[] {
  const known = sorted.get(practice);
  if (known?.tests === tests && known.today === today) return known.results;
  const results = [
    ...tests.flatMap(resultsIn),
    ...practice.map((entry): Result => ({ ...entry, from: 'practice' })),
  ]
    .filter((result) => isTaken(result, today))
    .map((result) => [order(result), result] as const)
    .sort(([a], [b]) => (a < b ? 1 : a > b ? -1 : 0))
    .map(([, result]) => result);
  sorted.set(practice, { tests, today, results });
  return results;
}

export function traineeOf(
  given: Pick<Trainee, 'today' | 'profile' | 'tests' | 'form'> & { practice: readonly Practice[] },
): Trainee {
  const { today, profile, form } = given;
  const tests = given.tests.filter((test) => isTaken(test, today));
  const results = resultsOf(given.tests, given.practice, today);
  const latest: Trainee['latest'] = {};
  for (const result of results) latest[componentOf(result.exercise)] ??= result;
  // An event that was not finished leaves no result, and none from before it stands in.
  for (const component of EVENT_COMPONENTS) {
    const [stopped, result] = [tests.find(({ didNotFinish }) => didNotFinish[component]), latest[component]];
    if (stopped && result && order(result) < order(stopped)) latest[component] = undefined;
  }
  return { today, profile, form, tests, results, latest };
}

/** An age that was given on one day, with the whole years until another. It can be one too low. */
export const ageFrom = (age: number, givenOn: CalendarDate, date: CalendarDate): number =>
  age + Math.max(ageOn(givenOn, date), 0);

/** From the birth date. Otherwise from the last test's, unless the age typed on Calculate shows a birthday since. */
export function ageAt({ profile, tests, form, today }: Trainee, date: CalendarDate): number | null {
  if (profile.birthDate) return ageOn(profile.birthDate, date);
  const last = tests.find(({ ageAtTest }) => ageAtTest !== null);
  const since = (day: CalendarDate): number | null =>
    last ? ageFrom(Number(last.ageAtTest), last.date, day) : null;
  const typed = form.age !== null && (!last || form.age - 1 === since(today));
  return typed ? ageFrom(Number(form.age), today, date) : since(date);
}

/** The test with these results in place of its own. */
export function withMarks(input: TestInput, marks: Partial<Record<Component, Mark>>): TestInput {
  return COMPONENTS.reduce((test, component): TestInput => {
    const mark = marks[component];
    if (!mark) return test;
    const exempt = { ...test.exempt, [component]: false };
    return component === 'bodyComp'
      ? { ...test, exempt, waistIn: mark.value }
      : { ...test, exempt, [`${component}Event`]: mark.exercise, [`${component}Value`]: mark.value };
  }, input);
}

/**
 * The member's latest result in each component, as a test on this date's chart. The height is the last test's, since
 * it was measured there. A component that was exempt in that test stays so until a later result is logged.
 */
export function testOn(trainee: Trainee, date: CalendarDate): TestInput {
  const { profile, tests, latest, form } = trainee;
  const lastTest = tests.find((test) => inputOf(test) !== null);
  const last = lastTest && inputOf(lastTest);
  const current = Object.entries(latest).filter(
    ([component, result]) =>
      result && (!lastTest?.exempt[component as Component] || order(result) > order(lastTest)),
  );
  return withMarks(
    {
      ...(last ?? form),
      edition: editionOn(date),
      sex: profile.sex ?? last?.sex ?? form.sex,
      age: ageAt(trainee, date),
      chart: profile.chart ?? (last ?? form).chart,
      heightIn: tests.find(({ heightIn }) => heightIn !== null)?.heightIn ?? form.heightIn,
      altitudeGroup: latest.cardio?.altitudeGroup ?? form.altitudeGroup,
      waistIn: null,
      strengthValue: null,
      coreValue: null,
      cardioValue: null,
      bodyFatPct: null,
    },
    Object.fromEntries(current),
  );
}
