import { Note } from 'tonal';

import { listIntegers } from '../math/numbers';
import { KEY_MODES, type MusicalKey } from '../music/keys';
import { getBuiltInProgressions } from './built-in-progressions';
import { CHORD_QUALITIES, getChordPitchClasses, type ChordRef } from './chords';
import { getFingering, HANDS, type Hand } from './fingering';
import { KEYBOARD_RANGES, voiceChord, voiceProgression, type Voicing } from './voicing';

const C_MAJOR: MusicalKey = { root: 0, mode: 'major' };
const ALL_KEYS = KEY_MODES.flatMap((mode) => listIntegers(0, 11).map((root) => ({ root, mode })));
const ALL_CHORDS = listIntegers(1, 7).flatMap((degree) =>
  CHORD_QUALITIES.map((quality) => ({ degree, quality })),
);

const formatVoicing = (voicing: Voicing) =>
  voicing.map((note) => Note.fromMidiSharps(note.midi)).join(' ');

const isAscending = (values: number[]) =>
  values.slice(1).every((value, index) => value > values[index]);

function isPlayable(voicing: Voicing, chord: ChordRef, key: MusicalKey, hand: Hand) {
  const { lowMidi, highMidi } = KEYBOARD_RANGES[hand];
  const midis = voicing.map((note) => note.midi);
  const fingers = voicing.map((note) => note.finger);
  return (
    getChordPitchClasses(chord, key).every((tone) => midis.some((midi) => midi % 12 === tone)) &&
    isAscending([lowMidi - 1, ...midis, highMidi + 1]) &&
    isAscending([0, ...(hand === 'right' ? fingers : fingers.toReversed()), 6])
  );
}

test('V of G major is D4 F♯4 A4 in root position', () => {
  const options = { key: { root: 7, mode: 'major' }, hand: 'right', inversion: 0 } as const;
  expect(formatVoicing(voiceChord({ degree: 5, quality: 'maj' }, options))).toBe('D4 F#4 A4');
});

test.each([
  ['maj', 'right', ['135', '125', '135']],
  ['maj', 'left', ['531', '531', '521']],
  ['dom7', 'right', ['1235', '1245', '1235', '1235']],
  ['dom7', 'left', ['5321', '5321', '5321', '5421']],
] as const)('the inversions of %s in the %s hand are fingered %j', (quality, hand, expected) => {
  const fingerings = expected.map((_, inversion) =>
    getFingering(quality, inversion, hand).join(''),
  );
  expect(fingerings).toEqual(expected);
});

test.each(HANDS)(
  'every inversion of every chord of every key is playable by the %s hand',
  (hand) => {
    const unplayable = ALL_KEYS.flatMap((key) =>
      ALL_CHORDS.flatMap((chord) =>
        getChordPitchClasses(chord, key)
          .map((_, inversion) => voiceChord(chord, { key, hand, inversion }))
          .filter((voicing) => !isPlayable(voicing, chord, key, hand)),
      ),
    );
    expect(unplayable).toEqual([]);
  },
);

test.each(HANDS)('smooth voicing stays playable by the %s hand in every key', (hand) => {
  const unplayable = ALL_KEYS.flatMap((key) =>
    voiceProgression(ALL_CHORDS, { key, hand, isSmooth: true }).filter(
      (voicing, index) => !isPlayable(voicing, ALL_CHORDS[index], key, hand),
    ),
  );
  expect(unplayable).toEqual([]);
});

test('smooth voicing selects the nearest inversion that fits the keyboard', () => {
  const [pop] = getBuiltInProgressions(C_MAJOR);
  const voicings = voiceProgression(pop.chords, { key: C_MAJOR, hand: 'right', isSmooth: true });
  expect(voicings.map(formatVoicing)).toEqual(['C5 E5 G5', 'B4 D5 G5', 'C5 E5 A5', 'C5 F5 A5']);
});
