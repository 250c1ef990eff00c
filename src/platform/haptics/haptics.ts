import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import type { Haptics } from '../../ports/haptics';

/** Serves the browser too: expo-haptics uses the Vibration API there. */
export function createHaptics(): Haptics {
  return {
    signalSuccess() {
      // The screen also shows the success, so a device that cannot vibrate loses nothing.
      notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
    },
  };
}
