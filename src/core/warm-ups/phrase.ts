import { SEMITONES_FROM_TONIC } from '../exercises/scale-notes';
import { listIntegers } from '../math/numbers';
import type { ScaleDegree } from '../model/warm-up';
import { SEMITONES_PER_OCTAVE } from '../music/tuning';
import type { TimedNote } from '../sound/timed-notes';
import type { WarmUp } from './warm-ups';

const DEGREES_PER_OCTAVE = 7;
const LAST_NOTE_BEATS = 2;
const GLIDE_BEATS = 2;
const SUSTAINED_NOTE_SEC = 6;

/** A pattern in one key. */
export interface Phrase {
  targets: TimedNote[];
  /** The semitones that a slide passes between two targets. They are shown but not judged. */
  glideNotes: TimedNote[];
}

interface PhraseOptions {
  tonicMidi: number;
  beatSec: number;
  startSec: number;
}

export function getSemitonesFromTonic({ degree, alteration }: ScaleDegree): number {
  const octaveCount = Math.floor((degree - 1) / DEGREES_PER_OCTAVE);
  const semitones = SEMITONES_FROM_TONIC.major[(degree - 1) % DEGREES_PER_OCTAVE];
  return octaveCount * SEMITONES_PER_OCTAVE + semitones + alteration;
}

function listGlideNotes(from: TimedNote, to: TimedNote): TimedNote[] {
  const noteCount = Math.abs(to.midi - from.midi) - 1;
  const noteSec = (to.startSec - from.endSec) / noteCount;
  return listIntegers(1, noteCount).map((distance) => ({
    midi: from.midi + distance * Math.sign(to.midi - from.midi),
    startSec: from.endSec + (distance - 1) * noteSec,
    endSec: from.endSec + distance * noteSec,
  }));
}

export function createPhrase(
  { degrees, articulation }: Pick<WarmUp, 'degrees' | 'articulation'>,
  { tonicMidi, beatSec, startSec: phraseStartSec }: PhraseOptions,
): Phrase {
  const noteSec = articulation === 'sustained' ? SUSTAINED_NOTE_SEC : beatSec;
  const lastNoteSec = Math.max(noteSec, LAST_NOTE_BEATS * beatSec);
  const glideSec = articulation === 'gliding' ? GLIDE_BEATS * beatSec : 0;
  const targets = degrees.map((degree, index) => {
    const startSec = phraseStartSec + index * (noteSec + glideSec);
    const endSec = startSec + (index === degrees.length - 1 ? lastNoteSec : noteSec);
    return { midi: tonicMidi + getSemitonesFromTonic(degree), startSec, endSec };
  });
  const glideNotes =
    glideSec > 0 ? targets.slice(1).flatMap((to, index) => listGlideNotes(targets[index], to)) : [];
  return { targets, glideNotes };
}
