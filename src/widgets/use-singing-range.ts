import { useMemo } from 'react';

import type { MidiRange } from '../core/graph/midi-range';
import { getRangeAround } from '../core/warm-ups/plan';
import { useDocument } from '../live/storage/use-document';
import { warmUpSetupDocument } from '../storage/warm-ups';
import { useSavedRange } from './exercise/use-saved-range';

/** The saved range, or else the notes around the comfortable one. Null if neither is known. */
export function useSingingRange(): MidiRange | null {
  const savedRange = useSavedRange();
  const [{ comfortableMidi }] = useDocument(warmUpSetupDocument);
  return useMemo(
    () => savedRange ?? (comfortableMidi === null ? null : getRangeAround(comfortableMidi)),
    [savedRange, comfortableMidi],
  );
}
