import { Platform, StyleSheet } from 'react-native';

export const { compositedStyle, layoutBoundaryStyle } = StyleSheet.create({
  /** For a view whose transform changes often: a browser then moves it without painting it again. */
  compositedStyle: Platform.select({ web: { willChange: 'transform' }, default: {} }),
  /** Fills its parent. A browser lays out a change inside it without laying out the page. */
  layoutBoundaryStyle: {
    ...StyleSheet.absoluteFill,
    ...Platform.select({ web: { contain: 'size layout' } }),
  },
});
