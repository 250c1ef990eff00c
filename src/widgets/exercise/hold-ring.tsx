import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { convertFramesToSec } from '../../core/exercises/frame-count';
import { getDisplayedHoldSec } from '../../core/exercises/hold';
import { ProgressRing } from '../../ui/progress-ring';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { useWindowLayout } from '../../ui/use-window-layout';

/** The text must stay inside the ring. */
const MAX_FONT_SCALE = 1.3;

export const HoldRing = memo(function HoldRing({
  heldFrames,
  goalSec,
}: {
  heldFrames: number;
  goalSec: number;
}): ReactNode {
  const { isCompact, isLarge } = useWindowLayout();
  const phoneSize = isCompact ? 88 : 112;
  const fraction = Math.min(1, convertFramesToSec(heldFrames) / goalSec);
  return (
    <ProgressRing
      label="Time held"
      fraction={fraction}
      size={isLarge ? 148 : phoneSize}
      style={styles.ring}
    >
      <Text variant={isLarge ? 'title' : 'heading'} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {Math.min(goalSec, getDisplayedHoldSec(heldFrames)).toFixed(1)}
      </Text>
      <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {`of ${goalSec} s`}
      </Text>
    </ProgressRing>
  );
});

const styles = StyleSheet.create({ ring: { marginRight: SPACING.lg } });
