import * as v from 'valibot';

import { classifyIntonation, getCentsOffset, IN_TUNE_CENTS } from '../music/tuning';
import type { SungNote } from '../pitch/sung-notes';

const MAX_TENDENCY_COUNT = 3;

export const NoteTendencySchema = v.object({
  noteMidi: v.number(),
  direction: v.picklist(['flat', 'sharp']),
  /** Occurrences that were off in `direction`. */
  missCount: v.number(),
  meanCents: v.number(),
  /** The longest of those occurrences. */
  example: v.object({ startSec: v.number(), endSec: v.number() }),
});

export type NoteTendency = v.InferOutput<typeof NoteTendencySchema>;

interface TendencyCounter {
  pushNote(note: SungNote): void;
  /** The notes that were off in one direction more than half of the time, most frequent first. */
  getTendencies(): NoteTendency[];
}

function mergeTendencies(first: NoteTendency, second: NoteTendency): NoteTendency {
  const missCount = first.missCount + second.missCount;
  const centsSum = first.meanCents * first.missCount + second.meanCents * second.missCount;
  const getExampleSec = ({ example }: NoteTendency): number => example.endSec - example.startSec;
  const longer = getExampleSec(second) > getExampleSec(first) ? second : first;
  return { ...longer, missCount, meanCents: centsSum / missCount };
}

function compareTendencies(first: NoteTendency, second: NoteTendency): number {
  return (
    second.missCount - first.missCount || Math.abs(second.meanCents) - Math.abs(first.meanCents)
  );
}

export function createTendencyCounter(): TendencyCounter {
  const occurrenceCounts: number[] = [];
  const tendencies = new Map<string, NoteTendency>();

  return {
    pushNote({ startSec, endSec, centerMidi }) {
      const noteMidi = Math.round(centerMidi);
      occurrenceCounts[noteMidi] = (occurrenceCounts[noteMidi] ?? 0) + 1;

      const meanCents = getCentsOffset(centerMidi, noteMidi);
      const direction = classifyIntonation(meanCents, IN_TUNE_CENTS);
      if (direction === 'in-tune') return;
      const miss = { noteMidi, direction, missCount: 1, meanCents, example: { startSec, endSec } };
      const key = `${noteMidi} ${direction}`;
      const earlier = tendencies.get(key);
      tendencies.set(key, earlier ? mergeTendencies(earlier, miss) : miss);
    },
    getTendencies: () =>
      [...tendencies.values()]
        .filter(({ noteMidi, missCount }) => missCount > occurrenceCounts[noteMidi] / 2)
        .sort(compareTendencies)
        .slice(0, MAX_TENDENCY_COUNT),
  };
}
