// What a group's heats still wait for.
import type { HeatEvent, HeatFields } from '../heat';
import { HEAT_INFO } from './events';
import { clockOf, heatPhase, heatTitle } from './heat-clock';
import { isGoing, type Lane } from './lanes';
import { doubtsOf, type Doubt } from './results';

export interface Unfinished {
  heat: HeatFields;
  /** Empty unless the clock is running. */
  going: Lane[];
  doubts: Doubt[];
}

export function unfinishedOf(heat: HeatFields, lanes: Lane[], nowMs: number): Unfinished | null {
  const going = heatPhase(clockOf(heat), lanes, nowMs) === 'running' ? lanes.filter(isGoing) : [];
  const doubts = doubtsOf(heat, lanes);
  return going.length + doubts.length > 0 ? { heat, going, doubts } : null;
}

/** By member, the title of the heat that keeps them out of a new one of this kind. */
export function heldBy(unfinished: Unfinished[], kind: HeatEvent): Map<string, string> {
  return new Map(
    unfinished.flatMap(({ heat, going, doubts }) => {
      const rivals = HEAT_INFO[heat.event].component === HEAT_INFO[kind].component ? doubts : [];
      return [...going, ...rivals.map(({ lane }) => lane)].map(
        ({ memberId }) => [memberId, heatTitle(heat)] as const,
      );
    }),
  );
}
