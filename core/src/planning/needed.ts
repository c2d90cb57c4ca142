import { formatGain, formatHalves, formatResult } from '../format';
import { walkLimit } from '../scoring/event';
import { scoreTest } from '../scoring/score';
import { eventLadder, waistLadder, type Rung } from '../scoring/targets';
import type { Score, TestInput } from '../scoring/types';
import { COMPONENTS, EVENT_INFO, type Component } from '../terms';

/** The component that alone is still blank, or null. */
export function onlyBlank({ components }: Score): Component | null {
  const [first, second] = COMPONENTS.filter((component) => components[component].status === 'blank');
  return second ? null : (first ?? null);
}

/** The targets of one component of a test: half inches for the waist. Null where it has none yet, and for the walk. */
export function ladderOf(input: TestInput, component: Component): readonly Rung[] | null {
  if (component === 'bodyComp')
    return input.heightIn === null ? null : waistLadder(input.heightIn, input.edition);
  const event = input[`${component}Event`];
  return event === 'walk2km' ? null : eventLadder(event, input);
}

/** Like `ladderOf`, but the walk has one rung, its limit. Empty until the chart is known. */
export function rungsOf(input: TestInput, component: Component): readonly Rung[] {
  const limit = component === 'cardio' && input.cardioEvent === 'walk2km' ? walkLimit(input) : null;
  return limit === null ? (ladderOf(input, component) ?? []) : [{ tenths: 0, value: limit }];
}

/** The test with one component's result replaced by a value from its ladder. */
export function withResult(input: TestInput, component: Component, value: number): TestInput {
  return component === 'bodyComp'
    ? { ...input, waistIn: value / 2 }
    : { ...input, [`${component}Value`]: value };
}

/** A component's result in its ladder's unit, or null. */
export function resultOf(input: TestInput, score: Score, component: Component): number | null {
  const value = component === 'bodyComp' ? score.body?.waistHalves : input[`${component}Value`];
  return typeof value === 'number' ? value : null;
}

/** "2 more reps", "0.5 in less". */
export function describeGain(input: TestInput, component: Component, amount: number): string {
  return component === 'bodyComp'
    ? `${formatHalves(amount)} less`
    : formatGain(input[`${component}Event`], amount);
}

export function reaches({ minimumsMet, compositeTenths }: Score, goalTenths: number): boolean {
  return minimumsMet && compositeTenths !== null && compositeTenths >= goalTenths;
}

/** "17:23 or faster", "34.5 in or less". */
export function describeTarget(input: TestInput, component: Component, value: number): string {
  if (component === 'bodyComp') return `${formatHalves(value)} or less`;
  const event = input[`${component}Event`];
  return `${formatResult(event, value)} or ${EVENT_INFO[event].lowerIsBetter ? 'faster' : 'more'}`;
}

/**
 * The weakest result in one component at which, and at every better one, the test reaches the goal with every
 * minimum met. Null where there is none, and for an exempt component. The walk's is its limit, with no points.
 */
export function neededIn(input: TestInput, component: Component, goalTenths: number): Rung | null {
  if (input.exempt[component]) return null;
  let needed: Rung | null = null;
  for (const rung of rungsOf(input, component)) {
    if (!reaches(scoreTest(withResult(input, component, rung.value)), goalTenths)) break;
    needed = rung;
  }
  return needed;
}
