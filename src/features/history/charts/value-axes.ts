import { scaleLinear } from 'd3-scale';

import { listIntegers } from '../../../core/math/numbers';
import { getPitchClass } from '../../../core/music/tuning';

const NUMBER_TICK_COUNT = 4;
const MAX_NOTE_TICK_COUNT = 6;
const NOTE_MARGIN_SEMITONES = 3;
const C_PITCH_CLASS = 0;
const G_PITCH_CLASS = 7;

export type AxisFactory = (min: number, max: number) => { domain: number[]; tickValues: number[] };

export const createNumberAxis: AxisFactory = (min, max) => {
  // The margin gives equal values an axis with at least two integer ticks.
  const scale = scaleLinear()
    .domain([Math.max(0, min - 1), max + 1])
    .nice(NUMBER_TICK_COUNT);
  return {
    domain: scale.domain(),
    tickValues: scale.ticks(NUMBER_TICK_COUNT).filter(Number.isInteger),
  };
};

/** Has a tick at each C, and at each G too if there is room. */
export const createNoteAxis: AxisFactory = (minMidi, maxMidi) => {
  const domain = [minMidi - NOTE_MARGIN_SEMITONES, maxMidi + NOTE_MARGIN_SEMITONES];
  const listNotes = (...pitchClasses: number[]): number[] =>
    listIntegers(domain[0], domain[1]).filter((midi) => pitchClasses.includes(getPitchClass(midi)));
  const denseTicks = listNotes(C_PITCH_CLASS, G_PITCH_CLASS);
  return {
    domain,
    tickValues: denseTicks.length > MAX_NOTE_TICK_COUNT ? listNotes(C_PITCH_CLASS) : denseTicks,
  };
};
