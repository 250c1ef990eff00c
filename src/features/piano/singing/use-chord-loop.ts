import { useEffect, useEffectEvent, useState } from 'react';

import type { Progression } from '../../../core/model/progression';
import { arrangeProgression } from '../../../core/piano/arrangement';
import { convertBeatsToDurationSec } from '../../../core/sound/tempo-map';
import { useRuntime } from '../../../live/runtime-context';
import { useDocument } from '../../../live/storage/use-document';
import { pianoSetupDocument } from '../../../storage/piano-setup';

/** A smaller change is jitter between the two clocks, and following it would shake the targets. */
const MAX_CLOCK_DRIFT_SEC = 0.1;

export interface LoopPosition {
  /** The beat that is heard now. It is negative in the count-in and keeps counting across loops. */
  wholeBeat: number;
  /** Capture time at which beat 0 is heard. */
  loopStartSec: number;
}

function smoothPosition(previous: LoopPosition | null, measured: LoopPosition): LoopPosition {
  if (previous === null) return measured;
  if (previous.wholeBeat === measured.wholeBeat) return previous;
  const driftSec = Math.abs(measured.loopStartSec - previous.loopStartSec);
  return driftSec > MAX_CLOCK_DRIFT_SEC ? measured : { ...previous, wholeBeat: measured.wholeBeat };
}

/** Loops `progression` while `isPlaying`. Returns null until it sounds. */
export function useChordLoop(
  progression: Progression,
  isPlaying: boolean,
  onInterruption: () => void,
): LoopPosition | null {
  const { piano, listening } = useRuntime();
  const [setup] = useDocument(pianoSetupDocument);
  const [position, setPosition] = useState<LoopPosition | null>(null);

  const startLoop = useEffectEvent(() =>
    piano.playSequence({
      sequence: arrangeProgression(progression, setup),
      tempoBpm: progression.tempoBpm,
      isLooping: true,
      onProgress(beat) {
        const loopStartSec =
          listening.getTimeSec() - convertBeatsToDurationSec(beat, progression.tempoBpm);
        const measured = { wholeBeat: Math.floor(beat), loopStartSec };
        setPosition((previous) => smoothPosition(previous, measured));
      },
      onEnd: onInterruption,
    }),
  );

  useEffect(() => {
    if (!isPlaying) return undefined;
    const player = startLoop();
    return () => {
      player.stop();
      setPosition(null);
    };
  }, [isPlaying]);

  return position;
}
