import { clamp } from '../math/numbers';

/** The track plays 3 dB under the voice. */
const TRACK_TO_TAKE_RATIO = 0.7;
const MIN_VOLUME = 0.05;

/** Assumed for a track that has no stored levels. */
const MASTERED_TRACK_RMS = 0.2;

/** Above the rests, and below a knock on the microphone. */
const LOUD_QUANTILE = 0.9;

function getLoudRms(levels: readonly number[]): number | undefined {
  return [...levels].sort((left, right) => left - right)[Math.floor(LOUD_QUANTILE * levels.length)];
}

/** The volume at which a track accompanies a take, which is often 20 dB quieter. Levels are RMS. */
export function getTrackVolume(
  takeLevels: readonly number[],
  trackLevels: readonly number[],
): number {
  const targetRms = TRACK_TO_TAKE_RATIO * (getLoudRms(takeLevels) ?? 0);
  return clamp(targetRms / (getLoudRms(trackLevels) || MASTERED_TRACK_RMS), MIN_VOLUME, 1);
}
