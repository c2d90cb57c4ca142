import { hasAccess, type Entitlement } from '@pfra/core/api/entitlement';
import { perApp, useApp, type App } from './app';
import { META } from './device';
import { parseStoredObject } from './transaction';
import { derive, useWatched } from './watched';

export const ENTITLEMENT = 'entitlement';

/** The last known answer, with its times by this device's clock. */
export interface CachedEntitlement {
  last: Entitlement | null;
  /** The latest time that the clock has shown since then. */
  seenAt: number;
  /** Purchases that have had a verdict, or their one grace period without. */
  purchaseIds: string[];
}

export const cacheIn = (json: string | undefined): CachedEntitlement => ({
  last: null,
  seenAt: 0,
  purchaseIds: [],
  ...parseStoredObject(json),
});

export const entitlementFor = perApp(({ device }) => derive([device.watchEntry(META, ENTITLEMENT)], cacheIn));

export function isPro(app: App): boolean {
  const { last, seenAt } = entitlementFor(app).get();
  return last !== null && hasAccess(last, app.now(), seenAt);
}

export function useIsPro(): boolean {
  const app = useApp();
  return useWatched({ subscribe: entitlementFor(app).subscribe, get: () => isPro(app) });
}
