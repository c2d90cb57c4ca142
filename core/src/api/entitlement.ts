import { DAY_MS } from '../dates';
import type { Stamp } from '../records/stamp';

export const PLANS = ['monthly', 'yearly'] as const;
export type Plan = (typeof PLANS)[number];

/** The App Store's two products. */
export const APPLE_PRODUCTS: Record<Plan, string> = {
  monthly: 'pfra.pro.monthly',
  yearly: 'pfra.pro.yearly',
};
/** Google Play's one product. Its base plans are named as PLANS are. */
export const PLAY_PRODUCT = 'pfra.pro';

export interface Entitlement {
  pro: boolean;
  productId: string | null;
  expiresAt: Stamp | null;
  willRenew: boolean;
  /** When the answer was last known to be true. An outage does not advance it. */
  checkedAt: Stamp;
}

const GRACE_MS = 7 * DAY_MS;

export function noEntitlement(nowMs: number): Entitlement {
  return {
    pro: false,
    productId: null,
    expiresAt: null,
    willRenew: false,
    checkedAt: new Date(nowMs).toISOString(),
  };
}

/**
 * Whether the last known answer still gives access. `seenMs` is the latest time that this clock has shown
 * since then; a clock more than a day behind it was set back.
 */
export function hasAccess(
  { pro, expiresAt, willRenew, checkedAt }: Entitlement,
  nowMs: number,
  seenMs: number = Date.parse(checkedAt),
): boolean {
  if (!pro || nowMs > Date.parse(checkedAt) + GRACE_MS || nowMs < seenMs - DAY_MS) return false;
  return willRenew || expiresAt === null || nowMs < Date.parse(expiresAt);
}

/** Of several answers, the one that gives access longest. */
export function longestOf(answers: Entitlement[]): Entitlement | undefined {
  return answers
    .filter(({ pro }) => pro)
    .sort((a, b) => (b.expiresAt ?? '').localeCompare(a.expiresAt ?? ''))[0];
}
