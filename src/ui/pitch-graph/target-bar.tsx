import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GraphScale } from '../../core/graph/segment-shape';
import type { GraphTarget } from '../../core/graph/viewport';
import { CENTS_PER_SEMITONE } from '../../core/music/tuning';
import { Text } from '../text';
import { INTONATION_COLORS, SPACING, useColors } from '../theme';
import { LABEL_WIDTH } from './lanes';

const MIN_HEIGHT = 10;
const LABEL_HEIGHT = 20;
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
    <>
      <View style={[styles.bar, horizontalBounds, { top, height, backgroundColor }]} />
      {text !== undefined && (
        <View style={[styles.labelBox, { left: horizontalBounds.left, top: top - LABEL_HEIGHT }]}>
          <Text
            variant="axis"
            numberOfLines={1}
            style={[styles.label, { backgroundColor: colors.card }]}
          >
            {text}
          </Text>
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  bar: { position: 'absolute', borderRadius: 8, opacity: 0.35 },
  fullWidth: { left: LABEL_WIDTH, right: SPACING.sm },
  // Above the pitch line, whose vibrato would otherwise cover the text.
  labelBox: {
    position: 'absolute',
    zIndex: 1,
    width: 100,
    height: LABEL_HEIGHT,
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
  },
  label: { paddingHorizontal: SPACING.xs, borderRadius: 4 },
});
