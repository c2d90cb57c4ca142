import type { EventComponent, EventId } from '../terms';
import { chooseEvent } from './choose-event';
import { readForm, typedResult, type FormContext, type TestForm } from './test-form';

export interface TimedResult {
  edits: Partial<TestForm>;
  /** The edits that put the form back. */
  undo: Partial<TestForm>;
  /** What it takes the place of: "15:30", "Exempt". Another event's result is set aside, not replaced. */
  replaces: string | null;
}

/** What stands in place of a result. */
export const markOn = (form: TestForm, component: EventComponent): string | null =>
  form.exempt[component] ? 'Exempt' : form.didNotFinish[component] ? 'Did not finish' : null;

/** The edits that make this text the result of the chosen event. A HAMR is then read as a total. */
export const resultEdits = (component: EventComponent, event: EventId, text: string): Partial<TestForm> => ({
  [`${component}Value`]: text,
  ...(event === 'hamr' && { hamrByLevel: false }),
});

/** Puts a timer's result on the form. */
export function timedResult(
  form: TestForm,
  context: FormContext,
  [component, event]: [EventComponent, EventId],
  value: number,
): TimedResult {
  const field = `${component}Value` as const;
  const chosen = {
    ...chooseEvent(form, component, event),
    exempt: { ...form.exempt, [component]: false },
    didNotFinish: { ...form.didNotFinish, [component]: false },
  };
  const text = typedResult(event, value);
  const edits = { ...chosen, ...resultEdits(component, event, text) };
  const before = typedResult(event, readForm({ ...form, ...chosen }, context).input[field]) || chosen[field];
  return {
    edits,
    undo: Object.fromEntries(Object.keys(edits).map((name) => [name, form[name as keyof TestForm]])),
    replaces: markOn(form, component) ?? (before && before !== text ? before : null),
  };
}
