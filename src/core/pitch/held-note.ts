import { FRAME_INTERVAL_SEC, type Pitch, type Vibrato } from './pitch-frame';
import { createVibratoDetector } from './vibrato-detector';

export interface HeldNote {
  /** Takes the next frame's pitch and adds its center, displayed note and vibrato. */
  pushPitch: (midi: number | null) => Pitch | null;
}

/** Sets the averaging time until a vibrato has been measured. */
const TYPICAL_VIBRATO_RATE_HZ = 5.4;

/** Covers one cycle of the slowest vibrato. */
const HISTORY_FRAME_COUNT = 32;

/** No vibrato deviates this far from its center, so the pitch belongs to a new note. */
const LEAP_SEMITONES = 2;

/** A smaller step is a new note once the pitch has been flat for `PLATEAU_FRAME_COUNT` frames. */
const STEP_SEMITONES = 0.6;
const PLATEAU_FRAME_COUNT = 7;

/** Range of a plateau over its distance from the old center. A vibrato crest is above 0.35. */
const MAX_PLATEAU_RANGE_RATIO = 0.25;

/** The displayed note changes at this distance from the center. */
const HELD_HYSTERESIS_SEMITONES = 0.75;

/** Applies while the history fills, so that the name of an onset scoop does not persist. */
const ONSET_HYSTERESIS_SEMITONES = 0.55;

/** A dropout of up to this many frames does not end the note. */
const MAX_GAP_FRAME_COUNT = 4;

/** Mean of the last `count` values; a fractional `count` gives the oldest a partial weight. */
function getTrailingMean(values: readonly number[], count: number): number {
  const totalWeight = Math.min(count, values.length);
  let sum = 0;
  for (let index = values.length - 1, weight = totalWeight; weight > 0; index--, weight--) {
    sum += weight < 1 ? weight * values[index] : values[index];
  }
  return sum / totalWeight;
}

function endsInPlateau(history: readonly number[], cycleFrameCount: number): boolean {
  if (history.length <= PLATEAU_FRAME_COUNT) return false;
  const plateau = history.slice(-PLATEAU_FRAME_COUNT);
  const oldCenter = getTrailingMean(history.slice(0, -PLATEAU_FRAME_COUNT), cycleFrameCount);
  const distance = Math.abs(getTrailingMean(plateau, PLATEAU_FRAME_COUNT) - oldCenter);
  if (distance < STEP_SEMITONES) return false;
  return Math.max(...plateau) - Math.min(...plateau) < MAX_PLATEAU_RANGE_RATIO * distance;
}

/** The center is the mean over one vibrato cycle, restarted at each new note. */
export function createHeldNote(): HeldNote {
  let vibratoDetector = createVibratoDetector();
  let history: number[] = [];
  let previous: Pitch | null = null;
  let gapFrameCount = 0;

  function updateCenter(midi: number, vibrato: Vibrato | null): number {
    const cycleFrameCount = 1 / (vibrato?.rateHz ?? TYPICAL_VIBRATO_RATE_HZ) / FRAME_INTERVAL_SEC;
    if (history.push(midi) > HISTORY_FRAME_COUNT) history.shift();
    if (previous === null || Math.abs(midi - previous.centerMidi) > LEAP_SEMITONES) {
      history = [midi];
    } else if (vibrato === null && endsInPlateau(history, cycleFrameCount)) {
      history = history.slice(-PLATEAU_FRAME_COUNT);
    }
    return getTrailingMean(history, cycleFrameCount);
  }

  function selectNote(centerMidi: number): number {
    const isHeld = history.length === HISTORY_FRAME_COUNT;
    const hysteresis = isHeld ? HELD_HYSTERESIS_SEMITONES : ONSET_HYSTERESIS_SEMITONES;
    if (previous && Math.abs(centerMidi - previous.noteMidi) < hysteresis) return previous.noteMidi;
    return Math.round(centerMidi);
  }

  return {
    pushPitch(midi) {
      if (midi === null) {
        if (++gapFrameCount > MAX_GAP_FRAME_COUNT) previous = null;
        // The vibrato detector counts time in frames, so it needs a value during a dropout.
        if (previous) vibratoDetector.pushPitch(previous.midi);
        return null;
      }
      gapFrameCount = 0;
      if (previous === null) vibratoDetector = createVibratoDetector();
      const vibrato = vibratoDetector.pushPitch(midi);
      const centerMidi = updateCenter(midi, vibrato);
      previous = { midi, centerMidi, noteMidi: selectNote(centerMidi), vibrato };
      return previous;
    },
  };
}
