import type { TimeRange } from '../playback/time-range';

export interface GuideNote extends TimeRange {
  /** Fractional if the track is not at concert pitch. Stored relative to A4 = 440 Hz. */
  midi: number;
}
