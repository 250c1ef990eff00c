import type { MidiRange } from '../../core/graph/midi-range';
import { useSummary } from '../../live/storage/use-summary';
import { rangeResultsTable } from '../../storage/results';

/** The latest result of Range Check, or null if there is none. */
export function useSavedRange(): MidiRange | null {
  return useSummary(rangeResultsTable)?.latest ?? null;
}
