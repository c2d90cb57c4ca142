import { hasAccess, type Entitlement } from '@pfra/core/api/entitlement';
import { useApp, type App } from '../app';
import { valuesIn } from '../storage/cells';
import { useValues } from '../storage/hooks';
import { META } from '../storage/tables';

export const ENTITLEMENT = 'entitlement';

/** The last known answer, with its times by this device's clock. */
export interface CachedEntitlement {
  last: Entitlement | null;
  /** The latest time that the clock has shown since then. */
  seenAt: number;
  /** Purchases that have had a verdict, or their one grace period without. */
  purchaseIds: string[];
}

export const NOTHING_CACHED: CachedEntitlement = { last: null, seenAt: 0, purchaseIds: [] };

export const grants = ({ last, seenAt }: Partial<CachedEntitlement>, nowMs: number): boolean =>
  Boolean(last && hasAccess(last, nowMs, seenAt));

export const isPro = ({ database, now }: App): boolean =>
  grants(valuesIn(database.store.getRow(META, ENTITLEMENT)), now());

export const useEntitlement = (): Partial<CachedEntitlement> =>
  useValues<CachedEntitlement>(META, ENTITLEMENT);

export const useIsPro = (): boolean => grants(useEntitlement(), useApp().now());
