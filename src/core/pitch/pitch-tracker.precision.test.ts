import { synthesizeVoice } from '../../../dev/synthetic-voice';
import type { SyntheticNote } from '../../../dev/synthetic-note';
import { VOWELS } from '../../../dev/voice-timbre';
import { trackPitch } from '../../../test/support/track-pitch';
import { clamp, listIntegers } from '../math/numbers';
import { convertHzToMidi, getCentsOffset, STANDARD_A4_HZ } from '../music/tuning';

const SINE = [1];
const TIMBRES = [SINE, ...VOWELS];

/** The windows of the first three and last two frames extend beyond the tone: 1% of 5 s. */
const PARTIAL_FRAME_COUNT = 5;

const convertToMidi = (hz: number) => convertHzToMidi(hz, STANDARD_A4_HZ);
const ALL_MIDIS = [convertToMidi(60), ...listIntegers(35, 90), convertToMidi(1500)];

describe.each([16_000, 24_000, 44_100, 48_000])('within 1 cent at %i Hz', (sampleRate) => {
  const synthesizeNote = (note: Partial<SyntheticNote> & { midi: number }) =>
    synthesizeVoice([{ durationSec: 5, ...note }], { sampleRate });

  /** Counts every frame, from the first sample to the last. */
  function countFrames(samples: Float32Array, expectedMidi: number) {
    const frames = trackPitch(samples, { sampleRate });
    const impreciseFrames = frames.filter(
      ({ pitch }) => !(pitch && Math.abs(getCentsOffset(pitch.midi, expectedMidi)) <= 1),
    );
    return { impreciseCount: impreciseFrames.length, totalCount: frames.length };
  }

  function measureImpreciseShare(samples: Float32Array, expectedMidi: number) {
    const { impreciseCount, totalCount } = countFrames(samples, expectedMidi);
    return impreciseCount / totalCount;
  }

  function expectPrecisePitch(samples: Float32Array, expectedMidi: number) {
    expect(measureImpreciseShare(samples, expectedMidi)).toBeLessThanOrEqual(0.01);
  }

  test('every semitone from 60 to 1500 Hz, with the timbres in rotation', () => {
    const impreciseMidis = ALL_MIDIS.filter((midi, index) => {
      const timbre = TIMBRES[index % TIMBRES.length];
      return measureImpreciseShare(synthesizeNote({ midi, timbre }), midi) > 0.01;
    });

    expect(impreciseMidis).toEqual([]);
  });

  test.each(TIMBRES.map((timbre) => ({ timbre })))(
    'all but five frames of a short tone on every semitone with timbre $timbre',
    ({ timbre }) => {
      const impreciseMidis = ALL_MIDIS.filter((midi) => {
        const samples = synthesizeNote({ midi, timbre, durationSec: 0.3 });
        return countFrames(samples, midi).impreciseCount > PARTIAL_FRAME_COUNT;
      });

      expect(impreciseMidis).toEqual([]);
    },
  );

  test('110 Hz with no fundamental', () => {
    expectPrecisePitch(synthesizeNote({ midi: 45, timbre: [0, 1, 0.7, 0.5, 0.4] }), 45);
  });

  test('82 Hz with its fourth harmonic 12 dB over the rest', () => {
    const midi = convertToMidi(82);

    expectPrecisePitch(synthesizeNote({ midi, timbre: [1, 1, 1, 4, 1, 1] }), midi);
  });

  test('196 Hz whose fundamental fades to 20 dB under the second harmonic', () => {
    const fundamental = synthesizeNote({ midi: 55, timbre: SINE, rms: 0.1, endRms: 0.01 });
    const secondHarmonic = synthesizeNote({ midi: 67, timbre: SINE, rms: 0.1 });

    expectPrecisePitch(
      fundamental.map((sample, index) => sample + secondHarmonic[index]),
      55,
    );
  });

  test('a steady tone from the first sample, for 60 s', () => {
    expectPrecisePitch(synthesizeNote({ midi: 57, durationSec: 60 }), 57);
  });

  test.each([40, 57, 81])('MIDI %i just above the silence gate', (midi) => {
    expectPrecisePitch(synthesizeNote({ midi, rms: 0.011 }), midi);
  });

  test('a clipped tone', () => {
    const samples = synthesizeNote({ midi: 57, rms: 1.5 }).map((sample) => clamp(sample, -1, 1));

    expectPrecisePitch(samples, 57);
  });

  test('a tone with a DC offset', () => {
    expectPrecisePitch(
      synthesizeNote({ midi: 57 }).map((sample) => sample + 0.4),
      57,
    );
  });
});
