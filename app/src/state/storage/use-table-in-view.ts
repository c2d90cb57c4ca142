import type { Kind } from '@pfra/core/records/kind';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useReducer } from 'react';
import { useTableListener } from 'tinybase/ui-react';
import { useApp } from '../app';
import { useLoaded } from './hooks';
import type { RowCache } from './row-cache';

/** Draws the screen again when a table changes. One that is out of view catches up only when it returns. It counts those draws. */
export function useTableInView(table: string): number {
  const navigation = useNavigation();
  const [draws, redraw] = useReducer((count: number) => count + 1, 0);
  const missed = useMemo(() => ({ change: false }), []);
  useTableListener(
    table,
    () => {
      missed.change = !navigation.isFocused();
      if (!missed.change) redraw();
    },
    [navigation],
    false,
    useApp().database.store,
  );
  useEffect(
    () =>
      navigation.addListener('focus', () => {
        if (missed.change) redraw();
        missed.change = false;
      }),
    [navigation, missed],
  );
  return draws;
}

/** A kind's rows, or null until they have loaded. Out of view they stay the same, whatever else redraws the screen. */
export function useRowsInView<V, T>(kind: Kind<V>, cache: Pick<RowCache<T>, 'all'>): T[] | null {
  const draws = useTableInView(kind.name);
  const loaded = useLoaded(kind);
  const [late, catchUp] = useReducer((count: number) => count + 1, 0);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- the two counts stand for the rows
  const rows = useMemo(() => (loaded ? cache.all() : null), [cache, loaded, draws, late]);
  // A screen that is drawn in slices can miss a change before it listens.
  useEffect(() => void (rows && rows !== cache.all() && catchUp()), [cache, rows]);
  return rows;
}
