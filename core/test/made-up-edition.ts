import real from '../src/standards/editions/2026-03.json';

const shifted = (columns, by) =>
  Object.fromEntries(
    Object.entries(columns).map(([name, values]) => [name, values.map((value) => value + by)]),
  );

/** No real edition: harder push-ups, an easier walk, and enough other changes to show which one was used. */
export const MADE_UP = {
  ...real,
  version: '2027-01',
  effectiveFrom: '2027-01-01',
  sources: { ...real.sources, manual: { ...real.sources.manual, date: '2026-12-15' } },
  excellentTenths: 920,
  events: {
    ...real.events,
    pushup1m: { ...real.events.pushup1m, columns: shifted(real.events.pushup1m.columns, 6) },
  },
  whtr: real.whtr.map((band) => ({ ...band, hundredths: band.hundredths + 1 })),
  walk: { ...real.walk, secondsByGroup: shifted(real.walk.secondsByGroup, 300) },
  altitudeGroups: real.altitudeGroups.map((group) => ({ ...group, fromFeet: group.fromFeet * 2 })),
  hamrLevels: real.hamrLevels.map((level) => ({ ...level, shuttles: level.shuttles + 1 })),
};
