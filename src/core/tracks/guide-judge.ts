import { getCentsOffset, SEMITONES_PER_OCTAVE } from '../music/tuning';
import { findNextNoteIndex, type GuideNote } from './guide-note';
import type { TimelinePoint } from './timeline';

/** A singer may change note this much earlier or later than the track. */
const TIMING_TOLERANCE_SEC = 0.15;

/** A singer this far from the drawn note is taken to mean another octave. */
const OTHER_OCTAVE_MIN_CENTS = 900;

/** Consecutive frames in one octave, after which the guide is drawn there. */
const OCTAVE_CHANGE_FRAME_COUNT = 25;

export interface GuideOffset {
  /** From the guide note, moved by `octaveCount`. */
  cents: number;
  octaveCount: number;
}

export interface GuideJudge {
  /**
   * Compares `midi` with the guide, in any octave. Returns null in a rest. While the track is
   * paused the target is its next note, so that a singer can find her entry.
   */
  comparePitch(point: TimelinePoint, midi: number): GuideOffset | null;
  /** Call once for each judged frame. */
  followOctave(offset: GuideOffset): void;
  /** Octaves from the track to the singer. */
  getOctaveCount(): number;
}

export function createGuideJudge(notes: readonly GuideNote[]): GuideJudge {
  // Null until the singer has sung.
  let singerOctaveCount: number | null = null;
  let candidate = { octaveCount: 0, frameCount: 0 };

  /** A wrong note is measured from the guide as it is drawn, so that advice and graph agree. */
  function measureOffset(midi: number, note: GuideNote): GuideOffset {
    const getOffset = (octaveCount: number): GuideOffset => ({
      cents: getCentsOffset(midi, note.midi + octaveCount * SEMITONES_PER_OCTAVE),
      octaveCount,
    });
    const nearest = getOffset(Math.round((midi - note.midi) / SEMITONES_PER_OCTAVE));
    const drawn = singerOctaveCount === null ? nearest : getOffset(singerOctaveCount);
    return Math.abs(drawn.cents) < OTHER_OCTAVE_MIN_CENTS ? drawn : nearest;
  }

  return {
    comparePitch({ trackSec, rate }, midi) {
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
    },
    followOctave({ octaveCount }) {
      const frameCount = octaveCount === candidate.octaveCount ? candidate.frameCount + 1 : 1;
      candidate = { octaveCount, frameCount };
      if (frameCount >= OCTAVE_CHANGE_FRAME_COUNT) singerOctaveCount = octaveCount;
    },
    getOctaveCount: () => singerOctaveCount ?? 0,
  };
}
