import { ANALYSIS_RATE_HZ } from '../pitch/analysis-constants';
import { DECIMATION_LEAD_LENGTH, decimateSamples, getDecimationInputLength } from './decimation';

/** Fills `output` with samples at `ANALYSIS_RATE_HZ`; zeros outside the track. */
export type SampleReader = (startIndex: number, output: Float32Array) => void;

/** What the app is playing. */
export interface TrackReference {
  /**
   * The player's position when the microphone's clock read `timeSec`, or null if it was paused.
   * An error of up to 100 ms is tolerated.
   */
  getPositionSec: (timeSec: number) => number | null;
  /** Half the sum of the left and right channels. */
  readMidSamples: SampleReader;
  /** Half their difference, which is zero in a mono track. */
  readSideSamples: SampleReader;
}

/** Fills `output` from `samples[startIndex]` on, leaving what lies outside `samples` as it is. */
export function copyOverlap(samples: Float32Array, startIndex: number, output: Float32Array): void {
  const endIndex = startIndex + output.length;
  if (endIndex <= 0) return;
  output.set(samples.subarray(Math.max(0, startIndex), endIndex), Math.max(0, -startIndex));
}

/** Returns the track from `startSec` at the canceller's rate. The next call overwrites it. */
type ReferenceReader = (startSec: number) => Float32Array;

export function createReferenceReader(readSamples: SampleReader, length: number): ReferenceReader {
  const input = new Float32Array(getDecimationInputLength(length));
  const output = new Float32Array(length);
  return (startSec) => {
    const exactIndex = startSec * ANALYSIS_RATE_HZ;
    const startIndex = Math.floor(exactIndex);
    readSamples(startIndex - DECIMATION_LEAD_LENGTH, input);
    decimateSamples(input, (exactIndex - startIndex) % 1, output);
    return output;
  };
}
