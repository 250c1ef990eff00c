import { synthesizeVoice, type VoiceSegment } from '../../../dev/synthetic-voice';
import { listDisplayedNotes, trackPitch, trackVoice } from '../../../test/support/track-pitch';

const sampleRate = 16_000;
const HUM = { midi: 43.35, timbre: [1, 0.5, 0.3], durationSec: 4 };

const createRest = (durationSec: number) => ({ midi: null, durationSec });
const synthesize = (segments: VoiceSegment[], noiseRms = 0) =>
  synthesizeVoice(segments, { sampleRate, noiseRms });

function trackMixture(voice: Float32Array, ...others: Float32Array[]) {
  const mixture = voice.map((sample, index) =>
    others.reduce((sum, other) => sum + (other[index] ?? 0), sample),
  );
  return trackPitch(mixture, { sampleRate });
}

test.each([0.02, 0.3])('hiss at %d RMS has no pitch', (noiseRms) => {
  expect(listDisplayedNotes(trackVoice([createRest(30)], { noiseRms }))).toEqual([null]);
});

test('hiss has no pitch after a long phrase', () => {
  const frames = trackVoice([{ midi: 50, durationSec: 10 }, createRest(10)], { noiseRms: 0.05 });

  expect(listDisplayedNotes(frames, 10.05)).toEqual([null]);
});

test('follows a melody in hiss as loud as the voice', () => {
  const melody = [57, 60, 64, 69].map((midi) => ({ midi, durationSec: 0.5 }));

  const frames = trackVoice([createRest(1), ...melody], { noiseRms: 0.1 });

  expect(listDisplayedNotes(frames, 1.05, 2.95)).toEqual([57, 60, 64, 69]);
});

test.each([
  { midi: 40, timbre: 'a' as const },
  { midi: 57, timbre: 'u' as const },
  { midi: 81, timbre: [1] },
])('does not learn MIDI $midi, held from the first sample in hiss, as noise', (note) => {
  const frames = trackVoice([{ ...note, durationSec: 30 }], { noiseRms: 0.05 });

  expect(listDisplayedNotes(frames, 0.2, 29.9)).toEqual([note.midi]);
});

test('does not learn a note that swells from below the silence gate as noise', () => {
  const swell = { midi: 57, rms: 0.001, endRms: 0.021, durationSec: 10 };

  const frames = trackVoice([createRest(1), swell], { noiseRms: 0.002 });

  expect(listDisplayedNotes(frames, 7, 10.9)).toEqual([57]);
});

test('recovers a held note after a much louder noise ends', () => {
  const voice = synthesize([{ midi: 57, rms: 0.02, durationSec: 6 }], 0.001);

  const frames = trackMixture(voice, synthesize([createRest(3)], 0.3));

  expect(listDisplayedNotes(frames, 3.5, 5.9)).toEqual([57]);
});

test('detects a soft chord tone after a loud, sustained chord', () => {
  const chord = [48, 59, 64, 67].map((midi) => synthesize([{ midi, durationSec: 4 }]));
  const voice = synthesize([createRest(4.2), { midi: 64, rms: 0.02, durationSec: 1 }], 0.001);

  expect(listDisplayedNotes(trackMixture(voice, ...chord), 4.3, 5.1)).toEqual([64]);
});

test('detects a soft, distant note right after a loud one', () => {
  const frames = trackVoice(
    [
      { midi: 45, rms: 0.3, durationSec: 3 },
      createRest(0.1),
      { midi: 76, rms: 0.012, durationSec: 1 },
    ],
    { noiseRms: 0.001 },
  );

  expect(listDisplayedNotes(frames, 3.2, 4)).toEqual([76]);
});

test.each([60, 62, 64, 67])('detects MIDI %i over a 100 Hz hum that is below the gate', (midi) => {
  const hum = synthesize([{ ...HUM, rms: 0.005 }], 0.001);
  const voice = synthesize([createRest(2), { midi, rms: 0.03, durationSec: 2 }]);

  expect(listDisplayedNotes(trackMixture(voice, hum), 2.1, 3.9)).toEqual([midi]);
});

test('detects a high note over a low, changing murmur', () => {
  const murmur = [45, 52, 47, 55, 43, 50].map((midi) => ({
    midi,
    endMidi: midi - 3,
    timbre: 'u' as const,
    rms: 0.02,
    durationSec: 0.3,
  }));
  const voice = synthesize([createRest(0.5), { midi: 84, durationSec: 1.3 }]);

  const frames = trackMixture(voice, synthesize(murmur, 0.03));

  expect(listDisplayedNotes(frames, 0.7, 1.7)).toEqual([84]);
});

test('stops mistaking a loud 100 Hz hum for the fundamental of E4', () => {
  const hum = synthesize([{ ...HUM, rms: 0.03 }], 0.01);
  const voice = synthesize([createRest(2), { midi: 64, durationSec: 2 }]);

  expect(listDisplayedNotes(trackMixture(voice, hum), 2.4, 3.9)).toEqual([64]);
});
