import { formatCentsSpread, formatNoteRange } from '../../../core/history/result-descriptions';
import type { RangeResult } from '../../../core/model/exercise-results';
import type { LongToneSummary } from '../../../core/model/result-summaries';
import { formatNote, type NoteNaming } from '../../../core/music/note-names';
import { formatSeconds } from '../../../core/text/quantities';
import { type AxisFactory, createNoteAxis, createNumberAxis } from './value-axes';

/** What a chart plots for each period. */
export interface Measure<Summary> {
  /** Completed with the resolution, as in `Longest tone each month`. */
  label: string;
  /** One value draws a line; two draw a band between two lines. */
  getValues: (summary: Summary) => number[];
  formatValues: (values: number[]) => string;
  createAxis: AxisFactory;
  formatTick: (value: number) => string;
}

export const DURATION_MEASURE: Measure<LongToneSummary> = {
  label: 'Longest tone',
  getValues: ({ longest }) => [longest.durationSec],
  formatValues: ([durationSec]) => formatSeconds(durationSec),
  createAxis: createNumberAxis,
  formatTick: (durationSec) => `${durationSec} s`,
};

export const STABILITY_MEASURE: Measure<LongToneSummary> = {
  label: 'Average stability (lower is steadier)',
  getValues: ({ stdCentsSum, resultCount }) => [stdCentsSum / resultCount],
  formatValues: ([stdCents]) => formatCentsSpread(stdCents),
  createAxis: createNumberAxis,
  formatTick: (stdCents) => `±${stdCents}`,
};

export function createRangeMeasure(naming: NoteNaming): Measure<{ latest: RangeResult }> {
  return {
    label: 'Latest range',
    getValues: ({ latest }) => [latest.lowMidi, latest.highMidi],
    formatValues: ([lowMidi, highMidi]) => formatNoteRange({ lowMidi, highMidi }, naming),
    createAxis: createNoteAxis,
    formatTick: (midi) => formatNote(midi, { naming }),
  };
}
