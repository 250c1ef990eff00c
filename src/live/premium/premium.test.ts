import { createFakePremiumGate } from '../../../test/stand-ins/fake-premium-gate';
import { createFakeServices } from '../../../test/stand-ins/fake-services';
import { openStorage } from '../../storage/storage';
import { createPremium } from './premium';

const OWNED = { productId: 'premium', owned: true };
const NOT_OWNED = { productId: 'premium', owned: false };

function resolveAfter(delayMs, value) {
  return new Promise((resolve) => setTimeout(() => resolve(value), delayMs));
}

async function launchPremium(gateOverrides, { isPremiumCached = false } = {}) {
  const gate = { ...createFakePremiumGate(), ...gateOverrides };
  const services = { ...createFakeServices(), createPremiumGate: () => gate };
  const storage = await openStorage(services.database);
  storage.settings.update({ isPremium: isPremiumCached });
  const premium = createPremium({ services, storage });
  await jest.advanceTimersByTimeAsync(0);
  return { premium, getSettings: storage.settings.get };
}

beforeEach(() => jest.useFakeTimers());

test.each([true, false])('caches owned: %s from the store at launch', async (owned) => {
  const { getSettings } = await launchPremium(
    { getStatus: async () => ({ ...OWNED, owned }) },
    { isPremiumCached: !owned },
  );
  expect(getSettings()).toMatchObject({ isPremium: owned, lastReceiptCheck: expect.any(String) });
});

test.each([
  ['fails', () => Promise.reject(new Error('offline'))],
  ['hangs', () => new Promise(() => undefined)],
])('keeps the cached status when the store %s', async (_, getStatus) => {
  const { getSettings } = await launchPremium({ getStatus }, { isPremiumCached: true });
  expect(getSettings()).toMatchObject({ isPremium: true, lastReceiptCheck: null });
});

test('a slow launch response does not revoke a newer purchase', async () => {
  const { premium, getSettings } = await launchPremium({
    getStatus: () => resolveAfter(5000, NOT_OWNED),
  });
  await premium.sendRequest('purchase');
  await jest.advanceTimersByTimeAsync(5000);
  expect(getSettings().isPremium).toBe(true);
});

test('a request stays pending for 15 s and then times out', async () => {
  const { premium } = await launchPremium({ purchase: () => resolveAfter(60_000, OWNED) });
  premium.sendRequest('purchase');
  await jest.advanceTimersByTimeAsync(14_999);
  expect(premium.store.getState().pendingRequest).toBe('purchase');
  await jest.advanceTimersByTimeAsync(1);
  expect(premium.store.getState()).toEqual({ pendingRequest: null, outcome: { type: 'timeout' } });
});

test('a purchase that succeeds after the timeout unlocks Premium', async () => {
  const { premium, getSettings } = await launchPremium({
    purchase: () => resolveAfter(60_000, OWNED),
  });
  premium.sendRequest('purchase');
  await jest.advanceTimersByTimeAsync(60_000);
  expect(getSettings().isPremium).toBe(true);
  expect(premium.store.getState().outcome).toEqual({ type: 'purchased' });
});

test('a double tap sends one purchase', async () => {
  const purchase = jest.fn(async () => OWNED);
  const { premium } = await launchPremium({ purchase });
  await Promise.all([premium.sendRequest('purchase'), premium.sendRequest('purchase')]);
  expect(purchase).toHaveBeenCalledTimes(1);
});
