import type { User } from '@pfra/core/api/schemas';
import { useMemo } from 'react';
import { useTable } from 'tinybase/ui-react';
import { useApp, type App } from '../app';
import { valuesIn } from '../storage/cells';
import { useValues } from '../storage/hooks';
import type { Contents } from '../storage/space';
import { ACCOUNT, META, WAITING, type Account } from '../storage/tables';

/** An account whose data is on this device, out of view until it signs in again. */
export type WaitingAccount = Pick<Account, 'id' | 'email'> & Contents;

/** With the server's last word on whether its email must be confirmed. */
export type AccountInView = Account & Pick<User, 'mustConfirm'>;

const orNull = (account: Partial<Account>): AccountInView | null =>
  account.id === undefined ? null : (account as Account);

/** The account whose data is in view. Without a `session`, the server has signed it out. */
export const accountOf = ({ database }: App): AccountInView | null =>
  orNull(valuesIn(database.store.getRow(META, ACCOUNT)));

export const useAccount = (): AccountInView | null => orNull(useValues<Account>(META, ACCOUNT));

export function useWaitingAccounts(): WaitingAccount[] {
  const rows = useTable(WAITING, useApp().database.store);
  return useMemo(() => Object.values(rows).map((row) => valuesIn<WaitingAccount>(row)), [rows]);
}
