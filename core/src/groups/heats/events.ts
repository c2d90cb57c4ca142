import { typedResult, usesHamrLevels, type TestForm } from '../../entry/test-form';
import { markOn } from '../../entry/timed-result';
import type { ScoredMember } from '../group';
import type { HeatEvent, TimedEvent } from '../heat';

/** The first of a heat's `events` is its usual one. */
export const HEAT_INFO = {
  run: { name: 'Run', component: 'cardio', events: ['run2mi', 'walk2km'] },
  hamr: { name: 'HAMR', component: 'cardio', events: ['hamr'] },
  plank: { name: 'Plank', component: 'core', events: ['plank'] },
} as const;

/** The member's event, if a heat of this kind times it. */
export function eventIn(kind: HeatEvent, form: TestForm): TimedEvent | undefined {
  const { component, events } = HEAT_INFO[kind];
  return events.find((event) => event === form[`${component}Event`]);
}

export const markOf = (kind: HeatEvent, form: TestForm): string | null =>
  markOn(form, HEAT_INFO[kind].component);

/** The member's result as a chart prints it, or as typed if it cannot be read. Empty only if nothing was entered. */
export function recordedOf(kind: HeatEvent, { form, input }: ScoredMember): string {
  const { component } = HEAT_INFO[kind];
  const typed =
    component === 'cardio' && usesHamrLevels(form)
      ? `${form.hamrLevel} ${form.hamrShuttle}`
      : form[`${component}Value`];
  return typedResult(form[`${component}Event`], input[`${component}Value`]) || typed.trim();
}
