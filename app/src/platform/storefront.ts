import { APPLE_PRODUCTS, PLANS, PLAY_PRODUCT, type Plan } from '@pfra/core/api/entitlement';
import * as iap from 'expo-iap';
import { Platform } from 'react-native';
import type { Package, PurchaseOutcome, Storefront } from './storefront-types';

type Offer = Package & { offerToken: string };

const isApple = Platform.OS === 'ios';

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

  function failed({ code, message }: { code?: string; message: string }): void {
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
  const connected = async <T>(call: () => Promise<T>): Promise<T> => iap.initConnection().then(call);

  async function buy(plan: Plan): Promise<PurchaseOutcome> {
    const offer = (await fetchOffers()).find((candidate) => candidate.plan === plan);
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
    restore: () => connected(() => iap.restorePurchases()),
    async receipts() {
      const current = await connected(() => iap.getAvailablePurchases());
      const purchases = new Map([
        ...unfinished,
        ...current.map((purchase) => [purchase.id, purchase] as const),
      ]);
      return [...purchases.values()].flatMap((purchase) => {
        const { id, purchaseState, purchaseToken: token } = purchase;
        const finish = async (): Promise<void> => {
          await iap.finishTransaction({ purchase, isConsumable: false });
          unfinished.delete(id);
        };
        return purchaseState === 'purchased' && token
          ? [{ id, token, finish, store: isApple ? 'apple' : 'google' } as const]
          : [];
      });
    },
    onReceipt: (listener) => void listeners.add(listener),
    manage: () =>
      connected(() =>
        iap.deepLinkToSubscriptions({ skuAndroid: PLAY_PRODUCT, packageNameAndroid: packageName }),
      ),
  };
}
