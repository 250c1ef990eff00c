import type { Sequence } from './sequence';

export interface TimedNote {
  midi: number;
  startSec: number;
  endSec: number;
}

/** At this tempo, a beat count is also a time in seconds. */
export const ONE_BEAT_PER_SEC_BPM = 60;

/** `notes` must not be empty. */
export function getEndSec(notes: readonly TimedNote[]): number {
  return Math.max(...notes.map(({ endSec }) => endSec));
}

/** Returns a sequence to be played at `ONE_BEAT_PER_SEC_BPM`. */
export function convertNotesToSequence(notes: readonly TimedNote[]): Sequence {
  return {
    events: notes.map(({ midi, startSec, endSec }) => ({
      kind: 'note',
      midi,
      startBeat: startSec,
      durationBeats: endSec - startSec,
    })),
    lengthBeats: getEndSec(notes),
  };
}
