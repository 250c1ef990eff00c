import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';

import { COLORS_BY_SCHEME, ColorsContext, type ThemePreference } from './theme';

interface ThemeProviderProps {
  theme: ThemePreference;
  children: ReactNode;
}

export function ThemeProvider({ theme, children }: ThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;
  const colors = COLORS_BY_SCHEME[scheme];
  return (
    <ColorsContext value={colors}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View style={{ flex: 1, backgroundColor: colors.background }}>{children}</View>
    </ColorsContext>
  );
}
