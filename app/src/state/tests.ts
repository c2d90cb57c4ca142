import { afterImport, newestFirst, supersede, tombstoneOf } from '@pfra/core/records/changes';
import type { TestFacts, TestLabels, TestRecord, TestRow } from '@pfra/core/records/types';
import { perApp, type App } from './app';
import { parseRow, putLocalRow, readRow, readRows, TESTS } from './test-rows';
import { derive } from './watched';

export interface SavedTests {
  /** Every test, newest first, whatever the subscription. */
  all: TestRecord[];
  /** How many stored rows could not be read. They stay in storage. */
  unreadable: number;
}

/** Null until loaded. */
export const testsFor = perApp(({ device }) => {
  // An unchanged row keeps its object, so a save costs one parse and redraws one line.
  let parsed = new Map<string, TestRow | undefined>();
  return derive([device.watchTable(TESTS)], (table): SavedTests | null => {
    if (!table) return null;
    parsed = new Map([...table.values()].map((json) => [json, parsed.get(json) ?? parseRow(json)]));
    const rows = [...table.values()].flatMap((json) => parsed.get(json) ?? []);
    return {
      all: rows.filter((row) => !row.deleted).sort(newestFirst),
      unreadable: table.size - rows.length,
    };
  });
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
  const changed = await device.transact(async (tx) => {
    const rows = await readRows(tx);
    const ids = new Set<string>();
    for (const record of records) {
      const held = rows.get(record.id);
      const row = afterImport(held, record, now());
      if (row === held) continue;
      rows.set(row.id, row);
      ids.add(row.id);
      putLocalRow(tx, row);
    }
    return ids.size;
  });
  device.protect();
  return changed;
}
