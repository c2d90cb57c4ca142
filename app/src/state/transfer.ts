import { newestFirst } from '@pfra/core/records/changes';
import { mergeProfiles } from '@pfra/core/records/profile';
import { exportCsv, exportJson } from '@pfra/core/files/export/own-format';
import type { Import } from '@pfra/core/files/import/read-import';
import { mapSlices, type OnProgress } from '@pfra/core/slices';
import { sendFile } from '../platform/files';
import type { App } from './app';
import { putProfile, readProfile } from './profile';
import { parseRow, TESTS } from './test-rows';
import { addTests } from './tests';

const MIME_TYPES = { csv: 'text/csv', json: 'application/json' };
export type ExportKind = keyof typeof MIME_TYPES;

/** Exports every test, hidden ones too. It reads storage itself, so it works after a screen has crashed. */
export async function exportAll(app: App, kind: ExportKind, onProgress?: OnProgress): Promise<void> {
  const [entries, profile] = await app.device.read((reader) =>
    Promise.all([reader.getAll(TESTS), readProfile(reader)]),
  );
  const rows = await mapSlices(
    entries,
    (slice) => slice.flatMap(({ value }) => parseRow(value) ?? []),
    (share) => onProgress?.(share / 2),
  );
  const tests = rows
    .flat()
    .filter((row) => !row.deleted)
    .sort(newestFirst);
  const secondHalf: OnProgress = (share) => onProgress?.(0.5 + share / 2);
  const content = await (kind === 'csv'
    ? exportCsv(tests, secondHalf)
    : exportJson(tests, profile, secondHalf));
  await sendFile({ name: `pfra-tests-${app.today()}.${kind}`, mimeType: MIME_TYPES[kind], content });
}

/** Returns how many tests were added or brought up to date. */
export async function applyImport(app: App, { tests, profile }: Import): Promise<number> {
  const changed = await addTests(app, tests);
  await app.device.transact(async (tx) => putProfile(tx, mergeProfiles(await readProfile(tx), profile)));
  return changed;
}
