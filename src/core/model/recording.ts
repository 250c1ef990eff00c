import * as v from 'valibot';

import { timestampSchema } from './dates';

/** Part of the stored format, in rows and in file names: add values, but never rename one. */
export const SourceToolSchema = v.picklist([
  'monitor',
  'longtone',
  'range',
  'match',
  'scale',
  'warmup',
  'track',
  'progressions',
  'recorder',
]);

export const MAX_TAKE_NAME_LENGTH = 60;

export const RecordingSchema = v.object({
  id: v.string(),
  name: v.pipe(v.string(), v.nonEmpty()),
  /** Relative to app storage. */
  fileUri: v.string(),
  durationSec: v.pipe(v.number(), v.minValue(0)),
  createdAt: timestampSchema,
  sourceTool: SourceToolSchema,
  trackId: v.nullable(v.string()),
});

export type SourceTool = v.InferOutput<typeof SourceToolSchema>;
export type Recording = v.InferOutput<typeof RecordingSchema>;

/** Identifies the files of a take. */
export type TakeReference = Pick<Recording, 'id' | 'fileUri'>;
