import type { App } from '../app';

/** A little longer than an Undo stays on offer, so that no delete takes the last one's Undo away. */
const TOGETHER_MS = 12_000;

export interface Deletion<T> {
  /** In the order in which they went. */
  gone: T[];
  /** Brings all of them back. It can be called again after a failure. */
  undo(): Promise<void>;
}

export interface Deletions<T> {
  /** Resolves to null if it was gone already. */
  remove(item: T): Promise<Deletion<T> | null>;
}

type Restore = () => Promise<void>;

/** Deletes that follow one another closely share one Undo. */
export function sharingUndo<T>(app: App, deleteOne: (item: T) => Promise<Restore | null>): Deletions<T> {
  let last: { deleted: { item: T; restore: Restore }[]; owner: string | null; atMs: number } | null = null;
  return {
    async remove(item) {
      const owner = app.database.owner();
      const restore = await deleteOne(item);
      if (!restore) return null;
      const atMs = app.now();
      const earlier = last?.owner === owner && atMs - last.atMs < TOGETHER_MS ? last.deleted : [];
      const deleted = [...earlier, { item, restore }];
      last = { deleted, owner, atMs };
      return {
        gone: deleted.map((one) => one.item),
        async undo() {
          last = null;
          for (const one of deleted) await one.restore();
        },
      };
    },
  };
}
