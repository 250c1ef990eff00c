import { clamp } from '../math/numbers';
import { BIN_COUNT } from './analysis-constants';
import { maskHarmonics } from './harmonic-mask';

interface NoiseSpectrum {
  /** Mean magnitude of the room's noise in each bin. */
  magnitudes: Float64Array;
  /** `noteLag` is the period of the note that `observed` contains, or null if there is none. */
  updateEstimate: (observed: Float64Array, noteLag: number | null) => void;
}

/** Each bin is a running mean, and then an exponential one over this many updates, 0.8 s. */
const MAX_OBSERVATION_COUNT = 20;

/** Each bin starts as if it had observed silence this often, so one frame cannot define it. */
const INITIAL_OBSERVATION_COUNT = 2;

// A spectral line may be a harmonic that the mask misses. It is therefore limited to a multiple of
// the spectrum just outside its lobe, with the two exceptions below.
const MAX_LINE_PROMINENCE = 6.4;
const VALLEY_DISTANCE = 3;

/** A line that persists beside a note is a machine's: its limit is this multiple of its estimate. */
const MAX_GROWTH_RATIO = 4.3;

/** A line under this share of the silence gate is too weak to be a note by itself. */
const INAUDIBLE_LINE_SHARE = 0.15;

/** In steady noise, about this share of the bins is below half of its estimate. */
const EXPECTED_QUIET_SHARE = 0.14;

/** Masked bins cannot rise again while the note lasts, so only a clear excess lowers them. */
const MASKED_QUIET_SHARE = 0.25;

/** Decay per update and per unit of excess quiet share: forgets a noise within 0.3 s of its end. */
const DECAY_RATE = 0.63;

/** Lowers every bin, including those under a note, when the room has become quieter. */
function decayBins(magnitudes: Float64Array, observed: Float64Array, mask: Uint8Array): void {
  let quietCount = 0;
  for (let bin = 0; bin < BIN_COUNT; bin++) {
    if (observed[bin] < 0.5 * magnitudes[bin]) quietCount++;
  }
  const quietShare = quietCount / BIN_COUNT;
  const gain = 1 - DECAY_RATE * Math.max(0, quietShare - EXPECTED_QUIET_SHARE);
  const maskedGain = 1 - DECAY_RATE * Math.max(0, quietShare - MASKED_QUIET_SHARE);
  for (let bin = 0; bin < BIN_COUNT; bin++) magnitudes[bin] *= mask[bin] ? maskedGain : gain;
}

function limitLine(observed: Float64Array, bin: number, allowedMagnitude: number): number {
  const magnitude = observed[bin];
  if (magnitude <= allowedMagnitude) return magnitude;
  const valley = Math.min(
    observed[Math.max(0, bin - VALLEY_DISTANCE)],
    observed[Math.min(BIN_COUNT - 1, bin + VALLEY_DISTANCE)],
  );
  return clamp(MAX_LINE_PROMINENCE * valley, allowedMagnitude, magnitude);
}

/**
 * Averages each bin only while no note occupies it, so a note is never learned as noise, however
 * long it is held.
 */
export function createNoiseSpectrum(silenceRms: number): NoiseSpectrum {
  const magnitudes = new Float64Array(BIN_COUNT);
  const observationCounts = new Uint8Array(BIN_COUNT).fill(INITIAL_OBSERVATION_COUNT);
  const harmonicMask = new Uint8Array(BIN_COUNT);
  const inaudibleMagnitude = INAUDIBLE_LINE_SHARE * silenceRms;

  function averageBins(observed: Float64Array, hasNote: boolean): void {
    let nearestUnmasked = 0;
    for (let bin = BIN_COUNT - 1; bin >= 0; bin--) {
      const noise = magnitudes[bin];
      const count = observationCounts[bin] + 1;
      if (harmonicMask[bin] === 0) {
        const allowed = hasNote ? MAX_GROWTH_RATIO * noise : Math.max(noise, inaudibleMagnitude);
        nearestUnmasked = noise + (limitLine(observed, bin, allowed) - noise) / count;
        magnitudes[bin] = nearestUnmasked;
        if (count < MAX_OBSERVATION_COUNT) observationCounts[bin] = count;
      } else if (nearestUnmasked > noise) {
        // Otherwise noise would pass only at the harmonics, and appear periodic itself.
        magnitudes[bin] = noise + (nearestUnmasked - noise) / count;
      }
    }
  }

  return {
    magnitudes,
    updateEstimate(observed, noteLag) {
      harmonicMask.fill(0);
      if (noteLag !== null) maskHarmonics(harmonicMask, observed, noteLag);
      averageBins(observed, noteLag !== null);
      decayBins(magnitudes, observed, harmonicMask);
    },
  };
}
