import { hamrPosition } from '../standards/hamr-levels';
import type { Standards } from '../standards/types';
import type { EventComponent, EventId } from '../terms';
import { EMPTY_FORM, readForm, type TestForm } from './test-form';

/** One event's result would be a plausible, and wrong, result in another. So it is set aside until its event returns. */
export function chooseEvent(form: TestForm, component: EventComponent, event: EventId): Partial<TestForm> {
  const { [event]: value = '', ...setAside } = {
    ...form.setAside,
    [form[`${component}Event`]]: form[`${component}Value`],
  };
  return { [`${component}Event`]: event, [`${component}Value`]: value, setAside };
}

const SAME_CLOCK: Partial<Record<EventId, EventId>> = { run2mi: 'walk2km', walk2km: 'run2mi' };

/**
 * In a group, runners and walkers are timed on one clock, often before their event is chosen. So a time moves
 * between Run and Walk, unless the one that is chosen has its own.
 */
export function chooseMemberEvent(
  form: TestForm,
  component: EventComponent,
  event: EventId,
): Partial<TestForm> {
  const chosen = chooseEvent(form, component, event);
  const other = SAME_CLOCK[event];
  if (!other || event === form.cardioEvent || chosen.cardioValue?.trim()) return chosen;
  const { [other]: cardioValue = '', ...setAside } = { ...chosen.setAside };
  return { ...chosen, cardioValue, setAside };
}

/** Chooses the HAMR, as a total or by level. A result that it has is kept, written the other way. */
export function chooseHamrEntry(form: TestForm, byLevel: boolean, edition: Standards): Partial<TestForm> {
  const chosen = chooseEvent(form, 'cardio', 'hamr');
  if (byLevel === form.hamrByLevel) return chosen;
  const { hamrByLevel, hamrLevel, hamrShuttle } = form;
  const context = { today: edition.effectiveFrom, birthDate: null };
  const { cardioValue: total } = readForm(
    { ...EMPTY_FORM, hamrByLevel, hamrLevel, hamrShuttle, ...chosen },
    context,
  ).input;
  const { level, shuttle } =
    typeof total === 'number' ? hamrPosition(total, edition) : { level: '', shuttle: '' };
  return {
    ...chosen,
    hamrByLevel: byLevel,
    cardioValue: String(total ?? ''),
    hamrLevel: String(level),
    hamrShuttle: String(shuttle),
  };
}
