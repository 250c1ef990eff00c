import type { ReactNode } from 'react';

import { formatClockTime } from '../../../core/text/quantities';
import { Chip } from '../../../ui/chip';
import type { TrackProps } from './track-props';
import type { LoopControls } from './use-loop-controls';

interface LoopChipProps extends Pick<TrackProps, 'track'> {
  loopControls: LoopControls;
  onOpenSheet: () => void;
}

/** The first tap marks the loop's start and the second its end. Later taps open its settings. */
export function LoopChip({ track, loopControls, onOpenSheet }: LoopChipProps): ReactNode {
  const { markSec, addMark } = loopControls;
  const { loop, isLoopOn } = track;

  if (loop === null) {
    const label = markSec === null ? 'Loop from here' : `Loop ${formatClockTime(markSec)} to here`;
    return <Chip label={label} isSelected={markSec !== null} onPress={addMark} />;
  }
  return (
    <Chip
      label={`Loop ${formatClockTime(loop.startSec)}–${formatClockTime(loop.endSec)}`}
      isSelected={isLoopOn}
      onPress={onOpenSheet}
    />
  );
}
