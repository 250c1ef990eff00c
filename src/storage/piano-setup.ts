import * as v from 'valibot';

import { musicalKeySchema } from '../core/model/progression';
import { PATTERNS } from '../core/piano/arrangement';
import { HANDS } from '../core/piano/fingering';
import { playbackOverridesSchema } from '../core/piano/playback-overrides';
import { defineDocument } from './document';

export const pianoSetupDocument = defineDocument({
  name: 'piano-setup',
  schema: v.object({
    key: musicalKeySchema,
    hand: v.picklist(HANDS),
    pattern: v.picklist(PATTERNS),
    isSmooth: v.boolean(),
    isLooping: v.boolean(),
    hasBass: v.boolean(),
    hasClick: v.boolean(),
    hasCountIn: v.boolean(),
    overridesById: v.record(v.string(), playbackOverridesSchema),
  }),
  defaults: {
    key: { root: 0, mode: 'major' },
    hand: 'right',
    pattern: 'held',
    isSmooth: false,
    isLooping: true,
    hasBass: true,
    hasClick: false,
    hasCountIn: false,
    overridesById: {},
  },
});
