import { fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, Appearance } from 'react-native';

import { advanceTime, pressButton, renderApp } from '../../../test/render-app';
import { createFakeServices } from '../../../test/stand-ins/fake-services';
import { createSystemUi } from '../../platform/system-ui/system-ui';

it.each([
  ['Decrease Tuning (A4)', { a4Hz: 439 }],
  ['Do Re Mi', { naming: 'fixed-do' }],
  ['Movable do', { naming: 'movable-do' }],
  ['Dark', { theme: 'dark' }],
])('stores the setting when "%s" is pressed', async (label, expectedSettings) => {
  const { storage } = await renderApp('/settings');
  fireEvent.press(screen.getByLabelText(label));
  expect(storage.settings.get()).toMatchObject(expectedSettings);
});

it.each([
  ['Light', 'light'],
  ['System', 'unspecified'],
])('passes the %s theme to the system as "%s"', async (label, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await renderApp('/settings', { ...createFakeServices(), systemUi: createSystemUi() });
  await pressButton('Dark');
  await pressButton(label);
  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});

it('announces a stepped value to a screen reader', async () => {
  await renderApp('/settings');
  await pressButton('Increase Tuning (A4)');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('441 Hz');
});

it('limits A4 to 450 Hz', async () => {
  await renderApp('/settings');
  for (let pressCount = 0; pressCount < 12; pressCount++) {
    fireEvent.press(screen.getByLabelText('Increase Tuning (A4)'));
  }
  expect(screen.getByText('450 Hz')).toBeOnTheScreen();
});

it('lets a screen reader adjust the sensitivity', async () => {
  const { storage } = await renderApp('/settings');
  fireEvent(screen.getByLabelText('Input sensitivity'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  expect(storage.settings.get().sensitivity).toBe(0.55);
});

it('opens the microphone only on request', async () => {
  const { services } = await renderApp('/settings');
  expect(services.microphone.isOpen()).toBe(false);
  fireEvent.press(screen.getByLabelText('Test microphone'));
  await advanceTime();
  expect(services.microphone.isOpen()).toBe(true);
});

it('leads to Premium', async () => {
  await renderApp('/settings');
  fireEvent.press(screen.getByLabelText(/^Premium/));
  await advanceTime();
  expect(screen).toHavePathname('/premium');
});
