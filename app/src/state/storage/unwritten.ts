import type { Storage } from '../../platform/storage-types';
import type { KindOfChange } from './space';
import type { Owner } from './tables';

export interface Change {
  /** Null for what was typed before storage opened. That belongs to whoever turns out to be in view. */
  owner: Owner | null;
  kind: KindOfChange;
  id: string;
  patch: Record<string, unknown>;
}

/** The changes that are on screen but not yet in storage. */
export interface Unwritten {
  add(change: Change): void;
  all(): Change[];
  patchOf(owner: Owner | null, kind: string, id: string): Change['patch'];
  /** Drops what was written. A field that has changed again meanwhile stays. */
  drop(written: Change[]): void;
  /** Has them outlive a reload, in case that comes before they are written. */
  stash(): void;
}

export function createUnwritten(keeper: Storage['stash']): Unwritten {
  const changes = new Map<string, Change>();
  const place = (owner: Owner | null, kind: string, id: string): string => `${owner ?? ''}/${kind}/${id}`;
  const keyOf = ({ owner, kind, id }: Change): string => place(owner, kind.name, id);
  let stashed = false;
  function stash(): void {
    try {
      if (stashed || changes.size > 0)
        keeper?.set(changes.size > 0 ? JSON.stringify([...changes.values()]) : null);
      stashed = changes.size > 0;
    } catch {
      // A browser that blocks storage blocks this too, and the banner has said so.
    }
  }
  try {
    for (const change of JSON.parse(keeper?.get() ?? '[]') as Change[]) changes.set(keyOf(change), change);
    stashed = changes.size > 0;
  } catch {
    // As above.
  }

  return {
    stash,
    add(change) {
      changes.set(keyOf(change), {
        ...change,
        patch: { ...changes.get(keyOf(change))?.patch, ...change.patch },
      });
      // Safari can start the next page before it hides this one, and that page would write an older key over this.
      if (stashed) stash();
    },
    all: () => [...changes.values()],
    patchOf: (owner, kind, id) => ({
      ...changes.get(place(null, kind, id))?.patch,
      ...changes.get(place(owner, kind, id))?.patch,
    }),
    drop(written) {
      for (const change of written) {
        const left = Object.entries(changes.get(keyOf(change))?.patch ?? {}).filter(
          ([name, value]) => value !== change.patch[name],
        );
        if (left.length === 0) changes.delete(keyOf(change));
        else changes.set(keyOf(change), { ...change, patch: Object.fromEntries(left) });
      }
      if (stashed) stash();
    },
  };
}
