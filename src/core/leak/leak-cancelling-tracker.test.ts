import { synthesizeVoice } from '../../../dev/synthetic-voice';
import {
  getSungFraction,
  isSungNote,
  runLeakScene,
  selectFrames,
  SUNG_MIDI,
} from '../../../test/support/leak-scene';
import { trackPitch } from '../../../test/support/track-pitch';
import { getMean } from '../math/statistics';
import type { PitchFrame } from '../pitch/pitch-frame';

const SILENT_VOICE = [{ midi: null, durationSec: 1 }];

describe('on a loudspeaker', () => {
  test('the plain tracker loses the singer, which is what makes these scenes a test', () => {
    const { microphone } = runLeakScene();
    expect(getSungFraction(trackPitch(microphone, { sampleRate: 8000 }))).toBeLessThan(0.5);
  });

  test.each([16_000, 44_100, 48_000])('follows the singer at %i Hz', (sampleRate) => {
    const { frames } = runLeakScene({ sampleRate, durationSec: 3 });
    expect(getSungFraction(selectFrames(frames, 1))).toBeGreaterThan(0.97);
  });

  test.each([0, 0.3, 0.6])('finds a track that is %f s late', (delaySec) => {
    const { frames } = runLeakScene({ getDelaySec: () => delaySec });
    expect(getSungFraction(selectFrames(frames, 1 + delaySec))).toBeGreaterThan(0.97);
  });

  test('follows the singer when the loudspeaker inverts the signal', () => {
    const { frames } = runLeakScene({ getVolume: () => -1.5 });
    expect(getSungFraction(selectFrames(frames, 1))).toBeGreaterThan(0.97);
  });

  test('shows no note in 97% of frames when nobody sings', () => {
    const { frames } = runLeakScene({ voice: SILENT_VOICE, durationSec: 10 });
    expect(frames.filter(({ pitch }) => pitch === null).length / frames.length).toBeGreaterThan(
      0.97,
    );
  });

  test('shows none of the track while it first locks on', () => {
    const { frames } = runLeakScene({ voice: SILENT_VOICE, durationSec: 1 });
    expect(selectFrames(frames, 0, 0.9).filter(({ pitch }) => pitch !== null)).toEqual([]);
  });

  test("reports the singer's level, not the track's", () => {
    const { frames } = runLeakScene({ voice: SILENT_VOICE });
    expect(Math.max(...selectFrames(frames, 2, 3.9).map(({ rms }) => rms))).toBeLessThan(0.02);
  });

  test('reports clipping that the track causes', () => {
    const { frames } = runLeakScene({ voice: SILENT_VOICE, getVolume: () => 5 });
    expect(selectFrames(frames, 2, 3).some(({ isClipping }) => isClipping)).toBe(true);
  });

  test('is not spoiled by NaN or infinite samples', () => {
    const { frames } = runLeakScene({
      editMicrophone: (samples) => samples.set([NaN, Infinity, -Infinity], 16_000),
    });
    expect(getSungFraction(selectFrames(frames, 2.5))).toBeGreaterThan(0.97);
  });

  test("keeps the microphone's time", () => {
    const { frames } = runLeakScene({
      voice: [
        { midi: null, durationSec: 2 },
        { midi: SUNG_MIDI, durationSec: 1 },
      ],
    });
    const sungTimes = selectFrames(frames, 1)
      .filter(isSungNote)
      .map(({ timeSec }) => timeSec);
    expect(Math.abs(getMean(sungTimes) - 2.5)).toBeLessThan(0.011);
  });
});

describe('with headphones', () => {
  const headphones = { getVolume: () => 0, expectsLeak: false };
  const listPitches = (frames: PitchFrame[]) =>
    selectFrames(frames, 0, 1.95).map(({ timeSec, pitch }) => ({ timeSec, pitch }));

  test('gives the frames of the plain tracker', () => {
    const { frames, microphone } = runLeakScene({
      ...headphones,
      sampleRate: 48_000,
      durationSec: 2,
    });
    expect(listPitches(frames)).toEqual(
      listPitches(trackPitch(microphone, { sampleRate: 48_000 })),
    );
  });

  test('does not cancel a singer who is in unison with the track', () => {
    const melody = [57, 59, 60, 62, 64, 62, 60, 59].map((midi) => ({ midi, durationSec: 0.75 }));
    const { frames, microphone } = runLeakScene({
      ...headphones,
      durationSec: 6,
      track: synthesizeVoice(melody, { sampleRate: 8000 }),
      voice: melody.map((note) => ({ ...note, midi: note.midi + 0.03, timbre: 'o' })),
    });
    const plainFrames = trackPitch(microphone, { sampleRate: 8000 });
    const listNotes = (all: PitchFrame[]) =>
      selectFrames(all, 1.5).map(({ pitch }) => pitch?.noteMidi);
    expect(listNotes(frames)).toEqual(listNotes(plainFrames));
  });

  test('shows the singer within 1.5 s when a leak was expected', () => {
    const { frames, statuses } = runLeakScene({ ...headphones, expectsLeak: true });
    expect(statuses).toEqual(['locking', 'no-leak']);
    expect(getSungFraction(selectFrames(frames, 1.5, 3.9))).toBe(1);
  });

  test('goes on showing the singer through a loop jump', () => {
    const { frames } = runLeakScene({ ...headphones, getPositionSec: (timeSec) => timeSec % 2.5 });
    expect(getSungFraction(selectFrames(frames, 2, 3.9))).toBe(1);
  });
});
