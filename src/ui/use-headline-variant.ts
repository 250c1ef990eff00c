import { useWindowLayout } from './use-window-layout';

/** The text size of a screen's main figure, such as a score or a duration. */
export function useHeadlineVariant(): 'display' | 'hero' {
  return useWindowLayout().isLarge ? 'display' : 'hero';
}
