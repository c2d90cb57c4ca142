import type { Kind } from '@pfra/core/records/kind';
import { useEffect, useLayoutEffect, useMemo, useState } from 'react';
import { useHasRow, useRow, useRowCount, useValue } from 'tinybase/ui-react';
import { useApp, type App } from '../app';
import { valuesIn } from './cells';
import type { DatabaseStatus } from './database';
import { FETCHED, LOADED, unreadableOf } from './mirror';
import type { Notes } from './space';
import { NOTES } from './tables';

/** One of the store's values. */
export const useStoreValue = <T>(name: string): T | undefined =>
  useValue(name, useApp().database.store) as T | undefined;

export const useDatabaseStatus = (): DatabaseStatus => useStoreValue<DatabaseStatus>('status') ?? 'opening';

/** One row's values. The object stays the same until one of them changes, and is empty while there is no such row. */
export function useValues<V>(table: string, id: string): Partial<V> {
  const row = useRow(table, id, useApp().database.store);
  return useMemo(() => valuesIn<Partial<V>>(row), [row]);
}

export const useNote = <K extends keyof Notes>(name: K): Partial<Notes[K]> => useValues(NOTES, name);

/** Loads a kind, and says whether all of it is in the store. */
export function useLoaded<V>(kind: Kind<V>): boolean {
  const { database } = useApp();
  useEffect(() => void database.load(kind), [database, kind]);
  return useHasRow(LOADED, kind.name, database.store);
}

/** As `useLoaded`, but it waits only for the records that refer to this id. The rest follow between frames. */
export function useLoadedFor<V>(kind: Kind<V>, id: string): boolean {
  const { database } = useApp();
  const whole = useLoaded(kind);
  const fetched = useHasRow(FETCHED, kind.name, database.store);
  const wanted = `${useStoreValue('owner')}/${id}`;
  const [shown, setShown] = useState<string | null>(null);
  useLayoutEffect(() => {
    if (whole || !fetched) return;
    database.hurry(kind, id);
    setShown(wanted);
    return () => setShown(null);
  }, [database, kind, id, whole, fetched, wanted]);
  return whole || shown === wanted;
}

/** How many stored records of a kind cannot be read. They stay in storage. */
export const useUnreadable = ({ name }: { name: string }): number =>
  useRowCount(unreadableOf(name), useApp().database.store);

/** Calls back once, when another owner's data comes into view. */
export function onNextOwner({ database: { store } }: App, listener: () => void): void {
  const id = store.addValueListener('owner', () => {
    store.delListener(id);
    listener();
  });
}
