import { RecordingSchema } from '../core/model/recording';
import { rowCountSummarizer } from '../core/model/summarizer';
import type { Storage } from './storage';
import { defineTable } from './table';

export const recordingsTable = defineTable({
  name: 'recordings',
  schema: RecordingSchema,
  getId: (recording) => recording.id,
  summarizer: rowCountSummarizer,
});

/** Keeps the takes that were sung with a deleted track, and clears their link to it. */
export async function unlinkTrack(storage: Storage, trackId: string): Promise<void> {
  const table = await storage.loadTable(recordingsTable);
  for (const take of table.getRows()) {
    if (take.trackId === trackId) table.updateRow(take.id, { trackId: null });
  }
}
