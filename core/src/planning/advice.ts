import { isWalked, scoreTest } from '../scoring/score';
import { maximumOf, minimumOf } from '../scoring/targets';
import type { Score, TestInput } from '../scoring/types';
import { planGoal, type Change, type Route } from './goal';
import { ladderOf } from './needed';

/** The way from a test to the next category up. */
export interface Advice {
  goal: 'pass' | 'excellent';
  goalTenths: number;
  /** Zero where the points are there and only a minimum is missed. */
  shortTenths: number;
  /** The missed minimums, which come first. */
  mends: Change[];
  /** What it takes beyond them, and the score with both. Null where nothing gets there. */
  easiest: Route | null;
  /** Where the easiest way shares the work out: the easiest that needs only one component. */
  alone: Route | null;
}

/**
 * Each change counts as a share of the way from its chart's minimum to its maximum. The shares are squared,
 * because a second step in one component is harder than a first in another.
 */
function effortOf(input: TestInput, { changes }: Route): number {
  return changes.reduce((sum, { component, from, to }) => {
    const ladder = ladderOf(input, component);
    if (!ladder || from === null) return sum;
    return sum + ((to - from) / (maximumOf(ladder).value - minimumOf(ladder).value)) ** 2;
  }, 0);
}

function goalOf(input: TestInput, { category }: Score): Advice['goal'] | null {
  if (category === 'Unsatisfactory') return 'pass';
  return category === 'Satisfactory' && !isWalked(input) ? 'excellent' : null;
}

/** Null for an unfinished test, and where there is no higher category: after an Excellent, or a pass with the walk. */
export function adviceFor(input: TestInput): Advice | null {
  const score = scoreTest(input);
  const goal = goalOf(input, score);
  if (goal === null || score.compositeTenths === null) return null;
  const goalTenths = input.edition[`${goal}Tenths`];
  const plan = planGoal(input, goalTenths);
  if (!plan) return null;

  const easiestOf = (routes: Route[]): Route | null =>
    routes.sort((a, b) => effortOf(input, a) - effortOf(input, b))[0] ?? null;
  const single = easiestOf(plan.singles);
  const easiest = plan.reached
    ? { changes: [], score: plan.mends.score }
    : easiestOf([single, plan.mix].filter((route) => route !== null));
  return {
    goal,
    goalTenths,
    shortTenths: Math.max(goalTenths - score.compositeTenths, 0),
    mends: plan.mends.changes,
    easiest,
    alone: easiest === single ? null : single,
  };
}
