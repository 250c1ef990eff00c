import { act, screen } from 'expo-router/testing-library';

import { advanceTime, pressButton, renderApp } from '../../../test/render-app';
import { createFakeAdSlot } from '../../../test/stand-ins/fake-ad-slot';
import { createFakePremiumGate } from '../../../test/stand-ins/fake-premium-gate';
import { createFakeServices } from '../../../test/stand-ins/fake-services';

const NOT_OWNED = { productId: 'premium', owned: false };

function createServices(gateOverrides = {}, adSlot = undefined) {
  const gate = { ...createFakePremiumGate(), ...gateOverrides };
  return { ...createFakeServices(), createPremiumGate: () => gate, adSlot };
}

test('without a gate, says that purchases are unavailable', async () => {
  await renderApp('/premium');
  expect(screen.getByText(/Purchases are not available in this build/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Buy' })).toBeNull();
});

test('Buy unlocks Premium', async () => {
  await renderApp('/premium', createServices());
  await pressButton('Buy');
  expect(screen.getByText('You have Premium')).toBeOnTheScreen();
});

test('Restore unlocks an earlier purchase', async () => {
  await renderApp(
    '/premium',
    createServices({ restore: async () => ({ ...NOT_OWNED, owned: true }) }),
  );
  await pressButton('Restore');
  expect(screen.getByText(/Your purchase is restored/)).toBeOnTheScreen();
});

test.each([
  [
    'a canceled purchase',
    'Buy',
    { purchase: async () => ({ ...NOT_OWNED, isCanceled: true }) },
    /cancelled/,
  ],
  ['a refused purchase', 'Buy', { purchase: async () => NOT_OWNED }, /declined/],
  [
    'a store error',
    'Buy',
    { purchase: () => Promise.reject(new Error('Billing is off')) },
    /Billing is off/,
  ],
  ['a timeout', 'Buy', { purchase: () => new Promise(() => undefined) }, /has not answered/],
  ['an empty restore', 'Restore', {}, /No earlier purchase/],
])(
  '%s shows its message and leaves the free tier',
  async (_, buttonName, gateOverrides, expectedMessage) => {
    const { storage } = await renderApp('/premium', createServices(gateOverrides));
    await pressButton(buttonName);
    await advanceTime(15_000);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(storage.settings.get().isPremium).toBe(false);
  },
);

describe('banner', () => {
  test('is shown on Home to a free user', async () => {
    await renderApp('/', createServices({}, createFakeAdSlot('loaded')));
    expect(screen.getByText('Test banner')).toBeOnTheScreen();
  });

  test('collapses when the ad fails', async () => {
    const adSlot = createFakeAdSlot('loaded');
    await renderApp('/', createServices({}, adSlot));
    act(() => adSlot.emitEvent('failed'));
    expect(screen.queryByLabelText('Advertisement')).toBeNull();
  });

  test('is requested again on return to Home', async () => {
    const adSlot = createFakeAdSlot('loaded');
    adSlot.load.mockImplementationOnce(() => adSlot.emitEvent('failed'));
    await renderApp('/', createServices({}, adSlot));
    await pressButton('Settings');
    await pressButton('Back');
    expect(screen.getByText('Test banner')).toBeOnTheScreen();
  });

  test('is hidden from a Premium user', async () => {
    await renderApp(
      '/',
      createServices(createFakePremiumGate({ owned: true }), createFakeAdSlot('loaded')),
    );
    expect(screen.queryByText('Test banner')).toBeNull();
  });
});
