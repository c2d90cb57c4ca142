import type { Api } from './api';
import { createAuthService, type AuthService } from './auth-service';
import type { BillingService } from './billing-service';
import { createSyncService, type SyncService } from './sync-service';

export interface Backend {
  auth: AuthService;
  sync: SyncService;
}

export interface Services {
  /** Null where the app has no server, as on static hosting. */
  backend: Backend | null;
  billing: BillingService;
}

export function createServices(api: Api | null, billing: BillingService): Services {
  return { billing, backend: api && { auth: createAuthService(api), sync: createSyncService(api) } };
}
