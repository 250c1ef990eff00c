import { getRangeSpan, type MidiRange } from '../graph/midi-range';
import { getSum } from '../math/statistics';
import { convertBeatsToDurationSec, SECONDS_PER_MINUTE } from '../sound/tempo-map';
import { getSemitonesFromTonic } from './phrase';
import { createRound, type Round } from './round';
import { isRoutine, type Program, type Routine } from './routines';
import type { WarmUp } from './warm-ups';

/** One warm-up, in each of its keys. */
export interface PlanPart {
  warmUp: WarmUp;
  rounds: Round[];
}

interface PlanOptions {
  range: MidiRange;
  notesPerMinute: number;
}

interface KeySequence {
  firstTonicMidi: number;
  /** Semitones from the first key to the highest. */
  ascentSemitones: number;
  roundCount: number;
}

/** The range to assume around one comfortable note. An octave pattern fits it in two keys. */
export function getRangeAround(comfortableMidi: number): MidiRange {
  return { lowMidi: comfortableMidi - 6, highMidi: comfortableMidi + 7 };
}

/** Returns the semitones from the pattern's lowest note to its highest. */
export function getPatternSpan({ degrees }: WarmUp): number {
  const semitones = degrees.map(getSemitonesFromTonic);
  return Math.max(...semitones) - Math.min(...semitones);
}

/** Returns the tonics at which the pattern is within `range`. The span is negative if none is. */
export function getTonicRange({ degrees }: Pick<WarmUp, 'degrees'>, range: MidiRange): MidiRange {
  const semitones = degrees.map(getSemitonesFromTonic);
  return {
    lowMidi: range.lowMidi - Math.min(...semitones),
    highMidi: range.highMidi - Math.max(...semitones),
  };
}

export function getTotalDurationSec(rounds: readonly Round[]): number {
  return getSum(rounds.map(({ durationSec }) => durationSec));
}

function fitsRange(warmUp: WarmUp, range: MidiRange): boolean {
  return getPatternSpan(warmUp) <= getRangeSpan(range);
}

/** The key rises by semitones and falls back, repeatedly if `roundCount` allows. */
function createPart(warmUp: WarmUp, beatSec: number, keys: KeySequence): PlanPart {
  const { firstTonicMidi, ascentSemitones, roundCount } = keys;
  const period = Math.max(1, 2 * ascentSemitones);
  const rounds = Array.from({ length: roundCount }, (_, index) => {
    const tonicMidi = firstTonicMidi + Math.min(index % period, period - (index % period));
    return createRound(warmUp, { tonicMidi, beatSec, hasDemonstration: index === 0 });
  });
  return { warmUp, rounds };
}

/** Plans `warmUp` from the bottom of the range to its top and back. Empty if it does not fit. */
function planWarmUp(warmUp: WarmUp, { range, notesPerMinute }: PlanOptions): PlanPart[] {
  if (!fitsRange(warmUp, range)) return [];
  const tonics = getTonicRange(warmUp, range);
  const ascentSemitones = getRangeSpan(tonics);
  const roundCount = 2 * ascentSemitones + 1;
  const keys = { firstTonicMidi: tonics.lowMidi, ascentSemitones, roundCount };
  return [createPart(warmUp, convertBeatsToDurationSec(1, notesPerMinute), keys)];
}

function countRoundsIn(durationSec: number, warmUp: WarmUp, beatSec: number): number {
  const getRoundSec = (hasDemonstration: boolean): number =>
    createRound(warmUp, { tonicMidi: 0, beatSec, hasDemonstration }).durationSec;
  return 1 + Math.max(0, Math.round((durationSec - getRoundSec(true)) / getRoundSec(false)));
}

/** Divides the routine's time equally among those of its parts that fit the range. */
function planRoutine(routine: Routine, { range, notesPerMinute }: PlanOptions): PlanPart[] {
  const beatSec = convertBeatsToDurationSec(1, notesPerMinute);
  const fittingParts = routine.parts.filter(({ warmUp }) => fitsRange(warmUp, range));
  let remainingSec = routine.minutes * SECONDS_PER_MINUTE;
  return fittingParts.map(({ warmUp, rangePosition }, index) => {
    const roundCount = countRoundsIn(remainingSec / (fittingParts.length - index), warmUp, beatSec);
    const tonics = getTonicRange(warmUp, range);
    const ascentSemitones = Math.min(Math.floor(roundCount / 2), getRangeSpan(tonics));
    const unusedSemitones = getRangeSpan(tonics) - ascentSemitones;
    const firstTonicMidi = tonics.lowMidi + Math.round(unusedSemitones * rangePosition);
    const part = createPart(warmUp, beatSec, { firstTonicMidi, ascentSemitones, roundCount });
    remainingSec -= getTotalDurationSec(part.rounds);
    return part;
  });
}

export function planProgram(program: Program, options: PlanOptions): PlanPart[] {
  return isRoutine(program) ? planRoutine(program, options) : planWarmUp(program, options);
}
