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
