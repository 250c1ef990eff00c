import { convertHzToMidi, convertMidiToHz, getCentsOffset } from '../music/tuning';
import { synthesizeReferenceTone } from './reference-tone';

const SAMPLE_RATE_HZ = 48_000;
const MIDIS_C2_TO_C6 = Array.from({ length: 49 }, (_, index) => 36 + index);

function renderTone(midi: number, a4Hz = 440) {
  const frequencyHz = convertMidiToHz(midi, a4Hz);
  return synthesizeReferenceTone({ frequencyHz, durationSec: 0.5, sampleRateHz: SAMPLE_RATE_HZ });
}

/** Counts rising zero crossings, so the measurement does not depend on the app's tracker. */
function measureFrequencyHz(samples: Float32Array) {
  const crossings: number[] = [];
  for (let index = 1; index < samples.length; index++) {
    if (samples[index - 1] <= 0 && samples[index] > 0) crossings.push(index);
  }
  const cycleCount = crossings.length - 1;
  return (cycleCount * SAMPLE_RATE_HZ) / (crossings[cycleCount] - crossings[0]);
}

function measureAmplitude(samples: Float32Array, frequencyHz: number) {
  const angleStep = (2 * Math.PI * frequencyHz) / SAMPLE_RATE_HZ;
  const sum = samples.reduce(
    (total, sample, index) => total + sample * Math.sin(angleStep * index),
    0,
  );
  return (2 * sum) / samples.length;
}

const getPeak = (samples: Float32Array) => Math.max(...samples.map(Math.abs));

test.each([430, 440, 450])('C2 to C6 are within 1 cent at A4 = %d Hz', (a4Hz) => {
  const errorsCents = MIDIS_C2_TO_C6.map((midi) => {
    const measuredMidi = convertHzToMidi(measureFrequencyHz(renderTone(midi, a4Hz)), a4Hz);
    return Math.abs(getCentsOffset(measuredMidi, midi));
  });
  expect(Math.max(...errorsCents)).toBeLessThan(1);
});

test('starts and ends without a click', () => {
  const samples = renderTone(84);
  expect(getPeak(samples.subarray(0, 48))).toBeLessThan(0.005);
  expect(getPeak(samples.subarray(-48))).toBeLessThan(0.005);
});

test('C2 has a harmonic that a phone loudspeaker can play', () => {
  expect(measureAmplitude(renderTone(36), 8 * convertMidiToHz(36, 440))).toBeGreaterThan(0.03);
});
