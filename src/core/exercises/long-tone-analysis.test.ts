import { trackVoice } from '../../../test/support/track-pitch';
import { getEndDriftCents, getTypicalVibrato } from './long-tone-analysis';

test('measures a sag at the end', () => {
  const frames = trackVoice([
    { midi: 57, durationSec: 3 },
    { midi: 56.7, durationSec: 1 },
  ]);
  expect(getEndDriftCents(frames)).toBeCloseTo(-30, 0);
});

test('a short fall on release is not a sag', () => {
  const frames = trackVoice([
    { midi: 57, durationSec: 3 },
    { midi: 57, endMidi: 55, durationSec: 0.15 },
  ]);
  expect(getEndDriftCents(frames)).toBeCloseTo(0, 0);
});

test('reports the rate and width of a vibrato', () => {
  const frames = trackVoice([{ midi: 69, durationSec: 3, vibrato: { rateHz: 6, widthCents: 70 } }]);
  const vibrato = getTypicalVibrato(frames);
  expect(vibrato?.rateHz).toBeCloseTo(6, 0);
  expect(vibrato?.widthCents).toBeGreaterThan(60);
});

test('a straight tone has no vibrato', () => {
  expect(getTypicalVibrato(trackVoice([{ midi: 69, durationSec: 2 }]))).toBeNull();
});
