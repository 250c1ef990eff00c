import { Platform, StyleSheet } from 'react-native';

/** For a view whose transform changes often: a browser then moves it without painting it again. */
export const { compositedStyle } = StyleSheet.create({
  compositedStyle: Platform.select({ web: { willChange: 'transform' }, default: {} }),
});
