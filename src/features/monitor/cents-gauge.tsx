import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IN_TUNE_CENTS } from '../../core/music/tuning';
import { formatSignedInteger } from '../../core/text/quantities';
import { compositedStyle } from '../../ui/compositing';
import { Column, Row } from '../../ui/layout';
import { mapSignal, useSignal } from '../../ui/signals/signal';
import { SignalTransform } from '../../ui/signals/signal-transform';
import { Text } from '../../ui/text';
import { RADIUS, SPACING, useColors } from '../../ui/theme';
import { useLayoutSize } from '../../ui/use-layout-size';
import { getCentsColor } from '../../widgets/live-readout/live-intonation';
import { MAX_DISPLAYED_CENTS, useCentsSignal } from '../../widgets/live-readout/use-live-pitch';

const TICK_COUNT = 21;
const MAJOR_TICK_INTERVAL = 5;

function Needle({ scaleWidth }: { scaleWidth: number }): ReactNode {
  const colors = useColors();
  const centsSignal = useCentsSignal();
  const color = useSignal(centsSignal, (cents) => (cents === null ? null : getCentsColor(cents)));
  // Hidden in silence, because a centered needle would read as in tune.
  if (color === null) return null;
  const pixelsPerCent = scaleWidth / (2 * MAX_DISPLAYED_CENTS);
  return (
    <SignalTransform
      operation="translateX"
      amount={mapSignal(centsSignal, (cents) => (cents ?? 0) * pixelsPerCent)}
      style={[styles.needle, compositedStyle, { backgroundColor: colors[color] }]}
    />
  );
}

/** Hidden from screen readers, because the text above it gives the same reading. */
export function CentsGauge(): ReactNode {
  const colors = useColors();
  const [{ width }, handleLayout] = useLayoutSize();
  return (
    <Column aria-hidden gap="xs">
      <View onLayout={handleLayout} style={styles.scale}>
        <View style={[styles.inTuneBand, { backgroundColor: colors.inTune }]} />
        <Row gap="none" justify="space-between" style={styles.ticks}>
          {Array.from({ length: TICK_COUNT }, (_, index) => {
            const height = index % MAJOR_TICK_INTERVAL === 0 ? 20 : 10;
            const backgroundColor = colors.textMuted;
            return <View key={index} style={[styles.tick, { height, backgroundColor }]} />;
          })}
        </Row>
        <Needle scaleWidth={width} />
      </View>
      <Row justify="space-between">
        <Text variant="caption" color="textMuted">
          {`${formatSignedInteger(-MAX_DISPLAYED_CENTS)} flat`}
        </Text>
        <Text variant="caption" color="textMuted">
          {`sharp ${formatSignedInteger(MAX_DISPLAYED_CENTS)}`}
        </Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  scale: {
    height: 40,
    marginHorizontal: SPACING.lg,
    alignItems: 'center',
    justifyContent: 'center',
  },
  inTuneBand: {
    position: 'absolute',
    width: `${(100 * IN_TUNE_CENTS) / MAX_DISPLAYED_CENTS}%`,
    height: 28,
    borderRadius: 8,
    opacity: 0.2,
  },
  ticks: { alignSelf: 'stretch', opacity: 0.6 },
  tick: { width: 1.5 },
  needle: { position: 'absolute', width: 6, height: '100%', borderRadius: RADIUS.pill },
});
