import { FRAME_INTERVAL_SEC } from '../pitch/pitch-frame';

/** Faster than a piano note or a diminuendo decays, and slower than a hall's reverberation. */
const RELEASE_DB_PER_SEC = 20;
const RELEASE_FACTOR = 10 ** ((-RELEASE_DB_PER_SEC * FRAME_INTERVAL_SEC) / 20);

/** 6 dB under the envelope. */
const DECAY_RATIO = 0.5;

/** Returns a function that takes each frame's RMS in order, and is true while a sound dies away. */
export function createDecayDetector(): (rms: number) => boolean {
  let envelope = 0;
  return (rms) => {
    envelope = Math.max(rms, RELEASE_FACTOR * envelope);
    return rms < DECAY_RATIO * envelope;
  };
}
