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
  const edits = { ...chosen, [field]: text, ...(event === 'hamr' && { hamrByLevel: false }) };
  const before = typedResult(event, readForm({ ...form, ...chosen }, context).input[field]) || chosen[field];
  const marked = form.exempt[component] ? 'Exempt' : form.didNotFinish[component] ? 'Did not finish' : null;
  return {
    edits,
    undo: Object.fromEntries(Object.keys(edits).map((name) => [name, form[name as keyof TestForm]])),
    replaces: marked ?? (before && before !== text ? before : null),
  };
}
