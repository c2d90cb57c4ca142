import * as iap from 'expo-iap';
import { Platform } from 'react-native';
import { createStorefront } from '../../src/platform/storefront';

jest.mock('expo-iap', () => {
  const offer = (plan, price, phases) => ({
    basePlanIdAndroid: plan,
    displayPrice: price,
    offerTokenAndroid: `${plan}-${phases}`,
    pricingPhasesAndroid: { pricingPhaseList: Array(phases) },
  });
  const products = [
    { id: 'pfra.pro.yearly', displayPrice: '€20' },
    { id: 'pfra.pro.monthly', displayPrice: '€2' },
    {
      id: 'pfra.pro',
      subscriptionOffers: [offer('monthly', 'Free', 2), offer('monthly', '€2', 1), offer('yearly', '€20', 1)],
    },
  ];
  return {
    initConnection: async () => true,
    fetchProducts: async ({ skus }) => products.filter(({ id }) => skus.includes(id)),
    getAvailablePurchases: async () => [],
    purchaseUpdatedListener: jest.fn(),
    purchaseErrorListener: jest.fn(),
    requestPurchase: jest.fn(),
    finishTransaction: jest.fn(),
  };
});

/** Buys, with the store answering through one of its listeners, twice. */
async function buy(listener, event) {
  const storefront = createStorefront('app');
  iap.requestPurchase.mockImplementation(async () => [1, 2].forEach(() => listener.mock.calls[0][0](event)));
  return { storefront, outcome: await storefront.buy('monthly') };
}
const purchase = (purchaseState) => ({ id: '1', purchaseToken: 'proof', purchaseState });

test('the packages carry the store’s own prices', async () => {
  expect(await createStorefront('app').packages()).toMatchObject([
    { plan: 'monthly', price: '€2' },
    { plan: 'yearly', price: '€20' },
  ]);
});

test('a purchase gives one receipt, which stays until it is finished', async () => {
  const { storefront, outcome } = await buy(iap.purchaseUpdatedListener, purchase('purchased'));
  const { request } = iap.requestPurchase.mock.calls[0][0];
  expect(Platform.OS === 'ios' ? request.apple.sku : request.google.subscriptionOffers[0].offerToken).toBe(
    Platform.OS === 'ios' ? 'pfra.pro.monthly' : 'monthly-1',
  );
  const receipts = await storefront.receipts();
  expect([outcome, receipts, iap.finishTransaction.mock.calls]).toMatchObject([
    'purchased',
    [{ token: 'proof', store: Platform.OS === 'ios' ? 'apple' : 'google' }],
    [],
  ]);
  await receipts[0].finish();
  expect(await storefront.receipts()).toEqual([]);
});

test('a pending purchase gives no receipt', async () => {
  const { storefront, outcome } = await buy(iap.purchaseUpdatedListener, purchase('pending'));
  expect([outcome, await storefront.receipts()]).toEqual(['pending', []]);
});

test.each([
  ['user-cancelled', 'cancelled'],
  ['already-owned', 'purchased'],
  ['deferred-payment', 'pending'],
])('%s is %s', async (code, outcome) => {
  expect(await buy(iap.purchaseErrorListener, { code })).toMatchObject({ outcome });
});

test('any other error reaches the member', async () => {
  await expect(
    buy(iap.purchaseErrorListener, { code: 'network-error', message: 'No network' }),
  ).rejects.toThrow('No network');
});
