export const SECONDS_PER_MINUTE = 60;

interface TempoSegment {
  startBeat: number;
  startSec: number;
  tempoBpm: number;
}

/**
 * Segments of constant tempo in ascending order; the first also extends backward. Times are
 * computed from a segment's start and never accumulated, so rounding errors do not grow.
 */
export type TempoMap = readonly TempoSegment[];

export function convertBeatsToDurationSec(beatCount: number, tempoBpm: number): number {
  return (beatCount * SECONDS_PER_MINUTE) / tempoBpm;
}

export function convertBeatToSec(tempoMap: TempoMap, beat: number): number {
  const segment = tempoMap.findLast(({ startBeat }) => startBeat <= beat) ?? tempoMap[0];
  return segment.startSec + convertBeatsToDurationSec(beat - segment.startBeat, segment.tempoBpm);
}

export function convertSecToBeat(tempoMap: TempoMap, timeSec: number): number {
  const segment = tempoMap.findLast(({ startSec }) => startSec <= timeSec) ?? tempoMap[0];
  return segment.startBeat + ((timeSec - segment.startSec) * segment.tempoBpm) / SECONDS_PER_MINUTE;
}

/** Changes the tempo from `startBeat` on. Earlier beats keep their times. */
export function appendTempo(tempoMap: TempoMap, startBeat: number, tempoBpm: number): TempoMap {
  return [...tempoMap, { startBeat, startSec: convertBeatToSec(tempoMap, startBeat), tempoBpm }];
}
