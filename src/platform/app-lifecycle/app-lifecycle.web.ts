import type { AppLifecycle } from '../../ports/app-lifecycle';

export function createAppLifecycle(): AppLifecycle {
  return {
    subscribeToState(listener) {
      const reportState = (): void => listener(document.hidden ? 'hidden' : 'foreground');
      document.addEventListener('visibilitychange', reportState);
      return () => document.removeEventListener('visibilitychange', reportState);
    },
    preventUnload() {
      const cancelEvent = (event: Event): void => event.preventDefault();
      window.addEventListener('beforeunload', cancelEvent);
      return () => window.removeEventListener('beforeunload', cancelEvent);
    },
  };
}
