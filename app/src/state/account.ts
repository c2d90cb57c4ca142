import { perApp, useApp } from './app';
import { VALUES } from './device';
import { parseStored, parseStoredObject, type Transaction } from './transaction';
import { derive, useWatched } from './watched';

export const ACCOUNT = 'account';
const SYNC = 'sync';

/** Who is signed in. The token is in secure storage and counts only beside this, as a keychain outlives an uninstall. */
export interface Account {
  id: string;
  email: string;
  /** New at each sign-in, so that a late reply to an earlier session is known as one. */
  session: string;
}

export interface SyncMarks {
  /** The account whose tests this device holds. It stays after signing out. */
  owner: string | null;
  digest: string | null;
  lastSyncedAt: number | null;
}

type Reader = Pick<Transaction, 'get'>;

const accountIn = (json: string | undefined): Account | null =>
  (parseStored(json) as Account | undefined) ?? null;
const marksIn = (json: string | undefined): SyncMarks => ({
  owner: null,
  digest: null,
  lastSyncedAt: null,
  ...parseStoredObject(json),
});

export const readAccount = async (reader: Reader): Promise<Account | null> =>
  accountIn(await reader.get(VALUES, ACCOUNT));
export const readMarks = async (reader: Reader): Promise<SyncMarks> =>
  marksIn(await reader.get(VALUES, SYNC));
export const putMarks = (tx: Transaction, marks: SyncMarks): void => tx.put(VALUES, SYNC, marks);

export const accountFor = perApp(({ device }) => derive([device.watchEntry(VALUES, ACCOUNT)], accountIn));
export const marksFor = perApp(({ device }) => derive([device.watchEntry(VALUES, SYNC)], marksIn));

export const useAccount = (): Account | null => useWatched(accountFor(useApp()));
