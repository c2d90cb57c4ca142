import { isWalked, scoreTest } from '../scoring/score';
import type { Score, TestInput } from '../scoring/types';
import { easiestOf, easiestWay } from './effort';
import { applyChanges, planGoal, type Change, type Route } from './goal';
import { tier2Pass, type Tier2Pass } from './tier2';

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
  /** Where Tier 2 is still to be taken, and with the mends would pass the test. */
  tier2: Tier2Pass | null;
  /** The score rests on Tier 2, and the ways to Excellent do without it. */
  leavesTier2: boolean;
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

  const single = easiestOf(input, plan.singles);
  const easiest = easiestWay(input, plan);
  return {
    goal,
    goalTenths,
    shortTenths: Math.max(goalTenths - score.compositeTenths, 0),
    mends: plan.mends.changes,
    easiest,
    alone: easiest === single ? null : single,
    tier2: tier2Pass(applyChanges(input, plan.mends.changes)),
    leavesTier2: goal === 'excellent' && score.tier2 === 'met',
  };
}
