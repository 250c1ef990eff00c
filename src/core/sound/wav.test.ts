import fc from 'fast-check';
import { WaveFile } from 'wavefile';

import { decodePcm16, decodeWavRate, encodePcm16, encodeWav, encodeWavHeader } from './wav';

test('an independent decoder reads the format and the samples', () => {
  const wav = new WaveFile(encodeWav(Float32Array.of(0, 0.5, -1), 48_000));

  expect(wav.fmt).toMatchObject({ numChannels: 1, sampleRate: 48_000, bitsPerSample: 16 });
  expect([...wav.getSamples()]).toEqual([0, 16_384, -32_767]);
});

test('samples survive a round trip to within half a quantization step', () => {
  fc.assert(
    fc.property(fc.float32Array({ min: -1, max: 1, noNaN: true }), (samples) =>
      decodePcm16(encodePcm16(samples)).every(
        (value, index) => Math.abs(value - samples[index]) <= 0.51 / 32_767,
      ),
    ),
    { seed: 1 },
  );
});

test('samples beyond full scale clip instead of wrapping', () => {
  expect([...decodePcm16(encodePcm16(Float32Array.of(1.5, -7, Infinity)))]).toEqual([1, -1, 1]);
});

test('NaN is encoded as silence', () => {
  expect([...encodePcm16(Float32Array.of(NaN))]).toEqual([0, 0]);
});

test('decodeWavRate reads the rate of a header', () => {
  expect(decodeWavRate(encodeWavHeader(0, 44_100))).toBe(44_100);
});
