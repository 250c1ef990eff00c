import type { Voicing } from './voicing';

export interface ChordPracticeState {
  chordIndex: number;
  /** Correct keys pressed so far. They may come one at a time, as from a mouse or screen reader. */
  matchedMidis: number[];
  /** The last key pressed, if it was not in the chord. */
  wrongMidi: number | null;
  completedRoundCount: number;
}

export const INITIAL_CHORD_PRACTICE: ChordPracticeState = {
  chordIndex: 0,
  matchedMidis: [],
  wrongMidi: null,
  completedRoundCount: 0,
};

/** A wrong key clears `matchedMidis`, so a slide across the keyboard completes no chord. */
export function stepChordPractice(
  state: ChordPracticeState,
  pressedMidi: number,
  voicings: Voicing[],
): ChordPracticeState {
  const voicing = voicings[state.chordIndex];
  if (!voicing.some((note) => note.midi === pressedMidi)) {
    return { ...state, matchedMidis: [], wrongMidi: pressedMidi };
  }

  const matchedMidis = [...new Set([...state.matchedMidis, pressedMidi])];
  if (!voicing.every((note) => matchedMidis.includes(note.midi))) {
    return { ...state, matchedMidis, wrongMidi: null };
  }

  const chordIndex = (state.chordIndex + 1) % voicings.length;
  const completedRoundCount = state.completedRoundCount + (chordIndex === 0 ? 1 : 0);
  return { ...INITIAL_CHORD_PRACTICE, chordIndex, completedRoundCount };
}
