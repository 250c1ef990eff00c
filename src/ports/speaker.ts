import type { PianoSampleMidi } from '../core/piano/samples';

export type BundledSoundName = `piano-${PianoSampleMidi}`;

export interface PlayOptions {
  /** Audio-clock time. Defaults to now; a past time also starts now. */
  startSec?: number;
  /** Defaults to 1; 2 is an octave higher. */
  playbackRate?: number;
  /** Linear amplitude factor. Defaults to 1. */
  gain?: number;
}

export interface ReleaseOptions {
  /** Audio-clock time at which the fade begins. Defaults to now. */
  releaseSec?: number;
  /** Defaults to the shortest fade that does not click. */
  fadeSec?: number;
}

export interface ScheduledSound {
  /**
   * Fades out and stops. A release before the start cancels the sound.
   * A further call takes effect only if it ends the sound earlier.
   */
  release(options?: ReleaseOptions): void;
}

/** A mono buffer that can be played any number of times, also concurrently. */
export interface Sound {
  durationSec: number;
  play(options?: PlayOptions): ScheduledSound;
}

/** Sample-accurate output for tones, clicks and the piano. */
export interface Speaker {
  /**
   * Starts the output and its clock. Call it before playing, from a user gesture: a browser keeps
   * the promise pending until the first one. Rejects if the system refuses, as during a call.
   */
  resume(): Promise<void>;
  /** The audio clock. It advances only while the output runs. */
  getTimeSec(): number;
  getSampleRateHz(): number;
  /** Copies `samples`, which must be synthesized at `getSampleRateHz()`. */
  createSound(samples: Float32Array): Sound;
  loadSound(name: BundledSoundName): Promise<Sound>;
  /** Releases every playing sound and cancels every scheduled one. */
  stopAll(): void;
  /** `listener` runs after a system interruption has stopped all sounds. Returns unsubscribe. */
  onInterruption(listener: () => void): () => void;
}
