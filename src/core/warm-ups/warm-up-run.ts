import type { ResultDraft, WarmUpResult } from '../model/exercise-results';
import type { NoteResult } from '../model/note-result';
import { getTotalDurationSec, type PlanPart } from './plan';
import { createRoundAttempt, type RoundAttempt } from './round-attempt';

export type WarmUpDraft = ResultDraft<WarmUpResult>;

export interface RunSettings {
  name: string;
  notesPerMinute: number;
  toleranceCents: number;
  /** Must not be empty. */
  parts: readonly PlanPart[];
}

interface RunPosition {
  partIndex: number;
  roundIndex: number;
}

/** One pass through a warm-up or a routine. */
export interface WarmUpRun extends RunPosition {
  settings: RunSettings;
  attempt: RoundAttempt;
  /** Still on the graph, scrolling out of view. */
  previousAttempt: RoundAttempt | null;
  /** The judged notes of each part, without those of `attempt`. */
  earlierNotes: readonly (readonly NoteResult[])[];
}

export function createRun(settings: RunSettings): WarmUpRun {
  return {
    settings,
    partIndex: 0,
    roundIndex: 0,
    attempt: createRoundAttempt(settings.parts[0].rounds[0], settings.toleranceCents),
    previousAttempt: null,
    earlierNotes: settings.parts.map(() => []),
  };
}

export function listNotesByPart(run: WarmUpRun): (readonly NoteResult[])[] {
  return run.earlierNotes.map((notes, index) =>
    index === run.partIndex ? [...notes, ...run.attempt.notes] : notes,
  );
}

/** Starts a new attempt at `position`, keeping every note that has been judged. */
export function moveToRound(run: WarmUpRun, { partIndex, roundIndex }: RunPosition): WarmUpRun {
  const { parts, toleranceCents } = run.settings;
  return {
    settings: run.settings,
    partIndex,
    roundIndex,
    attempt: createRoundAttempt(parts[partIndex].rounds[roundIndex], toleranceCents),
    previousAttempt: null,
    earlierNotes: listNotesByPart(run),
  };
}

/** Removes the silent notes that end the current attempt, in which the singer had broken off. */
export function trimSilentNotes(run: WarmUpRun): WarmUpRun {
  const { notes } = run.attempt;
  const lastSungIndex = notes.findLastIndex(({ settledCents }) => settledCents !== null);
  return { ...run, attempt: { ...run.attempt, notes: notes.slice(0, lastSungIndex + 1) } };
}

export function getRemainingSec({ settings, partIndex, roundIndex, attempt }: WarmUpRun): number {
  const rounds = settings.parts.slice(partIndex).flatMap((part) => part.rounds);
  return getTotalDurationSec(rounds.slice(roundIndex)) - Math.max(0, attempt.elapsedSec);
}

/** Returns null if no note has been sung. */
export function getRunResult(run: WarmUpRun): WarmUpDraft | null {
  const { name, notesPerMinute, toleranceCents } = run.settings;
  const notes = listNotesByPart(run).flat();
  if (notes.every(({ settledCents }) => settledCents === null)) return null;
  return { name, notesPerMinute, toleranceCents, notes };
}
