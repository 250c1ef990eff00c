import type { VoiceSegment } from '../../dev/synthetic-voice';
import type { TimedNote } from '../../src/core/sound/timed-notes';
import { createRest, TRAINED_VIBRATO } from './run-exercise';

export interface SingerHabits {
  lagSec?: number;
  /** Returns the singer's offset on the note `midi`. */
  getCents?: (midi: number) => number;
}

const SLIDE_SEC = 0.12;
const SCOOP_SEMITONES = 2;

/** Returns `targets` as sung from time 0, with vibrato and a slide into each note. */
export function singTargets(
  targets: readonly TimedNote[],
  { lagSec = 0, getCents = () => 0 }: SingerHabits = {},
): VoiceSegment[] {
  const notes = targets.map((note) => ({
    ...note,
    midi: note.midi + getCents(note.midi) / 100,
  }));
  const scoopStart = { midi: notes[0].midi - SCOOP_SEMITONES, endSec: notes[0].startSec };
  const segments = notes.flatMap(({ midi, startSec, endSec }, index) => {
    const previous = notes[index - 1] ?? scoopStart;
    return [
      { midi: previous.midi, endMidi: midi, durationSec: startSec + SLIDE_SEC - previous.endSec },
      { midi, durationSec: endSec - startSec - SLIDE_SEC, vibrato: TRAINED_VIBRATO },
    ];
  });
  return [createRest(notes[0].startSec + lagSec), ...segments];
}
