import { Note } from 'tonal';

import { INITIAL_CHORD_PRACTICE, stepChordPractice } from './chord-practice';
import { voiceProgression } from './voicing';

const VOICINGS = voiceProgression(
  [
    { degree: 1, quality: 'maj' },
    { degree: 4, quality: 'maj' },
  ],
  { key: { root: 0, mode: 'major' }, hand: 'right', isSmooth: false },
);

function pressKeys(noteNames: string) {
  return noteNames
    .split(' ')
    .map((name) => Note.get(name).height)
    .reduce((state, midi) => stepChordPractice(state, midi, VOICINGS), INITIAL_CHORD_PRACTICE);
}

test('waits while a chord tone is missing', () => {
  expect(pressKeys('C4 E4 E4')).toMatchObject({ chordIndex: 0, matchedMidis: [60, 64] });
});

test('advances when every tone has been pressed, in any order', () => {
  expect(pressKeys('G4 C4 E4')).toMatchObject({ chordIndex: 1, matchedMidis: [] });
});

test('reports a wrong key', () => {
  expect(pressKeys('C4 D4').wrongMidi).toBe(62);
});

test('does not accept a slide across the chord', () => {
  expect(pressKeys('C4 D4 E4 F4 G4').chordIndex).toBe(0);
});

test('counts a round and restarts after the last chord', () => {
  expect(pressKeys('C4 E4 G4 F4 A4 C5')).toMatchObject({ chordIndex: 0, completedRoundCount: 1 });
});
