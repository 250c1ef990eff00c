import { AppState } from 'react-native';

import type { AppLifecycle } from '../../ports/app-lifecycle';

export function createAppLifecycle(): AppLifecycle {
  return {
    subscribeToState(listener) {
      // iOS also reports `inactive`, for a system prompt or Control Center, where audio continues.
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') listener('foreground');
        if (state === 'background') listener('background');
      });
      return () => subscription.remove();
    },
    // A phone app cannot delay its own termination.
    preventUnload: () => () => undefined,
  };
}
