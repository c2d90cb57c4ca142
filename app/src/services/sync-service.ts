import { PATHS } from '@pfra/core/api/contract';
import { doneReply, pullReply, pushReply, type PullReply, type PushReply } from '@pfra/core/api/schemas';
import type { Envelope } from '@pfra/core/records/envelope';
import type { Api } from './api';

/** `token` is the session's. `since` is the change token of the backup as the device last saw it. */
export interface SyncService {
  pull(token: string, since: string | null): Promise<PullReply>;
  push(token: string, since: string | null, records: Envelope[]): Promise<PushReply>;
  erase(token: string, since: string | undefined): Promise<unknown>;
}

export function createSyncService(api: Api): SyncService {
  return {
    pull: (token, since) =>
      api('GET', `${PATHS.records}?since=${encodeURIComponent(since ?? '')}`, pullReply, token),
    push: (token, since, records) => api('PUT', PATHS.records, pushReply, token, { since, records }),
    erase: (token, since) => api('POST', PATHS.erase, doneReply, token, { since }),
  };
}
