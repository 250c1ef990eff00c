import { useState, type ReactNode } from 'react';

import { formatClockTime } from '../../../core/text/quantities';
import type { Playback } from '../../../live/playback/playback';
import { Chip } from '../../../ui/chip';
import { LoopSheet } from './loop-sheet';
import type { TrackProps } from './track-props';
import type { LoopControls } from './use-loop-controls';

export interface LoopChipProps extends TrackProps {
  playback: Playback;
  loopControls: LoopControls;
}

/** The first tap marks the loop's start and the second its end. Later taps open its settings. */
export function LoopChip({ loopControls, ...sheetProps }: LoopChipProps): ReactNode {
  const [isSheetOpen, setSheetOpen] = useState(false);
  const { markSec, addMark } = loopControls;
  const { loop, isLoopOn } = sheetProps.track;

  if (loop === null) {
    const label = markSec === null ? 'Loop from here' : `Loop ${formatClockTime(markSec)} to here`;
    return <Chip label={label} isSelected={markSec !== null} onPress={addMark} />;
  }
  return (
    <>
      <Chip
        label={`Loop ${formatClockTime(loop.startSec)}–${formatClockTime(loop.endSec)}`}
        isSelected={isLoopOn}
        onPress={() => setSheetOpen(true)}
      />
      {isSheetOpen && <LoopSheet {...sheetProps} loop={loop} onClose={() => setSheetOpen(false)} />}
    </>
  );
}
