import { at } from '../at';
import { easiestWay, stretchOf, valueIn } from '../planning/effort';
import { applyChanges, equalResults, planGoal } from '../planning/goal';
import { neededIn, onlyBlank, reaches, rungsOf, withResult } from '../planning/needed';
import { withoutTier2 } from '../planning/tier2';
import { scoreTest } from '../scoring/score';
import type { Rung } from '../scoring/targets';
import type { TestInput } from '../scoring/types';
import { COMPONENTS, type Component } from '../terms';
import type { Marks } from './goal';
import type { Exercise } from './practice';
import { withMarks } from './trainee';

/** What targets are worked out from. They never count on Tier 2, so every better result keeps the total. */
export interface Aim {
  /** The member's results, on the chart of the goal's date. */
  today: TestInput;
  tenths: number;
  waistFixed: boolean;
}

export const countedIn = (input: TestInput): Component[] => COMPONENTS.filter((name) => !input.exempt[name]);

export const exerciseIn = (input: TestInput, component: Component): Exercise =>
  component === 'bodyComp' ? 'waist' : input[`${component}Event`];

/** A test's results, but for what is exempt, blank or not finished. */
export function marksIn(input: TestInput): Marks {
  const marks: Marks = {};
  for (const component of countedIn(input)) {
    const value = valueIn(input, component);
    if (value !== null)
      marks[component] = {
        exercise: exerciseIn(input, component),
        value: component === 'bodyComp' ? value / 2 : value,
      };
  }
  return marks;
}

/** The components that stand in the way of a plan. One may be blank, so long as its chart is known. */
export function lackingIn(input: TestInput): Component[] {
  const { components } = scoreTest(input);
  const counted = countedIn(input);
  const blank = counted.filter((component) => components[component].status === 'blank');
  const uncharted = counted.filter((component) => rungsOf(input, component).length === 0);
  return blank.length > 1 ? blank : uncharted;
}

const fixedIn = ({ today, waistFixed }: Aim): Component[] =>
  waistFixed && today.waistIn !== null ? ['bodyComp'] : [];

const holds = ({ tenths }: Aim, test: TestInput): boolean => reaches(scoreTest(test), tenths);

const pointsIn = (test: TestInput, component: Component): number =>
  scoreTest(test).components[component].tenths ?? 0;

/** Gives each component without a result its minimum. */
const filled = (test: TestInput): TestInput =>
  countedIn(test)
    .filter((component) => valueIn(test, component) === null)
    .reduce((done, component) => withResult(done, component, at(rungsOf(test, component), -1).value), test);

/** Moves each result to the weakest that earns its points, which no better result can lose. */
function onRungs(aim: Aim, test: TestInput): TestInput {
  return countedIn(test)
    .filter((component) => !fixedIn(aim).includes(component))
    .reduce((done, component) => {
      const earned = pointsIn(test, component);
      if (component === 'bodyComp' && earned === 0) return done;
      const rung = rungsOf(test, component).filter(({ tenths }) => tenths >= earned);
      return withResult(done, component, at(rung, -1).value);
    }, test);
}

/** The easiest way from a test up to the goal, leaving `held` alone. Null where there is none. */
function raised(aim: Aim, test: TestInput, held: Component[] = []): TestInput | null {
  const plan = planGoal(test, aim.tenths, [...fixedIn(aim), ...held]);
  const way = plan && easiestWay(aim.today, plan);
  return way && onRungs(aim, applyChanges(test, [...plan.mends.changes, ...way.changes]));
}

/** A test that reaches the goal, or null if it is out of reach. A single blank takes all that it can. */
export function firstTargets(aim: Aim): TestInput | null {
  const today = withoutTier2(aim.today);
  const blank = onlyBlank(scoreTest(today));
  const needed = blank && neededIn(today, blank, aim.tenths);
  return raised(aim, filled(needed ? withResult(today, blank, needed.value) : today));
}

/** The composite with everything that may change at its maximum. */
export const ceilingOf = (aim: Aim): number =>
  planGoal(filled(withoutTier2(aim.today)), aim.tenths, fixedIn(aim))?.ceilingTenths ?? 0;

/**
 * Earlier targets, made to hold for the member as they are now. A target in an event that they have left becomes
 * the same points in the new one; where a chart, a height or an exemption has changed, the targets rise as needed.
 */
export function fittedTargets(aim: Aim, targets: Marks): TestInput | null {
  const today = withoutTier2(aim.today);
  const earlier = withMarks(today, targets);
  const test = countedIn(today).reduce((done, component) => {
    const target = targets[component];
    if (!target || fixedIn(aim).includes(component)) return done;
    const exercise = exerciseIn(today, component);
    if (component === 'bodyComp' || target.exercise === exercise)
      return withMarks(done, { [component]: target });
    const equal = equalResults(today, component, target.exercise, pointsIn(earlier, component));
    const same = target.exercise !== 'walk2km' && equal.find(({ event }) => event === exercise);
    return same ? withResult(done, component, same.value) : done;
  }, today);
  return raised(aim, filled(test));
}

/** The next result up or down that earns other points. A waist that earns none today may stay as it is. */
function stepFrom({ today }: Aim, test: TestInput, component: Component, by: 1 | -1): Rung | undefined {
  const earned = pointsIn(test, component);
  const rungs = [...rungsOf(test, component)];
  const waist = component === 'bodyComp' ? valueIn(today, component) : null;
  if (waist !== null && scoreTest(today).body?.tenths === 0) rungs.push({ tenths: 0, value: waist });
  return by === 1
    ? rungs.filter(({ tenths }) => tenths > earned).pop()
    : rungs.find(({ tenths }) => tenths < earned);
}

/** Spends spare points on the targets that ask most, but takes none below what the member earns today. */
function eased(aim: Aim, test: TestInput, held: Component): TestInput {
  const today = withoutTier2(aim.today);
  const stretch = (component: Component): number =>
    stretchOf(today, component, valueIn(test, component) ?? 0);
  const others = countedIn(test).filter((name) => name !== held && !fixedIn(aim).includes(name));
  for (const component of others.sort((a, b) => stretch(b) - stretch(a))) {
    const lower = stepFrom(aim, test, component, -1);
    if (!lower || lower.tenths < pointsIn(today, component)) continue;
    const easier = withResult(test, component, lower.value);
    if (holds(aim, easier)) return eased(aim, easier, held);
  }
  return test;
}

/** Whether `trade` would succeed, at the cost of a few scores and no search. */
export function canTrade(aim: Aim, targets: TestInput, component: Component, by: 1 | -1): boolean {
  const fixed = fixedIn(aim);
  const step = fixed.includes(component) ? undefined : stepFrom(aim, targets, component, by);
  if (!step) return false;
  const best = countedIn(targets)
    .filter((other) => !fixed.includes(other))
    .reduce(
      (test, other) =>
        withResult(test, other, (other === component ? step : at(rungsOf(test, other), 0)).value),
      targets,
    );
  return holds(aim, best);
}

/** One target a step harder or easier, with the others moved so that the total holds. Null where it cannot move. */
export function trade(aim: Aim, targets: TestInput, component: Component, by: 1 | -1): TestInput | null {
  const step = fixedIn(aim).includes(component) ? undefined : stepFrom(aim, targets, component, by);
  if (!step) return null;
  const moved = withResult(targets, component, step.value);
  return by === 1 ? eased(aim, moved, component) : raised(aim, moved, [component]);
}
