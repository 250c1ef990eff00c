import { classifyAgainstTarget } from '../exercises/note-attempt';
import type { GraphTarget } from '../graph/viewport';
import type { NoteResult } from '../model/note-result';
import { classifyIntonation, type Intonation } from '../music/tuning';
import type { Pitch } from '../pitch/pitch-frame';
import { getEndSec, type TimedNote } from '../sound/timed-notes';
import type { RoundAttempt } from './round-attempt';

/** The line may stay on a target for this long after its end without being colored as wrong. */
const MAX_LINE_LAG_SEC = 0.35;

type JudgedRound = Pick<RoundAttempt, 'round' | 'startSec' | 'notes' | 'toleranceCents'>;

type RoundStage = 'preparing' | 'listening' | 'breathing' | 'singing';

export function getRoundStage({ round, elapsedSec }: RoundAttempt): RoundStage {
  if (elapsedSec >= round.targets[0].startSec) return 'singing';
  if (elapsedSec >= getEndSec(round.cueNotes)) return 'breathing';
  // `elapsedSec` is negative until the output delay has passed.
  return Math.max(0, elapsedSec) < round.cueNotes[0].startSec ? 'preparing' : 'listening';
}

/** Returns the note to sing now; before the singer's turn, the first one. */
export function getCurrentTargetMidi({ round: { targets }, elapsedSec }: RoundAttempt): number {
  return (targets.findLast(({ startSec }) => startSec <= elapsedSec) ?? targets[0]).midi;
}

function getMark({ settledCents }: NoteResult, toleranceCents: number): GraphTarget['result'] {
  return settledCents === null ? 'missed' : classifyIntonation(settledCents, toleranceCents);
}

/** Returns the round's notes on the capture clock, each marked once it has been judged. */
export function listGraphTargets(attempt: JudgedRound): GraphTarget[] {
  const { round, startSec, notes, toleranceCents } = attempt;
  if (startSec === null) return [];
  const marks = notes.map((note) => getMark(note, toleranceCents));
  const shiftNote = (note: TimedNote): TimedNote => ({
    midi: note.midi,
    startSec: startSec + note.startSec,
    endSec: startSec + note.endSec,
  });
  return [
    ...round.targets.map((target, index) => ({
      ...shiftNote(target),
      result: marks.at(index),
      label: index === 0 ? 'you' : undefined,
    })),
    // The notes that are not judged are drawn as thin bars.
    ...round.glideNotes.map((note) => ({ ...shiftNote(note), toleranceCents: 0 })),
    ...round.demonstration.map((note, index) => ({
      ...shiftNote(note),
      toleranceCents: 0,
      label: index === 0 ? 'piano' : undefined,
    })),
  ];
}

/** Classifies against the nearest target that is due at capture time `timeSec`; null in a slide. */
export function classifyInRound(
  { round, startSec, toleranceCents }: JudgedRound,
  pitch: Pitch,
  timeSec: number,
): Intonation | null {
  if (startSec === null) return null;
  const elapsedSec = timeSec - startSec;
  const isDue = (note: TimedNote): boolean =>
    note.startSec <= elapsedSec && elapsedSec < note.endSec + MAX_LINE_LAG_SEC;
  if (round.glideNotes.some(isDue)) return null;
  const getDistance = ({ midi }: TimedNote): number => Math.abs(midi - pitch.centerMidi);
  const target = round.targets
    .filter(isDue)
    .sort((first, second) => getDistance(first) - getDistance(second))
    .at(0);
  return target ? classifyAgainstTarget(pitch, { targetMidi: target.midi, toleranceCents }) : null;
}
