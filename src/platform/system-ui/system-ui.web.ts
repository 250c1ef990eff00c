import type { SystemUi } from '../../ports/system-ui';
import { startFocusRecovery } from './focus-recovery.web';

/** The theme reaches the browser's toolbar, focus rings, scroll bars and the page's margins. */
export function createSystemUi(): SystemUi {
  return {
    applyTheme(theme, backgroundColor) {
      const { style } = document.documentElement;
      style.colorScheme = theme === 'system' ? 'light dark' : theme;
      style.backgroundColor = backgroundColor;
      for (const meta of document.querySelectorAll('meta[name="theme-color"]')) {
        meta.setAttribute('content', backgroundColor);
      }
    },
    setWindowTitle(title) {
      document.title = title;
    },
    startFocusRecovery,
  };
}
