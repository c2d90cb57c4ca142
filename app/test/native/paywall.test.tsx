import NetInfo from '@react-native-community/netinfo';
import { act, screen } from '@testing-library/react-native';
import { launch, sees, tab } from './drive';

const mockOfferings = jest.fn();
jest.mock('../../src/services/sandbox-billing', () => ({
  createSandboxBilling: (...args) => ({
    ...jest.requireActual('../../src/services/sandbox-billing').createSandboxBilling(...args),
    getOfferings: mockOfferings,
  }),
}));

const prices = (monthly, yearly) => [
  { plan: 'monthly', price: monthly },
  { plan: 'yearly', price: yearly },
];

test('prices that an outage kept away load when it ends', async () => {
  mockOfferings.mockRejectedValue(new Error('offline'));
  await launch();
  await tab('Progress');
  await sees(/prices could not be loaded/);
  mockOfferings.mockResolvedValue(prices('2,50 €', '20,00 €'));
  await act(async () => {
    for (const [listener] of NetInfo.addEventListener.mock.calls) listener({ isConnected: true });
  });
  await sees('Save 33%');
  expect(screen.queryByText(/prices could not be loaded/)).toBeNull();
});

test('nothing is said of a year that saves nothing', async () => {
  mockOfferings.mockResolvedValue(prices('¥300', '¥3,600'));
  await launch();
  await tab('Progress');
  await sees('¥3,600');
  expect(screen.queryByText(/vs\. monthly/)).toBeNull();
});
