import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useReducer } from 'react';
import { useTableListener } from 'tinybase/ui-react';
import { useApp } from '../app';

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
