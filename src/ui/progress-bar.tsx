import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { clamp } from '../core/math/numbers';
import { type ColorName, RADIUS, useColors } from './theme';

interface ProgressProps {
  /** Accessible name. */
  label: string;
  /** 0 to 1. */
  fraction: number;
  color?: ColorName;
}

export function getProgressAccessibilityProps(label: string, fraction: number): ViewProps {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(100 * clamp(fraction, 0, 1)),
  };
}

export function ProgressBar({ label, fraction, color = 'accent' }: ProgressProps): ReactNode {
  const colors = useColors();
  const width = `${100 * clamp(fraction, 0, 1)}%` as const;
  return (
    <View
      {...getProgressAccessibilityProps(label, fraction)}
      style={[styles.bar, { backgroundColor: colors.line }]}
    >
      <View style={[styles.bar, { width, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: RADIUS.pill } });
