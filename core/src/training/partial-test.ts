import { listOf } from '../format';
import { summarize } from '../records/summary';
import type { TestFacts } from '../records/types';
import { COMPONENTS, EVENT_COMPONENTS, type Component } from '../terms';

/**
 * The components that a test still lacks. A member who stopped has taken a whole test and failed it (3.10.4), and a
 * past test has only what was given, so neither lacks any.
 */
export function blanksOf(facts: TestFacts): Component[] {
  if (facts.source === 'legacy' || EVENT_COMPONENTS.some((component) => facts.didNotFinish[component]))
    return [];
  return COMPONENTS.filter((component) => summarize(facts, component).status === 'blank');
}

/** Whether a test has some results and lacks others, and so belongs in the practice log. */
export const isPartial = (facts: TestFacts): boolean =>
  blanksOf(facts).length > 0 && COMPONENTS.some((component) => summarize(facts, component).result !== null);

/** "waist, core and cardio". */
export const listComponents = (components: readonly Component[]): string =>
  listOf(components.map((component) => (component === 'bodyComp' ? 'waist' : component)));
