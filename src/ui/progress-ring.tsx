import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { clamp } from '../core/math/numbers';
import { getProgressAccessibilityProps, type ProgressProps } from './progress-bar';
import { useColors } from './theme';

interface ProgressRingProps extends ProgressProps {
  size?: number;
  /** Centered inside the ring. */
  children?: ReactNode;
}

export function ProgressRing({
  label,
  fraction,
  color = 'inTune',
  size = 104,
  children,
}: ProgressRingProps): ReactNode {
  const colors = useColors();
  const strokeWidth = Math.min(12, size / 11);
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };
  return (
    <View
      {...getProgressAccessibilityProps(label, fraction)}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={styles.drawing}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.line} />
          {fraction > 0 && (
            <Circle
              {...circle}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={[circumference * clamp(fraction, 0, 1), circumference]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at 3 o'clock.
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
