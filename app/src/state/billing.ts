import { hasCode } from '@pfra/core/api/contract';
import { hasAccess, longestOf, noEntitlement, type Plan } from '@pfra/core/api/entitlement';
import type { PurchaseOutcome } from '../platform/storefront-types';
import { noFindings, type Findings } from '../services/billing-service';
import { accountFor } from './account';
import { perApp } from './app';
import { META } from './device';
import { cacheIn, ENTITLEMENT, isPro, type CachedEntitlement } from './entitlement';
import { createTurns } from './in-turn';
import { withSession } from './session';
import { createWatched } from './watched';

const REMEMBERED_PURCHASES = 20;

function afterFindings(
  cache: CachedEntitlement,
  { answers, open, purchases }: Findings,
  nowMs: number,
): CachedEntitlement {
  const none = noEntitlement(nowMs);
  // Paid for, says the phone's store, but the server could not be asked: it gets one grace period.
  const unchecked = purchases.some(({ id, answered }) => !answered && !cache.purchaseIds.includes(id));
  const stillHolds = cache.last !== null && hasAccess(cache.last, nowMs, cache.seenAt);
  const last =
    longestOf(answers) ?? (!open ? none : unchecked && !stillHolds ? { ...none, pro: true } : null);
  const purchaseIds = [...new Set([...purchases.map(({ id }) => id), ...cache.purchaseIds])].slice(
    0,
    REMEMBERED_PURCHASES,
  );
  if (!last) return { ...cache, purchaseIds, seenAt: Math.max(cache.seenAt, nowMs) };
  return { last: { ...last, checkedAt: none.checkedAt }, seenAt: nowMs, purchaseIds };
}

export const billingFor = perApp((app) => {
  const inTurn = createTurns();
  /** Of the last check. */
  const findings = createWatched(noFindings());

  async function ask(move: boolean): Promise<Findings> {
    const billing = await app.services().then(
      (services) => services.billing,
      () => null,
    );
    if (!billing) return { ...noFindings(), open: true };
    if (!accountFor(app).get()) return billing.check(null, false);
    return withSession(app, (token) => billing.check(token, move)).catch((error: unknown) =>
      hasCode(error, 'unauthenticated') ? billing.check(null, false) : Promise.reject(error),
    );
  }

  /** Asks again, and keeps the answer. With `move`, this phone's purchase is taken from another account. */
  const refresh = (move: boolean = false): Promise<Findings> =>
    inTurn(async () => {
      const found = await ask(move);
      await app.device.transact(async (tx) =>
        tx.put(META, ENTITLEMENT, afterFindings(cacheIn(await tx.get(META, ENTITLEMENT)), found, app.now())),
      );
      findings.set(found);
      return found;
    });

  async function confirm(otherwise: string): Promise<void> {
    const { problem, open } = await refresh();
    if (!isPro(app))
      throw new Error(
        problem ?? (open ? 'The subscription cannot be checked now. Try again later.' : otherwise),
      );
  }

  return {
    findings,
    refresh,
    async purchase(plan: Plan): Promise<PurchaseOutcome> {
      const outcome = await (await app.services()).billing.purchasePackage(plan);
      if (outcome === 'purchased')
        await confirm('The store has not confirmed the purchase. Try Restore purchases in a moment.');
      return outcome;
    },
    async restore(): Promise<void> {
      await (await app.services()).billing.restorePurchases();
      await confirm('No subscription was found to restore.');
    },
    async manage(): Promise<void> {
      await (await app.services()).billing.manage?.();
      await refresh();
    },
  };
});
