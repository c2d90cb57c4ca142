import { hasCode, PATHS } from '@pfra/core/api/contract';
import { entitlementReply } from '@pfra/core/api/schemas';
import type { Entitlement, Plan } from '@pfra/core/api/entitlement';
import type { Package, PurchaseOutcome, RestoreOutcome } from '../platform/storefront-types';
import type { Api } from './api';

/** What asking about the subscription found. */
export interface Findings {
  /** The definite answers, yes or no. */
  answers: Entitlement[];
  /** Some question got no answer, so "no" is not certain. */
  open: boolean;
  /** The purchases that the phone's store calls paid, and whether the server gave a verdict on each. */
  purchases: { id: string; answered: boolean }[];
  /** A purchase on this phone belongs to another account. */
  ownedElsewhere: boolean;
  /** A refusal that the member should read. */
  problem: string | null;
}

export const noFindings = (): Findings => ({
  answers: [],
  open: false,
  purchases: [],
  ownedElsewhere: false,
  problem: null,
});

export interface BillingService {
  /** "web" sells nothing: signing in unlocks what was bought on a phone. */
  kind: 'store' | 'web' | 'sandbox';
  getOfferings(): Promise<Package[]>;
  purchasePackage(plan: Plan): Promise<PurchaseOutcome>;
  restorePurchases(): Promise<RestoreOutcome>;
  /** With a session it also claims this device's purchases, and with `move` takes them from another account. */
  check(token: string | null, move: boolean): Promise<Findings>;
  onPurchase?(listener: () => void): void;
  /** Opens the store's own page. The sandbox ends its subscription at once. */
  manage?(): Promise<void>;
}

/** An ended session is the caller's to handle. Any other failure leaves the question open. */
export function leaveOpen(findings: Findings, error: unknown): void {
  if (hasCode(error, 'unauthenticated')) throw error;
  findings.open = true;
}

export async function askAccount(
  api: Api | null,
  token: string | null,
  findings: Findings,
): Promise<Findings> {
  if (!api || token === null) return findings;
  await api('GET', PATHS.entitlement, entitlementReply, token).then(
    (answer) => findings.answers.push(answer),
    (error: unknown) => leaveOpen(findings, error),
  );
  return findings;
}

export function createWebBilling(api: Api | null): BillingService {
  return {
    kind: 'web',
    getOfferings: async () => [],
    purchasePackage: async () => 'cancelled',
    restorePurchases: async () => 'restored',
    check: (token) => askAccount(api, token, noFindings()),
  };
}
