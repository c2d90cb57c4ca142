import { neededIn, onlyBlank, withResult, ladderOf } from '../planning/needed';
import { walkLimit } from '../scoring/event';
import { isWalked, scoreTest } from '../scoring/score';
import type { TestInput } from '../scoring/types';
import { COMPONENTS, EVENT_COMPONENTS, type Component, type EventComponent } from '../terms';

export type Lacking = 'sex' | 'age' | 'height' | 'waist' | EventComponent;

/** Values are in the unit of the component's ladder. Null is out of reach. */
export interface Needs {
  kind: 'needs';
  component: Component;
  pass: number | null;
  /** Always null with the walk, which cannot be Excellent. */
  excellent: number | null;
  /** The score with the best result in this component. */
  bestTenths: number | null;
  /**
   * Where body fat within the standard lets a weaker result pass. If it has been `measured`, `pass` counts on it
   * and `otherwise` is what it would take without. If not, `otherwise` is what it would take with it.
   */
  tier2: { measured: boolean; maxPct: number; otherwise: number | null } | null;
}

export type TestDay =
  | Needs
  | { kind: 'waiting'; lacking: Lacking[] }
  /** No result in the last component can mend these. */
  | { kind: 'failed'; component: EventComponent; finished: boolean }
  | { kind: 'exempt' };

/** A result that earns all that the component can. */
function bestIn(input: TestInput, component: Component): number | null {
  if (component === 'cardio' && isWalked(input)) return walkLimit(input);
  return ladderOf(input, component)?.[0]?.value ?? null;
}

const needed = (...asked: Parameters<typeof neededIn>): number | null => neededIn(...asked)?.value ?? null;

function lackingIn(input: TestInput, last: Component): Lacking[] {
  const { exempt, chart } = input;
  const byPerson = chart === 'standard' || isWalked(input);
  const gaps: [Lacking, boolean][] = [
    ['sex', byPerson && input.sex === null],
    ['age', byPerson && input.age === null],
    ['height', !exempt.bodyComp && input.heightIn === null],
    ['waist', !exempt.bodyComp && last !== 'bodyComp' && input.waistIn === null],
    ...EVENT_COMPONENTS.map((component): [Lacking, boolean] => [
      component,
      component !== last && !exempt[component] && input[`${component}Value`] === null,
    ]),
  ];
  return gaps.filter(([, lacks]) => lacks).map(([name]) => name);
}

function tier2Of(input: TestInput, component: Component, pass: number | null): Needs['tier2'] {
  const { sex, edition, bodyFatPct } = input;
  if (sex === null) return null;
  const [measured, maxPct] = [bodyFatPct !== null, edition.tier2.maxBodyFatPct[sex]];
  const otherwise = needed({ ...input, bodyFatPct: measured ? null : maxPct }, component, edition.passTenths);
  return otherwise === pass ? null : { measured, maxPct, otherwise };
}

/** What the last component must be: the only blank one, or else the last to be tested, whatever is typed for it. */
export function testDay(input: TestInput): TestDay {
  const score = scoreTest(input);
  const component = onlyBlank(score) ?? COMPONENTS.filter((other) => !input.exempt[other]).at(-1);
  if (!component) return { kind: 'exempt' };
  for (const other of EVENT_COMPONENTS) {
    const { status } = score.components[other];
    if (other !== component && (status === 'missed' || status === 'dnf'))
      return { kind: 'failed', component: other, finished: status === 'missed' };
  }
  const lacking = lackingIn(input, component);
  const best = bestIn(input, component);
  if (lacking.length > 0 || best === null) return { kind: 'waiting', lacking };

  const pass = needed(input, component, input.edition.passTenths);
  return {
    kind: 'needs',
    component,
    pass,
    excellent: isWalked(input) ? null : needed(input, component, input.edition.excellentTenths),
    bestTenths: scoreTest(withResult(input, component, best)).compositeTenths,
    tier2: tier2Of(input, component, pass),
  };
}
