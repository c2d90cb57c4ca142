import { PERSON } from '../../groups/kinds';
import type { Live } from '../../records/envelope';
import { isValid } from '../../records/kind';
import { PROFILE } from '../../records/profile';
import { TEST } from '../../records/schema';
import { newestFirst } from '../../records/flat-test';
import { mapSlices, type OnProgress } from '../../slices';
import { COMPONENTS } from '../../terms';
import { writeCsv, writeExcelCsv, type Cell } from '../tables/write-csv';
import { filed, STAMP_COLUMNS, type FiledTest } from './filed-test';

/** The version of both export files. */
export const EXPORT_FORMAT = 2;
/** The version of JSON that holds people. A release without a roster must refuse it, as it would upload them. */
export const ROSTER_FORMAT = 3;
export const EXPORT_APP = 'pfra-calculator';
/** What a group test says of itself when it is handed to another phone. */
export const PARCEL_APP = 'pfra-hand-over';

/** In the order in which the CSV has them. */
export const TEST_FIELDS = [
  'date',
  'composite',
  'category',
  'tag',
  'note',
  'sex',
  'ageAtTest',
  'ageBand',
  'chart',
  'altitudeGroup',
  'heightIn',
  'waistIn',
  'whtr',
  'riskLevel',
  'bodyFatPct',
  'bodyCompPts',
  'strengthEvent',
  'strengthValue',
  'strengthPts',
  'coreEvent',
  'coreValue',
  'corePts',
  'cardioEvent',
  'cardioValue',
  'cardioPts',
  'exempt',
  'didNotFinish',
  'prorated',
  'minimumsMet',
  'tier2Flag',
  'source',
  'standardsVersion',
  'id',
  'createdAt',
  'updatedAt',
] as const;

export const CSV_COLUMNS = [
  ...TEST_FIELDS,
  'format',
  ...COMPONENTS.map((component) => `${component}Status` as const),
  ...STAMP_COLUMNS,
] as const;

/** The tests, newest first, and the records that those flat rows do not hold in full. */
async function partition(
  records: Live[],
  onProgress?: OnProgress,
): Promise<{ tests: FiledTest[]; others: Live[] }> {
  const tests: FiledTest[] = [];
  const others: Live[] = [];
  const sort = (record: Live): void => {
    const flat = record.kind === TEST.name && isValid(TEST, record) ? filed(record) : null;
    if (flat) tests.push(flat.test);
    if (!flat?.whole) others.push(record);
  };
  await mapSlices(records, (slice) => slice.forEach(sort), onProgress);
  return { tests: tests.sort(newestFirst), others };
}

export async function exportJson(records: Live[], onProgress?: OnProgress): Promise<string> {
  const { tests, others } = await partition(records, onProgress);
  const profile = others.find(({ kind }) => kind === PROFILE.name);
  const format = others.some(({ kind }) => kind === PERSON.name) ? ROSTER_FORMAT : EXPORT_FORMAT;
  const list = (items: object[]): string => `[${items.map((item) => `\n${JSON.stringify(item)}`).join()}\n]`;
  return `{"app":"${EXPORT_APP}","format":${format},"profile":${JSON.stringify(profile?.fields ?? {})},"tests":${list(tests)},"records":${list(others.filter((record) => record !== profile))}}\n`;
}

function cellOf(value: FiledTest[(typeof TEST_FIELDS)[number]]): Cell {
  if (typeof value !== 'object' || value === null) return value;
  return Object.entries(value)
    .flatMap(([component, on]) => (on ? component : []))
    .join(' ');
}

const rowOf = (test: FiledTest): Cell[] => [
  ...TEST_FIELDS.map((field) => cellOf(test[field])),
  EXPORT_FORMAT,
  ...COMPONENTS.map((component) => test.status?.[component] ?? null),
  ...STAMP_COLUMNS.map((column) => test[column] ?? null),
];

/** It holds the tests alone. */
export async function exportCsv(records: Live[], onProgress?: OnProgress): Promise<string> {
  const { tests } = await partition(records, (share) => onProgress?.(share / 2));
  const slices = await mapSlices(
    tests,
    (slice) => writeCsv(slice.map(rowOf), '\r\n'),
    (share) => onProgress?.(0.5 + share / 2),
  );
  return writeExcelCsv([[...CSV_COLUMNS]]) + slices.join('');
}
