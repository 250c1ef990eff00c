import { type ReactNode, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { Dependencies } from '../../live/dependencies';
import { createRuntime } from '../../live/runtime';
import { RuntimeContext } from '../../live/runtime-context';
import { useSettings } from '../../live/storage/use-settings';
import type { Services } from '../../ports/services';
import { FontLoader } from '../../ui/font-loader';
import { ThemeProvider } from '../../ui/theme-provider';
import { StorageGate } from '../../widgets/storage-gate';

function StoredThemeProvider({ children }: { children: ReactNode }): ReactNode {
  return <ThemeProvider theme={useSettings().theme}>{children}</ThemeProvider>;
}

function RuntimeProvider({
  children,
  ...dependencies
}: Dependencies & { children: ReactNode }): ReactNode {
  const [runtime] = useState(() => createRuntime(dependencies));
  return (
    <RuntimeContext value={runtime}>
      <StoredThemeProvider>{children}</StoredThemeProvider>
    </RuntimeContext>
  );
}

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactNode {
  return (
    <FontLoader>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StorageGate database={services.database}>
            {(storage) => (
              <RuntimeProvider services={services} storage={storage}>
                {children}
              </RuntimeProvider>
            )}
          </StorageGate>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </FontLoader>
  );
}
