import {
  DEFAULT_TOLERANCE_CENTS,
  LongToneSetupSchema,
  PitchMatchSetupSchema,
  ScaleSetupSchema,
} from '../core/model/exercise-setups';
import { defineDocument } from './document';

/** A3, which both low and high voices can sing. */
const DEFAULT_TARGET_MIDI = 57;

export const longToneSetupDocument = defineDocument({
  name: 'long-tone-setup',
  schema: LongToneSetupSchema,
  defaults: { isAutoLock: true, targetMidi: DEFAULT_TARGET_MIDI },
});

export const pitchMatchSetupDocument = defineDocument({
  name: 'pitch-match-setup',
  schema: PitchMatchSetupSchema,
  defaults: { targetMidi: DEFAULT_TARGET_MIDI, toleranceCents: DEFAULT_TOLERANCE_CENTS },
});

export const scaleSetupDocument = defineDocument({
  name: 'scale-setup',
  schema: ScaleSetupSchema,
  defaults: {
    key: { root: 0, mode: 'major' },
    direction: 'up',
    octave: null,
    toleranceCents: DEFAULT_TOLERANCE_CENTS,
  },
});
