import * as v from 'valibot';

import { CENTS_PER_SEMITONE } from '../music/tuning';
import type { NoteResult } from './note-result';

/** A result's weight halves in this time, so a corrected habit stops being reported. */
const HALF_LIFE_DAYS = 30;
const MS_PER_DAY = 86_400_000;

/** Weighted sums of the offsets at which one target was sung. Their size is constant. */
export const NoteOffsetsSchema = v.object({
  midi: v.number(),
  /** Day of the latest result, counted from 1970. A result of that day has weight 1. */
  epochDay: v.number(),
  weight: v.number(),
  centsSum: v.number(),
  squaredCentsSum: v.number(),
});

export type NoteOffsets = v.InferOutput<typeof NoteOffsetsSchema>;

function addOffsets(first: NoteOffsets, second: NoteOffsets): NoteOffsets {
  const [older, newer] = first.epochDay < second.epochDay ? [first, second] : [second, first];
  const decay = 0.5 ** ((newer.epochDay - older.epochDay) / HALF_LIFE_DAYS);
  return {
    midi: newer.midi,
    epochDay: newer.epochDay,
    weight: newer.weight + decay * older.weight,
    centsSum: newer.centsSum + decay * older.centsSum,
    squaredCentsSum: newer.squaredCentsSum + decay * older.squaredCentsSum,
  };
}

/** Returns one entry for each target, lowest first. The order of `entries` does not matter. */
export function mergeNoteOffsets(entries: readonly NoteOffsets[]): NoteOffsets[] {
  const totals = new Map<number, NoteOffsets>();
  for (const entry of entries) {
    const total = totals.get(entry.midi);
    totals.set(entry.midi, total ? addOffsets(total, entry) : entry);
  }
  return [...totals.values()].sort((first, second) => first.midi - second.midi);
}

/** Omits offsets of a semitone or more, which are wrong notes rather than poor intonation. */
export function summarizeNoteOffsets(notes: readonly NoteResult[], date: string): NoteOffsets[] {
  const epochDay = Math.floor(Date.parse(date) / MS_PER_DAY);
  return mergeNoteOffsets(
    notes.flatMap(({ targetMidi: midi, settledCents: cents }) =>
      cents === null || Math.abs(cents) >= CENTS_PER_SEMITONE
        ? []
        : { midi, epochDay, weight: 1, centsSum: cents, squaredCentsSum: cents ** 2 },
    ),
  );
}
