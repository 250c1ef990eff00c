import * as v from 'valibot';

import { NOTE_NAMINGS } from '../music/note-names';
import { STANDARD_A4_HZ } from '../music/tuning';

export const MIN_A4_HZ = 430;
export const MAX_A4_HZ = 450;
export const MAX_OUTPUT_DELAY_MS = 500;

export const settingsSchema = v.object({
  a4Hz: v.pipe(v.number(), v.minValue(MIN_A4_HZ), v.maxValue(MAX_A4_HZ)),
  naming: v.picklist(NOTE_NAMINGS),
  sensitivity: v.pipe(v.number(), v.minValue(0), v.maxValue(1)),
  isPremium: v.boolean(),
  lastReceiptCheck: v.nullable(v.pipe(v.string(), v.isoTimestamp())),
  theme: v.picklist(['system', 'light', 'dark']),
  outputDelayMs: v.pipe(v.number(), v.minValue(0), v.maxValue(MAX_OUTPUT_DELAY_MS)),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  a4Hz: STANDARD_A4_HZ,
  naming: 'letters',
  sensitivity: 0.5,
  isPremium: false,
  lastReceiptCheck: null,
  theme: 'system',
  outputDelayMs: 0,
};
