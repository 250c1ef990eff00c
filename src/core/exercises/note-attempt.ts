import type { NoteResult } from '../model/note-result';
import { classifyIntonation, getCentsOffset, type Intonation } from '../music/tuning';
import type { Pitch } from '../pitch/pitch-frame';
import type { FrameEvent } from './exercise';
import { getOctaveOffset } from './guidance';
import {
  advanceNoteWindow,
  getSteadyMidi,
  type NoteWindow,
  EMPTY_NOTE_WINDOW,
} from './note-window';
import { advanceHold, type Hold, NO_HOLD } from './hold';
import type { OwnSoundPhase } from './own-sound';

export interface Target {
  targetMidi: number;
  toleranceCents: number;
}

/** The singer's attempt at one target note. */
export interface NoteAttempt extends Target {
  ownSoundPhase: OwnSoundPhase;
  /** Frames in which the app's own sound did not mask the singer. */
  listenedFrames: number;
  /** Current offset from the target. It persists through a forgiven gap; null in silence. */
  cents: number | null;
  inTuneHold: Hold;
  bestHeldFrames: number;
  noteWindow: NoteWindow;
  /** Offset of the first settled note. */
  settledCents: number | null;
  latestSettledCents: number | null;
  /** Octaves from the target to the latest settled note, if that was the right pitch class. */
  octaveOffset: number;
}

/** A slide faster than about 1.4 semitones a second has not settled. */
const SETTLING_RULE = { durationSec: 0.3, maxStdCents: 12 };

/** Rejects the same slides, but accepts a voice that wavers around one pitch. */
const WAVERING_RULE = { durationSec: 0.8, maxStdCents: 32 };

export function classifyAgainstTarget({ centerMidi }: Pitch, target: Target): Intonation {
  return classifyIntonation(getCentsOffset(centerMidi, target.targetMidi), target.toleranceCents);
}

export function createNoteAttempt(targetMidi: number, toleranceCents: number): NoteAttempt {
  return {
    targetMidi,
    toleranceCents,
    ownSoundPhase: 'playing',
    listenedFrames: 0,
    cents: null,
    inTuneHold: NO_HOLD,
    bestHeldFrames: 0,
    noteWindow: EMPTY_NOTE_WINDOW,
    settledCents: null,
    latestSettledCents: null,
    octaveOffset: 0,
  };
}

export function advanceNoteAttempt(
  attempt: NoteAttempt,
  { frame: { pitch }, ownSoundPhase }: FrameEvent,
): NoteAttempt {
  const { targetMidi, toleranceCents } = attempt;
  const cents = pitch === null ? null : getCentsOffset(pitch.centerMidi, targetMidi);
  const isInTune = pitch !== null && classifyAgainstTarget(pitch, attempt) === 'in-tune';
  const inTuneHold = advanceHold(attempt.inTuneHold, isInTune);
  const noteWindow = advanceNoteWindow(attempt.noteWindow, pitch);
  const steadyMidi =
    getSteadyMidi(noteWindow, SETTLING_RULE) ?? getSteadyMidi(noteWindow, WAVERING_RULE);
  const steadyCents = steadyMidi === null ? null : getCentsOffset(steadyMidi, targetMidi);
  return {
    targetMidi,
    toleranceCents,
    ownSoundPhase,
    listenedFrames: attempt.listenedFrames + (ownSoundPhase === 'silent' ? 1 : 0),
    cents: cents ?? (noteWindow.hold.heldFrames > 0 ? attempt.cents : null),
    inTuneHold,
    bestHeldFrames: Math.max(attempt.bestHeldFrames, inTuneHold.heldFrames),
    noteWindow,
    settledCents: attempt.settledCents ?? steadyCents,
    latestSettledCents: steadyCents ?? attempt.latestSettledCents,
    octaveOffset: steadyCents === null ? attempt.octaveOffset : getOctaveOffset(steadyCents),
  };
}

/** False when nothing but silence or speech was heard; abandoning such an attempt is no failure. */
export function hasSung({ settledCents }: NoteAttempt): boolean {
  return settledCents !== null;
}

export function getNoteResult(
  { targetMidi, settledCents }: NoteAttempt,
  isHit: boolean,
): NoteResult {
  return {
    targetMidi,
    settledCents: settledCents === null ? null : Math.round(settledCents),
    isHit,
  };
}
