import fc from 'fast-check';

import { getRangeSpan } from '../graph/midi-range';
import { estimateVoiceType, VOICE_TYPES } from './voice-type';

test('A2 to E4 spans 19 semitones and is a baritone', () => {
  const range = { lowMidi: 45, highMidi: 64 };
  expect([getRangeSpan(range), estimateVoiceType(range)]).toEqual([19, 'baritone']);
});

test.each([
  [51.5, 'bass'],
  [52, 'baritone'],
  [55.5, 'baritone'],
  [56, 'tenor'],
  [59.5, 'tenor'],
  [60, 'alto'],
  [64.5, 'alto'],
  [65, 'mezzo'],
  [67, 'mezzo'],
  [67.5, 'soprano'],
])('a midpoint of MIDI %d is %s', (midpointMidi, expected) => {
  const range = { lowMidi: Math.floor(midpointMidi) - 6, highMidi: Math.ceil(midpointMidi) + 6 };
  expect(estimateVoiceType(range)).toBe(expected);
});

test('every pair of notes gives a voice type, "unknown" or a rejection', () => {
  const midi = fc.integer({ min: 0, max: 127 });
  const getExpectedOutcomes = (spanSemitones: number) => {
    if (spanSemitones < 0) return [null];
    return spanSemitones < 5 ? ['unknown'] : VOICE_TYPES;
  };
  fc.assert(
    fc.property(midi, midi, (lowMidi, highMidi) => {
      const outcome = estimateVoiceType({ lowMidi, highMidi });
      expect(getExpectedOutcomes(highMidi - lowMidi)).toContain(outcome);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
