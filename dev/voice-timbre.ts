export const VOWELS = ['a', 'e', 'i', 'o', 'u'] as const;
type Vowel = (typeof VOWELS)[number];

/** A vowel, or relative harmonic amplitudes from the fundamental up: `[1]` is a sine. */
export type Timbre = Vowel | readonly number[];

export const WAVETABLE_LENGTH = 2048;

const FORMANTS_HZ: Record<Vowel, readonly number[]> = {
  a: [750, 1200, 2600],
  e: [450, 1900, 2600],
  i: [300, 2250, 3000],
  o: [450, 800, 2700],
  u: [320, 750, 2500],
};
const FORMANT_BANDWIDTHS_HZ = [100, 120, 180];
const MAX_VOWEL_HARMONIC_HZ = 6000;

const SINE_TABLE = Float64Array.from({ length: WAVETABLE_LENGTH }, (_, index) =>
  Math.sin((2 * Math.PI * index) / WAVETABLE_LENGTH),
);

/** Source-filter model: a source falling 6 dB per octave, through three resonators in cascade. */
function getVowelHarmonics(vowel: Vowel, fundamentalHz: number): number[] {
  const harmonicCount = Math.max(1, Math.floor(MAX_VOWEL_HARMONIC_HZ / fundamentalHz));
  return Array.from({ length: harmonicCount }, (_, index) => {
    const hz = (index + 1) * fundamentalHz;
    return FORMANTS_HZ[vowel].reduce(
      (amplitude, formantHz, formantIndex) =>
        (amplitude * formantHz ** 2) /
        Math.hypot(formantHz ** 2 - hz ** 2, FORMANT_BANDWIDTHS_HZ[formantIndex] * hz),
      1 / (index + 1),
    );
  });
}

/** Returns one period at an RMS of 1, with the first sample repeated at the end. */
export function createWavetable(
  timbre: Timbre,
  fundamentalHz: number,
  maxHarmonicCount: number,
): Float64Array {
  const allAmplitudes =
    typeof timbre === 'string' ? getVowelHarmonics(timbre, fundamentalHz) : timbre;
  const amplitudes = allAmplitudes.slice(0, maxHarmonicCount);
  const gain = Math.SQRT2 / Math.hypot(...amplitudes);
  const wavetable = new Float64Array(WAVETABLE_LENGTH + 1);
  amplitudes.forEach((amplitude, harmonicIndex) => {
    for (let index = 0; index <= WAVETABLE_LENGTH; index++) {
      const phaseIndex = (index * (harmonicIndex + 1)) % WAVETABLE_LENGTH;
      wavetable[index] += gain * amplitude * SINE_TABLE[phaseIndex];
    }
  });
  return wavetable;
}
