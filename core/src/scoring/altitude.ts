import { at } from '../at';
import { STANDARDS } from '../standards/current';
import type { AltitudeGroup, ChartedEvent } from '../terms';

/** Table A3.1: the first row at or above the recorded time, and the last row beyond the table. */
function runSecondsOff(seconds: number, group: AltitudeGroup): number {
  const row =
    STANDARDS.runAltitude.find(({ upToSeconds }) => seconds <= upToSeconds) ?? at(STANDARDS.runAltitude, -1);
  return at(row.secondsOffByGroup, group);
}

/** The value that is looked up in the chart (3.15.12.3, Tables A3.1 and A3.4). */
export function correctForAltitude(event: ChartedEvent, recorded: number, group: AltitudeGroup): number {
  if (group === 0) return recorded;
  if (event === 'run2mi') return recorded - runSecondsOff(recorded, group);
  if (event === 'hamr') return recorded + at(STANDARDS.altitudeGroups, group).hamrShuttlesAdded;
  return recorded;
}
