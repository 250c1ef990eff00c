import * as v from 'valibot';

export const MidiNoteSchema = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(127));

/** The outcome for one target note. Every exercise stores a list of these. */
export const NoteResultSchema = v.object({
  targetMidi: MidiNoteSchema,
  /** Signed offset from the target at which the voice first settled; null if it never did. */
  settledCents: v.nullable(v.pipe(v.number(), v.finite())),
  isHit: v.boolean(),
});

export type NoteResult = v.InferOutput<typeof NoteResultSchema>;

export function countHits(notes: readonly NoteResult[]): number {
  return notes.filter(({ isHit }) => isHit).length;
}

/** Rounds down, so that 100 means every note. Returns 0 if `notes` is empty. */
export function getHitPercent(notes: readonly NoteResult[]): number {
  return notes.length === 0 ? 0 : Math.floor((100 * countHits(notes)) / notes.length);
}
