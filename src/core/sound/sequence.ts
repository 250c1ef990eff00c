interface EventTiming {
  /** Negative in the count-in. */
  startBeat: number;
  durationBeats: number;
}

export interface NoteEvent extends EventTiming {
  kind: 'note';
  midi: number;
}

export interface ClickEvent extends EventTiming {
  kind: 'click';
  isAccented: boolean;
}

export type SequenceEvent = NoteEvent | ClickEvent;

/** Timed notes and clicks. A loop repeats beats 0 to `lengthBeats`, without the count-in. */
export interface Sequence {
  events: SequenceEvent[];
  lengthBeats: number;
}

/** Returns the first beat of the count-in, or 0 if there is none. */
export function getFirstBeat(sequence: Sequence): number {
  return sequence.events.reduce((first, event) => Math.min(first, event.startBeat), 0);
}

/**
 * Returns the events of the endlessly repeated `sequence` that start in [`fromBeat`, `toBeat`).
 * All beats, the returned ones included, count from the start of the first iteration.
 */
export function listEventsInRange(
  { events, lengthBeats }: Sequence,
  fromBeat: number,
  toBeat: number,
): SequenceEvent[] {
  const firstIteration = Math.max(0, Math.floor(fromBeat / lengthBeats));
  const lastIteration = Math.max(0, Math.floor(toBeat / lengthBeats));
  const matches: SequenceEvent[] = [];
  for (let iteration = firstIteration; iteration <= lastIteration; iteration++) {
    for (const event of events) {
      if (event.startBeat < 0 && iteration > 0) continue;
      const startBeat = iteration * lengthBeats + event.startBeat;
      if (startBeat >= fromBeat && startBeat < toBeat) matches.push({ ...event, startBeat });
    }
  }
  return matches;
}
