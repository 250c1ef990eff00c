import type { KeyMode, MusicalKey } from '../music/keys';
import { getPitchClass } from '../music/tuning';
import { getEndSec, type TimedNote } from '../sound/timed-notes';
import { createPhrase, getSemitonesFromTonic, type Phrase } from './phrase';
import type { WarmUp } from './warm-ups';

/** Silence before a new pattern, in which to read its name and vowel. */
const PREPARATION_SEC = 2;

/**
 * The cue is one bar of four pulses: the chord, the first note, and two to breathe in. Those two
 * must outlast the piano's release (0.35 s) and its decay at the microphone (0.85 s).
 */
const MIN_PULSE_SEC = 0.6;
const CUE_PULSE_COUNT = 4;

/** C3. A lower chord is indistinct, especially on a phone's loudspeaker. */
const LOWEST_CHORD_ROOT_MIDI = 48;
const TRIAD_SEMITONES: Record<KeyMode, number[]> = { major: [0, 4, 7], minor: [0, 3, 7] };

/** One call and response. Its times count from the moment at which its start is heard. */
export interface Round extends Phrase {
  key: MusicalKey;
  /** What the piano plays before the singer's turn. */
  cueNotes: TimedNote[];
  /** The part of `cueNotes` that plays the whole pattern; empty after the first round. */
  demonstration: TimedNote[];
  durationSec: number;
}

interface RoundOptions {
  tonicMidi: number;
  beatSec: number;
  /** Whether the piano first plays the whole pattern. */
  hasDemonstration: boolean;
}

function getMode({ degrees }: WarmUp): KeyMode {
  const pitchClasses = degrees.map(getSemitonesFromTonic).map(getPitchClass);
  const hasThird = (mode: KeyMode): boolean => pitchClasses.includes(TRIAD_SEMITONES[mode][1]);
  return hasThird('minor') && !hasThird('major') ? 'minor' : 'major';
}

function listDemonstrationNotes(warmUp: WarmUp, options: RoundOptions): TimedNote[] {
  // A piano note decays, so it cannot demonstrate a long tone's length.
  const articulation = warmUp.articulation === 'sustained' ? 'stepped' : warmUp.articulation;
  const { targets, glideNotes } = createPhrase(
    { ...warmUp, articulation },
    { ...options, startSec: PREPARATION_SEC },
  );
  return [...targets, ...glideNotes];
}

export function createRound(warmUp: WarmUp, options: RoundOptions): Round {
  const { tonicMidi, beatSec, hasDemonstration } = options;
  const key = { root: getPitchClass(tonicMidi), mode: getMode(warmUp) };
  const pulseSec = beatSec * Math.ceil(MIN_PULSE_SEC / beatSec);
  const demonstration = hasDemonstration ? listDemonstrationNotes(warmUp, options) : [];
  const barStartSec = hasDemonstration ? getEndSec(demonstration) + pulseSec : 0;
  const startSec = barStartSec + CUE_PULSE_COUNT * pulseSec;
  const phrase = createPhrase(warmUp, { tonicMidi, beatSec, startSec });

  const createCueNote = (midi: number, pulseIndex: number): TimedNote => ({
    midi,
    startSec: barStartSec + pulseIndex * pulseSec,
    endSec: barStartSec + (pulseIndex + 1) * pulseSec,
  });
  const rootMidi = Math.max(tonicMidi, LOWEST_CHORD_ROOT_MIDI + key.root);
  const chord = TRIAD_SEMITONES[key.mode].map((semitones) =>
    createCueNote(rootMidi + semitones, 0),
  );

  return {
    ...phrase,
    key,
    cueNotes: [...demonstration, ...chord, createCueNote(phrase.targets[0].midi, 1)],
    demonstration,
    durationSec: getEndSec(phrase.targets) + pulseSec,
  };
}
