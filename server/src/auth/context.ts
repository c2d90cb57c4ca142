import type { User } from '@pfra/core/api/schemas';
import type { Db } from '../db/database';
import type { Outbox } from './outbox';
import type { PasswordQueue } from './password-queue';
import type { Throttle } from './throttle';
import type { StoredUser } from './users';

/** What the parts of accounts share. */
export interface AuthContext {
  db: Db;
  clock(): number;
  throttle: Throttle;
  queue: PasswordQueue;
  /** Null on a server that sends no mail. */
  outbox: Outbox | null;
  /** Where links in emails point. */
  origin(): string;
  /** Whether an address must be confirmed: the server sends mail and is not the sandbox. */
  confirms: boolean;
}

export type Identity = Pick<StoredUser, 'id' | 'email' | 'confirmed'>;

export const mustConfirm = ({ confirms }: AuthContext, { confirmed }: Identity): boolean =>
  confirms && !confirmed;

/** A user as the API shows one. */
export const describeUser = (context: AuthContext, who: Identity): User => ({
  id: who.id,
  email: who.email,
  ...(mustConfirm(context, who) && { mustConfirm: true }),
});
