import { getRms } from '../dsp/level';
import { findClearPeak, getPeakHeight } from './correlation-peak';
import { CORRELATION_LENGTH, createCorrelator } from './cross-correlation';
import { BLOCK_LENGTH, CANCELLER_RATE_HZ, MIN_TRACK_RMS } from './leak-constants';
import { createReferenceReader, type TrackReference } from './track-reference';

export interface EchoMatch {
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
  /** Checks the current match against more sound. Returns null if it holds. */
  findBetterEcho: (trackSec: number) => EchoMatch | null;
}

/** 256 ms of the microphone: enough to find the track under a voice, and soon renewed after a seek. */
const SEARCH_LENGTH = 1024;
const SEARCH_LAG_COUNT = CORRELATION_LENGTH - SEARCH_LENGTH;

/** 768 ms: long enough to hold a note's onset, which tells one period of that note from the next. */
const VERIFICATION_LENGTH = 3072;
const VERIFICATION_LAG_COUNT = CORRELATION_LENGTH - VERIFICATION_LENGTH;

/** Negative, because the player may report a position that is behind the sound. */
const MIN_DELAY_SEC = -0.1;

/** 668 ms, which includes a Bluetooth loudspeaker. */
export const MAX_DELAY_SEC = MIN_DELAY_SEC + SEARCH_LAG_COUNT / CANCELLER_RATE_HZ;

/** A peak must be this many times higher to replace the current one, so a reflection does not. */
const MIN_IMPROVEMENT = 1.4;

/** 1.25 ms. The filter absorbs a smaller error, so that is no reason to discard it. */
const MIN_SHIFT_LENGTH = 5;

/** Finds the track in the microphone's sound, since the two share no clock. */
export function createDelayFinder(track: TrackReference): DelayFinder {
  const correlate = createCorrelator();
  const readReference = createReferenceReader(track.readMidSamples, CORRELATION_LENGTH);
  const history = new Float32Array(VERIFICATION_LENGTH);
  const recentHistory = history.subarray(-SEARCH_LENGTH);

  function matchTrack(
    startSec: number,
    microphone: Float32Array,
    impulseResponse: Float32Array | null,
    findIndex: (correlation: Float32Array) => number | null,
  ): EchoMatch | null {
    const reference = readReference(startSec);
    const startIndex = findIndex(correlate(reference, microphone, impulseResponse));
    if (startIndex === null) return null;
    const endIndex = startIndex + microphone.length;
    const referenceRms = getRms(reference.subarray(startIndex, endIndex));
    if (referenceRms < MIN_TRACK_RMS) return null;
    const trackSec = startSec + endIndex / CANCELLER_RATE_HZ;
    return { trackSec, gain: getRms(microphone) / referenceRms };
  }

  return {
    pushMicrophone(block) {
      history.copyWithin(0, BLOCK_LENGTH).set(block, history.length - BLOCK_LENGTH);
    },
    findEcho(positionSec, impulseResponse) {
      const startSec = positionSec - MAX_DELAY_SEC - SEARCH_LENGTH / CANCELLER_RATE_HZ;
      // A loudspeaker may invert the signal, so either sign counts until its filter is known.
      const canBeNegative = impulseResponse === null;
      return matchTrack(startSec, recentHistory, impulseResponse, (correlation) =>
        findClearPeak(correlation, SEARCH_LAG_COUNT, canBeNegative),
      );
    },
    findBetterEcho(trackSec) {
      const currentIndex = VERIFICATION_LAG_COUNT / 2;
      const startSec = trackSec - (VERIFICATION_LENGTH + currentIndex) / CANCELLER_RATE_HZ;
      return matchTrack(startSec, history, null, (correlation) => {
        const peakIndex = findClearPeak(correlation, VERIFICATION_LAG_COUNT, true);
        if (peakIndex === null || Math.abs(peakIndex - currentIndex) < MIN_SHIFT_LENGTH)
          return null;
        const minHeight = MIN_IMPROVEMENT * getPeakHeight(correlation, currentIndex);
        return getPeakHeight(correlation, peakIndex) > minHeight ? peakIndex : null;
      });
    },
  };
}
