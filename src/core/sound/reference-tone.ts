interface ReferenceToneOptions {
  frequencyHz: number;
  durationSec: number;
  sampleRateHz: number;
}

const WAVETABLE_LENGTH = 1024;
const PEAK_AMPLITUDE = 0.6;
const ATTACK_SEC = 0.03;
const RELEASE_SEC = 0.12;

/** Harmonics fall off faster above this frequency, which keeps the tone warm. */
const ROLLOFF_HZ = 1400;

/** Below the Nyquist frequency of every output rate, so nothing aliases. */
const MAX_HARMONIC_HZ = 3900;

/** One period. A phone's loudspeaker conveys a low note only through its upper harmonics. */
function createWavetable(frequencyHz: number): Float32Array {
  // The extra sample repeats the first one, for interpolation.
  const wavetable = new Float32Array(WAVETABLE_LENGTH + 1);
  const harmonicCount = Math.max(1, Math.floor(MAX_HARMONIC_HZ / frequencyHz));
  for (let harmonic = 1; harmonic <= harmonicCount; harmonic++) {
    const amplitude = 1 / harmonic / (1 + ((harmonic * frequencyHz) / ROLLOFF_HZ) ** 2);
    const angleStep = (2 * Math.PI * harmonic) / WAVETABLE_LENGTH;
    for (let index = 0; index < wavetable.length; index++) {
      wavetable[index] += amplitude * Math.sin(angleStep * index);
    }
  }
  const gain = PEAK_AMPLITUDE / Math.max(...wavetable);
  return wavetable.map((sample) => sample * gain);
}

function getFadeGain(index: number, fadeLength: number): number {
  return (1 - Math.cos((Math.PI * index) / fadeLength)) / 2;
}

function applyEnvelope(samples: Float32Array, sampleRateHz: number): void {
  const attackLength = ATTACK_SEC * sampleRateHz;
  for (let index = 0; index < attackLength; index++) {
    samples[index] *= getFadeGain(index, attackLength);
  }
  const releaseLength = RELEASE_SEC * sampleRateHz;
  for (let index = 0; index < releaseLength; index++) {
    samples[samples.length - 1 - index] *= getFadeGain(index, releaseLength);
  }
}

export function synthesizeReferenceTone({
  frequencyHz,
  durationSec,
  sampleRateHz,
}: ReferenceToneOptions): Float32Array {
  const wavetable = createWavetable(frequencyHz);
  const samples = new Float32Array(Math.round(durationSec * sampleRateHz));
  const phaseStep = (WAVETABLE_LENGTH * frequencyHz) / sampleRateHz;
  let phase = 0;
  for (let sampleIndex = 0; sampleIndex < samples.length; sampleIndex++) {
    const tableIndex = Math.floor(phase);
    const left = wavetable[tableIndex];
    samples[sampleIndex] = left + (phase - tableIndex) * (wavetable[tableIndex + 1] - left);
    phase += phaseStep;
    if (phase >= WAVETABLE_LENGTH) phase -= WAVETABLE_LENGTH;
  }
  applyEnvelope(samples, sampleRateHz);
  return samples;
}
