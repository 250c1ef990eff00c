import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { ThemePreference } from './theme';

/** Themes what the system draws: the keyboard, the share sheet, and the window during rotation. */
export function applySystemTheme(theme: ThemePreference, backgroundColor: string): void {
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  void setBackgroundColorAsync(backgroundColor);
}
