import { listIntegers } from '../math/numbers';
import { getScaleSpellings, KEY_MODES, type MusicalKey } from '../music/keys';
import { getBuiltInProgressions } from './built-in-progressions';
import { formatChordName, formatChordSymbols, formatNumeral } from './chord-names';
import { convertChordMode, getChordSpellings, getKeyChords } from './chords';

const MAJOR_TRIADS = getKeyChords('major', 'triad');
const C_MAJOR: MusicalKey = { root: 0, mode: 'major' };

test.each([
  ['major', 'triad', 'I ii iii IV V vi vii°'],
  ['major', 'seventh', 'Imaj7 ii7 iii7 IVmaj7 V7 vi7 viiø7'],
  ['minor', 'triad', 'i ii° III iv v VI VII V'],
  ['minor', 'seventh', 'i7 iiø7 IIImaj7 iv7 v7 VImaj7 VII7 V7'],
] as const)('the %s %s chords are %s', (mode, size, expected) => {
  expect(getKeyChords(mode, size).map(formatNumeral).join(' ')).toBe(expected);
});

test('IV of F major is B♭ D F', () => {
  expect(getChordSpellings(MAJOR_TRIADS[3], { root: 5, mode: 'major' })).toEqual(['Bb', 'D', 'F']);
});

test('vii° of F♯ major is E♯ G♯ B', () => {
  expect(getChordSpellings(MAJOR_TRIADS[6], { root: 6, mode: 'major' })).toEqual(['E#', 'G#', 'B']);
});

test.each(KEY_MODES)('the diatonic chords of every %s key use only its scale', (mode) => {
  const chords = [getKeyChords(mode, 'triad'), getKeyChords(mode, 'seventh')].flatMap((list) =>
    list.slice(0, 7),
  );
  for (const root of listIntegers(0, 11)) {
    const spellings = chords.flatMap((chord) => getChordSpellings(chord, { root, mode }));
    expect(new Set(spellings)).toEqual(new Set(getScaleSpellings({ root, mode })));
  }
});

test.each([
  ['letters', 'A minor'],
  ['fixed-do', 'La minor'],
  ['movable-do', 'A minor'],
] as const)('with %s naming, vi of C major is %s', (naming, expected) => {
  expect(formatChordName(MAJOR_TRIADS[5], { key: C_MAJOR, naming })).toBe(expected);
});

test('a change of mode maps diatonic chords to diatonic chords', () => {
  const converted = MAJOR_TRIADS.map((chord) => convertChordMode(chord, 'major', 'minor'));
  expect(converted).toEqual(getKeyChords('minor', 'triad').slice(0, 7));
});

test.each([
  ['minor', 'min7'],
  ['major', 'dom7'],
] as const)('the chords of a major blues moved to a %s key are %s', (mode, expected) => {
  const qualities = [1, 4, 5].map(
    (degree) => convertChordMode({ degree, quality: 'dom7' }, 'major', mode).quality,
  );
  expect(qualities).toEqual([expected, expected, expected]);
});

test('a change of mode keeps a quality that is not diatonic', () => {
  const chord = { degree: 4, quality: 'sus2' } as const;
  expect(convertChordMode(chord, 'major', 'minor')).toEqual(chord);
});

describe('built-in progressions', () => {
  const formatBuiltIns = (currentKey: MusicalKey) =>
    Object.fromEntries(
      getBuiltInProgressions(currentKey).map(({ id, chords, keyRoot, mode }) => [
        id,
        formatChordSymbols(chords, { key: { root: keyRoot, mode }, naming: 'letters' }).replaceAll(
          ' –',
          '',
        ),
      ]),
    );

  test('have the conventional chords in C major', () => {
    expect(formatBuiltIns(C_MAJOR)).toEqual({
      pop: 'C G Am F',
      canon: 'C G Am Em F C F G',
      ballad: 'Am F C G',
      'doo-wop': 'C Am F G',
      jazz: 'Dm7 G7 Cmaj7',
      blues: 'C7 C7 C7 C7 F7 F7 C7 C7 G7 F7 C7 G7',
      'minor-loop': 'Am G F G',
    });
  });

  test('Pop in E♭ is E♭ B♭ Cm A♭', () => {
    expect(formatBuiltIns({ root: 3, mode: 'major' }).pop).toBe('E♭ B♭ Cm A♭');
  });

  test('Pop uses the relative major of a minor key', () => {
    expect(formatBuiltIns({ root: 4, mode: 'minor' }).pop).toBe('G D Em C');
  });
});
