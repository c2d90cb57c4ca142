import { formatCount } from '@pfra/core/format';
import { afterImport, newestFirst, supersede, tombstoneOf } from '@pfra/core/records/changes';
import {
  MAX_TESTS,
  type TestFacts,
  type TestLabels,
  type TestRecord,
  type TestRow,
} from '@pfra/core/records/types';
import { perApp, type App } from './app';
import { parseRow, putLocalRow, readRow, readRows, TESTS } from './test-rows';
import { derive } from './watched';

export interface SavedTests {
  /** Every test, newest first, whatever the subscription. */
  all: TestRecord[];
  /** How many stored rows could not be read. They stay in storage. */
  unreadable: number;
}

const ROWS_AT_A_TIME = 40;

/** Null until loaded. */
export const testsFor = perApp(({ device }) => {
  // An unchanged row keeps its object, so a save costs one parse and redraws one line.
  let parsed = new Map<string, TestRow | undefined>();
  const stored = device.watchTable(TESTS);
  const tests = derive([stored], (table): SavedTests | null => {
    if (!table) return null;
    parsed = new Map([...table.values()].map((json) => [json, parsed.get(json) ?? parseRow(json)]));
    const rows = [...table.values()].flatMap((json) => parsed.get(json) ?? []);
    return {
      all: rows.filter((row) => !row.deleted).sort(newestFirst),
      unreadable: table.size - rows.length,
    };
  });
  return {
    ...tests,
    /** Loads and checks the rows a few at a time, so that neither typing nor the first look at History waits. */
    async prepare(): Promise<void> {
      await device.load(TESTS);
      for (const [index, json] of [...(stored.get()?.values() ?? [])].entries()) {
        if (!parsed.has(json)) parsed.set(json, parseRow(json));
        if (index % ROWS_AT_A_TIME === 0) await new Promise((resume) => setTimeout(resume));
      }
    },
  };
});

/** Changes a test. The change also brings the test back if it was deleted meanwhile. */
export function reviseTest(
  { device, now }: App,
  record: TestRecord,
  changes: Partial<TestFacts & TestLabels>,
): Promise<void> {
  return device.transact(async (tx) => {
    const held = await readRow(tx, record.id);
    const base = held && !held.deleted ? held : record;
    putLocalRow(tx, supersede(held, { ...base, ...changes }, now()));
  });
}

export function deleteTest({ device, now }: App, record: TestRecord): Promise<void> {
  return device.transact(async (tx) =>
    putLocalRow(tx, tombstoneOf((await readRow(tx, record.id)) ?? record, now())),
  );
}

export const restoreTest = (app: App, record: TestRecord): Promise<void> => reviseTest(app, record, {});

/** Adds records, all or none, and returns how many changed anything. */
export async function addTests({ device, now }: App, records: TestRecord[]): Promise<number> {
  const count = await device.transact(async (tx) => {
    const held = await readRows(tx);
    const changed = new Map<string, TestRow>();
    for (const record of records) {
      const before = changed.get(record.id) ?? held.get(record.id);
      const row = afterImport(before, record, now());
      if (row !== before) changed.set(row.id, row);
    }
    // More would make an export that cannot be imported again.
    if (
      changed.size > 0 &&
      [...new Map([...held, ...changed]).values()].filter((row) => !row.deleted).length > MAX_TESTS
    )
      return null;
    for (const row of changed.values()) putLocalRow(tx, row);
    return changed.size;
  });
  if (count === null)
    throw new Error(`That would make more than ${formatCount(MAX_TESTS)} tests, which is the limit.`);
  device.protect();
  return count;
}
