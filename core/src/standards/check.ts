import { ALTITUDE_GROUPS, COMPONENTS, EVENT_COMPONENTS, EVENT_INFO, EVENTS, SEXES } from '../terms';
import type { AgeBand, Standards } from './types';

type Order = (before: number, after: number) => boolean;
const rises: Order = (before, after) => after > before;
const falls: Order = (before, after) => after < before;
const neverFalls: Order = (before, after) => after >= before;

const columnsOf = (bands: AgeBand[]): string[] =>
  SEXES.flatMap((sex) => bands.map(({ id }) => `${sex} ${id}`));

/** The faults that a transcription slip would leave in an edition. An empty list means none was found. */
export function checkStandards(edition: Standards): string[] {
  const faults: string[] = [];
  const series = (name: string, values: number[] | undefined, order: Order, length?: number): void => {
    if (!values?.length) return void faults.push(`${name}: missing`);
    if (length !== undefined && values.length !== length)
      faults.push(`${name}: ${values.length} entries, not ${length}`);
    values.forEach((value, row) => {
      const before = values[row - 1];
      if (!Number.isInteger(value) || value < 0) faults.push(`${name}: ${value} is not a whole number`);
      else if (before !== undefined && !order(before, value))
        faults.push(`${name}: ${value} is out of order after ${before}`);
    });
  };
  const groups = ALTITUDE_GROUPS.length;

  if (COMPONENTS.reduce((sum, component) => sum + edition.maxTenths[component], 0) !== 1000) {
    faults.push('The component maximums do not add up to 100');
  }
  series('categories', [edition.passTenths, edition.excellentTenths], rises);
  series(
    'age bands',
    edition.ageBands.map(({ fromAge }) => fromAge),
    rises,
  );

  for (const component of EVENT_COMPONENTS) {
    for (const event of EVENTS[component]) {
      if (event === 'walk2km') continue;
      const { tenths, columns } = edition.events[event];
      series(`${event} points`, tenths, falls);
      if (tenths[0] !== edition.maxTenths[component])
        faults.push(`${event}: the first row is not the maximum`);
      for (const column of [...columnsOf(edition.ageBands), 'specwar-eod']) {
        series(
          `${event}, ${column}`,
          columns[column],
          EVENT_INFO[event].lowerIsBetter ? rises : falls,
          tenths.length,
        );
      }
    }
  }

  series(
    'WHtR ratios',
    edition.whtr.map(({ hundredths }) => hundredths),
    (before, after) => after === before + 1,
  );
  series(
    'WHtR points',
    edition.whtr.map(({ tenths }) => tenths),
    falls,
  );
  if (edition.whtr[0]?.tenths !== edition.maxTenths.bodyComp)
    faults.push('WHtR: the first row is not the maximum');

  for (const column of columnsOf(edition.walk.ageBands)) {
    series(`walk, ${column}`, edition.walk.secondsByGroup[column], rises, groups);
  }

  series(
    'altitude feet',
    edition.altitudeGroups.map(({ fromFeet }) => fromFeet),
    rises,
    groups,
  );
  series(
    'altitude shuttles',
    edition.altitudeGroups.map((group) => group.hamrShuttlesAdded),
    rises,
    groups,
  );
  series(
    'run altitude times',
    edition.runAltitude.map(({ upToSeconds }) => upToSeconds),
    rises,
  );
  for (const row of edition.runAltitude)
    series(`run altitude, ${row.upToSeconds} s`, row.secondsOffByGroup, rises, groups);
  for (const group of ALTITUDE_GROUPS) {
    series(
      `run altitude, group ${group}`,
      edition.runAltitude.map((row) => row.secondsOffByGroup[group] ?? NaN),
      neverFalls,
    );
  }
  series(
    'HAMR levels',
    edition.hamrLevels.map(({ shuttles }) => shuttles),
    neverFalls,
  );
  return faults;
}
