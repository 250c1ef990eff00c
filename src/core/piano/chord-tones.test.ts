import { createProgressionDraft } from '../model/progression';
import { describeSungTone, getChordToneNames, listChordTargets } from './chord-tones';

const C_MAJOR = { root: 0, mode: 'major' };

it.each([
  ['maj', { 7: 'Root', 11: 'Third', 2: 'Fifth' }],
  ['dom7', { 7: 'Root', 11: 'Third', 2: 'Fifth', 5: 'Seventh' }],
  ['sus4', { 7: 'Root', 0: 'Fourth', 2: 'Fifth' }],
  ['add9', { 7: 'Root', 9: 'Ninth', 11: 'Third', 2: 'Fifth' }],
])('names the tones of G %s', (quality, expectedNames) => {
  const names = getChordToneNames({ degree: 5, quality }, C_MAJOR);
  expect(Object.fromEntries(names)).toEqual(expectedNames);
});

it.each([
  [4, 'You’re singing the third'],
  [5, 'Step down to the third'],
  [9, 'Step down to the fifth'],
  [11, 'Step up to the root'],
])('guides a singer on pitch class %i over C major', (pitchClass, expectedText) => {
  const names = getChordToneNames({ degree: 1, quality: 'maj' }, C_MAJOR);
  expect(describeSungTone(names, pitchClass)).toBe(expectedText);
});

it('lists the tones within the range, across the end of the loop', () => {
  const chords = [1, 5].map((degree) => ({ degree, quality: 'maj' }));
  const progression = { ...createProgressionDraft(C_MAJOR), chords, tempoBpm: 120 };
  const range = { lowMidi: 55, highMidi: 64 };
  const targets = listChordTargets(progression, {
    range,
    loopStartSec: 10,
    fromSec: 13,
    toSec: 15,
  });
  expect(targets.map(({ startSec, midi, label }) => `${startSec} s: ${midi} ${label}`)).toEqual([
    '12 s: 55 Root',
    '12 s: 59 Third',
    '12 s: 62 Fifth',
    '14 s: 55 Fifth',
    '14 s: 60 Root',
    '14 s: 64 Third',
  ]);
});
