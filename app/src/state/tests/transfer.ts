import { exportCsv, exportJson } from '@pfra/core/files/export/own-format';
import { exportPracticeCsv } from '@pfra/core/files/export/practice-csv';
import {
  importedBy,
  planImport,
  type Found,
  type Imported,
  type ImportPlan,
} from '@pfra/core/files/import/plan-import';
import { acceptedOf, type Answers } from '@pfra/core/files/updates';
import { GROUP, MEMBER, PERSON } from '@pfra/core/groups/kinds';
import { isLive, type Live } from '@pfra/core/records/envelope';
import { isPassing, isSynced } from '@pfra/core/records/kinds';
import { TEST } from '@pfra/core/records/schema';
import { mapSlices, type OnProgress } from '@pfra/core/slices';
import { sendFile } from '../../platform/files';
import type { App } from '../app';
import { currentUnit } from '../storage/unit';
import { parseRecord } from '../storage/space';
import { bringIn } from './bring-in';
import { protect } from './safe-copy';
import { checkTestCount } from './tests';

const FORMATS = {
  csv: { name: 'tests', extension: 'csv', mimeType: 'text/csv', write: exportCsv },
  practice: { name: 'practice', extension: 'csv', mimeType: 'text/csv', write: exportPracticeCsv },
  json: { name: 'tests', extension: 'json', mimeType: 'application/json', write: exportJson },
};

export interface ExportOptions {
  format: keyof typeof FORMATS;
  /** Groups are other people's data, and only JSON can hold them. */
  groups?: boolean;
  onProgress?: OnProgress;
}

/** How much a file holds. */
interface Exported {
  tests: number;
  groups: number;
  people: number;
}

const countOf = (records: Live[], kind: string): number =>
  records.filter((record) => record.kind === kind).length;

/** Every test, hidden and unwritten ones too. It does not need a screen, so it works after one has crashed. */
export async function exportFile(
  { database }: App,
  { format, groups, onProgress }: ExportOptions,
): Promise<Exported & { content: string }> {
  const entries = await database.read(({ tx, tableOf }) => tx.getAllUnder(tableOf('')));
  const slices = await mapSlices(
    entries,
    (slice) => slice.map(({ value }) => parseRecord(value)).filter(isLive),
    (share) => onProgress?.(share / 3),
  );
  const records = slices.flat().filter(({ kind }) => isSynced(kind) || (groups && !isPassing(kind)));
  const content = await FORMATS[format].write(records, (share) => onProgress?.((1 + 2 * share) / 3));
  return {
    content,
    tests: countOf(records, TEST.name),
    groups: format === 'json' ? countOf(records, GROUP.name) : 0,
    people: format === 'json' ? countOf(records, PERSON.name) : 0,
  };
}

/** Hands the export to the member, and notes when. */
export async function exportAll(app: App, options: ExportOptions): Promise<void> {
  const [owner, atMs] = [app.database.owner(), app.now()];
  const { content, ...held } = await exportFile(app, options);
  const { name, extension, mimeType } = FORMATS[options.format];
  await sendFile({ name: `pfra-${name}-${app.today()}.${extension}`, mimeType, content });
  // The practice file holds no test, so it is no safe copy.
  if (options.format === 'practice') return;
  // The copy matters most when writes are failing, so that must not read as a failed export.
  await app.database
    .update((space) => space.setNote('copy', { atMs, ...held }), owner)
    .catch(() => undefined);
}

export const previewImport = ({ database }: App, found: Found): Promise<ImportPlan> =>
  database.read(async (space) => planImport(found, await space.all(), space.nowMs));

/** Imports all or nothing. It is planned again as it is written, so that a second tap or another tab adds nothing twice. */
export async function applyImport(app: App, found: Found, answers: Answers = new Map()): Promise<Imported> {
  const imported = await app.database.update(async (space) => {
    const held = await space.all();
    const plan = planImport(found, held, space.nowMs);
    const updates = acceptedOf(plan.updates, answers).map(({ change }) => change);
    await bringIn(space, [...plan.added, ...plan.known, ...updates], true, held);
    // A file from before the roster has members without people.
    if (plan.added.some(({ kind }) => kind === MEMBER.name)) await currentUnit(space);
    if (!found.own && plan.added.length > 0) await checkTestCount(space);
    return importedBy(plan, answers);
  });
  protect(app);
  return imported;
}
