import { computeClarity, convertLagToMidi, type CorrelationPeak } from './autocorrelation';

/** Takes each frame's peaks, and returns their pitch as a MIDI number once it is sustained. */
type SustainDetector = (peaks: readonly CorrelationPeak[]) => number | null;

/** The period is the shortest lag with this share of the highest peak; the others are multiples. */
const MIN_PERIOD_PEAK_SHARE = 0.85;

/** A breathy note reaches this clarity; the residue of traffic noise seldom does. */
const MIN_SUSTAINED_CLARITY = 0.4;

/** Between two frames. A wide vibrato stays under this. */
const MAX_SUSTAINED_STEP_SEMITONES = 0.5;

/** Breaths, the tails of notes and most spoken syllables keep a pitch for fewer frames. */
const MIN_SUSTAINED_FRAME_COUNT = 7;

function findClearPitch(peaks: readonly CorrelationPeak[]): number | null {
  const maxPeriodicity = Math.max(...peaks.map(({ periodicity }) => periodicity));
  const minPeriodicity = MIN_PERIOD_PEAK_SHARE * maxPeriodicity;
  const peak = peaks.find(({ periodicity }) => periodicity >= minPeriodicity);
  return peak && computeClarity(peak) >= MIN_SUSTAINED_CLARITY ? convertLagToMidi(peak.lag) : null;
}

/** Detects a sustained pitch without regard to the singer's recent pitch and level. */
export function createSustainDetector(): SustainDetector {
  let previousMidi: number | null = null;
  let frameCount = 0;

  return (peaks) => {
    const midi = findClearPitch(peaks);
    const step = midi === null || previousMidi === null ? Infinity : Math.abs(midi - previousMidi);
    frameCount = step < MAX_SUSTAINED_STEP_SEMITONES ? frameCount + 1 : 1;
    previousMidi = midi;
    return frameCount >= MIN_SUSTAINED_FRAME_COUNT ? midi : null;
  };
}
