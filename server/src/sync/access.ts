import { ApiError } from '@pfra/core/api/contract';
import type { FastifyRequest } from 'fastify';
import type { Sessions } from '../auth/sessions';
import type { Subscriptions } from '../billing/subscriptions';
import { FIRST_TOKEN } from './stored-backups';

/** Whose backup a request may use. */
export interface BackupAccess {
  /** Downloading and erasing need only a session. The backup's change token comes with it, in the same query. */
  ownerOf(request: FastifyRequest): Promise<{ userId: string; changeToken: string }>;
  /** The id of a user who may upload. Anyone else gets `subscription_required`. */
  subscriberOf(request: FastifyRequest): Promise<string>;
}

export function createBackupAccess(sessions: Sessions, subscriptions: Subscriptions): BackupAccess {
  return {
    async ownerOf(request) {
      const { id, changeToken } = await sessions.callerOf(request);
      return { userId: id, changeToken: changeToken ?? FIRST_TOKEN };
    },
    async subscriberOf(request) {
      const { id } = await sessions.callerOf(request);
      if (!(await subscriptions.mayWrite(id))) throw new ApiError('subscription_required');
      return id;
    },
  };
}
