import { createStore, type StoreApi } from 'zustand/vanilla';

import { createInputHintDetector, type InputHint } from '../../core/pitch/input-hint';
import { FRAME_INTERVAL_SEC, type PitchFrame } from '../../core/pitch/pitch-frame';

export const READOUT_INTERVAL_SEC = 0.05;
const FRAMES_PER_REFRESH = Math.round(READOUT_INTERVAL_SEC / FRAME_INTERVAL_SEC);

export interface Readout {
  /** Null while the microphone is closed. */
  frame: PitchFrame | null;
  inputHint: InputHint | null;
}

interface ReadoutPublisher {
  store: StoreApi<Readout>;
  pushFrame: (frame: PitchFrame, silenceRms: number) => void;
  resetReadout: () => void;
}

/** Limits frames to a rate that React can render and a person can read. */
export function createReadoutPublisher(): ReadoutPublisher {
  const store = createStore<Readout>(() => ({ frame: null, inputHint: null }));
  let hintDetector = createInputHintDetector();
  let framesSinceRefresh = 0;

  return {
    store,
    pushFrame(frame, silenceRms) {
      hintDetector.pushFrame(frame, silenceRms);
      framesSinceRefresh++;
      const isNewNote = frame.pitch?.noteMidi !== store.getState().frame?.pitch?.noteMidi;
      // A new note is published at once; a dropout of a few frames usually never shows.
      if (framesSinceRefresh >= FRAMES_PER_REFRESH || (isNewNote && frame.pitch !== null)) {
        framesSinceRefresh = 0;
        store.setState({ frame, inputHint: hintDetector.getHint() });
      }
    },
    resetReadout() {
      hintDetector = createInputHintDetector();
      store.setState(store.getInitialState());
    },
  };
}
