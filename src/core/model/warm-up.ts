import * as v from 'valibot';

import { TOLERANCES_CENTS } from './exercise-setups';
import { MidiNoteSchema } from './note-result';

export const MIN_NOTES_PER_MINUTE = 50;
export const MAX_NOTES_PER_MINUTE = 140;
export const MAX_PATTERN_NAME_LENGTH = 40;

/** Two octaves above the tonic. */
export const MAX_DEGREE = 15;

const ScaleDegreeSchema = v.object({
  /** Degree of the major scale: 1 is the tonic and 8 its octave. */
  degree: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(MAX_DEGREE)),
  /** In semitones. */
  alteration: v.picklist([-1, 0, 1]),
});

export const OwnPatternSchema = v.object({
  id: v.string(),
  name: v.pipe(v.string(), v.nonEmpty()),
  degrees: v.pipe(v.array(ScaleDegreeSchema), v.nonEmpty()),
});

export const WarmUpSetupSchema = v.object({
  notesPerMinute: v.pipe(
    v.number(),
    v.minValue(MIN_NOTES_PER_MINUTE),
    v.maxValue(MAX_NOTES_PER_MINUTE),
  ),
  toleranceCents: v.picklist(TOLERANCES_CENTS),
  /** Used while no range is saved. Null until the singer has chosen one. */
  comfortableMidi: v.nullable(MidiNoteSchema),
  /** The routine that was started last, which Home offers. */
  routineId: v.picklist(['quick-routine', 'daily-routine']),
});

export type ScaleDegree = v.InferOutput<typeof ScaleDegreeSchema>;
export type OwnPattern = v.InferOutput<typeof OwnPatternSchema>;
export type RoutineId = v.InferOutput<typeof WarmUpSetupSchema>['routineId'];
