import { CENTS_PER_SEMITONE, classifyIntonation, SEMITONES_PER_OCTAVE } from '../music/tuning';

const CENTS_PER_OCTAVE = CENTS_PER_SEMITONE * SEMITONES_PER_OCTAVE;
const OCTAVE_NAMES = ['an octave', 'two octaves', 'three octaves', 'four octaves'];

/** Returns the signed octave count when `cents` rounds to the target's pitch class, else 0. */
export function getOctaveOffset(cents: number): number {
  const octaveCount = Math.round(cents / CENTS_PER_OCTAVE);
  const isSamePitchClass =
    Math.abs(cents - octaveCount * CENTS_PER_OCTAVE) <= CENTS_PER_SEMITONE / 2;
  return isSamePitchClass && octaveCount !== 0 ? octaveCount : 0;
}

/** Tells a singer who is `cents` from the target what to do. */
export function getGuidance(cents: number, toleranceCents: number): string {
  if (classifyIntonation(cents, toleranceCents) === 'in-tune') return 'Hold it';
  const octaveOffset = getOctaveOffset(cents);
  if (octaveOffset !== 0) {
    const distance = OCTAVE_NAMES[Math.abs(octaveOffset) - 1];
    return `Right note, ${distance} ${octaveOffset < 0 ? 'lower' : 'higher'}`;
  }
  if (Math.abs(cents) > CENTS_PER_SEMITONE) return cents < 0 ? 'Go higher' : 'Go lower';
  return cents < 0 ? 'A little higher' : 'A little lower';
}
