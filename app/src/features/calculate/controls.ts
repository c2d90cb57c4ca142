import { usesHamrLevels, type TestForm, type TypedField } from '@pfra/core/entry/test-form';
import { EVENT_COMPONENTS, type Component, type EventComponent } from '@pfra/core/terms';
import { createContext, useContext } from 'react';
import type { NumberFieldProps } from '../../ui/controls/number-field';

/** What the panels do to the form. It never changes, so a key redraws only the panel it was typed in. */
export interface Controls {
  edit(changes: Partial<TestForm>): void;
  mark(flag: 'exempt' | 'didNotFinish', component: Component, on: boolean): void;
  field(name: TypedField): Partial<NumberFieldProps>;
  focus(name: TypedField): void;
}

export const ControlsContext = createContext<Controls | null>(null);

export const useControls = (): Controls => useContext(ControlsContext) as Controls;

export function fieldsOf(form: TestForm, component: EventComponent): TypedField[] {
  if (form.exempt[component] || form.didNotFinish[component]) return [];
  return component === 'cardio' && usesHamrLevels(form)
    ? ['hamrLevel', 'hamrShuttle']
    : [`${component}Value`];
}

/** The fields on screen, in the order of the test. */
export function typingOrder(form: TestForm, ageIsKnown: boolean): TypedField[] {
  return [
    ...(ageIsKnown ? [] : (['age'] as const)),
    ...(form.exempt.bodyComp ? [] : (['height', 'waist'] as const)),
    ...EVENT_COMPONENTS.flatMap((component) => fieldsOf(form, component)),
  ];
}
