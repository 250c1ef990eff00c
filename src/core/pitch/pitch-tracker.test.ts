import fc from 'fast-check';

import { synthesizeVoice } from '../../../dev/synthetic-voice';
import { listDisplayedNotes, trackPitch, trackVoice } from '../../../test/support/track-pitch';
import { clamp } from '../math/numbers';
import type { PitchFrame } from './pitch-frame';
import { createPitchTracker } from './pitch-tracker';

const sampleRate = 44_100;
const A3 = { midi: 57, durationSec: 0.5 };

function createTracker(onFrame: (frame: PitchFrame) => void, rate = sampleRate) {
  return createPitchTracker({ sampleRate: rate, a4Hz: 440, silenceRms: 0.01, onFrame });
}

test('emits one frame per 10 ms of input', () => {
  const times = trackVoice([A3]).map(({ timeSec }) => timeSec);

  expect(times).toEqual(Array.from({ length: 50 }, (_, index) => expect.closeTo(index / 100, 9)));
});

test.each([8000, 11_025, 22_050, 96_000])('reads pitch and level at %i Hz', (rate) => {
  expect(trackVoice([A3], { sampleRate: rate })[25]).toMatchObject({
    pitch: { midi: expect.closeTo(57, 2) },
    rms: expect.closeTo(0.1, 2),
  });
});

test.each([0, 7999, NaN])('rejects a sample rate of %d', (rate) => {
  expect(() => createTracker(() => {}, rate)).toThrow(
    `sampleRate must be at least 8000, got ${rate}`,
  );
});

test('emits each frame within 60 ms of the sound that it describes', () => {
  const samples = synthesizeVoice([A3], { sampleRate });
  const latenciesSec: number[] = [];
  let pushedCount = 0;
  const tracker = createTracker(({ timeSec }) =>
    latenciesSec.push(pushedCount / sampleRate - timeSec),
  );

  while (pushedCount++ < samples.length)
    tracker.pushSamples(samples.slice(pushedCount - 1, pushedCount));

  expect(latenciesSec).toHaveLength(45);
  expect(Math.max(...latenciesSec)).toBeLessThanOrEqual(0.06);
});

test('emits the same frames however the input is divided into chunks', () => {
  const samples = synthesizeVoice(
    [
      { midi: null, durationSec: 0.1 },
      { midi: 50, endMidi: 55, endRms: 0.6, durationSec: 0.3 },
    ],
    { sampleRate, noiseRms: 0.02 },
  );
  const expectedFrames = trackPitch(samples, { sampleRate });

  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 3000 }), { minLength: 1 }), (chunkLengths) => {
      const frames: PitchFrame[] = [];
      const tracker = createTracker((frame) => frames.push(frame));
      for (let start = 0, index = 0; start < samples.length; index++) {
        const end = start + chunkLengths[index % chunkLengths.length];
        tracker.pushSamples(samples.subarray(start, end));
        start = end;
      }
      tracker.flushFrames();
      expect(frames).toEqual(expectedFrames);
    }),
    { seed: 1, numRuns: 20 },
  );
});

test('440 Hz reads 8 cents flat when A4 is 442 Hz', () => {
  const { pitch } = trackVoice([{ midi: 69, durationSec: 0.5 }], { a4Hz: 442 })[40];

  expect(pitch).toMatchObject({ noteMidi: 69, centerMidi: expect.closeTo(68.92, 2) });
});

test('a tone below the silence gate has no pitch', () => {
  expect(listDisplayedNotes(trackVoice([{ ...A3, rms: 0.009 }]))).toEqual([null]);
});

test('a lower silence gate admits a softer tone', () => {
  const frames = trackVoice([{ ...A3, rms: 0.003 }], { silenceRms: 0.002 });

  expect(listDisplayedNotes(frames, 0.03, 0.47)).toEqual([57]);
});

test.each([{ timbre: [1] }, { timbre: 'a' as const }])(
  '1760 Hz with timbre $timbre has no pitch, even after A5',
  ({ timbre }) => {
    const frames = trackVoice([81, 93].map((midi) => ({ midi, timbre, durationSec: 1 })));

    expect(listDisplayedNotes(frames, 1.08)).toEqual([null]);
  },
);

test.each([91, 93, 96, 98, 100, 103, 106, 112])('MIDI %i is not read as a lower note', (midi) => {
  const frames = trackVoice([{ midi, timbre: [1], rms: 0.3, durationSec: 0.5 }], { sampleRate });

  expect(listDisplayedNotes(frames)).toEqual([null]);
});

test.each([24, 28, 31, 33])('MIDI %i is not read as a higher note', (midi) => {
  expect(listDisplayedNotes(trackVoice([{ midi, durationSec: 1 }]))).toEqual([null]);
});

describe.each([0, NaN, Infinity, -Infinity, 1e30])('0.5 s of the sample value %d', (value) => {
  const samples = synthesizeVoice([A3, A3, A3], { sampleRate });
  const frames = trackPitch(samples.fill(value, sampleRate / 2, sampleRate), { sampleRate });

  test('has no pitch', () => {
    expect(listDisplayedNotes(frames, 0.53, 0.97)).toEqual([null]);
  });

  test('has a finite level', () => {
    expect(frames.filter(({ rms }) => !Number.isFinite(rms))).toEqual([]);
  });

  test('does not affect the next note', () => {
    expect(frames[104].pitch?.midi).toBeCloseTo(57, 2);
  });
});

test('reports clipping in exactly the frames that clip', () => {
  const samples = synthesizeVoice([A3, { ...A3, rms: 1 }, A3], { sampleRate });

  const frames = trackPitch(
    samples.map((sample) => clamp(sample, -1, 1)),
    { sampleRate },
  );

  expect(frames.filter(({ isClipping }) => isClipping)).toEqual(frames.slice(50, 100));
});

test.each([41, 48, 53, 59, 71])('MIDI %i between rests starts and ends without a spike', (midi) => {
  const frames = trackVoice(
    [0.2, 0.2025, 0.2025, 0.2025].flatMap((durationSec) => [
      { midi: null, durationSec },
      { midi, durationSec: 0.2, rms: 0.2 },
    ]),
  );

  expect(new Set(listDisplayedNotes(frames))).toEqual(new Set([null, midi]));
});
