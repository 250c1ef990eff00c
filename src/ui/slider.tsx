import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Adjustable, type AdjustableValue } from './adjustable';
import { MIN_TOUCH_SIZE, RADIUS, useColors } from './theme';

const THUMB_SIZE = 24;

export function Slider(props: AdjustableValue): ReactNode {
  const colors = useColors();
  const { value, min, max, step, onChange } = props;
  const position = `${(100 * (value - min)) / (max - min)}%` as const;

  function handleChange(rawValue: number): void {
    // `toFixed` removes the binary rounding error of a fractional step.
    const snappedValue = Number((min + Math.round((rawValue - min) / step) * step).toFixed(6));
    if (snappedValue !== value) onChange(snappedValue);
  }

  return (
    <Adjustable {...props} onChange={handleChange} edgeInset={THUMB_SIZE / 2} style={styles.slider}>
      <View style={[styles.track, { backgroundColor: colors.line }]}>
        <View style={[styles.track, { width: position, backgroundColor: colors.accent }]} />
        <View style={[styles.thumb, { left: position, backgroundColor: colors.accent }]} />
      </View>
    </Adjustable>
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: THUMB_SIZE / 2 },
  track: { height: 6, borderRadius: RADIUS.pill, justifyContent: 'center' },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: RADIUS.pill,
  },
});
