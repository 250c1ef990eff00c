import { getProgressionKey, type Progression } from '../model/progression';
import type { MusicalKey } from '../music/keys';
import { getBuiltInProgressions } from './built-in-progressions';
import { formatChordSymbols } from './chord-names';
import { applyOverrides } from './playback-overrides';

const C_MINOR: MusicalKey = { root: 0, mode: 'minor' };
const G_MAJOR: MusicalKey = { root: 7, mode: 'major' };

const getPop = (currentKey: MusicalKey) => getBuiltInProgressions(currentKey)[0];

const formatChords = (progression: Progression) =>
  formatChordSymbols(progression.chords, {
    key: getProgressionKey(progression),
    naming: 'letters',
  });

test('a built-in progression takes the mode of an override that is the current key', () => {
  const progression = applyOverrides(getPop(C_MINOR), C_MINOR, { key: C_MINOR });
  expect(formatChords(progression)).toBe('Cm – Gm – A♭ – Fm');
});

test('a built-in progression follows a later change of the current key', () => {
  const progression = applyOverrides(getPop(G_MAJOR), G_MAJOR, { key: C_MINOR });
  expect(formatChords(progression)).toBe('G – D – Em – C');
});

test('a saved progression keeps its override whatever the current key', () => {
  const saved = { ...getPop(G_MAJOR), builtIn: false };
  expect(formatChords(applyOverrides(saved, G_MAJOR, { key: C_MINOR }))).toBe('Cm – Gm – A♭ – Fm');
});
