import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GraphScale } from '../../core/graph/segment-shape';
import type { GraphTarget } from '../../core/graph/viewport';
import { CENTS_PER_SEMITONE } from '../../core/music/tuning';
import { Text } from '../text';
import { INTONATION_COLORS, SPACING, useColors } from '../theme';
import { LABEL_WIDTH } from './lanes';

const MIN_HEIGHT = 10;
const RESULT_COLORS = { ...INTONATION_COLORS, missed: 'textMuted' } as const;

/** Conveys the result without color. */
const RESULT_SYMBOLS = { 'in-tune': '✓', flat: 'low', sharp: 'high', missed: '×' };

export const TargetBar = memo(function TargetBar({
  midi,
  startSec,
  endSec,
  toleranceCents = 40,
  result,
  label,
  scale,
}: GraphTarget & { scale: GraphScale }): ReactNode {
  const colors = useColors();
  const height = Math.max(
    MIN_HEIGHT,
    ((2 * toleranceCents) / CENTS_PER_SEMITONE) * scale.pixelsPerSemitone,
  );
  const top = -midi * scale.pixelsPerSemitone - height / 2;
  const horizontalBounds =
    startSec === undefined || endSec === undefined
      ? styles.fullWidth
      : { left: startSec * scale.pixelsPerSec, width: (endSec - startSec) * scale.pixelsPerSec };
  const backgroundColor = colors[result ? RESULT_COLORS[result] : 'accent'];
  const text = result ? RESULT_SYMBOLS[result] : label;
  return (
    <View style={[styles.bar, horizontalBounds, { top, height }]}>
      <View style={[styles.fill, { backgroundColor }]} />
      {text !== undefined && (
        <Text variant="axis" numberOfLines={1} style={styles.label}>
          {text}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { position: 'absolute' },
  fullWidth: { left: LABEL_WIDTH, right: SPACING.sm },
  fill: { flex: 1, borderRadius: 8, opacity: 0.35 },
  label: { position: 'absolute', left: SPACING.xs, bottom: '100%', width: 80 },
});
