import { BIN_COUNT, FFT_SIZE } from './analysis-constants';

export interface NoiseSpectrum {
  /** Mean magnitude of the room's noise in each bin. */
  magnitudes: Float64Array;
  /** `noteLag` is the period of the note that `observed` contains, or null if there is none. */
  updateEstimate: (observed: Float64Array, noteLag: number | null) => void;
}

/** Weight of one observation once a bin has many: a time constant of 1.6 s. */
const MIN_UPDATE_RATE = 0.025;

/** Each bin starts as if it had observed silence this often, so one frame cannot define it. */
const INITIAL_OBSERVATION_COUNT = 1;

/** Half the width of a harmonic's spectral lobe, in bins. */
const HARMONIC_HALF_WIDTH = 2.3;

/** During a note, a bin this many times above the noise is voice, even between the harmonics. */
const VOICE_TO_NOISE_RATIO = 12;

/** In steady noise, about this share of the bins is below half of its estimate. */
const EXPECTED_QUIET_SHARE = 0.12;

/** Decay per update and per unit of excess quiet share: forgets a noise within 0.2 s of its end. */
const DECAY_RATE = 0.9;

function isNearHarmonic(bin: number, binsPerHarmonic: number): boolean {
  const distance = (bin + HARMONIC_HALF_WIDTH) % binsPerHarmonic;
  return bin + HARMONIC_HALF_WIDTH > binsPerHarmonic && distance < 2 * HARMONIC_HALF_WIDTH;
}

/**
 * Averages each bin only while no note occupies it, so a note is never learned as noise, however
 * long it is held.
 */
export function createNoiseSpectrum(): NoiseSpectrum {
  const magnitudes = new Float64Array(BIN_COUNT);
  const observationCounts = new Float64Array(BIN_COUNT);

  function averageBins(observed: Float64Array, noteLag: number | null): void {
    let nearestFreeMagnitude = 0;
    for (let bin = BIN_COUNT - 1; bin >= 0; bin--) {
      const noise = magnitudes[bin];
      const count = observationCounts[bin];
      const rate = Math.max(MIN_UPDATE_RATE, 1 / (count + INITIAL_OBSERVATION_COUNT + 1));
      const isProminent = count > 0 && observed[bin] > VOICE_TO_NOISE_RATIO * noise;
      if (noteLag === null || !(isProminent || isNearHarmonic(bin, FFT_SIZE / noteLag))) {
        nearestFreeMagnitude = magnitudes[bin] = noise + rate * (observed[bin] - noise);
        observationCounts[bin] = count + 1;
      } else if (nearestFreeMagnitude > noise) {
        // Otherwise noise would pass only at the harmonics, and appear periodic itself.
        magnitudes[bin] = noise + rate * (nearestFreeMagnitude - noise);
      }
    }
  }

  /** Lowers every bin, including those under a note, when the room has become quieter. */
  function decayBins(observed: Float64Array): void {
    let quietCount = 0;
    for (let bin = 0; bin < BIN_COUNT; bin++) {
      if (observed[bin] < 0.5 * magnitudes[bin]) quietCount++;
    }
    const gain = 1 - DECAY_RATE * Math.max(0, quietCount / BIN_COUNT - EXPECTED_QUIET_SHARE);
    for (let bin = 0; bin < BIN_COUNT; bin++) magnitudes[bin] *= gain;
  }

  return {
    magnitudes,
    updateEstimate(observed, noteLag) {
      averageBins(observed, noteLag);
      decayBins(observed);
    },
  };
}
