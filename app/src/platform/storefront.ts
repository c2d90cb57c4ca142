import { ERRORS } from '@pfra/core/api/contract';
import { APPLE_PRODUCTS, PLANS, PLAY_PRODUCT, type Plan } from '@pfra/core/api/entitlement';
import { DAY_MS } from '@pfra/core/dates';
import * as iap from 'expo-iap';
import { Platform } from 'react-native';
import type { Package, PurchaseOutcome, Receipt, RestoreOutcome, Storefront } from './storefront-types';

type Offer = Package & { offerToken: string };

type StoreError = { code?: string; message: string };

const isApple = Platform.OS === 'ios';

/** Apple's longest billing grace is 28 days. One more allows for the phone's clock. */
const LONGEST_GRACE_MS = 29 * DAY_MS;

/** The library's own messages name native classes and source lines. */
const unreachable = (): Promise<never> => Promise.reject(new Error(ERRORS.store_unavailable[1]));

/** On iOS a cancelled sign-in comes without its code, as StoreKit's words in the phone's language. */
const restoreFailure = ({ code, message }: StoreError): RestoreOutcome =>
  code === 'user-cancelled' || /cancel/i.test(message) ? 'cancelled' : 'failed';

function receiptsOf(
  { id, purchaseState, purchaseToken: token }: iap.Purchase,
  rest: Pick<Receipt, 'lapsed' | 'finish'>,
): Receipt[] {
  return purchaseState === 'purchased' && token
    ? [{ id, token, store: isApple ? 'apple' : 'google', ...rest }]
    : [];
}

/** The library drops an App Store purchase at its expiry date, although billing grace starts there. */
async function lapsedReceipts(): Promise<Receipt[]> {
  const history = (await iap.getAvailablePurchases({
    onlyIncludeActiveItemsIOS: false,
  })) as iap.PurchaseIOS[];
  const expiry = ({ expirationDateIOS }: iap.PurchaseIOS): number => expirationDateIOS ?? 0;
  const [last] = history
    .filter((purchase) => !purchase.revocationDateIOS && !purchase.isUpgradedIOS)
    .sort((a, b) => expiry(b) - expiry(a));
  if (!last || Date.now() - expiry(last) > LONGEST_GRACE_MS) return [];
  // Finishing an old transaction again makes the library report a failed purchase.
  return receiptsOf(last, { lapsed: true, finish: async () => undefined });
}

async function fetchOffers(): Promise<Offer[]> {
  const skus = isApple ? Object.values(APPLE_PRODUCTS) : [PLAY_PRODUCT];
  const products = ((await iap.fetchProducts({ skus, type: 'subs' })) ?? []) as iap.ProductSubscription[];
  return PLANS.flatMap((plan): Offer[] => {
    if (isApple)
      return products
        .filter(({ id }) => id === APPLE_PRODUCTS[plan])
        .map(({ displayPrice }) => ({ plan, price: displayPrice, offerToken: '' }));
    // The base plan itself has one pricing phase. An introductory offer has more, and terms that the paywall does not show.
    const base = products
      .flatMap((product) => product.subscriptionOffers ?? [])
      .find(
        (offer) =>
          offer.basePlanIdAndroid === plan && offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
      );
    return base?.offerTokenAndroid
      ? [{ plan, price: base.displayPrice, offerToken: base.offerTokenAndroid }]
      : [];
  });
}

/** Create it once: results come to these listeners, whoever asked for them, and may come twice. */
export function createStorefront(packageName: string): Storefront {
  const unfinished = new Map<string, iap.Purchase>();
  const listeners = new Set<() => void>();
  let buying: { resolve(outcome: PurchaseOutcome): void; reject(error: Error): void } | undefined;

  function failed({ code, message }: StoreError): void {
    if (code === 'user-cancelled') buying?.resolve('cancelled');
    else if (code === 'already-owned') buying?.resolve('purchased');
    else if (code === 'deferred-payment' || code === 'pending') buying?.resolve('pending');
    else buying?.reject(new Error(message));
  }
  iap.purchaseErrorListener(failed);
  iap.purchaseUpdatedListener((purchase) => {
    if (purchase.purchaseState === 'pending') return buying?.resolve('pending');
    unfinished.set(purchase.id, purchase);
    buying?.resolve('purchased');
    listeners.forEach((listener) => listener());
  });

  // Android drops the connection at will, and connecting again is cheap.
  const connected = async <T>(call: () => Promise<T>): Promise<T> =>
    iap.initConnection().then(call, unreachable);

  async function buy(plan: Plan): Promise<PurchaseOutcome> {
    const offer = (await fetchOffers().catch(unreachable)).find((candidate) => candidate.plan === plan);
    if (!offer) throw new Error('The store does not offer this plan.');
    return new Promise((resolve, reject) => {
      buying = { resolve, reject };
      const google = {
        skus: [PLAY_PRODUCT],
        subscriptionOffers: [{ sku: PLAY_PRODUCT, offerToken: offer.offerToken }],
      };
      iap
        .requestPurchase({ type: 'subs', request: { apple: { sku: APPLE_PRODUCTS[plan] }, google } })
        .catch(failed);
    });
  }

  return {
    packages: () => connected(fetchOffers),
    buy: (plan) => connected(() => buy(plan)),
    restore: () => connected(() => iap.restorePurchases()).then(() => 'restored', restoreFailure),
    async receipts() {
      const current = await connected(() => iap.getAvailablePurchases());
      const purchases = new Map([
        ...unfinished,
        ...current.map((purchase) => [purchase.id, purchase] as const),
      ]);
      const receipts = [...purchases.values()].flatMap((purchase) =>
        receiptsOf(purchase, {
          lapsed: false,
          async finish() {
            await iap.finishTransaction({ purchase, isConsumable: false });
            unfinished.delete(purchase.id);
          },
        }),
      );
      return isApple && receipts.length === 0 ? lapsedReceipts() : receipts;
    },
    onReceipt: (listener) => void listeners.add(listener),
    manage: () =>
      connected(() =>
        iap.deepLinkToSubscriptions({ skuAndroid: PLAY_PRODUCT, packageNameAndroid: packageName }),
      ).catch(unreachable),
  };
}
