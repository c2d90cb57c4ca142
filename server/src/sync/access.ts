import { ApiError } from '@pfra/core/api/contract';
import type { FastifyRequest } from 'fastify';
import { offerCode } from '../auth/confirmation';
import { mustConfirm, type AuthContext } from '../auth/context';
import type { Sessions } from '../auth/sessions';
import type { Subscriptions } from '../billing/subscriptions';
import { FIRST_TOKEN } from './stored-backups';

/** Whose backup a request may use. */
export interface BackupAccess {
  /** Downloading and erasing need only a session. The backup's change token comes with it, in the same query. */
  ownerOf(request: FastifyRequest): Promise<{ userId: string; changeToken: string }>;
  /** The id of a user who may upload. Anyone else gets `subscription_required` or `email_unconfirmed`. */
  subscriberOf(request: FastifyRequest): Promise<string>;
}

export function createBackupAccess(
  auth: AuthContext,
  sessions: Sessions,
  subscriptions: Subscriptions,
): BackupAccess {
  return {
    async ownerOf(request) {
      const { id, changeToken } = await sessions.callerOf(request);
      return { userId: id, changeToken: changeToken ?? FIRST_TOKEN };
    },
    async subscriberOf(request) {
      const caller = await sessions.callerOf(request);
      if (!(await subscriptions.mayWrite(caller.id))) throw new ApiError('subscription_required');
      if (!mustConfirm(auth, caller)) return caller.id;
      // A version 1 app cannot ask for a code, so the email is how its user hears of this.
      await offerCode(auth, caller, request.ip);
      throw new ApiError('email_unconfirmed');
    },
  };
}
