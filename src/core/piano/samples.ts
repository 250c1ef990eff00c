import { convertMidiToHz, STANDARD_A4_HZ } from '../music/tuning';

/** One sample every three semitones, from C2 to F♯6. Each is tuned to A4 = 440 Hz. */
export const PIANO_SAMPLE_MIDIS = [
  36, 39, 42, 45, 48, 51, 54, 57, 60, 63, 66, 69, 72, 75, 78, 81, 84, 87, 90,
] as const;

/** Short, because every played note copies its buffer on a phone. */
export const PIANO_SAMPLE_DURATION_SEC = 5;

export type PianoSampleMidi = (typeof PIANO_SAMPLE_MIDIS)[number];

interface SampleSelection {
  sampleMidi: PianoSampleMidi;
  playbackRate: number;
}

/** Returns the nearest sample, and the playback rate that tunes it to `midi` at `a4Hz`. */
export function selectSample(midi: number, a4Hz: number): SampleSelection {
  const sampleMidi = PIANO_SAMPLE_MIDIS.reduce((nearest, candidate) =>
    Math.abs(candidate - midi) < Math.abs(nearest - midi) ? candidate : nearest,
  );
  const playbackRate = convertMidiToHz(midi, a4Hz) / convertMidiToHz(sampleMidi, STANDARD_A4_HZ);
  return { sampleMidi, playbackRate };
}
