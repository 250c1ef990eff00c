import * as v from 'valibot';

import { KEY_MODES } from '../music/keys';
import { KeyRootSchema } from './exercise-results';
import { MidiNoteSchema } from './note-result';

export const TOLERANCES_CENTS = [50, 20, 10] as const;
export type ToleranceCents = (typeof TOLERANCES_CENTS)[number];
export const DEFAULT_TOLERANCE_CENTS: ToleranceCents = 20;

const SCALE_DIRECTIONS = ['up', 'down'] as const;
export type ScaleDirection = (typeof SCALE_DIRECTIONS)[number];

export const LongToneSetupSchema = v.object({
  isAutoLock: v.boolean(),
  targetMidi: MidiNoteSchema,
});

export const PitchMatchSetupSchema = v.object({
  targetMidi: MidiNoteSchema,
  toleranceCents: v.picklist(TOLERANCES_CENTS),
});

export const ScaleSetupSchema = v.object({
  key: v.object({ root: KeyRootSchema, mode: v.picklist(KEY_MODES) }),
  direction: v.picklist(SCALE_DIRECTIONS),
  /** Octave of the lower tonic. Null selects the one that fits the saved range. */
  octave: v.nullable(v.pipe(v.number(), v.integer())),
  toleranceCents: v.picklist(TOLERANCES_CENTS),
});

export type ScaleSetup = v.InferOutput<typeof ScaleSetupSchema>;
