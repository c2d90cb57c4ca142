import { PATHS } from '@pfra/core/api/contract';
import { doneReply, openPullReply, pushReply, type PullReply, type PushReply } from '@pfra/core/api/schemas';
import type { StampedProfile } from '@pfra/core/records/profile';
import { stampedProfileSchema } from '@pfra/core/records/schema';
import type { TestRow } from '@pfra/core/records/types';
import type { Api } from './api';

export interface SyncService {
  pull(token: string, since: string | null): Promise<PullReply>;
  push(token: string, tests: TestRow[]): Promise<PushReply>;
  pullProfile(token: string): Promise<StampedProfile>;
  pushProfile(token: string, profile: StampedProfile): Promise<unknown>;
  erase(token: string): Promise<unknown>;
}

export function createSyncService(api: Api): SyncService {
  return {
    pull: (token, since) =>
      api('GET', `${PATHS.tests}?since=${encodeURIComponent(since ?? '')}`, openPullReply, token),
    push: (token, tests) => api('PUT', PATHS.tests, pushReply, token, { tests }),
    pullProfile: (token) => api('GET', PATHS.profile, stampedProfileSchema, token),
    pushProfile: (token, profile) => api('PUT', PATHS.profile, stampedProfileSchema, token, profile),
    erase: (token) => api('POST', PATHS.erase, doneReply, token),
  };
}
