import { waistToHalves } from '../scoring/body';
import { maximumOf, minimumOf } from '../scoring/targets';
import type { TestInput } from '../scoring/types';
import type { Component } from '../terms';
import type { GoalPlan, Route } from './goal';
import { ladderOf } from './needed';

/** A component's result in its ladder's unit, whether or not it counts. Null when blank or not finished. */
export function valueIn(input: TestInput, component: Component): number | null {
  if (component === 'bodyComp') return input.waistIn === null ? null : waistToHalves(input.waistIn);
  const value = input[`${component}Value`];
  return value === 'DNF' ? null : value;
}

/** How far a result is beyond today's, as a share of the way from its chart's minimum to its maximum. */
export function stretchOf(today: TestInput, component: Component, value: number): number {
  const ladder = ladderOf(today, component);
  if (!ladder) return 0;
  const least = minimumOf(ladder).value;
  return Math.max((value - (valueIn(today, component) ?? least)) / (maximumOf(ladder).value - least), 0);
}

/** Stretches are squared, because a second step in one component is harder than a first in another. */
function effortOf(today: TestInput, { changes }: Route): number {
  return changes.reduce(
    (sum, { component, from, to }) =>
      sum + stretchOf(today, component, to) ** 2 - stretchOf(today, component, from ?? to) ** 2,
    0,
  );
}

export const easiestOf = (today: TestInput, routes: Route[]): Route | null =>
  [...routes].sort((a, b) => effortOf(today, a) - effortOf(today, b))[0] ?? null;

/** What a plan takes beyond its mends. Null where nothing gets there. */
export function easiestWay(today: TestInput, { reached, mends, singles, mix }: GoalPlan): Route | null {
  return reached ? { changes: [], score: mends.score } : easiestOf(today, mix ? [...singles, mix] : singles);
}
