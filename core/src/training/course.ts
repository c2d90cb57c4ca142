import { addDays, dayNumber, type CalendarDate } from '../dates';
import { reaches, rungsOf } from '../planning/needed';
import { scoreTest } from '../scoring/score';
import type { TestInput } from '../scoring/types';
import { COMPONENTS, EVENT_INFO, type Component } from '../terms';
import type { Goal, Marks } from './goal';
import { componentOf, type Exercise, type Mark } from './practice';
import { countedIn, exerciseIn, fittedTargets, marksIn, type Aim } from './targets';
import { testOn, withMarks, type Result, type Trainee } from './trainee';

export type Pace = 'ahead' | 'on course' | 'behind';
/** "no plan" is a goal that the member's present details put out of reach, or leave without a chart. */
export type GoalStatus = Pace | 'reached' | 'date passed' | 'no plan';

/** One component's way to its target, in seconds, reps, shuttles or inches. */
export interface Leg {
  component: Component;
  exercise: Exercise;
  /** Null while there is no result in it. */
  start: { value: number; date: CalendarDate } | null;
  now: number | null;
  target: number;
}

export interface Checkpoint {
  /** From 1. The last one falls on the goal's date, and holds the targets. */
  week: number;
  date: CalendarDate;
  marks: Marks;
}

/** A kept goal, as it stands today. */
export interface Course {
  aim: Aim;
  status: GoalStatus;
  targets: TestInput | null;
  /** The targets are no longer the ones that were kept. */
  refitted: boolean;
  legs: (Leg & { pace: Pace | null })[];
}

type Span = Pick<Goal, 'setOn' | 'date'>;

/** By how much `to` is better than `from`. */
export const gainIn = (exercise: Exercise, from: number, to: number): number =>
  exercise === 'waist' || EVENT_INFO[exercise].lowerIsBetter ? from - to : to - from;

/** The legs from today's results, for a goal that starts on `date`. */
export function legsOf(today: TestInput, targets: TestInput, date: CalendarDate): Leg[] {
  const [now, wanted] = [marksIn(today), marksIn(targets)];
  return COMPONENTS.flatMap((component) => {
    const [target, value] = [wanted[component], now[component]?.value ?? null];
    if (!target) return [];
    const start = value === null ? null : { value, date };
    return [{ component, exercise: target.exercise, start, now: value, target: target.value }];
  });
}

/** Where even steps put a leg on a day, in whole units that never ask for more than that. */
function dueOn({ exercise, start, target }: Leg, day: CalendarDate, end: CalendarDate): number {
  if (!start || day >= end || gainIn(exercise, start.value, target) <= 0) return target;
  const days = Math.max(dayNumber(day) - dayNumber(start.date), 0);
  if (days === 0) return start.value;
  const unit = exercise === 'waist' ? 0.5 : 1;
  const steps = (((target - start.value) / unit) * days) / (dayNumber(end) - dayNumber(start.date));
  return start.value + Math.trunc(steps) * unit;
}

function marksOn(legs: Leg[], day: CalendarDate, end: CalendarDate): Marks {
  return Object.fromEntries(
    legs.map((leg): [Component, Mark] => [
      leg.component,
      { exercise: leg.exercise, value: dueOn(leg, day, end) },
    ]),
  );
}

function dayOfWeek({ setOn, date }: Span, week: number): CalendarDate {
  const day = addDays(setOn, week * 7);
  return day < date ? day : date;
}

export function checkpointsOf(span: Span, legs: Leg[]): Checkpoint[] {
  const length = Math.max(Math.ceil((dayNumber(span.date) - dayNumber(span.setOn)) / 7), 1);
  return Array.from({ length }, (_, index) => {
    const date = dayOfWeek(span, index + 1);
    return { week: index + 1, date, marks: marksOn(legs, date, span.date) };
  });
}

/** The change that is still to make, for each week that is left. Null with nothing to gain, or under a week to go. */
export function changeAWeek(
  { exercise, now, target }: Leg,
  today: CalendarDate,
  date: CalendarDate,
): number | null {
  const days = dayNumber(date) - dayNumber(today);
  const gain = now === null ? 0 : gainIn(exercise, now, target);
  return gain <= 0 || days < 7 ? null : (gain * 7) / days;
}

const isSince = (
  { setOn, typedAt = '' }: Goal,
  { date, createdAt }: Pick<Result, 'date' | 'createdAt'>,
): boolean => date > setOn || (date === setOn && createdAt > typedAt);

/** Whether the goal was set from a test typed on Calculate, with no test saved since. */
export const restsOnTyped = (goal: Goal, { tests }: Trainee): boolean =>
  Boolean(goal.typedAt) && !tests.some((saved) => saved.source === 'app' && isSince(goal, saved));

/** The member's latest results on the goal's chart. What the goal remembers fills in for an unsaved test. */
export function testForGoal(goal: Goal, trainee: Trainee): TestInput {
  const { member, start, targets } = goal;
  const { profile, latest } = trainee;
  const known = testOn(trainee, goal.date);
  const test = {
    ...known,
    sex: known.sex ?? member?.sex ?? null,
    age: known.age ?? member?.age ?? null,
    heightIn: known.heightIn ?? member?.heightIn ?? null,
  };
  if (!restsOnTyped(goal, trainee)) return test;

  const typed = { ...test, ...member, exempt: { ...test.exempt } };
  if (profile.birthDate) typed.age = known.age;
  const marks: Marks = {};
  for (const component of COMPONENTS) {
    const result = latest[component];
    const logged = result && isSince(goal, result) ? result : undefined;
    const target = targets[component];
    marks[component] = logged ?? start[component];
    typed.exempt[component] = !target;
    if (component === 'cardio' && logged) typed.altitudeGroup = logged.altitudeGroup;
    if (component !== 'bodyComp' && target) Object.assign(typed, { [`${component}Event`]: target.exercise });
  }
  return withMarks(
    { ...typed, waistIn: null, strengthValue: null, coreValue: null, cardioValue: null },
    marks,
  );
}

