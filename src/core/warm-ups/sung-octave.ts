import { getOctaveOffset } from '../exercises/guidance';
import { getMedian } from '../math/statistics';
import type { NoteResult } from '../model/note-result';

/** Returns the signed octave count by which most of the sung notes were transposed; otherwise 0. */
export function findSungOctaveOffset(notes: readonly NoteResult[]): number {
  const offsets = notes.flatMap(({ settledCents }) => settledCents ?? []).map(getOctaveOffset);
  if (offsets.length === 0) return 0;
  const medianOffset = getMedian(offsets);
  const matchCount = offsets.filter((offset) => offset === medianOffset).length;
  return matchCount > offsets.length / 2 ? medianOffset : 0;
}
