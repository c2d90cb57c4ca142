import type { Store } from 'tinybase/store';
import { valuesIn } from './cells';

export interface RowCache<T> {
  /** The same object until that row changes, so a list redraws only the line that did. */
  get(id: string): T;
  /** The same array until any row changes. */
  all(): T[];
}

/** A table's rows as the objects that screens use. */
export function createRowCache<V, T>(
  store: Store,
  table: string,
  make: (id: string, values: V) => T,
  order?: (a: T, b: T) => number,
): RowCache<T> {
  const made = new Map<string, T>();
  let all: T[] | undefined;
  // As a mutator it runs before the listeners that redraw screens.
  store.addRowListener(
    table,
    null,
    (_store, _table, id) => {
      made.delete(id);
      all = undefined;
    },
    true,
  );
  function get(id: string): T {
    const item = made.get(id) ?? make(id, valuesIn<V>(store.getRow(table, id)));
    made.set(id, item);
    return item;
  }
  const list = (): T[] => store.getRowIds(table).map(get);
  return { get, all: () => (all ??= order ? list().sort(order) : list()) };
}
