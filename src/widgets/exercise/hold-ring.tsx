import type { ReactNode } from 'react';

import { convertFramesToSec } from '../../core/exercises/frame-count';
import { ProgressRing } from '../../ui/progress-ring';
import { Text } from '../../ui/text';
import { useWindowLayout } from '../../ui/use-window-layout';

/** The text must stay inside the ring. */
const MAX_FONT_SCALE = 1.3;

export function HoldRing({
  heldFrames,
  goalSec,
}: {
  heldFrames: number;
  goalSec: number;
}): ReactNode {
  const { isCompact } = useWindowLayout();
  const heldSec = Math.min(goalSec, convertFramesToSec(heldFrames));
  return (
    <ProgressRing label="Time held" fraction={heldSec / goalSec} size={isCompact ? 88 : 112}>
      <Text variant="heading" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {heldSec.toFixed(1)}
      </Text>
      <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {`of ${goalSec} s`}
      </Text>
    </ProgressRing>
  );
}
