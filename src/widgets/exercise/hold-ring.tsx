import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { convertFramesToSec } from '../../core/exercises/frame-count';
import { getDisplayedHoldSec } from '../../core/exercises/hold';
import { ProgressRing } from '../../ui/progress-ring';
import { mapSignal, type Signal } from '../../ui/signals/signal';
import { SignalText } from '../../ui/signals/signal-text';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { useWindowLayout } from '../../ui/use-window-layout';

/** The text must stay inside the ring. */
const MAX_FONT_SCALE = 1.3;

interface HoldRingProps {
  heldFrames: Signal<number>;
  goalSec: number;
}

export function HoldRing({ heldFrames, goalSec }: HoldRingProps): ReactNode {
  const { isCompact, isLarge } = useWindowLayout();
  const phoneSize = isCompact ? 88 : 112;
  const fraction = mapSignal(heldFrames, (count) =>
    Math.min(1, convertFramesToSec(count) / goalSec),
  );
  const heldTime = mapSignal(heldFrames, (count) =>
    Math.min(goalSec, getDisplayedHoldSec(count)).toFixed(1),
  );
  return (
    <ProgressRing
      label="Time held"
      fraction={fraction}
      size={isLarge ? 148 : phoneSize}
      style={styles.ring}
    >
      <SignalText
        text={heldTime}
        variant={isLarge ? 'title' : 'heading'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      />
      <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {`of ${goalSec} s`}
      </Text>
    </ProgressRing>
  );
}

const styles = StyleSheet.create({ ring: { marginRight: SPACING.lg } });
