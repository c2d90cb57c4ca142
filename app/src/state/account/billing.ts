import { hasCode } from '@pfra/core/api/contract';
import { longestOf, noEntitlement, type Plan } from '@pfra/core/api/entitlement';
import type { PurchaseOutcome } from '../../platform/storefront-types';
import { noFindings, type Findings } from '../../services/billing-service';
import { perApp } from '../app';
import { useStoreValue } from '../storage/hooks';
import { createLock } from '../storage/lock';
import { META, readAccount } from '../storage/tables';
import { parseStoredObject } from '../storage/transaction';
import { accountOf } from './account';
import { ENTITLEMENT, grants, isPro, NOTHING_CACHED, type CachedEntitlement } from './entitlement';
import { withSession } from './session';

/** The store's value that says what the last check found. It changes at every check. */
export const LAST_CHECK = 'billing check';
export interface LastCheck {
  count: number;
  /** A purchase on this phone belongs to another account. */
  ownedElsewhere: boolean;
  /** The phone's store calls a purchase paid, and the server has not answered for it. */
  unverified: boolean;
}

export const useLastCheck = (): LastCheck | undefined => useStoreValue<LastCheck>(LAST_CHECK);

const REMEMBERED_PURCHASES = 20;

function afterFindings(
  cache: CachedEntitlement,
  { answers, open, purchases }: Findings,
  nowMs: number,
): CachedEntitlement {
  const none = noEntitlement(nowMs);
  // Paid for, says the phone's store, but the server could not be asked: it gets one grace period.
  const unchecked = purchases.some(({ id, answered }) => !answered && !cache.purchaseIds.includes(id));
  const stillHolds = grants(cache, nowMs);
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
  const locked = createLock();
  let count = 0;

  async function ask(move: boolean): Promise<Findings> {
    const billing = await app.services().then(
      (services) => services.billing,
      () => null,
    );
    if (!billing) return { ...noFindings(), open: true };
    if (!accountOf(app)) return billing.check(null, false);
    // An account whose session has ended may well be subscribed, so the question stays open.
    return withSession(app, (token) => billing.check(token, move)).catch(async (error: unknown) =>
      hasCode(error, 'unauthenticated')
        ? { ...(await billing.check(null, false)), open: true }
        : Promise.reject(error),
    );
  }

  /** Asks again, and keeps the answer. With `move`, this phone's purchase is taken from another account. */
  const refresh = (move: boolean = false): Promise<Findings> =>
    locked(async () => {
      const askedFor = accountOf(app)?.id;
      const found = await ask(move);
      await app.database.transact(async ({ tx, nowMs }) => {
        if ((await readAccount(tx))?.id !== askedFor) return;
        const cached = {
          ...NOTHING_CACHED,
          ...parseStoredObject<CachedEntitlement>(await tx.get(META, ENTITLEMENT)),
        };
        tx.put(META, ENTITLEMENT, afterFindings(cached, found, nowMs));
      });
      const { ownedElsewhere, purchases } = found;
      const unverified = purchases.some(({ answered }) => !answered);
      app.database.store.setValue(LAST_CHECK, {
        count: (count += 1),
        ownedElsewhere,
        unverified,
      } satisfies LastCheck);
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
    refresh,
    async purchase(plan: Plan): Promise<PurchaseOutcome> {
      const outcome = await (await app.services()).billing.purchasePackage(plan);
      if (outcome === 'purchased')
        await confirm('The store has not confirmed the purchase. Try Restore purchases in a moment.');
      return outcome;
    },
    async restore(): Promise<void> {
      const outcome = await (await app.services()).billing.restorePurchases();
      if (outcome === 'cancelled') return;
      // The phone may hold the purchase even though its store could not bring the list up to date.
      await confirm(
        outcome === 'failed'
          ? 'The restore did not finish. Try again, and sign in to the store if it asks.'
          : 'No subscription was found to restore.',
      );
    },
    async manage(): Promise<void> {
      await (await app.services()).billing.manage?.();
      await refresh();
    },
  };
});
