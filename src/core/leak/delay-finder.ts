import { getRms } from '../dsp/level';
import { CORRELATION_LENGTH, createCorrelator } from './cross-correlation';
import { BLOCK_LENGTH, CANCELLER_RATE_HZ, MIN_TRACK_RMS } from './leak-constants';
import { createReferenceReader, type TrackReference } from './track-reference';

interface EchoMatch {
  /** The moment of the track that the microphone heard last. */
  trackSec: number;
  /** The microphone's level relative to the track's; an overestimate while someone sings. */
  gain: number;
}

interface DelayFinder {
  pushMicrophone: (block: Float32Array) => void;
  /**
   * Searches around the player's position. Given the filter's `impulseResponse`, the match is the
   * one at which that filter cancels again, to a fraction of a sample.
   */
  findEcho: (positionSec: number, impulseResponse: Float32Array | null) => EchoMatch | null;
}

/** 256 ms of the microphone: enough to find the track under a voice, and soon renewed after a seek. */
const HISTORY_LENGTH = 1024;
const LAG_COUNT = CORRELATION_LENGTH - HISTORY_LENGTH;

/** Negative, because the player may report a position that is behind the sound. */
const MIN_DELAY_SEC = -0.1;

/** 668 ms, which includes a Bluetooth loudspeaker. */
export const MAX_DELAY_SEC = MIN_DELAY_SEC + LAG_COUNT / CANCELLER_RATE_HZ;

/** In standard deviations. The highest of `LAG_COUNT` unrelated values is about 4. */
const MIN_PEAK_SCORE = 5.5;

function findPeakIndex(correlation: Float32Array): number {
  let peakIndex = 1;
  let peakPower = 0;
  for (let index = 1; index < LAG_COUNT; index++) {
    const value = correlation[index];
    // A loudspeaker may invert the signal, so either sign counts.
    if (value * value > peakPower) {
      peakPower = value * value;
      peakIndex = index;
    }
  }
  return peakIndex;
}

/** Returns the vertex of the parabola through the peak and its neighbors. */
function interpolatePeak(correlation: Float32Array, index: number): number {
  const [left, peak, right] = correlation.subarray(index - 1, index + 2);
  return index + (left - right) / (2 * (left - 2 * peak + right));
}

/** Finds the track in the microphone's sound, since the two share no clock. */
export function createDelayFinder(track: TrackReference): DelayFinder {
  const correlate = createCorrelator();
  const readReference = createReferenceReader(track, CORRELATION_LENGTH);
  const history = new Float32Array(HISTORY_LENGTH);
  return {
    pushMicrophone(block) {
      history.copyWithin(0, BLOCK_LENGTH).set(block, HISTORY_LENGTH - BLOCK_LENGTH);
    },
    findEcho(positionSec, impulseResponse) {
      const startSec = positionSec - MAX_DELAY_SEC - HISTORY_LENGTH / CANCELLER_RATE_HZ;
      const reference = readReference(startSec);
      const correlation = correlate(reference, history, impulseResponse);
      const peakIndex = findPeakIndex(correlation);
      if (Math.abs(correlation[peakIndex]) <= MIN_PEAK_SCORE * getRms(correlation)) return null;
      const referenceRms = getRms(reference.subarray(peakIndex, peakIndex + HISTORY_LENGTH));
      if (referenceRms < MIN_TRACK_RMS) return null;
      const endIndex = interpolatePeak(correlation, peakIndex) + HISTORY_LENGTH;
      return {
        trackSec: startSec + endIndex / CANCELLER_RATE_HZ,
        gain: getRms(history) / referenceRms,
      };
    },
  };
}
