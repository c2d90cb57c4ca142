import { scoreTest } from '../scoring/score';
import { eventLadder, waistLadder, type Rung } from '../scoring/targets';
import type { Score, TestInput } from '../scoring/types';
import { COMPONENTS, type Component } from '../terms';

/** The component that alone is still blank, or null. */
export function onlyBlank({ components }: Score): Component | null {
  const [first, second] = COMPONENTS.filter((component) => components[component].status === 'blank');
  return second ? null : (first ?? null);
}

/** The targets of one component of a test: half inches for the waist. Null where it has none yet, and for the walk. */
export function ladderOf(input: TestInput, component: Component): readonly Rung[] | null {
  if (component === 'bodyComp') return input.heightIn === null ? null : waistLadder(input.heightIn);
  const event = input[`${component}Event`];
  return event === 'walk2km' ? null : eventLadder(event, input);
}

/** The test with one component's result replaced by a value from its ladder. */
export function withResult(input: TestInput, component: Component, value: number): TestInput {
  return component === 'bodyComp'
    ? { ...input, waistIn: value / 2 }
    : { ...input, [`${component}Value`]: value };
}

/** The weakest result in one component at which the test reaches the goal with every minimum met, or null. */
export function neededIn(input: TestInput, component: Component, goalTenths: number): Rung | null {
  let needed: Rung | null = null;
  for (const rung of ladderOf(input, component) ?? []) {
    const { minimumsMet, compositeTenths } = scoreTest(withResult(input, component, rung.value));
    if (!minimumsMet || compositeTenths === null || compositeTenths < goalTenths) break;
    needed = rung;
  }
  return needed;
}
