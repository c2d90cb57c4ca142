import { chooseEvent } from '../../entry/choose-event';
import type { TestForm } from '../../entry/test-form';
import type { ScoredMember } from '../group';
import { MAX_LANES, type HeatEvent } from '../heat';
import { eventIn, HEAT_INFO, markOf, recordedOf } from './events';

export interface Entrant extends ScoredMember {
  id: string;
  /** The title of a heat that has not finished with them. */
  heldIn?: string;
}

const isWaiting = (kind: HeatEvent, member: Entrant): boolean =>
  !member.heldIn && !markOf(kind, member.form) && recordedOf(kind, member) === '';

/**
 * The next members who have no result, going down the roster from the last of `after`. Those above it may be with
 * another leader, so they are offered only once nobody is left below. `anyEvent` includes those on another event.
 */
export function nextUp(
  kind: HeatEvent,
  members: Entrant[],
  after: string[] = [],
  anyEvent = false,
): string[] {
  const from = members.map(({ id }) => after.includes(id)).lastIndexOf(true) + 1;
  const waiting = (some: Entrant[]): Entrant[] =>
    some.filter((member) => (anyEvent || eventIn(kind, member.form)) && isWaiting(kind, member));
  const below = waiting(members.slice(from));
  return (below.length > 0 ? below : waiting(members)).slice(0, MAX_LANES).map(({ id }) => id);
}

/** The edits that move a member to the heat's event. Null if they are on it. */
export function joining(kind: HeatEvent, form: TestForm): Partial<TestForm> | null {
  const { component, events } = HEAT_INFO[kind];
  return eventIn(kind, form) ? null : chooseEvent(form, component, events[0]);
}
