import { useEffect, useState } from 'react';

import {
  buildPitchWindow,
  EMPTY_PITCH_WINDOW,
  type PitchWindow,
} from '../../../core/takes/pitch-window';
import { useRuntime } from '../../../live/runtime-context';
import { readFrames } from '../../../live/takes/pitch-line-file';

/** The window is read again each time the playhead has moved this far. */
const STEP_SEC = 4;

/** The stored pitch line for at least `marginSec` either side of `timeSec`. */
export function usePitchWindow(takeId: string, timeSec: number, marginSec: number): PitchWindow {
  const { files } = useRuntime().services;
  const [pitchWindow, setPitchWindow] = useState(EMPTY_PITCH_WINDOW);
  const stepStartSec = Math.floor(timeSec / STEP_SEC) * STEP_SEC;

  useEffect(() => {
    let isCurrent = true;
    const range = {
      startSec: stepStartSec - marginSec,
      endSec: stepStartSec + STEP_SEC + marginSec,
    };
    readFrames(files, takeId, range).then(
      (frames) => isCurrent && setPitchWindow((previous) => buildPitchWindow(frames, previous)),
      () => isCurrent && setPitchWindow(EMPTY_PITCH_WINDOW),
    );
    return () => {
      isCurrent = false;
    };
  }, [files, takeId, stepStartSec, marginSec]);

  return pitchWindow;
}
