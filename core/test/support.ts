import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { newTest } from '../src/records/flat-test';
import { factsOf } from '../src/records/facts';
import { editionByVersion } from '../src/standards/editions';

/** The edition that the fixtures transcribe. */
export const EDITION = editionByVersion('2026-03');

export const readFixture = (name) => readFileSync(new URL(`fixtures/${name}`, import.meta.url), 'utf8');

export const readTable = (name) => Papa.parse(readFixture(name), { header: true, skipEmptyLines: true }).data;

/** "15:30" → 930, "48" → 48. */
export const valueOf = (text) => text.split(':').reduce((total, part) => total * 60 + Number(part), 0);

export const exemptFrom = (...components) =>
  Object.fromEntries(
    ['bodyComp', 'strength', 'core', 'cardio'].map((name) => [name, components.includes(name)]),
  );

/** A male of 22 at sea level with every component at its maximum. */
export const testWith = (changes = {}) => ({
  edition: EDITION,
  sex: 'male',
  age: 22,
  chart: 'standard',
  altitudeGroup: 0,
  heightIn: 70,
  waistIn: 32,
  strengthEvent: 'pushup1m',
  strengthValue: 67,
  coreEvent: 'situp1m',
  coreValue: 58,
  cardioEvent: 'run2mi',
  cardioValue: 805,
  exempt: exemptFrom(),
  bodyFatPct: null,
  ...changes,
});

/** The youngest and oldest age of a band such as "under-25", "25-29" or "60+". */
export function agesOf(band) {
  if (band.startsWith('under-')) return [17, Number(band.slice(6)) - 1];
  return band.endsWith('+') ? [parseInt(band), 65] : band.split('-').map(Number);
}

/** That test as a saved record with a new id. */
export const recordWith = (changes = {}) => ({
  ...newTest(
    crypto.randomUUID(),
    { ...factsOf(testWith(), '2026-07-14'), tag: null, note: '' },
    Date.UTC(2026, 6, 14, 12),
  ),
  ...changes,
});
