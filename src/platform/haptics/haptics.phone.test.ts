import { notificationAsync } from 'expo-haptics';

import { createHaptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
}));

test('plays the system feedback for success', () => {
  createHaptics().signalSuccess();
  expect(notificationAsync).toHaveBeenCalledWith('success');
});
