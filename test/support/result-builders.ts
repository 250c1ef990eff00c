import type {
  LongToneResult,
  PitchMatchResult,
  RangeResult,
  ScaleResult,
  WarmUpResult,
} from '../../src/core/model/exercise-results';

function buildCommonFields(date: string, targets: number[]) {
  const notes = targets.map((targetMidi) => ({ targetMidi, settledCents: -4.5, isHit: true }));
  return { id: date, date, notes };
}

export function buildLongTone(date: string, fields?: Partial<LongToneResult>): LongToneResult {
  return {
    ...buildCommonFields(date, [57]),
    targetMidi: 57,
    isAutoLocked: false,
    durationSec: 12,
    meanAbsCents: 8,
    stdCents: 6,
    ...fields,
  };
}

export function buildRange(date: string, fields?: Partial<RangeResult>): RangeResult {
  return {
    ...buildCommonFields(date, [45, 64]),
    lowMidi: 45,
    highMidi: 64,
    voiceType: 'baritone',
    ...fields,
  };
}

export function buildPitchMatch(
  date: string,
  fields?: Partial<PitchMatchResult>,
): PitchMatchResult {
  return {
    ...buildCommonFields(date, [55]),
    targetMidi: 55,
    success: true,
    bestHoldSec: 2,
    toleranceCents: 20,
    ...fields,
  };
}

export function buildScale(date: string, fields?: Partial<ScaleResult>): ScaleResult {
  return {
    ...buildCommonFields(date, [55, 57, 59, 60, 62, 64, 66, 67]),
    keyRoot: 7,
    scaleType: 'major',
    notesHit: 8,
    toleranceCents: 20,
    ...fields,
  };
}

export function buildWarmUp(date: string, fields?: Partial<WarmUpResult>): WarmUpResult {
  return {
    ...buildCommonFields(date, [48, 52, 55, 52, 48]),
    name: 'Triad',
    notesPerMinute: 80,
    toleranceCents: 20,
    ...fields,
  };
}
