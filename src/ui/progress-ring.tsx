import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { clamp } from '../core/math/numbers';
import { getProgressAccessibilityProps, type ProgressProps } from './progress-bar';
import { useColors } from './theme';

const MemoizedCircle = memo(Circle);

interface ProgressRingProps extends ProgressProps {
  size?: number;
  style?: ViewStyle;
  /** Centered inside the ring. */
  children?: ReactNode;
}

export function ProgressRing({
  label,
  fraction,
  color = 'inTune',
  size = 104,
  style,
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
      style={[styles.ring, { width: size, height: size }, style]}
    >
      <Svg width={size} height={size} style={styles.drawing}>
        <MemoizedCircle {...circle} stroke={colors.line} />
        {fraction > 0 && (
          <Circle
            {...circle}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[circumference * clamp(fraction, 0, 1), circumference]}
            // An SVG circle starts at 3 o'clock.
            transform={`rotate(-90 ${size / 2} ${size / 2})`}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute' },
});
