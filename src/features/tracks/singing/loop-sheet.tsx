import type { ReactNode } from 'react';

import type { TimeRange } from '../../../core/playback/time-range';
import { formatLoopMark, MIN_LOOP_SEC } from '../../../core/tracks/loop';
import type { Playback } from '../../../live/playback/playback';
import { Button } from '../../../ui/button';
import { ButtonRow } from '../../../ui/button-row';
import { Sheet } from '../../../ui/sheet';
import { Stepper } from '../../../ui/stepper';
import { PlaybackTransport } from '../../../widgets/playback/playback-transport';
import type { TrackProps } from './track-props';

const STEP_SEC = 0.2;

/** Playback moves this far before a changed end, so that the singer hears it at once. */
const END_PREVIEW_SEC = 2;

interface LoopSheetProps extends TrackProps {
  loop: TimeRange;
  playback: Playback;
  onClose: () => void;
}

export function LoopSheet({
  track,
  loop,
  playback,
  onUpdateTrack,
  onClose,
}: LoopSheetProps): ReactNode {
  const { isLoopOn, durationSec } = track;

  const updateAndClose: TrackProps['onUpdateTrack'] = (changes) => {
    onClose();
    onUpdateTrack(changes);
  };

  function moveEnd(endSec: number): void {
    onUpdateTrack({ loop: { ...loop, endSec } });
    if (isLoopOn && playback.store.getState().status === 'playing') {
      playback.seek(Math.max(loop.startSec, endSec - END_PREVIEW_SEC));
    }
  }

  return (
    <Sheet title="Loop" onClose={onClose}>
      <Stepper
        label="Start"
        value={loop.startSec}
        valueText={formatLoopMark(loop.startSec)}
        min={0}
        max={Math.max(0, loop.endSec - MIN_LOOP_SEC)}
        step={STEP_SEC}
        onChange={(startSec) => onUpdateTrack({ loop: { ...loop, startSec } })}
      />
      <Stepper
        label="End"
        value={loop.endSec}
        valueText={formatLoopMark(loop.endSec)}
        min={loop.startSec + MIN_LOOP_SEC}
        max={durationSec}
        step={STEP_SEC}
        onChange={moveEnd}
      />
      <PlaybackTransport playback={playback} />
      <ButtonRow>
        <Button
          label="Remove loop"
          variant="secondary"
          onPress={() => updateAndClose({ loop: null, isLoopOn: false })}
        />
        <Button
          label={isLoopOn ? 'Turn off' : 'Turn on'}
          onPress={() => updateAndClose({ isLoopOn: !isLoopOn })}
        />
      </ButtonRow>
    </Sheet>
  );
}
