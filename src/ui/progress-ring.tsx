import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { getProgressAccessibilityProps } from './progress-bar';
import { mapSignal, type Signal, useSignal } from './signals/signal';
import { SignalPath } from './signals/signal-path';
import { useColors } from './theme';

/** The accessible value is coarse, so that most changes do not render the ring. */
const ACCESSIBLE_STEP_COUNT = 4;

interface ProgressRingProps {
  /** Accessible name. */
  label: string;
  /** 0 to 1. */
  fraction: Signal<number>;
  size: number;
  style?: ViewStyle;
  /** Centered inside the ring. */
  children?: ReactNode;
}

/** Runs clockwise from the top, in thirds: one SVG arc cannot draw a whole circle. */
function buildArcPath(fraction: number, center: number, radius: number): string {
  const [start, ...ends] = [0, 1 / 3, 2 / 3, 1].map((share) => {
    const angle = 2 * Math.PI * fraction * share;
    const x = center + radius * Math.sin(angle);
    const y = center - radius * Math.cos(angle);
    return `${x.toFixed(2)} ${y.toFixed(2)}`;
  });
  return `M${start}${ends.map((end) => `A${radius} ${radius} 0 0 1 ${end}`).join('')}`;
}

export function ProgressRing({
  label,
  fraction,
  size,
  style,
  children,
}: ProgressRingProps): ReactNode {
  const colors = useColors();
  const coarseFraction = useSignal(
    fraction,
    (value) => Math.floor(value * ACCESSIBLE_STEP_COUNT) / ACCESSIBLE_STEP_COUNT,
  );
  const hasProgress = useSignal(fraction, (value) => value > 0);
  const strokeWidth = Math.min(12, size / 11);
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const outline = { strokeWidth, fill: 'none' };
  return (
    <View
      {...getProgressAccessibilityProps(label, coarseFraction)}
      style={[styles.ring, { width: size, height: size }, style]}
    >
      <Svg width={size} height={size} style={styles.drawing}>
        <Circle {...outline} cx={center} cy={center} r={radius} stroke={colors.line} />
        {hasProgress && (
          <SignalPath
            {...outline}
            pathData={mapSignal(fraction, (value) => buildArcPath(value, center, radius))}
            stroke={colors.inTune}
            strokeLinecap="round"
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
