import { at } from '../at';
import type { Standards } from '../standards/types';
import { COMPONENTS, EVENTS, type Component, type EventComponent } from '../terms';

export interface Room {
  component: Component;
  gapTenths: number;
}

/** The scored component furthest from its maximum; the earlier one on a tie. Null when none has room. */
export function mostRoom(tenthsOf: (component: Component) => number | null, edition: Standards): Room | null {
  let most: Room | null = null;
  for (const component of COMPONENTS) {
    const tenths = tenthsOf(component);
    const gapTenths = tenths === null ? 0 : edition.maxTenths[component] - tenths;
    if (gapTenths > (most?.gapTenths ?? 0)) most = { component, gapTenths };
  }
  return most;
}

/** The points of a component's last chart row, which its events share. */
export function minimumTenths(component: EventComponent, edition: Standards): number {
  return at(edition.events[EVENTS[component][0]].tenths, -1);
}
