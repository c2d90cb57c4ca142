import { at } from '../at';
import type { Standards } from '../standards/types';
import type { AltitudeGroup, ChartedEvent } from '../terms';

/** Table A3.1: the first row at or above the recorded time, and the last row beyond the table. */
function runSecondsOff(seconds: number, group: AltitudeGroup, edition: Standards): number {
  const row =
    edition.runAltitude.find(({ upToSeconds }) => seconds <= upToSeconds) ?? at(edition.runAltitude, -1);
  return at(row.secondsOffByGroup, group);
}

/** The value that is looked up in the chart (3.15.12.3, Tables A3.1 and A3.4). */
export function correctForAltitude(
  event: ChartedEvent,
  recorded: number,
  group: AltitudeGroup,
  edition: Standards,
): number {
  if (group === 0) return recorded;
  if (event === 'run2mi') return recorded - runSecondsOff(recorded, group, edition);
  if (event === 'hamr') return recorded + at(edition.altitudeGroups, group).hamrShuttlesAdded;
  return recorded;
}
