import { fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { advanceTime, pressButton, renderApp } from '../../../test/render-app';
import { createFakeAdSlot } from '../../../test/stand-ins/fake-ad-slot';
import { createFakeServices } from '../../../test/stand-ins/fake-services';

const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

test.each(['Piano', 'History'])('the %s tab opens its screen', async (name) => {
  await renderApp('/');
  fireEvent.press(screen.getByRole(TAB_ROLE, { name }));
  await advanceTime();
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

test('Back from a directly opened screen leads to Home', async () => {
  await renderApp('/premium');
  await pressButton('Back');
  expect(screen.getByRole('heading', { name: 'Voice' })).toBeOnTheScreen();
});

test('an unknown address shows the not-found screen', async () => {
  await renderApp('/no-such-screen');
  expect(screen.getByText('There is nothing at this address')).toBeOnTheScreen();
});

describe('when a screen throws', () => {
  const BannerView = jest.fn();

  beforeEach(async () => {
    jest.spyOn(console, 'error').mockImplementation();
    BannerView.mockImplementation(() => {
      throw new Error('Render failure');
    });
    await renderApp('/', {
      ...createFakeServices(),
      adSlot: { ...createFakeAdSlot('loaded'), BannerView },
    });
  });

  afterEach(() => jest.mocked(console.error).mockRestore());

  test('the other screens still open', async () => {
    expect(screen.getByText('This screen stopped working')).toBeOnTheScreen();
    fireEvent.press(screen.getByRole(TAB_ROLE, { name: 'History' }));
    await advanceTime();
    expect(screen.getByRole('heading', { name: 'History' })).toBeOnTheScreen();
  });

  test('Try again renders it again', async () => {
    BannerView.mockImplementation(() => null);
    await pressButton('Try again');
    expect(screen.getByRole('heading', { name: 'Voice' })).toBeOnTheScreen();
  });
});
