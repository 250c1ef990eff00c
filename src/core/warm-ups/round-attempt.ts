import type { FrameEvent } from '../exercises/exercise';
import { convertSecToFrames } from '../exercises/frame-count';
import { estimateMode } from '../math/statistics';
import type { NoteResult } from '../model/note-result';
import { classifyIntonation, getCentsOffset } from '../music/tuning';
import type { Round } from './round';

/** A note is judged from this long after its start, which leaves time to react and slide in. */
const SETTLING_SEC = 0.2;

/** Judging continues this long after a note's end, for a singer who is behind the beat. */
const LATENESS_SEC = 0.15;

const MIN_SUNG_FRAMES = convertSecToFrames(0.1);

/** The measured start of the cue varies by about one microphone chunk. */
const CLOCK_JITTER_SEC = 0.05;

export interface RoundAttempt {
  round: Round;
  toleranceCents: number;
  /** Capture time of the round's start; null until the piano has started. */
  startSec: number | null;
  elapsedSec: number;
  /** The judged targets. Its length is the index of the current one. */
  notes: readonly NoteResult[];
  /** The center pitches heard so far for the current target. */
  centerMidis: readonly number[];
}

export function createRoundAttempt(round: Round, toleranceCents: number): RoundAttempt {
  return { round, toleranceCents, startSec: null, elapsedSec: 0, notes: [], centerMidis: [] };
}

/** Samples that are delivered late make `cueStartSec` too early, so only a later value corrects it. */
function updateStartSec(startSec: number | null, event: FrameEvent): number | null {
  const { cueStartSec, ownSoundPhase } = event;
  if (startSec === null || cueStartSec === null) return startSec ?? cueStartSec;
  const isCorrection = ownSoundPhase === 'playing' && cueStartSec > startSec + CLOCK_JITTER_SEC;
  return isCorrection ? cueStartSec : startSec;
}

function judgeNote({ centerMidis, toleranceCents }: RoundAttempt, targetMidi: number): NoteResult {
  if (centerMidis.length < MIN_SUNG_FRAMES) return { targetMidi, settledCents: null, isHit: false };
  // The mode ignores the part of a neighboring note that an early or late singer brings in.
  const settledCents = Math.round(getCentsOffset(estimateMode(centerMidis), targetMidi));
  const isHit = classifyIntonation(settledCents, toleranceCents) === 'in-tune';
  return { targetMidi, settledCents, isHit };
}

/** Advances by one frame. */
export function advanceRoundAttempt(previous: RoundAttempt, event: FrameEvent): RoundAttempt {
  const startSec = updateStartSec(previous.startSec, event);
  if (startSec === null) return previous;
  const { timeSec, pitch } = event.frame;
  const elapsedSec = timeSec - startSec;
  const attempt = { ...previous, startSec, elapsedSec };

  const { targets } = attempt.round;
  if (attempt.notes.length === targets.length) return attempt;
  const target = targets[attempt.notes.length];
  if (elapsedSec < target.startSec + SETTLING_SEC) return attempt;
  if (elapsedSec >= target.endSec + LATENESS_SEC) {
    const notes = [...attempt.notes, judgeNote(attempt, target.midi)];
    return { ...attempt, notes, centerMidis: [] };
  }
  if (pitch === null) return attempt;
  return { ...attempt, centerMidis: attempt.centerMidis.concat(pitch.centerMidi) };
}
