import type { SavedTest } from '@pfra/core/records/types';
import { perApp } from '../app';
import { deleteTest } from './tests';

/** A little longer than an Undo stays on offer, so that no delete takes the last one's Undo away. */
const TOGETHER_MS = 12_000;

export interface Deletion {
  /** In the order in which they went. */
  tests: SavedTest[];
  /** Brings all of them back. It can be called again after a failure. */
  undo(): Promise<void>;
}

interface Deleted {
  test: SavedTest;
  restore(): Promise<void>;
}

/** Deletes that follow one another closely share one Undo. */
export const deletionsFor = perApp((app) => {
  let last: { deleted: Deleted[]; owner: string | null; atMs: number } | null = null;
  return {
    /** Resolves to null if the test was gone already. */
    async remove(test: SavedTest): Promise<Deletion | null> {
      const owner = app.database.owner();
      const restore = await deleteTest(app, test.id);
      if (!restore) return null;
      const atMs = app.now();
      const earlier = last?.owner === owner && atMs - last.atMs < TOGETHER_MS ? last.deleted : [];
      const deleted = [...earlier, { test, restore }];
      last = { deleted, owner, atMs };
      return {
        tests: deleted.map((one) => one.test),
        async undo() {
          last = null;
          for (const one of deleted) await one.restore();
        },
      };
    },
  };
});
