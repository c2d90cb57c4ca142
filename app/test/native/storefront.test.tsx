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
    getAvailablePurchases: jest.fn(),
    restorePurchases: jest.fn(),
    deepLinkToSubscriptions: jest.fn(),
    purchaseUpdatedListener: jest.fn(),
    purchaseErrorListener: jest.fn(),
    requestPurchase: jest.fn(),
    finishTransaction: jest.fn(),
  };
});

const DAY = 86_400_000;
/** On iOS the library leaves out whatever has expired, in billing grace or not, unless it is asked for all. */
const holds = (...history) =>
  iap.getAvailablePurchases.mockImplementation(async ({ onlyIncludeActiveItemsIOS = true } = {}) =>
    history.filter(
      ({ expirationDateIOS }) =>
        expirationDateIOS > Date.now() || (Platform.OS === 'ios' && !onlyIncludeActiveItemsIOS),
    ),
  );
beforeEach(() => void holds());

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

const ended = (daysAgo, details) => ({
  ...purchase('purchased'),
  id: `${daysAgo}`,
  expirationDateIOS: Date.now() - daysAgo * DAY,
  ...details,
});

test('an iPhone lists the last purchase for as long as billing grace may follow it', async () => {
  holds(ended(57), ended(27), ended(87));
  const receipts = await createStorefront('app').receipts();
  expect(receipts).toMatchObject(Platform.OS === 'ios' ? [{ id: '27', lapsed: true }] : []);
  await receipts[0]?.finish();
  expect(iap.finishTransaction).not.toHaveBeenCalled();
});

test('it lists none that is older, refunded or renewed', async () => {
  holds(ended(40), ended(2, { revocationDateIOS: 1 }));
  expect(await createStorefront('app').receipts()).toEqual([]);
  holds(ended(2), ended(-28));
  expect(await createStorefront('app').receipts()).toMatchObject([{ id: '-28', lapsed: false }]);
});

/** How Expo passes on a Swift error that the module did not wrap. Its words are in the phone's language. */
const unexpected = (words) =>
  Object.assign(
    new Error(`UnexpectedException: ${words} (at ExpoModulesCore/ConcurrentFunctionDefinition.swift:90)`),
    { code: 'ERR_UNEXPECTED' },
  );

test.each([
  ['cancelled', unexpected('Request Canceled')],
  ['cancelled', { code: 'user-cancelled', message: 'Abgebrochen' }],
  ['failed', unexpected('Unable to Complete Request')],
])('a restore is %s after %s', async (outcome, error) => {
  iap.restorePurchases.mockRejectedValue(error);
  expect(await createStorefront('app').restore()).toBe(outcome);
});

test('a store page that does not open is told in plain words', async () => {
  iap.deepLinkToSubscriptions.mockRejectedValue(unexpected('No scene'));
  await expect(createStorefront('app').manage()).rejects.toThrow(/^The store cannot be reached/);
});
