import type { TimeRange } from '../playback/time-range';
import { findBoundaryIndex } from './find-boundary-index';

/** A guide's notes are in time order and never overlap. */
export interface GuideNote extends TimeRange {
  /** Fractional if the track is not at concert pitch. Stored relative to A4 = 440 Hz. */
  midi: number;
}

/** Index of the note that sounds at `trackSec`, or else of the one after. */
export function findNextNoteIndex(notes: readonly GuideNote[], trackSec: number): number {
  return findBoundaryIndex(notes, ({ endSec }) => endSec > trackSec);
}
