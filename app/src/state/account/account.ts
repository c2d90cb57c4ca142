import { useMemo } from 'react';
import { useTable } from 'tinybase/ui-react';
import { useApp, type App } from '../app';
import { valuesIn } from '../storage/cells';
import { useValues } from '../storage/hooks';
import type { Contents } from '../storage/space';
import { ACCOUNT, META, WAITING, type Account } from '../storage/tables';

/** An account whose data is on this device, out of view until it signs in again. */
export type WaitingAccount = Pick<Account, 'id' | 'email'> & Contents;

const orNull = (account: Partial<Account>): Account | null =>
  account.id === undefined ? null : (account as Account);

/** The account whose data is in view. Without a `session`, the server has signed it out. */
export const accountOf = ({ database }: App): Account | null =>
  orNull(valuesIn(database.store.getRow(META, ACCOUNT)));

export const useAccount = (): Account | null => orNull(useValues<Account>(META, ACCOUNT));

export function useWaitingAccounts(): WaitingAccount[] {
  const rows = useTable(WAITING, useApp().database.store);
  return useMemo(() => Object.values(rows).map((row) => valuesIn<WaitingAccount>(row)), [rows]);
}
