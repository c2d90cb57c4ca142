import type { CalendarDate } from '../dates';
import { goalDateError, type GoalChoice, type GoalForm } from '../entry/goal-draft';
import { readTyped } from '../entry/typed';
import { formatTenths } from '../format';
import { withoutTier2 } from '../planning/tier2';
import { toTenths } from '../records/facts';
import type { Stamp } from '../records/stamp';
import { SCORE_LIMIT } from '../scoring/limits';
import { isWalked, scoreTest } from '../scoring/score';
import type { TestInput } from '../scoring/types';
import { COMPONENTS } from '../terms';
import type { Goal, Marks } from './goal';
import { firstTargets, fittedTargets, lackingIn, marksIn, type Aim } from './targets';

export interface PlanContext {
  today: CalendarDate;
  /** The date of the next test. */
  offered: CalendarDate | null;
  /** Their last test failed, so a pass is offered first, whatever their results score now. */
  failedLast?: boolean;
  /** The results to plan from, on a date's chart. */
  on(date: CalendarDate): TestInput;
}

export interface Plan {
  choice: GoalChoice;
  date: CalendarDate | null;
  dateError: string | null;
  /** The results on the date's chart, or on today's until there is a date. */
  test: TestInput;
  /** Null until there is a score to aim for. */
  aim: Aim | null;
  targets: TestInput | null;
}

const sameMarks = (a: Marks, b: Marks): boolean =>
  COMPONENTS.every((name) => a[name]?.exercise === b[name]?.exercise && a[name]?.value === b[name]?.value);

/** A pass for someone who has none, and for a walker, who has no higher category. */
function firstChoice(test: TestInput): GoalChoice {
  const { category } = scoreTest(withoutTier2(test));
  return category === 'Unsatisfactory' || category === 'Pending' || isWalked(test) ? 'pass' : 'excellent';
}

export function readGoalForm(form: GoalForm, { today, offered, failedLast, on }: PlanContext): Plan {
  const { date = goalDateError(offered, today) ? null : offered, traded, waistFixed = false } = form;
  const dateError = goalDateError(date, today);
  const test = on(date && !dateError ? date : today);
  const choice = form.choice ?? (failedLast ? 'pass' : firstChoice(on(today)));
  const typed = readTyped(SCORE_LIMIT, form.other ?? '').value;
  const tenths =
    choice === 'other' ? (typed === null ? null : toTenths(typed)) : test.edition[`${choice}Tenths`];
  const aim = tenths === null ? null : { today: test, tenths, waistFixed };
  const plan = { choice, date, dateError, test, aim, targets: null };
  if (!aim || lackingIn(test).length > 0) return plan;
  const stillTraded = traded && sameMarks(traded.start, marksIn(test));
  return { ...plan, targets: stillTraded ? fittedTargets(aim, traded.targets) : firstTargets(aim) };
}

/** The form that plans a kept goal again from these results. A date that has come is left to be offered anew. */
export function formOf(goal: Goal, test: TestInput, today: CalendarDate): GoalForm {
  const named = (['pass', 'excellent'] as const).find(
    (name) => test.edition[`${name}Tenths`] === goal.tenths,
  );
  return {
    choice: named ?? 'other',
    other: named ? '' : formatTenths(goal.tenths),
    waistFixed: goal.waistFixed ?? false,
    traded: { start: marksIn(test), targets: goal.targets },
    ...(goal.date > today && { date: goal.date }),
  };
}

/** The goal to keep, or null while the plan lacks a date or targets. `typedAt` marks results that no record holds. */
export function goalFrom(plan: Plan, today: CalendarDate, typedAt?: Stamp): Goal | null {
  const { date, dateError, test, aim, targets } = plan;
  if (!date || dateError || !aim || !targets) return null;
  const { sex, age, heightIn, chart, altitudeGroup } = test;
  return {
    tenths: aim.tenths,
    date,
    setOn: today,
    start: marksIn(test),
    targets: marksIn(targets),
    waistFixed: aim.waistFixed,
    member: { sex, age, heightIn, chart, altitudeGroup },
    ...(typedAt && { typedAt }),
  };
}
