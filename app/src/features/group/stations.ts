import type { TypedField } from '@pfra/core/entry/test-form';
import type { ScoredMember } from '@pfra/core/groups/group';
import { COMPONENT_NAMES, EVENT_COMPONENTS, type Component } from '@pfra/core/terms';

/** One thing that is measured down the whole list. */
export interface Station {
  id: string;
  name: string;
  field: TypedField;
  component: Component;
}

/** In the order of the test. */
export const STATIONS: Station[] = [
  { id: 'height', name: 'Height', field: 'height', component: 'bodyComp' },
  { id: 'waist', name: 'Waist', field: 'waist', component: 'bodyComp' },
  ...EVENT_COMPONENTS.map((component): Station => ({
    id: component,
    name: COMPONENT_NAMES[component],
    field: `${component}Value`,
    component,
  })),
];

/** "Exempt" or "DNF" where that stands in for a result. */
export function markAt({ component }: Station, { form }: Pick<ScoredMember, 'form'>): string | null {
  if (form.exempt[component]) return 'Exempt';
  return component !== 'bodyComp' && form.didNotFinish[component] ? 'DNF' : null;
}

export const isEntered = (station: Station, member: ScoredMember): boolean =>
  markAt(station, member) !== null ||
  (member.form[station.field].trim() !== '' && !member.errors[station.field]);
