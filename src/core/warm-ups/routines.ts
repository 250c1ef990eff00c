import type { RoutineId } from '../model/warm-up';
import {
  DESCENDING_FIVE,
  FIVE_NOTE_SCALE,
  LONG_TONES,
  OCTAVE_ARPEGGIO,
  SIREN,
  TRIAD,
  type WarmUp,
} from './warm-ups';

interface RoutinePart {
  warmUp: WarmUp;
  /** Where its keys lie in the singer's range: 0 is the bottom and 1 the top. */
  rangePosition: number;
}

export interface Routine {
  id: RoutineId;
  name: string;
  minutes: number;
  parts: readonly RoutinePart[];
}

/** Each starts in the easy middle of the voice and reaches the high notes last. */
export const ROUTINES: Record<RoutineId, Routine> = {
  'quick-routine': {
    id: 'quick-routine',
    name: 'Quick routine',
    minutes: 5,
    parts: [
      { warmUp: LONG_TONES, rangePosition: 0.4 },
      { warmUp: DESCENDING_FIVE, rangePosition: 0.3 },
      { warmUp: FIVE_NOTE_SCALE, rangePosition: 0.55 },
      { warmUp: TRIAD, rangePosition: 0.8 },
      { warmUp: SIREN, rangePosition: 0.8 },
    ],
  },
  'daily-routine': {
    id: 'daily-routine',
    name: 'Daily routine',
    minutes: 10,
    parts: [
      { warmUp: LONG_TONES, rangePosition: 0.4 },
      { warmUp: DESCENDING_FIVE, rangePosition: 0.1 },
      { warmUp: SIREN, rangePosition: 0.3 },
      { warmUp: FIVE_NOTE_SCALE, rangePosition: 0.55 },
      { warmUp: TRIAD, rangePosition: 0.85 },
      { warmUp: OCTAVE_ARPEGGIO, rangePosition: 1 },
      { warmUp: LONG_TONES, rangePosition: 0.5 },
    ],
  },
};

/** Anything that the singer can start. */
export type Program = Routine | WarmUp;

export function isRoutine(program: Program): program is Routine {
  return 'parts' in program;
}
