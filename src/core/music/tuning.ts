export const STANDARD_A4_HZ = 440;
export const SEMITONES_PER_OCTAVE = 12;
export const CENTS_PER_SEMITONE = 100;

/** Half-width of the band that Pitch Monitor reports as in tune. */
export const IN_TUNE_CENTS = 10;

const A4_MIDI = 69;

export type Intonation = 'flat' | 'in-tune' | 'sharp';

export function convertHzToMidi(hz: number, a4Hz: number): number {
  return A4_MIDI + SEMITONES_PER_OCTAVE * Math.log2(hz / a4Hz);
}

export function convertMidiToHz(midi: number, a4Hz: number): number {
  return a4Hz * 2 ** ((midi - A4_MIDI) / SEMITONES_PER_OCTAVE);
}

/** Signed distance from `targetMidi` to `midi`; negative is flat. */
export function getCentsOffset(midi: number, targetMidi: number): number {
  return CENTS_PER_SEMITONE * (midi - targetMidi);
}

/** Compares whole cents, so the result always agrees with the displayed number. */
export function classifyIntonation(cents: number, toleranceCents: number): Intonation {
  if (Math.round(Math.abs(cents)) <= toleranceCents) return 'in-tune';
  return cents < 0 ? 'flat' : 'sharp';
}

/** Position of `midi` within its octave: 0 is C, 11 is B. */
export function getPitchClass(midi: number): number {
  return ((midi % SEMITONES_PER_OCTAVE) + SEMITONES_PER_OCTAVE) % SEMITONES_PER_OCTAVE;
}

const BLACK_KEY_PITCH_CLASSES = [1, 3, 6, 8, 10];

export function isBlackKey(midi: number): boolean {
  return BLACK_KEY_PITCH_CLASSES.includes(getPitchClass(midi));
}
