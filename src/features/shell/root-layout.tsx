import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { useColors } from '../../ui/theme';
import { SaveFailureNotice } from '../../widgets/save-failure-notice';
import { ErrorScreen } from './error-screen';

const SCREEN_OPTIONS = {
  headerShown: false,
  // Since iOS 26 a swipe anywhere goes back by default, which conflicts with sliders and piano keys.
  fullScreenGestureEnabled: false,
};

export function RootLayout(): ReactNode {
  const { background } = useColors();
  return (
    // The navigators' own background shows during transitions.
    <ThemeProvider value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}>
      <SaveFailureNotice />
      {/* Measures the insets again, because the notice can cover the top one. */}
      <SafeAreaProvider>
        <Stack unstable_screenErrorBoundary={ErrorScreen} screenOptions={SCREEN_OPTIONS} />
      </SafeAreaProvider>
    </ThemeProvider>
  );
}
