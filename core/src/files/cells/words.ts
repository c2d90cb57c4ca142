import {
  COMPONENT_NAMES,
  COMPONENTS,
  EVENT_INFO,
  EVENTS,
  noExemptions,
  type Component,
  type EventComponent,
  type EventOf,
} from '../../terms';
import { ideasIn } from '../columns/ideas';
import { meaningOf, namesOf } from '../columns/meanings';
import { quoted, SheetError } from '../tables/problem';
import { wordReader } from '../tables/words';

/** Undefined unless the text names one of the component's events. */
export function eventNamed<C extends EventComponent>(component: C, text: string): EventOf<C> | undefined {
  const events = EVENTS[component] as readonly EventOf<C>[];
  if (events.includes(text as EventOf<C>)) return text as EventOf<C>;
  const key = meaningOf(text);
  return events.find((event) => event === key);
}

export function readEvent<C extends EventComponent>(component: C, text: string): EventOf<C> {
  const event = eventNamed(component, text);
  if (event) return event;
  const names = EVENTS[component].map((id: EventOf<C>) => EVENT_INFO[id].shortName);
  throw new SheetError(`${quoted(text)} is not a ${component} event: ${names.join(' or ')}`);
}

export const readSex = wordReader({ male: 'm man', female: 'f woman' });

const YES_NO = { yes: '1 true y x ✓ ✔ ☑ ☒', no: '0 false n ☐' };
const yesOrNo = (more: { yes: string; no: string }): ((text: string) => boolean) => {
  const read = wordReader({ yes: `${YES_NO.yes} ${more.yes}`.trim(), no: `${YES_NO.no} ${more.no}`.trim() });
  return (text) => read(text.replace(/[.,]0+$/, '')) === 'yes';
};

/** A tick or a cross under a question. */
export const readTick = yesOrNo({ yes: '', no: '' });
export const readPassed = yesOrNo({ yes: 'pass passed', no: 'fail failed' });

export const isExempt = (text: string): boolean => /^(ex|exempt(ed)?|waived)$/i.test(text);
export const isDnf = (text: string): boolean => /^(dnf|did not finish)$/i.test(text);

/** In a cell that is merged across events. */
export const speaksForAll = (text: string): boolean => isExempt(text) || isDnf(text);

/** "cardio core" or "Run, Body composition", as a flag for each component. */
export function readComponents(text: string): Record<Component, boolean> {
  const flags = noExemptions();
  if (/^(no|n|false|0)$/i.test(text)) return flags;
  const { ideas, rest } = ideasIn(text.replace(/\b(and|exempt|dnf)\b/gi, ' '));
  const names = COMPONENTS.flatMap(namesOf);
  const unknown = rest.length > 0 || [...ideas].some((idea) => idea !== 'noise' && !names.includes(idea));
  for (const component of COMPONENTS) flags[component] = namesOf(component).some((idea) => ideas.has(idea));
  if (unknown || !Object.values(flags).includes(true))
    throw new SheetError(
      `${quoted(text)} does not name components: ${Object.values(COMPONENT_NAMES).join(', ')}`,
    );
  return flags;
}
