import * as v from 'valibot';

import { KEY_MODES } from '../music/keys';
import { timestampSchema } from './dates';
import { MidiNoteSchema, NoteResultSchema } from './note-result';
import { VOICE_TYPES } from './voice-type';

export const SCALE_NOTE_COUNT = 8;

const NonNegativeSchema = v.pipe(v.number(), v.finite(), v.minValue(0));

export const KeyRootSchema = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(11));

/** The fields that the result of every exercise has. */
const RESULT_ENTRIES = {
  id: v.string(),
  date: timestampSchema,
  notes: v.array(NoteResultSchema),
};

export const LongToneResultSchema = v.object({
  ...RESULT_ENTRIES,
  targetMidi: MidiNoteSchema,
  /** True when the target is the note that the singer happened to start on. */
  isAutoLocked: v.boolean(),
  durationSec: NonNegativeSchema,
  meanAbsCents: NonNegativeSchema,
  stdCents: NonNegativeSchema,
});

export const RangeResultSchema = v.object({
  ...RESULT_ENTRIES,
  lowMidi: MidiNoteSchema,
  highMidi: MidiNoteSchema,
  voiceType: v.picklist([...VOICE_TYPES, 'unknown']),
});

export const PitchMatchResultSchema = v.object({
  ...RESULT_ENTRIES,
  targetMidi: MidiNoteSchema,
  success: v.boolean(),
  bestHoldSec: NonNegativeSchema,
  toleranceCents: NonNegativeSchema,
});

export const ScaleResultSchema = v.object({
  ...RESULT_ENTRIES,
  keyRoot: KeyRootSchema,
  scaleType: v.picklist(KEY_MODES),
  notesHit: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(SCALE_NOTE_COUNT)),
  toleranceCents: NonNegativeSchema,
});

/** One run of a warm-up or a routine. */
export const WarmUpResultSchema = v.object({
  ...RESULT_ENTRIES,
  /** A copy, so that the result outlives a renamed or deleted pattern. */
  name: v.string(),
  notesPerMinute: NonNegativeSchema,
  toleranceCents: NonNegativeSchema,
});

export type LongToneResult = v.InferOutput<typeof LongToneResultSchema>;
export type RangeResult = v.InferOutput<typeof RangeResultSchema>;
export type PitchMatchResult = v.InferOutput<typeof PitchMatchResultSchema>;
export type ScaleResult = v.InferOutput<typeof ScaleResultSchema>;
export type WarmUpResult = v.InferOutput<typeof WarmUpResultSchema>;

export interface ResultIdentity {
  id: string;
  date: string;
}

/** A result as an exercise produces it, before it is saved. */
export type ResultDraft<Result> = Omit<Result, keyof ResultIdentity>;
