import * as v from 'valibot';

import {
  musicalKeySchema,
  progressionSchema,
  transposeProgression,
  type Progression,
} from '../model/progression';
import type { MusicalKey } from '../music/keys';

export const playbackOverridesSchema = v.partial(
  v.object({
    key: musicalKeySchema,
    tempoBpm: progressionSchema.entries.tempoBpm,
    beatsPerChord: progressionSchema.entries.beatsPerChord,
  }),
);

/** The player's settings for one progression. They leave its stored chords unchanged. */
export type PlaybackOverrides = v.InferOutput<typeof playbackOverridesSchema>;

/** A built-in progression follows `currentKey`, so its `key` applies only while the two match. */
export function applyOverrides(
  progression: Progression,
  currentKey: MusicalKey,
  { key, ...timing }: PlaybackOverrides = {},
): Progression {
  const retimed = { ...progression, ...timing };
  if (key === undefined) return retimed;
  const isCurrentKey = key.root === currentKey.root && key.mode === currentKey.mode;
  return isCurrentKey || !progression.builtIn ? transposeProgression(retimed, key) : retimed;
}
