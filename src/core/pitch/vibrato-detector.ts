import { CENTS_PER_SEMITONE } from '../music/tuning';
import { FRAME_INTERVAL_SEC, type Vibrato } from './pitch-frame';

interface Extremum {
  timeSec: number;
  midi: number;
}

interface VibratoDetector {
  /** Takes the next frame's pitch and returns the vibrato in progress, if any. */
  pushPitch: (midi: number) => Vibrato | null;
}

/** Singers' vibrato lies between 4 and 8 Hz; single cycles vary a little further. */
const MIN_RATE_HZ = 3.4;
const MAX_RATE_HZ = 9.2;

/** An extremum is confirmed once the pitch has reversed by this much; less is jitter. */
const REVERSAL_SEMITONES = 0.2;

/** Trained singers waver almost this much when they sing a straight tone. */
const MIN_WIDTH_CENTS = 27;

/** A wider swing between extrema is a leap or a trill. */
const MAX_SWING_SEMITONES = 3.6;

/** Two cycles are needed to tell vibrato from an ornament; up to four are averaged. */
const MIN_EXTREMUM_COUNT = 5;
const MAX_EXTREMUM_COUNT = 9;

/** Without a new extremum for this long, the vibrato has ended. */
const TIMEOUT_SEC = 0.3;

/** The analysis window and the median smooth the pitch like a Gaussian of this deviation. */
const SMOOTHING_SEC = 0.011;

/** Share of a vibrato's width that remains in the pitch line. */
function getSmoothingGain(rateHz: number): number {
  return Math.exp(-0.5 * (2 * Math.PI * rateHz * SMOOTHING_SEC) ** 2);
}

function measureVibrato(extrema: readonly Extremum[]): Vibrato | null {
  if (extrema.length < MIN_EXTREMUM_COUNT) return null;
  const lastIndex = extrema.length - 1;
  const cycleCount = Math.floor(lastIndex / 2);
  const spanSec = extrema[lastIndex].timeSec - extrema[lastIndex - 2 * cycleCount].timeSec;
  const swings = extrema.slice(1).map(({ midi }, index) => Math.abs(midi - extrema[index].midi));
  // The median ignores the one swing that includes a step to the next note.
  const swing = swings.sort((a, b) => a - b)[swings.length >> 1];
  const rateHz = cycleCount / spanSec;
  const widthCents = (CENTS_PER_SEMITONE * swing) / 2 / getSmoothingGain(rateHz);
  return widthCents < MIN_WIDTH_CENTS ? null : { rateHz, widthCents };
}

function continuesVibrato(extrema: readonly Extremum[], next: Extremum): boolean {
  if (extrema.length < 2) return true;
  const rateHz = 1 / (next.timeSec - extrema[extrema.length - 2].timeSec);
  const swing = Math.abs(next.midi - extrema[extrema.length - 1].midi);
  return rateHz >= MIN_RATE_HZ && rateHz <= MAX_RATE_HZ && swing <= MAX_SWING_SEMITONES;
}

/** Detects vibrato from regularly spaced maxima and minima of an unbroken pitch line. */
export function createVibratoDetector(): VibratoDetector {
  let timeSec = 0;
  let direction = 1;
  let pending: Extremum = { timeSec, midi: -Infinity };
  let extrema: Extremum[] = [];
  let vibrato: Vibrato | null = null;

  function confirmExtremum(): void {
    const keptCount = continuesVibrato(extrema, pending) ? MAX_EXTREMUM_COUNT - 1 : 1;
    extrema = [...extrema.slice(-keptCount), pending];
    vibrato = measureVibrato(extrema);
  }

  return {
    pushPitch(midi) {
      const advance = direction * (midi - pending.midi);
      const hasReversed = advance < -REVERSAL_SEMITONES;
      // The first frame is where the line starts, not an extremum.
      if (hasReversed && pending.timeSec > 0) confirmExtremum();
      if (hasReversed) direction = -direction;
      if (hasReversed || advance > 0) pending = { timeSec, midi };
      if (vibrato && timeSec - extrema[extrema.length - 1].timeSec > TIMEOUT_SEC) vibrato = null;
      timeSec += FRAME_INTERVAL_SEC;
      return vibrato;
    },
  };
}
