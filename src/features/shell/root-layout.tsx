import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { useRuntime } from '../../live/runtime-context';
import { useSettings } from '../../live/storage/use-settings';
import { useColors } from '../../ui/theme';
import { StorageNotices } from '../../widgets/storage-notices';
import { ErrorScreen } from './error-screen';

const SCREEN_OPTIONS = {
  headerShown: false,
  // Since iOS 26 a swipe anywhere goes back by default, which conflicts with sliders and piano keys.
  fullScreenGestureEnabled: false,
};

export function RootLayout(): ReactNode {
  const { background } = useColors();
  const { theme } = useSettings();
  const { systemUi } = useRuntime().services;
  useEffect(() => systemUi.applyTheme(theme, background), [systemUi, theme, background]);
  useEffect(() => systemUi.startFocusRecovery?.(), [systemUi]);
  return (
    // The navigators' own background shows during transitions.
    <ThemeProvider value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}>
      <StorageNotices />
      {/* Measures the insets again, because a notice can cover the top one. */}
      <SafeAreaProvider>
        <Stack unstable_screenErrorBoundary={ErrorScreen} screenOptions={SCREEN_OPTIONS} />
      </SafeAreaProvider>
    </ThemeProvider>
  );
}
