// Where things are in storage, format 2.
import { parseStoredObject, type Transaction } from './transaction';

/** An account's id, or NOBODY. Everything personal is stored under one. */
export type Owner = string;
export const NOBODY: Owner = 'nobody';

/** About this installation: the format, the account in view and the cached entitlement. */
export const META = 'meta';
export const ACCOUNT = 'account';
/** The accounts whose data is on the device but out of view, by id. */
export const WAITING = 'waiting';

/** Each of these follows an owner's prefix. */
export const RECORDS = 'records/';
export const PENDING = 'pending';
export const NOTES = 'notes';

export const prefixOf = (owner: Owner): string => `${owner}/`;

/** The account whose data is in view. Its token is in secure storage, and counts only beside its `session`. */
export interface Account {
  id: string;
  /** Absent where format 1 did not keep it. */
  email?: string;
  /** New at each sign-in, so that a late reply to an earlier one is known as such. Absent once the server has ended it. */
  session?: string;
  /** Format 1 let anyone change this data while signed out, so what has not been synced may be anyone's. */
  unconfirmed?: boolean;
}

export async function readAccount(tx: Transaction): Promise<Account | null> {
  const account = parseStoredObject<Account>(await tx.get(META, ACCOUNT));
  return account.id === undefined ? null : (account as Account);
}

export const readOwner = async (tx: Transaction): Promise<Owner> => (await readAccount(tx))?.id ?? NOBODY;
