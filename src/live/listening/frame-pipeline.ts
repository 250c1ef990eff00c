import type { PitchFrame } from '../../core/pitch/pitch-frame';

/** Converts samples to frames, whose times count from the first sample that it receives. */
export interface FrameStage {
  pushSamples(samples: Float32Array): void;
  flushFrames(): void;
}

export interface StageContext {
  sampleRate: number;
  /** Capture time of the stage's first sample. */
  startTimeSec: number;
  onFrame: (frame: PitchFrame) => void;
}

export interface FramePipeline extends FrameStage {
  getTimeSec: () => number;
  /** Replaces the stage before the next chunk, so it is safe to call from `onFrame`. */
  invalidateStage: () => void;
}

interface FramePipelineOptions {
  sampleRate: number;
  createStage: (context: StageContext) => FrameStage;
  onFrame: (frame: PitchFrame) => void;
}

/** Produces one capture's frames on one continuous clock, however often the stage is replaced. */
export function createFramePipeline(options: FramePipelineOptions): FramePipeline {
  const { sampleRate, createStage, onFrame } = options;
  let sampleCount = 0;
  let isStageValid = true;

  function startStage(): FrameStage {
    const startTimeSec = sampleCount / sampleRate;
    return createStage({
      sampleRate,
      startTimeSec,
      onFrame: (frame) => onFrame({ ...frame, timeSec: startTimeSec + frame.timeSec }),
    });
  }

  let stage = startStage();

  return {
    getTimeSec: () => sampleCount / sampleRate,
    invalidateStage() {
      isStageValid = false;
    },
    pushSamples(samples) {
      if (!isStageValid) {
        stage.flushFrames();
        stage = startStage();
        isStageValid = true;
      }
      sampleCount += samples.length;
      stage.pushSamples(samples);
    },
    flushFrames: () => stage.flushFrames(),
  };
}
