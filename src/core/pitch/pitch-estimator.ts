import { HOP_LENGTH, LOOKAHEAD_FRAME_COUNT, WINDOW_LENGTH } from './analysis-constants';
import { createPeakFinder } from './autocorrelation';
import { createBackgroundProfile, learnBackground } from './background-profile';
import { createBandWeights, updateBandWeights } from './band-weights';
import { type Candidate, rankCandidates } from './candidates';
import { createNoiseFilter, type FilteredSpectrum } from './noise-filter';
import { createNoiseSpectrum } from './noise-spectrum';
import { createPathSearch } from './path-search';
import { createPitchSmoother, type PitchEstimate } from './pitch-smoother';
import type { Spectrum } from './spectrum-analyzer';
import { createVoiceProfile, decayVoice, learnEnvelope, learnVoice } from './voice-profile';

export interface PitchEstimator {
  pushSpectrum: (spectrum: Spectrum) => void;
}

// Periodicity is normalized as if these shares of the noise and of its usual residue were still
// present. Otherwise a single peak that survives the subtraction would look like a clear note.
const NOISE_NORMALIZER_SHARE = 0.22;
const RESIDUAL_NORMALIZER_SHARE = 0.54;

/** The recent peak level falls 50 dB per second: slower than reverberation, faster than a fade. */
const PEAK_DECAY_DB_PER_FRAME = 0.5;

/** A note less periodic than this is only bridged by the path, and says nothing about the voice. */
const MIN_LEARNING_PERIODICITY = 0.2;

/** A candidate above this score may be a note's onset, and is kept out of the noise estimate. */
const ONSET_SCORE = 0.13;

/** Spectra are learned from every fourth frame; those in between overlap it and add little. */
const ADAPTATION_INTERVAL_FRAME_COUNT = 4;

/** Earlier windows reach back before the first sample. */
const FIRST_COMPLETE_FRAME_INDEX = Math.ceil(WINDOW_LENGTH / 2 / HOP_LENGTH);

/** Connects the stages from a spectrum to a pitch, and feeds each decision back into the profiles. */
export function createPitchEstimator(
  silenceRms: number,
  onEstimate: (estimate: PitchEstimate) => void,
): PitchEstimator {
  const noise = createNoiseSpectrum();
  const voice = createVoiceProfile();
  const background = createBackgroundProfile();
  const band = createBandWeights();
  const filterNoise = createNoiseFilter();
  const findPeaks = createPeakFinder();
  const pathSearch = createPathSearch();
  const smoother = createPitchSmoother(silenceRms);
  let peakLevelDb = -Infinity;
  let framesUntilAdaptation = FIRST_COMPLETE_FRAME_INDEX;

  function findCandidates({ weighted, weightedSum, levelDb }: FilteredSpectrum): Candidate[] {
    const noiseSum = NOISE_NORMALIZER_SHARE * band.weightedNoiseSum;
    const normalizer = weightedSum + noiseSum + RESIDUAL_NORMALIZER_SHARE * background.residualSum;
    peakLevelDb = Math.max(levelDb, peakLevelDb - PEAK_DECAY_DB_PER_FRAME);
    return rankCandidates(findPeaks(weighted, normalizer), {
      voice,
      levelDb,
      decayDb: peakLevelDb - levelDb,
      noiseShare: noiseSum / normalizer,
      backgroundPeriodicity: background.periodicity,
    });
  }

  function pushSpectrum({ magnitudes, rms }: Spectrum): void {
    const filtered = filterNoise(magnitudes, noise.magnitudes, band.weights);
    const candidates = findCandidates(filtered);
    const path = pathSearch.extendPaths(candidates);

    const note = path[LOOKAHEAD_FRAME_COUNT];
    const best: Candidate | undefined = candidates[0];
    const isAudible = rms >= silenceRms;
    const isSung = isAudible && note !== null && note.periodicity > MIN_LEARNING_PERIODICITY;
    if (isSung) learnVoice(voice, note.midi, filtered.levelDb);
    else decayVoice(voice);
    if (note === null) {
      learnBackground(background, {
        periodicity: isAudible ? (best?.periodicity ?? 0) : background.periodicity,
        residualSum: Math.min(filtered.weightedSum, band.weightedNoiseSum),
      });
    }

    if (framesUntilAdaptation-- === 0) {
      framesUntilAdaptation = ADAPTATION_INTERVAL_FRAME_COUNT - 1;
      const onsetLag = best && best.score > ONSET_SCORE ? best.lag : null;
      noise.updateEstimate(magnitudes, note?.lag ?? onsetLag);
      if (isSung) learnEnvelope(voice, filtered.power);
      updateBandWeights(band, { voice, noise: noise.magnitudes, observed: magnitudes });
    }

    const estimate = smoother.pushFrame(path, filtered.power, rms);
    if (estimate) onEstimate(estimate);
  }

  return { pushSpectrum };
}
