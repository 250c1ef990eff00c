/** Seconds between two consecutive frames. */
export const FRAME_INTERVAL_SEC = 0.01;

export interface Vibrato {
  rateHz: number;
  /** Deviation to either side of the center. */
  widthCents: number;
}

/** All values are MIDI numbers, relative to the tracker's `a4Hz`. */
export interface Pitch {
  /** Instantaneous pitch after the 3-frame median; the graph draws this. */
  midi: number;
  /** Pitch with vibrato averaged out; the cents readout and every judgement use this. */
  centerMidi: number;
  /** Integer note to display. While held, it stays until `centerMidi` is 75 cents away. */
  noteMidi: number;
  vibrato: Vibrato | null;
}

export interface PitchFrame {
  /** Time of the sound that the frame describes, counted in samples from the first one. */
  timeSec: number;
  /** Null when no note is detected. */
  pitch: Pitch | null;
  /** Set instead of `pitch` while the sound may be the app's own track: drawn, but never judged. */
  unverifiedMidi?: number;
  /** Level of the voice band, without DC offset: 0 to 1. */
  rms: number;
  isClipping: boolean;
}
