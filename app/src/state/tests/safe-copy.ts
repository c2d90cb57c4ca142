import type { App } from '../app';
import { useStoreValue } from '../storage/hooks';

/** Asks the system never to erase the data, or with `ask` false only whether it has promised that. */
export function protect({ database, isPersistent }: App, ask: boolean = true): void {
  void isPersistent(ask)
    .catch(() => false)
    .then((promised) => database.store.setValue('persistent', promised));
}

/** Whether the browser may erase the data by itself, as Safari does after seven days of use without a visit. */
export const useMayBeErased = (): boolean => useStoreValue<boolean>('persistent') === false;
