import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { SystemUi } from '../../ports/system-ui';

/** The theme reaches the keyboard, the share sheet, and the window during rotation. */
export function createSystemUi(): SystemUi {
  return {
    applyTheme(theme, backgroundColor) {
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
      void setBackgroundColorAsync(backgroundColor);
    },
  };
}