/** A leg starts where the goal did, or, in an event that is new since then, at its first result. */
function startsOf(goal: Goal, trainee: Trainee, today: TestInput): Partial<Record<Component, Leg['start']>> {
  const starts: Partial<Record<Component, Leg['start']>> = {};
  for (const result of trainee.results) {
    if (result.date < goal.setOn) break;
    const component = componentOf(result.exercise);
    if (result.exercise === exerciseIn(today, component))
      starts[component] = { value: result.value, date: result.date };
  }
  for (const component of countedIn(today)) {
    const mark = goal.start[component];
    if (mark?.exercise === exerciseIn(today, component))
      starts[component] = { value: mark.value, date: goal.setOn };
  }
  return starts;
}

/** Behind is short of the last checkpoint, or without a result by then. Ahead is at the next one already. */
function paceOf(leg: Leg, last: CalendarDate, next: CalendarDate, { setOn, date: end }: Span): Pace | null {
  const { exercise, now } = leg;
  if (now === null) return last > setOn ? 'behind' : null;
  const [was, coming] = [dueOn(leg, last, end), dueOn(leg, next, end)];
  if (gainIn(exercise, was, now) < 0) return 'behind';
  const rising = leg.start !== null && gainIn(exercise, leg.start.value, now) > 0;
  return rising && gainIn(exercise, was, now) > 0 && gainIn(exercise, coming, now) >= 0
    ? 'ahead'
    : 'on course';
}

/** A component that is behind puts the whole behind, unless it has its minimum and the others make up its points. */
function overall(today: TestInput, legs: Course['legs'], due: Marks): Pace {
  const behind = legs.filter(({ pace }) => pace === 'behind');
  if (behind.length === 0) return legs.some(({ pace }) => pace === 'ahead') ? 'ahead' : 'on course';
  const score = scoreTest(today);
  const madeUp =
    score.earnedTenths >= scoreTest(withMarks(today, due)).earnedTenths &&
    legs.some(({ pace }) => pace === 'ahead') &&
    behind.every(({ component }) => score.components[component].status === 'met');
  return madeUp ? 'on course' : 'behind';
}

/** A minimum missed in an event that the goal did not start with has no checkpoint to be short of. */
const missesAnew = (today: TestInput, { component, exercise }: Leg, { start }: Goal): boolean =>
  start[component]?.exercise !== exercise && scoreTest(today).components[component].status === 'missed';

/** One try at another event is not a change of event. A test in it is, or a second try in a row. */
function inOwnEvents({ targets }: Goal, trainee: Trainee): Trainee {
  const latest = { ...trainee.latest };
  for (const component of COMPONENTS) {
    const [newest, target] = [latest[component], targets[component]];
    if (newest?.from !== 'practice' || !target || newest.exercise === target.exercise) continue;
    const before = trainee.results.find(
      (result) => result !== newest && componentOf(result.exercise) === component,
    );
    if (before?.exercise === target.exercise) latest[component] = before;
  }
  return { ...trainee, latest };
}

export function courseOf(goal: Goal, trainee: Trainee): Course {
  const today = testForGoal(goal, inOwnEvents(goal, trainee));
  const aim = { today, tenths: goal.tenths, waistFixed: goal.waistFixed ?? false };
  const charted = countedIn(today).every((component) => rungsOf(today, component).length > 0);
  const targets = charted ? fittedTargets(aim, goal.targets) : null;

  const week = Math.max(Math.floor((dayNumber(trainee.today) - dayNumber(goal.setOn)) / 7), 0);
  const last = trainee.today < goal.date ? dayOfWeek(goal, week) : goal.date;
  const next = dayOfWeek(goal, week + 1);
  const starts = startsOf(goal, trainee, today);
  const legs = (targets ? legsOf(today, targets, goal.setOn) : [])
    .map((leg) => ({ ...leg, start: starts[leg.component] ?? leg.start }))
    .map((leg) => ({ ...leg, pace: paceOf(leg, last, next, goal) }));

  let status: GoalStatus = targets ? overall(today, legs, marksOn(legs, last, goal.date)) : 'no plan';
  if (status === 'on course' && legs.some((leg) => missesAnew(today, leg, goal))) status = 'behind';
  if (trainee.today > goal.date) status = 'date passed';
  if (reaches(scoreTest(today), goal.tenths)) status = 'reached';
  const refitted =
    targets !== null &&
    COMPONENTS.some((component) => {
      const [leg, kept] = [legs.find((one) => one.component === component), goal.targets[component]];
      if (component === 'bodyComp' && aim.waistFixed) return false;
      return leg?.exercise !== kept?.exercise || leg?.target !== kept?.value;
    });
  return { aim, status, targets, refitted, legs };
}

/** A kept goal's weekly checkpoints. Empty where it has no plan. */
export function goalCheckpoints(goal: Goal, trainee: Trainee): Checkpoint[] {
  const { legs } = courseOf(goal, trainee);
  return legs.length === 0 ? [] : checkpointsOf(goal, legs);
}
