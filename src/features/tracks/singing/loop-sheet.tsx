import type { ReactNode } from 'react';

import type { TimeRange } from '../../../core/playback/time-range';
import { formatLoopMark, MIN_LOOP_SEC } from '../../../core/tracks/loop';
import { Button } from '../../../ui/button';
import { ButtonRow } from '../../../ui/button-row';
import { Sheet } from '../../../ui/sheet';
import { Stepper } from '../../../ui/stepper';
import type { TrackProps } from './track-props';

const STEP_SEC = 0.2;

interface LoopSheetProps extends TrackProps {
  loop: TimeRange;
  onClose: () => void;
}

export function LoopSheet({ track, loop, onUpdateTrack, onClose }: LoopSheetProps): ReactNode {
  const { isLoopOn, durationSec } = track;

  const updateAndClose: TrackProps['onUpdateTrack'] = (changes) => {
    onClose();
    onUpdateTrack(changes);
  };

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
        onChange={(endSec) => onUpdateTrack({ loop: { ...loop, endSec } })}
      />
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
