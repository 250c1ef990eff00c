import type { ThemePreference } from './theme';

/** Themes what the browser draws: its toolbar, focus rings, scroll bars and the page's margins. */
export function applySystemTheme(theme: ThemePreference, backgroundColor: string): void {
  const { style } = document.documentElement;
  style.colorScheme = theme === 'system' ? 'light dark' : theme;
  style.backgroundColor = backgroundColor;
  for (const meta of document.querySelectorAll('meta[name="theme-color"]')) {
    meta.setAttribute('content', backgroundColor);
  }
}
