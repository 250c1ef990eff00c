import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { AppProviders } from './features/shell/app-providers';
import type { Services } from './ports/services';

const routes = require.context('./app');

export function startApp(services: Services): void {
  function App(): ReactNode {
    return (
      <AppProviders services={services}>
        <ExpoRoot context={routes} />
      </AppProviders>
    );
  }
  // `StorageGate` hides the splash screen.
  void preventAutoHideAsync();
  registerRootComponent(App);
}
