import { getCentsOffset, SEMITONES_PER_OCTAVE } from '../music/tuning';
import { findNextNoteIndex, type GuideNote } from './guide-note';
import type { TimelinePoint } from './timeline';

/** A singer may change note this much earlier or later than the track. */
const TIMING_TOLERANCE_SEC = 0.15;

/** Consecutive frames near the guide in one octave, after which it is drawn there. */
const OCTAVE_CHANGE_FRAME_COUNT = 25;
const OCTAVE_CHANGE_MAX_CENTS = 300;

export interface GuideOffset {
  /** From the guide note, moved by `octaveCount`; within ±600. */
  cents: number;
  octaveCount: number;
}

function measureOffset(midi: number, note: GuideNote): GuideOffset {
  const octaveCount = Math.round((midi - note.midi) / SEMITONES_PER_OCTAVE);
  const cents = getCentsOffset(midi, note.midi + octaveCount * SEMITONES_PER_OCTAVE);
  return { cents, octaveCount };
}

/**
 * Compares `midi` with the guide, in any octave. Returns null in a rest. While the track is paused
 * the target is its next note, so that a singer can find her entry.
 */
export function compareWithGuide(
  notes: readonly GuideNote[],
  { trackSec, rate }: TimelinePoint,
  midi: number,
): GuideOffset | null {
  const toleranceSec = TIMING_TOLERANCE_SEC * rate;
  const offsets = notes
    .slice(
      findNextNoteIndex(notes, trackSec - toleranceSec),
      findNextNoteIndex(notes, trackSec + toleranceSec) + 1,
    )
    .filter(({ startSec }) => rate === 0 || startSec <= trackSec + toleranceSec)
    .map((note) => measureOffset(midi, note))
    .sort((left, right) => Math.abs(left.cents) - Math.abs(right.cents));
  return offsets[0] ?? null;
}

/** Returns a function that takes each frame's offset and returns the octave that the singer is in. */
export function createOctaveFollower(): (offset: GuideOffset) => number {
  let octaveCount = 0;
  let candidate = { octaveCount, frameCount: 0 };
  return (offset) => {
    if (Math.abs(offset.cents) > OCTAVE_CHANGE_MAX_CENTS) return octaveCount;
    const frameCount = offset.octaveCount === candidate.octaveCount ? candidate.frameCount + 1 : 1;
    candidate = { octaveCount: offset.octaveCount, frameCount };
    if (frameCount >= OCTAVE_CHANGE_FRAME_COUNT) octaveCount = offset.octaveCount;
    return octaveCount;
  };
}
