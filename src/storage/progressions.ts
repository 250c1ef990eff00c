import { progressionSchema } from '../core/model/progression';
import { defineTable } from './table';

export const progressionsTable = defineTable({
  name: 'progressions',
  schema: progressionSchema,
  getId: (progression) => progression.id,
});
