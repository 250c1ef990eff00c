import type { StoreApi } from 'zustand/vanilla';

import { createEmitter } from '../../core/events/emitter';
import type { PitchFrame } from '../../core/pitch/pitch-frame';
import { createPitchTracker } from '../../core/pitch/pitch-tracker';
import { convertSensitivityToRms } from '../../core/pitch/sensitivity';
import type { Dependencies } from '../dependencies';
import {
  createFramePipeline,
  type FramePipeline,
  type FrameStage,
  type StageContext,
} from './frame-pipeline';
import { createReadoutPublisher, type Readout } from './readout';
import { createSharedCapture, type SharedCapture } from './shared-capture';

interface TrackerSettings {
  a4Hz: number;
  silenceRms: number;
}

export type FrameStageFactory = (options: StageContext & TrackerSettings) => FrameStage;

/** The one open microphone, shared by a voice tool and the recorder. It keeps the screen awake. */
export interface Listening extends SharedCapture {
  /** Changes after the frame listeners have run. A store that follows it shares its React commit. */
  readoutStore: StoreApi<Readout>;
  /** Subscriptions outlive a capture. Returns the unsubscribe function. */
  subscribeToFrames: (listener: (frame: PitchFrame) => void) => () => void;
  /** Delivers the unprocessed samples, whichever stage produces the frames. */
  subscribeToSamples: (listener: (samples: Float32Array) => void) => () => void;
  /** Duration of the current or last capture, on the clock of `PitchFrame.timeSec`. */
  getTimeSec: () => number;
  /** Replaces the plain tracker until the returned function is called. */
  overrideFrameStage: (createStage: FrameStageFactory) => () => void;
}

export function createListening({ services, storage }: Dependencies): Listening {
  const frames = createEmitter<PitchFrame>();
  const chunks = createEmitter<Float32Array>();
  const readout = createReadoutPublisher();
  let createStage: FrameStageFactory = createPitchTracker;
  let trackerSettings = getTrackerSettings();
  let pipeline: FramePipeline | null = null;
  let lastDurationSec = 0;
  let releaseWakeLock: (() => void) | null = null;

  const getTimeSec = (): number => pipeline?.getTimeSec() ?? lastDurationSec;

  function getTrackerSettings(): TrackerSettings {
    const { a4Hz, sensitivity } = storage.settings.get();
    return { a4Hz, silenceRms: convertSensitivityToRms(sensitivity) };
  }

  function publishFrame(frame: PitchFrame): void {
    // A listener may have released the microphone earlier in the same chunk.
    if (pipeline === null) return;
    readout.pushFrame(frame, trackerSettings.silenceRms);
    frames.emit(frame);
  }

  function setStageFactory(factory: FrameStageFactory): void {
    createStage = factory;
    pipeline?.invalidateStage();
  }

  storage.settings.subscribe(() => {
    const { a4Hz, silenceRms } = trackerSettings;
    trackerSettings = getTrackerSettings();
    if (a4Hz !== trackerSettings.a4Hz || silenceRms !== trackerSettings.silenceRms) {
      pipeline?.invalidateStage();
    }
  });

  const sharedCapture = createSharedCapture(services, {
    startCapture(sampleRate) {
      releaseWakeLock = services.wakeLock.acquireLock();
      pipeline = createFramePipeline({
        sampleRate,
        createStage: (context) => createStage({ ...context, ...trackerSettings }),
        onFrame: publishFrame,
      });
    },
    pushSamples(samples) {
      if (pipeline === null) return;
      try {
        pipeline.pushSamples(samples);
        readout.finishChunk(getTimeSec());
      } finally {
        // An exception in a frame listener must not leave a gap in a take.
        chunks.emit(samples);
      }
    },
    flushFrames: () => pipeline?.flushFrames(),
    finishCapture() {
      releaseWakeLock?.();
      lastDurationSec = pipeline?.getTimeSec() ?? 0;
      pipeline = null;
      readout.resetReadout();
    },
  });

  return {
    ...sharedCapture,
    readoutStore: readout.store,
    subscribeToFrames: frames.subscribe,
    subscribeToSamples: chunks.subscribe,
    getTimeSec,
    overrideFrameStage(factory) {
      setStageFactory(factory);
      return () => {
        if (createStage === factory) setStageFactory(createPitchTracker);
      };
    },
  };
}
