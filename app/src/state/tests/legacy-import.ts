import { readLegacyStores } from '../../platform/legacy-store';
import type { App } from '../app';
import { META } from '../storage/tables';

const LOOKED = 'legacy-looked';

export interface LegacyOutcome {
  added: number;
  /** Why some or all of it could not be read. */
  problems: string[];
}

/** Looks once for an earlier app's store. If the tests cannot be written, it looks again at the next launch. */
export async function importLegacyOnce(app: App): Promise<LegacyOutcome | null> {
  if (await app.database.read(({ tx }) => tx.get(META, LOOKED))) return null;
  const outcome: LegacyOutcome = { added: 0, problems: [] };
  for (const stored of await readLegacyStores()) {
    const [{ IMPORT_LIMITS, NO_LOG_HEADER, readImport }, { sourceOf }, { applyImport }] = await Promise.all([
      import('@pfra/core/files/import/read-import'),
      import('@pfra/core/files/tables/source'),
      import('./transfer'),
    ]);
    const read = async (): ReturnType<typeof readImport> =>
      readImport(typeof stored === 'string' ? stored : await sourceOf(stored, IMPORT_LIMITS), {
        today: app.today(),
      });
    const found = await read().catch((error: Error) => void outcome.problems.push(error.message));
    if (!found) continue;
    outcome.added += (await applyImport(app, found)).tests;
    outcome.problems.push(...found.leftOut, ...found.problems);
    if (found.reading?.understood === false) outcome.problems.push(NO_LOG_HEADER);
  }
  await app.database.transact(({ tx }) => tx.put(META, LOOKED, true));
  return outcome;
}
