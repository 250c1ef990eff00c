import { HOP_LENGTH, LOOKAHEAD_FRAME_COUNT, WINDOW_LENGTH } from './analysis-constants';
import { type CorrelationPeak, createPeakFinder } from './autocorrelation';
import { createBackgroundProfile, learnBackground } from './background-profile';
import { createBandWeights, updateBandWeights } from './band-weights';
import { type Candidate, rankCandidates } from './candidates';
import { computeGatePenalty, computeQuietnessPenalty } from './context-penalties';
import { createNoiseFilter, type FilteredSpectrum } from './noise-filter';
import { createNoiseSpectrum } from './noise-spectrum';
import { createPathSearch } from './path-search';
import { createPitchSmoother, type PitchEstimate } from './pitch-smoother';
import type { Spectrum } from './spectrum-analyzer';
import { createSustainDetector } from './sustain-detector';
import {
  createVoiceProfile,
  decayVoice,
  learnEnvelope,
  learnVoice,
  restartVoice,
} from './voice-profile';
import { computeVoicingThreshold } from './voicing-threshold';

interface PitchEstimator {
  pushSpectrum: (spectrum: Spectrum) => void;
}

interface AnalyzedFrame extends Spectrum {
  filtered: FilteredSpectrum;
  peaks: CorrelationPeak[];
  /** The candidate with the highest score. */
  best: Candidate | undefined;
  /** The candidate on the best path. */
  note: Candidate | null;
}

// Periodicity is normalized as if these shares of the noise and of its usual residue were still
// present. Otherwise a single peak that survives the subtraction would look like a clear note.
const NOISE_NORMALIZER_SHARE = 0.073;
const RESIDUAL_NORMALIZER_SHARE = 0.6;

/** A note less periodic than this is only bridged by the path, and says nothing about the voice. */
const MIN_LEARNING_PERIODICITY = 0.21;

/** A candidate above this score is kept out of the noise estimate before the path reaches it. */
const ONSET_SCORE = 0.11;

/** A tone below this share of the silence gate is learned as noise: a hum, not a soft note. */
const MIN_MASKED_GATE_SHARE = 0.7;

/** The analyzed band is empty when its level is this far below the silence gate. */
const EMPTY_BAND_DB = -30;

/** Spectra are learned from every fourth frame; those in between overlap it and add little. */
const UPDATE_INTERVAL_FRAME_COUNT = 4;

/** Earlier windows reach back before the first sample. */
const FIRST_COMPLETE_FRAME_INDEX = Math.ceil(WINDOW_LENGTH / 2 / HOP_LENGTH);

/** Connects the stages from spectrum to pitch, and feeds each decision back into the profiles. */
export function createPitchEstimator(
  silenceRms: number,
  onEstimate: (estimate: PitchEstimate) => void,
): PitchEstimator {
  const noise = createNoiseSpectrum(silenceRms);
  const voice = createVoiceProfile();
  const background = createBackgroundProfile();
  const band = createBandWeights();
  const filterNoise = createNoiseFilter();
  const findPeaks = createPeakFinder();
  const pathSearch = createPathSearch();
  const detectSustain = createSustainDetector();
  const smoother = createPitchSmoother(silenceRms);
  const gateDb = 20 * Math.log10(silenceRms);
  let frameIndex = 0;
  let nextUpdateIndex = FIRST_COMPLETE_FRAME_INDEX;

  function computeNormalizer({ weightedSum }: FilteredSpectrum): number {
    const noiseSum = NOISE_NORMALIZER_SHARE * band.weightedNoiseSum;
    return weightedSum + noiseSum + RESIDUAL_NORMALIZER_SHARE * background.residualSum;
  }

  function scorePeaks(peaks: CorrelationPeak[], levelDb: number, normalizer: number): Candidate[] {
    const noiseShare = (NOISE_NORMALIZER_SHARE * band.weightedNoiseSum) / normalizer;
    const levelPenalty =
      computeQuietnessPenalty(levelDb, voice) +
      computeGatePenalty(levelDb, voice, { gateDb, noiseShare });
    const threshold = computeVoicingThreshold({
      backgroundPeriodicity: background.periodicity,
      voiceConfidence: voice.confidence,
      noiseShare,
    });
    return rankCandidates(peaks, { voice, threshold, levelPenalty });
  }

  function isSung(note: Candidate, rms: number): boolean {
    return rms >= silenceRms && note.periodicity > MIN_LEARNING_PERIODICITY;
  }

  /** A sustained pitch that is being rejected shows that the voice profile is out of date. */
  function restartStaleVoice({ rms, filtered, peaks, note }: AnalyzedFrame): void {
    const isRejected = note === null && rms >= silenceRms;
    const sustainedMidi = detectSustain(isRejected ? peaks : []);
    if (sustainedMidi !== null) restartVoice(voice, sustainedMidi, filtered.levelDb);
  }

  function updateProfiles({ rms, filtered, best, note }: AnalyzedFrame): void {
    if (note && isSung(note, rms)) learnVoice(voice, note.midi, filtered.levelDb);
    else decayVoice(voice);
    if (note !== null) return;
    learnBackground(background, {
      periodicity: rms < silenceRms ? background.periodicity : (best?.periodicity ?? 0),
      residualSum: Math.min(filtered.weightedSum, band.weightedNoiseSum),
    });
  }

  function updateSpectra({ magnitudes, rms, filtered, best, note }: AnalyzedFrame): void {
    const likelyNote = best && best.score > ONSET_SCORE ? best : note;
    const isMasked = likelyNote !== null && rms >= MIN_MASKED_GATE_SHARE * silenceRms;
    noise.updateEstimate(magnitudes, isMasked ? likelyNote.lag : null);
    if (note && isSung(note, rms)) learnEnvelope(voice, filtered.power);
    updateBandWeights(band, { voice, noise: noise.magnitudes, observed: magnitudes });
  }

  function pushSpectrum(spectrum: Spectrum): void {
    const { magnitudes, rms } = spectrum;
    const filtered = filterNoise(spectrum, noise.magnitudes, band);
    const normalizer = computeNormalizer(filtered);
    const isEmpty = filtered.levelDb - gateDb < EMPTY_BAND_DB;
    const peaks = isEmpty ? [] : findPeaks(filtered.weighted, normalizer);
    const candidates = scorePeaks(peaks, filtered.levelDb, normalizer);
    const path = pathSearch.extendPaths(candidates);

    const note = path[LOOKAHEAD_FRAME_COUNT];
    const frame = { magnitudes, rms, filtered, peaks, best: candidates[0], note };
    restartStaleVoice(frame);
    updateProfiles(frame);
    if (frameIndex++ === nextUpdateIndex) {
      updateSpectra(frame);
      nextUpdateIndex += UPDATE_INTERVAL_FRAME_COUNT;
    }

    const estimate = smoother.pushFrame(path, filtered.power, rms);
    if (estimate) onEstimate(estimate);
  }

  return { pushSpectrum };
}
