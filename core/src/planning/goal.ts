import { at } from '../at';
import { walkLimit } from '../scoring/event';
import { scoreTest } from '../scoring/score';
import { eventLadder, minimumOf, type Rung } from '../scoring/targets';
import type { Member, Score, TestInput } from '../scoring/types';
import {
  COMPONENTS,
  EVENT_COMPONENTS,
  EVENTS,
  type ChartedEvent,
  type Component,
  type EventComponent,
} from '../terms';
import { ladderOf, reaches, resultOf, withResult } from './needed';
import { withoutTier2 } from './tier2';

/** A result to aim for, in seconds, reps, shuttles or half inches of waist. */
export interface Change {
  component: Component;
  /** Null after a did-not-finish. */
  from: number | null;
  to: number;
  /** Null for the walk. */
  tenths: number | null;
}

export interface Route {
  changes: Change[];
  /** With the mends and these changes. */
  score: Score;
}

export interface GoalPlan {
  /** The missed minimums. They come first, and every route includes them. */
  mends: Route;
  /** Whether the mends alone, or no change at all, reach the goal. */
  reached: boolean;
  /** For each component that can get there alone, its smallest change. */
  singles: Route[];
  /** A share of the work for each component. Null when that comes down to one of the singles, or cannot get there. */
  mix: Route | null;
  /** The composite with everything that may change at its maximum. */
  ceilingTenths: number;
}

export const applyChanges = (input: TestInput, changes: Change[]): TestInput =>
  changes.reduce((test, { component, to }) => withResult(test, component, to), input);

function mendsOf(input: TestInput, score: Score): Change[] {
  return EVENT_COMPONENTS.filter((component) =>
    ['missed', 'dnf'].includes(score.components[component].status),
  ).map((component) => {
    const ladder = ladderOf(input, component);
    const { value, tenths } = ladder ? minimumOf(ladder) : { value: walkLimit(input) ?? 0, tenths: null };
    return { component, from: resultOf(input, score, component), to: value, tenths };
  });
}

/** The ways in which one component can improve, from the smallest. */
function stepsOf(input: TestInput, score: Score, component: Component): Change[] {
  const tenths = component === 'bodyComp' ? (score.body?.tenths ?? null) : score.components[component].tenths;
  if (tenths === null) return [];
  const from = resultOf(input, score, component);
  const higher = (ladderOf(input, component) ?? []).filter((rung) => rung.tenths > tenths);
  return higher.map((rung) => ({ component, from, to: rung.value, tenths: rung.tenths })).reverse();
}

/** Climbs so that each component closes about the same share of its own gap, then gives back every step not needed. */
function balance(stairs: Change[][], works: (changes: Change[]) => boolean): Change[] | null {
  const climbers = stairs.map((steps) => ({ steps, taken: 0 }));
  const changes = (): Change[] => climbers.flatMap(({ steps, taken }) => steps[taken - 1] ?? []);
  while (!works(changes())) {
    const [behind] = climbers
      .filter(({ steps, taken }) => taken < steps.length)
      .sort((a, b) => (a.taken + 1) / a.steps.length - (b.taken + 1) / b.steps.length);
    if (!behind) return null;
    behind.taken += 1;
  }
  const givesBack = (climber: (typeof climbers)[number]): boolean => {
    const { taken } = climber;
    for (climber.taken = 0; climber.taken < taken; climber.taken += 1) if (works(changes())) return true;
    return false;
  };
  while (climbers.some(givesBack));
  return changes();
}

/**
 * Null until the test is complete. The scorer judges every candidate, so a plan cannot promise what it does not earn.
 * Above a pass it never counts on Tier 2, which ends, and takes its points, once the test passes without it.
 */
export function planGoal(test: TestInput, goalTenths: number, fixed: Component[] = []): GoalPlan | null {
  const input = goalTenths > test.edition.passTenths ? withoutTier2(test) : test;
  const before = scoreTest(input);
  const chartKnown =
    input.chart === 'specwar-eod'
      ? input.cardioEvent !== 'walk2km' || walkLimit(input) !== null
      : walkLimit(input) !== null;
  if (before.compositeTenths === null || !chartKnown) return null;

  const mends = mendsOf(input, before);
  const mended = applyChanges(input, mends);
  const route = (changes: Change[]): Route => ({ changes, score: scoreTest(applyChanges(mended, changes)) });
  const works = (changes: Change[]): boolean => reaches(route(changes).score, goalTenths);
  const { score } = route([]);
  const stairs = COMPONENTS.filter((component) => !fixed.includes(component))
    .map((component) => stepsOf(mended, score, component))
    .filter((steps) => steps.length > 0);
  const reached = works([]);
  const mix = reached ? null : balance(stairs, works);
  return {
    mends: { changes: mends, score },
    reached,
    singles: reached
      ? []
      : stairs.flatMap((steps) => steps.find((step) => works([step])) ?? []).map((step) => route([step])),
    mix: mix && mix.length > 1 ? route(mix) : null,
    ceilingTenths: route(stairs.map((steps) => at(steps, -1))).score.compositeTenths ?? 0,
  };
}

/** What earns at least the same points in a component's other events. */
export function equalResults(
  member: Member,
  component: EventComponent,
  event: string,
  tenths: number,
): (Rung & { event: ChartedEvent })[] {
  return EVENTS[component].flatMap((other) => {
    if (other === event || other === 'walk2km') return [];
    const rung = eventLadder(other, member)
      ?.filter((candidate) => candidate.tenths >= tenths)
      .pop();
    return rung ? [{ ...rung, event: other }] : [];
  });
}
