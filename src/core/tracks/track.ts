import * as v from 'valibot';

import { timestampSchema } from '../model/dates';

export const MAX_TRACK_MEGABYTES = 500;
export const MAX_TRACK_BYTE_COUNT = MAX_TRACK_MEGABYTES * 2 ** 20;
export const MAX_ANALYZED_MINUTES = 15;
export const MAX_TRACK_NAME_LENGTH = 60;

/** Sample rate of the copy that the waveform, the guide and the leak canceller read. */
export const TRACK_COPY_RATE_HZ = 8000;

const secondsSchema = v.pipe(v.number(), v.minValue(0));

export const trackSchema = v.object({
  id: v.string(),
  displayName: v.string(),
  /** Relative to app storage. */
  fileUri: v.string(),
  durationSec: secondsSchema,
  importedAt: timestampSchema,
  openedAt: timestampSchema,
  /** `decoded`: the sample copy and the peaks are stored. `done`: so is the guide. */
  analysis: v.picklist(['pending', 'decoding', 'decoded', 'done']),
  /** Kept while the loop is switched off. */
  loop: v.nullable(v.object({ startSec: secondsSchema, endSec: secondsSchema })),
  isLoopOn: v.boolean(),
  isGuideOn: v.boolean(),
});

export type Track = v.InferOutput<typeof trackSchema>;

export function createTrack(
  fields: Pick<Track, 'id' | 'displayName' | 'fileUri' | 'durationSec' | 'importedAt'>,
): Track {
  return {
    ...fields,
    openedAt: fields.importedAt,
    analysis: 'pending',
    loop: null,
    isLoopOn: false,
    isGuideOn: true,
  };
}

/** Compares whole seconds, because an encoder pads a 15:00 track by a few milliseconds. */
export function isTooLongToAnalyze({ durationSec }: Track): boolean {
  return Math.floor(durationSec) > MAX_ANALYZED_MINUTES * 60;
}

export function hasSampleCopy({ analysis }: Pick<Track, 'analysis'>): boolean {
  return analysis === 'decoded' || analysis === 'done';
}
