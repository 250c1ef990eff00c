import { synthesizeVoice, type VoiceSegment } from '../../../dev/synthetic-voice';
import { getRms } from '../dsp/level';
import { mixToMono } from '../sound/mix-to-mono';
import { createGuideBuilder } from './guide-builder';
import { TRACK_COPY_RATE_HZ } from './track';

const MELODY = [64, 62, 60, 62, 67, 65];
const BASS = [48, 43, 45, 47, 40, 41];

function createLine(midis: (number | null)[], options = {}): VoiceSegment[] {
  return midis.map((midi) => ({ midi, durationSec: 0.6, ...options }));
}

function buildGuide(...lines: VoiceSegment[][]) {
  const parts = lines.map((line) => synthesizeVoice(line, { sampleRate: TRACK_COPY_RATE_HZ }));
  return analyzeSamples(mixToMono(parts, 0, Infinity));
}

/** Each note of the melody is held for 0.2 s and then decays at `decayDbPerSec`. */
function measureDecayingNotes(decayDbPerSec: number) {
  const samples = synthesizeVoice(createLine(MELODY), { sampleRate: TRACK_COPY_RATE_HZ });
  const decayingSamples = samples.map((sample, index) => {
    const decaySec = Math.max(0, ((index / TRACK_COPY_RATE_HZ) % 0.6) - 0.2);
    return sample * 10 ** ((-decayDbPerSec * decaySec) / 20);
  });
  return analyzeSamples(decayingSamples).map(({ startSec, endSec }) => endSec - startSec);
}

function analyzeSamples(samples: Float32Array) {
  const builder = createGuideBuilder(getRms(samples));
  for (let index = 0; index < samples.length; index += 400) {
    builder.pushSamples(samples.subarray(index, index + 400));
  }
  return builder.finishGuide();
}

test.each([
  ['a steady voice', {}],
  ['a voice with vibrato', { vibrato: { rateHz: 5.5, widthCents: 50 } }],
  ['a recording under the microphone gate', { rms: 0.003 }],
])('finds the notes of %s', (_, options) => {
  const notes = buildGuide(createLine(MELODY, options));

  expect(notes.map(({ midi }) => Math.round(midi))).toEqual(MELODY);
});

test('notes start when they sound', () => {
  const startTimes = buildGuide(createLine(MELODY)).map(({ startSec }) => startSec);

  expect(startTimes).toEqual(MELODY.map((_, index) => expect.closeTo(0.6 * index, 1)));
});

test('a consonant between two pitches leaves no gap', () => {
  const consonant = { midi: null, durationSec: 0.04 };

  const notes = buildGuide(createLine(MELODY).flatMap((segment) => [segment, consonant]));

  const gapsSec = notes.slice(1).map(({ startSec }, index) => startSec - notes[index].endSec);
  expect(gapsSec).toEqual([0, 0, 0, 0, 0]);
});

test('a note ends before its reverberation', () => {
  expect(measureDecayingNotes(80)).toEqual(MELODY.map(() => expect.closeTo(0.3, 1)));
});

test('a note that decays like a piano keeps its length', () => {
  expect(measureDecayingNotes(20)).toEqual(MELODY.map(() => expect.closeTo(0.6, 1)));
});

test('keeps the tuning of a track that is 30 cents flat', () => {
  const midis = MELODY.map((midi) => midi - 0.3);

  const notes = buildGuide(createLine(midis));

  expect(notes.map(({ midi }) => midi)).toEqual(midis.map((midi) => expect.closeTo(midi, 1)));
});

test('follows a voice that is 20 dB above its accompaniment', () => {
  const notes = buildGuide(createLine(MELODY), createLine(BASS, { rms: 0.01 }));

  expect(notes.map(({ midi }) => Math.round(midi))).toEqual(MELODY);
});

test.each([
  ['a bass guitar line', [[36, 38, 40, 36, 41, 38]]],
  ['silence', [[null, null]]],
  ['four equal parts', [MELODY, [60, 59, 57, 55, 59, 60], [55, 55, 52, 50, 55, 57], BASS]],
])('finds no melody in %s', (_, parts) => {
  expect(buildGuide(...parts.map((part) => createLine(part)))).toEqual([]);
});
