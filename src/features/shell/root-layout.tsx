import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { useColors } from '../../ui/theme';
import { SaveFailureNotice } from '../../widgets/save-failure-notice';
import { ErrorScreen } from './error-screen';

export function RootLayout(): ReactNode {
  const colors = useColors();
  return (
    <>
      <SaveFailureNotice />
      {/* Measures the insets again, because the notice can cover the top one. */}
      <SafeAreaProvider>
        <Stack
          unstable_screenErrorBoundary={ErrorScreen}
          screenOptions={{
            headerShown: false,
            contentStyle: { backgroundColor: colors.background },
          }}
        />
      </SafeAreaProvider>
    </>
  );
}
