import { synthesizeMusic } from '../../../dev/synthetic-music';
import { synthesizeVoice } from '../../../dev/synthetic-voice';
import {
  getSungFraction,
  isSungNote,
  runLeakScene,
  selectFrames,
  SUNG_MIDI,
} from '../../../test/support/leak-scene';
import { trackPitch } from '../../../test/support/track-pitch';
import { classifyByNearestNote, createTracePoint } from '../graph/trace';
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

  test('removes a track with different music in each channel', () => {
    const rightChannel = synthesizeMusic({ sampleRate: 8000, durationSec: 6, seed: 2 }).subarray(
      1234,
    );
    const frames = selectFrames(runLeakScene({ voice: SILENT_VOICE, rightChannel }).frames, 1, 3.9);
    expect(frames.filter(({ pitch }) => pitch === null).length / frames.length).toBeGreaterThan(
      0.97,
    );
  });

  test('shows no note in 97% of frames when nobody sings', () => {
    const { frames } = runLeakScene({ voice: SILENT_VOICE, durationSec: 10 });
    expect(frames.filter(({ pitch }) => pitch === null).length / frames.length).toBeGreaterThan(
      0.97,
    );
  });

  test('judges none of the track while it first locks on', () => {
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
  const headphones = { getVolume: () => 0 };
  const getDrawnMidi = (frame: PitchFrame) => createTracePoint(frame, classifyByNearestNote)?.midi;
  const listDrawnPitches = (frames: PitchFrame[]) =>
    selectFrames(frames, 0, 1.95).map(getDrawnMidi);

  test('draws the line of the plain tracker from the first frame on', () => {
    const { frames, microphone } = runLeakScene({
      ...headphones,
      sampleRate: 48_000,
      durationSec: 2,
    });
    expect(listDrawnPitches(frames)).toEqual(
      listDrawnPitches(trackPitch(microphone, { sampleRate: 48_000 })),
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
    const listNotes = (all: PitchFrame[]) => all.map((frame) => getDrawnMidi(frame)?.toFixed());
    expect(listNotes(frames)).toEqual(listNotes(plainFrames));
  });

  test('judges the singer within 1.5 s', () => {
    const { frames, statuses } = runLeakScene(headphones);
    expect(statuses).toEqual(['detecting', 'no-leak']);
    expect(getSungFraction(selectFrames(frames, 1.5, 3.9))).toBe(1);
  });

  test('goes on showing the singer through a loop jump', () => {
    const { frames } = runLeakScene({ ...headphones, getPositionSec: (timeSec) => timeSec % 2.5 });
    expect(getSungFraction(selectFrames(frames, 2, 3.9))).toBe(1);
  });
});
