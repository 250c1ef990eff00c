import { createStore, type StoreApi } from 'zustand/vanilla';

import { createInputHintDetector, type InputHint } from '../../core/pitch/input-hint';
import type { PitchFrame } from '../../core/pitch/pitch-frame';

/** Nominal: a refresh falls on the end of a chunk, so that it includes the newest frame. */
export const READOUT_INTERVAL_SEC = 0.05;
const MIN_READOUT_INTERVAL_SEC = 0.8 * READOUT_INTERVAL_SEC;

export interface Readout {
  /** Null while the microphone is closed. */
  frame: PitchFrame | null;
  inputHint: InputHint | null;
}

interface ReadoutPublisher {
  store: StoreApi<Readout>;
  pushFrame: (frame: PitchFrame, silenceRms: number) => void;
  /** Refreshes the store if that is due. `timeSec` is the capture time at the chunk's end. */
  finishChunk: (timeSec: number) => void;
  resetReadout: () => void;
}

/** Limits frames to a rate that React can render and a person can read. */
export function createReadoutPublisher(): ReadoutPublisher {
  const store = createStore<Readout>(() => ({ frame: null, inputHint: null }));
  let hintDetector = createInputHintDetector();
  let pendingFrame: PitchFrame | null = null;
  let lastRefreshSec = 0;

  return {
    store,
    pushFrame(frame, silenceRms) {
      hintDetector.pushFrame(frame, silenceRms);
      pendingFrame = frame;
    },
    finishChunk(timeSec) {
      const frame = pendingFrame;
      if (frame === null) return;
      // A new note is published at once; a dropout of a few frames usually never shows.
      const isNewNote =
        frame.pitch !== null && frame.pitch.noteMidi !== store.getState().frame?.pitch?.noteMidi;
      if (!isNewNote && timeSec - lastRefreshSec < MIN_READOUT_INTERVAL_SEC) return;
      pendingFrame = null;
      lastRefreshSec = timeSec;
      store.setState({ frame, inputHint: hintDetector.getHint() });
    },
    resetReadout() {
      hintDetector = createInputHintDetector();
      pendingFrame = null;
      lastRefreshSec = 0;
      store.setState(store.getInitialState());
    },
  };
}
