import { useState, type ReactNode } from 'react';

import { formatClockTime } from '../../../core/text/quantities';
import { createLoop } from '../../../core/tracks/loop';
import type { Playback } from '../../../live/playback/playback';
import { Chip } from '../../../ui/chip';
import { LoopSheet } from './loop-sheet';
import type { TrackProps } from './track-props';

/** The first tap marks the loop's start and the second its end. Later taps open its settings. */
export function LoopChip({
  track,
  onUpdateTrack,
  playback,
}: TrackProps & { playback: Playback }): ReactNode {
  const [markSec, setMarkSec] = useState<number | null>(null);
  const [isSheetOpen, setSheetOpen] = useState(false);
  const { loop, isLoopOn, durationSec } = track;

  function addMark(): void {
    const positionSec = playback.getPositionSec();
    setMarkSec(markSec === null ? positionSec : null);
    if (markSec === null) return;
    onUpdateTrack({ loop: createLoop(markSec, positionSec, durationSec), isLoopOn: true });
  }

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
      {isSheetOpen && (
        <LoopSheet
          track={track}
          loop={loop}
          onUpdateTrack={onUpdateTrack}
          onClose={() => setSheetOpen(false)}
        />
      )}
    </>
  );
}
