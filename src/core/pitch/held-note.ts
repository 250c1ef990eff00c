import { endsInLeap, endsInPlateau, measureCenter, PLATEAU_FRAME_COUNT } from './note-center';
import type { Pitch, Vibrato } from './pitch-frame';
import { createVibratoDetector } from './vibrato-detector';

interface HeldNote {
  /** Takes the next frame's pitch and adds its center, displayed note and vibrato. */
  pushPitch: (midi: number | null) => Pitch | null;
}

/** Covers one cycle of the slowest vibrato. A note counts as held once its history is full. */
const HISTORY_FRAME_COUNT = 32;

/** A pitch that moves faster than any vibrato is still gliding to its note. */
const MAX_VIBRATO_SEMITONES_PER_FRAME = 0.4;

/** Distance from the center at which the displayed note changes. */
const HELD_HYSTERESIS_SEMITONES = 0.75;

/** Applies until a note is held, so that the name of its onset scoop does not persist. */
const ONSET_HYSTERESIS_SEMITONES = 0.58;

/** A center that moves faster is in the middle of a step of more than one semitone. */
const MAX_SETTLED_SEMITONES_PER_FRAME = 0.07;

/** The note in between is not displayed during such a step, up to this distance. */
const PASSING_HYSTERESIS_SEMITONES = 1.5;

/** A dropout of up to this many frames does not end the note. */
const MAX_GAP_FRAME_COUNT = 4;

/** Keeps the current note's pitch history, and restarts it at a rest, a leap or a settled step. */
export function createHeldNote(): HeldNote {
  let vibratoDetector = createVibratoDetector();
  let history: number[] = [];
  let previous: Pitch | null = null;
  let gapFrameCount = 0;

  function updateHistory(midi: number, vibrato: Vibrato | null): void {
    const isGliding =
      history.length === 1 && Math.abs(midi - history[0]) > MAX_VIBRATO_SEMITONES_PER_FRAME;
    if (history.push(midi) > HISTORY_FRAME_COUNT) history.shift();
    if (previous === null || isGliding || endsInLeap(history)) {
      history = [midi];
    } else if (vibrato === null && endsInPlateau(history)) {
      history = history.slice(-PLATEAU_FRAME_COUNT);
    }
  }

  function getHysteresis(centerChange: number): number {
    if (history.length < HISTORY_FRAME_COUNT) return ONSET_HYSTERESIS_SEMITONES;
    const isPassing = Math.abs(centerChange) > MAX_SETTLED_SEMITONES_PER_FRAME;
    return isPassing ? PASSING_HYSTERESIS_SEMITONES : HELD_HYSTERESIS_SEMITONES;
  }

  function selectNote(centerMidi: number): number {
    if (previous === null) return Math.round(centerMidi);
    const hysteresis = getHysteresis(centerMidi - previous.centerMidi);
    const isSameNote = Math.abs(centerMidi - previous.noteMidi) < hysteresis;
    return isSameNote ? previous.noteMidi : Math.round(centerMidi);
  }

  return {
    pushPitch(midi) {
      if (midi === null) {
        if (++gapFrameCount > MAX_GAP_FRAME_COUNT) previous = null;
        // The vibrato detector counts time in frames, so it needs a value during a dropout.
        if (previous) vibratoDetector.pushPitch(previous.midi);
        return null;
      }
      gapFrameCount = 0;
      if (previous === null) vibratoDetector = createVibratoDetector();
      const vibrato = vibratoDetector.pushPitch(midi);
      updateHistory(midi, vibrato);
      const centerMidi = measureCenter(history, vibrato);
      previous = { midi, centerMidi, noteMidi: selectNote(centerMidi), vibrato };
      return previous;
    },
  };
}
