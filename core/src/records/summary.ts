import { formatInches, formatHalves, formatResult } from '../format';
import { scoreEvent } from '../scoring/event';
import type { ComponentScore } from '../scoring/types';
import { COMPONENT_NAMES, COMPONENTS, EVENT_COMPONENTS, EVENT_INFO, EVENTS, type Component } from '../terms';
import { inputOf, recordedTenths } from './facts';
import type { TestFacts } from './types';

export interface ComponentSummary {
  /** "recorded" is a result from another standard or app, which is not judged here. */
  status: ComponentScore['status'] | 'recorded';
  tenths: number | null;
  /** "Push-ups", or the component's name where there is no event. */
  name: string;
  /** "50 reps", "15:30" or "34.5 in waist"; null where nothing was measured. */
  result: string | null;
}

function statusOf(facts: TestFacts, component: Component, known: boolean): ComponentSummary['status'] {
  if (facts.status) return facts.status[component];
  if (facts.exempt[component]) return 'exempt';
  if (component !== 'bodyComp' && facts.didNotFinish[component]) return 'dnf';
  if (facts.source === 'legacy') return known ? 'recorded' : 'blank';
  const tenths = recordedTenths(facts, component);
  // A ratio without points is a Tier 2 pass.
  if (component === 'bodyComp') return tenths !== null ? 'met' : known ? 'exempt' : 'blank';
  if (tenths !== null) return tenths > 0 ? 'met' : 'missed';
  if (component !== 'cardio' || facts.cardioEvent !== 'walk2km' || !known) return 'blank';
  const input = inputOf(facts);
  return input ? scoreEvent('walk2km', input.cardioValue, input).status : 'recorded';
}

/** One component of a test, from what was written down. */
export function summarize(facts: TestFacts, component: Component): ComponentSummary {
  const tenths = recordedTenths(facts, component);
  if (component === 'bodyComp') {
    const result = facts.waistIn === null ? null : `${formatInches(facts.waistIn)} waist`;
    return {
      status: statusOf(facts, component, (tenths ?? facts.whtr ?? result) !== null),
      tenths,
      name: COMPONENT_NAMES[component],
      result,
    };
  }
  const event = facts[`${component}Event`];
  const value = facts[`${component}Value`];
  return {
    status: statusOf(facts, component, (tenths ?? value) !== null),
    tenths,
    name: event === null ? COMPONENT_NAMES[component] : EVENT_INFO[event].shortName,
    // A run from before the 2-mile test keeps its time without an event.
    result: value === null ? null : formatResult(event ?? EVENTS[component][0], value),
  };
}

/** The components to show. A past test has only those that were given; it lacks nothing. */
export const componentsOf = (facts: TestFacts): Component[] =>
  COMPONENTS.filter(
    (component) => facts.source !== 'legacy' || summarize(facts, component).status !== 'blank',
  );

/** A component's result in the test before, where it was the same event and has changed. */
export function earlierResult(facts: TestFacts, before: TestFacts, component: Component): string | null {
  const [now, then] = [summarize(facts, component), summarize(before, component)];
  if (now.name !== then.name || now.result === null || now.result === then.result) return null;
  return component === 'bodyComp' && before.waistIn !== null ? formatHalves(before.waistIn * 2) : then.result;
}

/** "Minimum missed: Sit-ups", the first thing to say of such a test. Null when nothing failed. */
export function failureLine(facts: TestFacts): string | null {
  const parts = EVENT_COMPONENTS.map((component) => summarize(facts, component));
  const line = (status: ComponentSummary['status'], words: string): string[] => {
    const names = parts.filter((part) => part.status === status).map(({ name }) => name);
    return names.length === 0 ? [] : [`${words}: ${names.join(', ')}`];
  };
  return [...line('missed', 'Minimum missed'), ...line('dnf', 'Did not finish')].join('. ') || null;
}
