import { getCentsOffset, SEMITONES_PER_OCTAVE } from '../music/tuning';
import { findNextNoteIndex, type GuideNote } from './guide-note';
import type { TimelinePoint } from './timeline';

/** A singer may change note this much earlier or later than the track. */
const TIMING_TOLERANCE_SEC = 0.15;

/** A singer this close to the guide note in some octave is taken to mean that octave. */
const SAME_OCTAVE_MAX_CENTS = 300;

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
  let singerOctaveCount = 0;
  let candidate = { octaveCount: 0, frameCount: 0 };

  /** A distant note is measured from the guide as it is drawn, so that advice and graph agree. */
  function measureOffset(midi: number, note: GuideNote): GuideOffset {
    const getOffset = (octaveCount: number): GuideOffset => ({
      cents: getCentsOffset(midi, note.midi + octaveCount * SEMITONES_PER_OCTAVE),
      octaveCount,
    });
    const nearest = getOffset(Math.round((midi - note.midi) / SEMITONES_PER_OCTAVE));
    return Math.abs(nearest.cents) <= SAME_OCTAVE_MAX_CENTS
      ? nearest
      : getOffset(singerOctaveCount);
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
    getOctaveCount: () => singerOctaveCount,
  };
}
