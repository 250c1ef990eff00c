import { getRangeSpan, type MidiRange } from '../graph/midi-range';
import {
  type LongToneResult,
  type PitchMatchResult,
  type RangeResult,
  type ResultDraft,
  SCALE_NOTE_COUNT,
  type ScaleResult,
  type WarmUpResult,
} from '../model/exercise-results';
import { countHits, getHitPercent } from '../model/note-result';
import { formatKey, formatNote, type NoteNaming } from '../music/note-names';
import { formatCount, formatSeconds } from '../text/quantities';

export interface ResultDescription {
  headline: string;
  detail: string;
}

export function formatNoteRange({ lowMidi, highMidi }: MidiRange, naming: NoteNaming): string {
  return `${formatNote(lowMidi, { naming })}–${formatNote(highMidi, { naming })}`;
}

/** Formats a spread or a tolerance, such as `±6 cents`. */
export function formatCentsSpread(cents: number): string {
  return `±${formatCount(Math.round(cents), 'cent')}`;
}

export function describeLongTone(result: LongToneResult, naming: NoteNaming): ResultDescription {
  return {
    headline: `${formatNote(result.targetMidi, { naming })} · ${formatSeconds(result.durationSec)}`,
    detail: `stability ${formatCentsSpread(result.stdCents)}`,
  };
}

export function describeRange(result: RangeResult, naming: NoteNaming): ResultDescription {
  const notes = formatNoteRange(result, naming);
  return {
    headline: result.voiceType === 'unknown' ? notes : `${notes} · ${result.voiceType}`,
    detail: formatCount(getRangeSpan(result), 'semitone'),
  };
}

export function describePitchMatch(
  result: PitchMatchResult,
  naming: NoteNaming,
): ResultDescription {
  const outcome = result.success ? 'matched' : 'not matched';
  return {
    headline: `${formatNote(result.targetMidi, { naming })} · ${outcome}`,
    detail: `${formatSeconds(result.bestHoldSec)} within ${formatCentsSpread(result.toleranceCents)}`,
  };
}

export function describeScale(result: ScaleResult, naming: NoteNaming): ResultDescription {
  const key = formatKey({ root: result.keyRoot, mode: result.scaleType }, naming);
  return {
    headline: `${key} · ${result.notesHit} of ${SCALE_NOTE_COUNT}`,
    detail: `within ${formatCentsSpread(result.toleranceCents)}`,
  };
}

export function describeWarmUp({
  name,
  notes,
  toleranceCents,
}: ResultDraft<WarmUpResult>): ResultDescription {
  const hits = `${countHits(notes)} of ${formatCount(notes.length, 'note')}`;
  return {
    headline: `${name} · ${getHitPercent(notes)}%`,
    detail: `${hits} within ${formatCentsSpread(toleranceCents)}`,
  };
}

export function describeRecentAttempts(successes: boolean[]): string {
  const successCount = successes.filter(Boolean).length;
  return successes.length === 1
    ? `${successCount} of 1`
    : `${successCount} of last ${successes.length}`;
}
