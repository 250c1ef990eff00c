import * as v from 'valibot';

import { trackSchema } from '../core/tracks/track';
import { defineTable } from './table';

/** Its summary is the track that was opened last. */
export const tracksTable = defineTable({
  name: 'tracks',
  schema: trackSchema,
  getId: (track) => track.id,
  summarizer: {
    schema: v.pick(trackSchema, ['displayName', 'openedAt']),
    summarizeRow: ({ displayName, openedAt }) => ({ displayName, openedAt }),
    mergeSummaries: (older, newer) =>
      Date.parse(newer.openedAt) >= Date.parse(older.openedAt) ? newer : older,
  },
});
