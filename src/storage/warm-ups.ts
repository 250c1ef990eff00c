import { DEFAULT_TOLERANCE_CENTS } from '../core/model/exercise-setups';
import { OwnPatternSchema, WarmUpSetupSchema } from '../core/model/warm-up';
import { defineDocument } from './document';
import { defineTable } from './table';

export const warmUpSetupDocument = defineDocument({
  name: 'warm-up-setup',
  schema: WarmUpSetupSchema,
  defaults: {
    notesPerMinute: 80,
    toleranceCents: DEFAULT_TOLERANCE_CENTS,
    comfortableMidi: null,
    routineId: 'daily-routine',
  },
});

export const ownPatternsTable = defineTable({
  name: 'own-patterns',
  schema: OwnPatternSchema,
  getId: (pattern) => pattern.id,
});
