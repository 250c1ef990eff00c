import {
  createRest,
  LOUDSPEAKER_LEAK,
  runExercise,
  TRAINED_VIBRATO,
} from '../../../test/support/run-exercise';
import type { Leak } from '../../../test/support/simulated-room';
import { trackPitch } from '../../../test/support/track-pitch';
import { synthesizeVoice, type VoiceSegment } from '../../../dev/synthetic-voice';
import type { PitchFrame } from '../pitch/pitch-frame';
import { longToneExercise } from './long-tone';

const BREATH = createRest(0.4);

async function startLongTone(chosenMidi: number | null = null, leak?: Leak) {
  const longTone = await runExercise(longToneExercise, leak);
  longTone.dispatchCommand({ type: 'start', chosenMidi });
  return longTone;
}

async function singLongTone(...segments: VoiceSegment[]) {
  const longTone = await startLongTone();
  await longTone.sing(BREATH, ...segments, BREATH);
  return longTone.results;
}

function scoreFrames(frames: PitchFrame[]) {
  const { initialState, step } = longToneExercise;
  const state = frames.reduce(
    (previous, frame) =>
      step(previous, { type: 'frame', frame, ownSoundPhase: 'silent', cueStartSec: null }).state,
    step(initialState, { type: 'start', chosenMidi: null }).state,
  );
  if (state.phase !== 'finished') throw new Error(`Long Tone is in phase "${state.phase}"`);
  return state.result;
}

test('locks to the first steady note and measures the offset from it', async () => {
  expect(await singLongTone({ midi: 57.15, durationSec: 3 })).toMatchObject([
    {
      targetMidi: 57,
      isAutoLocked: true,
      durationSec: expect.closeTo(3, 1),
      meanAbsCents: expect.closeTo(15, 0),
    },
  ]);
});

test('a wide vibrato has a stability under 6 cents', async () => {
  const [result] = await singLongTone({ midi: 69, durationSec: 4, vibrato: TRAINED_VIBRATO });
  expect(result.stdCents).toBeLessThan(6);
});

test('stability is the standard deviation of the center pitch', async () => {
  const [result] = await singLongTone(
    { midi: 57.2, durationSec: 4.5 },
    { midi: 56.8, durationSec: 4 },
  );
  expect(result.stdCents).toBeCloseTo(20, 0);
});

test.each([
  ['straight', undefined],
  ['with vibrato', TRAINED_VIBRATO],
])('a 100 ms gap and an octave-high frame do not change a 12 s note sung %s', (_name, vibrato) => {
  const sampleRate = 16_000;
  const samples = synthesizeVoice([BREATH, { midi: 57, durationSec: 12, vibrato }, BREATH], {
    sampleRate,
  });
  const cleanResult = scoreFrames(trackPitch(samples, { sampleRate }));
  const frames = trackPitch(samples.fill(0, 5 * sampleRate, 5.1 * sampleRate), { sampleRate });
  frames[900].pitch = { midi: 69, centerMidi: 69, noteMidi: 69, vibrato: null };

  const result = scoreFrames(frames);

  expect(result.durationSec).toBeCloseTo(12, 1);
  expect(Math.abs(result.stdCents - cleanResult.stdCents)).toBeLessThan(1);
});

test('the slide into the note and its release do not count against stability', async () => {
  const [result] = await singLongTone(
    { midi: 54, endMidi: 57, durationSec: 0.2 },
    { midi: 57, durationSec: 3 },
    { midi: 57, endMidi: 53, durationSec: 0.5 },
  );
  expect(result.stdCents).toBeLessThan(2);
});

test('a drifting note full of gaps does not read as stable', async () => {
  const segments = Array.from({ length: 16 }, (_, index) => [
    { midi: 57.3 - 0.04 * index, durationSec: 0.2 },
    createRest(0.08),
  ]);
  const [result] = await singLongTone(...segments.flat());
  expect(result.stdCents).toBeGreaterThan(10);
});

test('the run ends at the first silence over 150 ms', async () => {
  const note = { midi: 57, durationSec: 2 };
  expect(await singLongTone(note, createRest(0.25), note)).toMatchObject([
    { durationSec: expect.closeTo(2, 1) },
  ]);
});

test('a run under 1 s is dropped, and the next one locks afresh', async () => {
  const results = await singLongTone({ midi: 57, durationSec: 0.8 }, BREATH, {
    midi: 60,
    durationSec: 2,
  });
  expect(results).toMatchObject([{ targetMidi: 60 }]);
});

test('sound that is never steady is not a run', async () => {
  expect(await singLongTone({ midi: 50, endMidi: 60, durationSec: 2 })).toEqual([]);
});

test('stopping saves the run once', async () => {
  const longTone = await startLongTone();
  await longTone.sing({ midi: 57, durationSec: 2 });
  longTone.stopRun();
  await longTone.sing(BREATH);
  expect(longTone.results).toHaveLength(1);
});

test('a wrong note is measured from the chosen target', async () => {
  const longTone = await startLongTone(57);
  await longTone.sing(createRest(1.3), { midi: 59, durationSec: 2 }, BREATH);
  expect(longTone.results).toMatchObject([
    { targetMidi: 57, meanAbsCents: expect.closeTo(200, 0), notes: [{ settledCents: 200 }] },
  ]);
});

test('the reference tone leaking into the microphone is not a run', async () => {
  const longTone = await startLongTone(57, LOUDSPEAKER_LEAK);
  await longTone.sing(createRest(4));
  expect(longTone.getState()).toMatchObject({ phase: 'active', dropReason: null });
});

test.each([
  ['too-short', { midi: 57, durationSec: 0.8 }],
  ['unsteady', { midi: 50, endMidi: 60, durationSec: 2 }],
  [null, { midi: 50, endMidi: 55, durationSec: 0.3 }],
])('the drop reason is %j after %j', async (dropReason, segment) => {
  const longTone = await startLongTone();
  await longTone.sing(segment, BREATH);
  expect(longTone.getState()).toMatchObject({ dropReason });
});
