import { readdirSync } from 'node:fs';
import { expect, test } from 'vitest';
import { altitudeRange } from '../../src/standards/bands';
import { bodyFatTable } from '../../src/standards/body-fat-tables';
import { EDITIONS } from '../../src/standards/bundled';
import { checkStandards } from '../../src/standards/check';
import { hamrPosition, totalShuttles } from '../../src/standards/hamr-levels';
import { EDITION } from '../support';

test('every edition file is bundled, in the order in which they took effect', () => {
  const files = readdirSync(new URL('../../src/standards/editions/', import.meta.url));
  expect(EDITIONS.map(({ version }) => `${version}.json`)).toEqual(
    files.filter((name) => /^\d{4}-\d{2}\.json$/.test(name)).sort(),
  );
  const dates = EDITIONS.map(({ effectiveFrom }) => effectiveFrom);
  expect(dates).toEqual([...new Set(dates)].sort());
});

test.each(EDITIONS)('edition $version passes the checker and has body fat tables', (edition) => {
  expect(checkStandards(edition)).toEqual([]);
  for (const sex of ['male', 'female']) expect(bodyFatTable(sex, edition).percent).not.toHaveLength(0);
});

test.each([
  [
    'a repeated cell',
    (data) => (data.events.pushup1m.columns['male 30-34'][24] = 26),
    /pushup1m, male 30-34: 26 is out of order/,
  ],
  [
    'a missing column',
    (data) => delete data.events.plank.columns['female 60+'],
    /plank, female 60\+: missing/,
  ],
  ['a short column', (data) => data.events.hamr.columns['specwar-eod'].pop(), /20 entries, not 21/],
  ['a skipped ratio', (data) => data.whtr.splice(3, 1), /WHtR ratios/],
  ['a wrong maximum', (data) => (data.maxTenths.core = 200), /do not add up/],
])('the checker finds %s', (_name, spoil, fault) => {
  const data = structuredClone(EDITION);
  spoil(data);
  expect(checkStandards(data).join('\n')).toMatch(fault);
});

test('altitude groups show their range in feet', () => {
  expect([0, 1, 2, 3, 4].map((group) => altitudeRange(group, EDITION))).toEqual([
    'Below 5,250 ft',
    '5,250–5,499 ft',
    '5,500–5,999 ft',
    '6,000–6,599 ft',
    '6,600 ft and up',
  ]);
});

test('HAMR levels and totals convert both ways', () => {
  expect([7, 8, 50, 87].map((total) => hamrPosition(total, EDITION))).toEqual([
    { level: 1, shuttle: 7 },
    { level: 2, shuttle: 1 },
    { level: 6, shuttle: 9 },
    { level: 10, shuttle: 6 },
  ]);
  for (let total = 0; total <= 155; total += 1)
    expect(totalShuttles(hamrPosition(total, EDITION), EDITION)).toBe(total);
});
