import { editionByVersion } from '../../standards/editions';
import type { Standards } from '../../standards/types';
import { phaseOf, type Clock } from '../../training/clock';
import { programFor, type Program } from '../../training/programs';
import type { HeatEvent, HeatFields, HeatKey } from '../heat';
import { HEAT_INFO } from './events';
import { isGoing, type Lane } from './lanes';

export const heatTitle = ({ event, number }: HeatKey): string => `${HEAT_INFO[event].name} heat ${number}`;

export const heatProgram = (kind: HeatEvent, edition: Standards): Program =>
  programFor(HEAT_INFO[kind].events[0], [], edition);

/** Null before the start. */
export function clockOf(heat: HeatFields): Clock | null {
  const { start, stoppedMs } = heat;
  const edition = start && editionByVersion(start.standardsVersion);
  if (!start || !edition) return null;
  const program = heatProgram(heat.event, edition);
  return { title: heatTitle(heat), program, startMs: start.atMs, stoppedMs, lapsMs: [] };
}

export type HeatPhase = 'ready' | 'running' | 'finished' | 'stopped' | 'forgotten';

/** A heat is finished when nobody is still going. Its clock runs on unseen, in case the last tap was a slip. */
export function heatPhase(clock: Clock | null, lanes: Lane[], nowMs: number): HeatPhase {
  if (!clock) return 'ready';
  return lanes.some(isGoing) ? phaseOf(clock, nowMs) : 'finished';
}
