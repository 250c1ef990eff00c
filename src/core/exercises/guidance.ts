import { CENTS_PER_SEMITONE, classifyIntonation, SEMITONES_PER_OCTAVE } from '../music/tuning';
import { formatCents, formatCount } from '../text/quantities';

const CENTS_PER_OCTAVE = CENTS_PER_SEMITONE * SEMITONES_PER_OCTAVE;
const OCTAVE_NAMES = ['an octave', 'two octaves', 'three octaves', 'four octaves'];

/** Returns the signed octave count when `cents` rounds to the target's pitch class, else 0. */
export function getOctaveOffset(cents: number): number {
  const octaveCount = Math.round(cents / CENTS_PER_OCTAVE);
  const isSamePitchClass =
    Math.abs(cents - octaveCount * CENTS_PER_OCTAVE) <= CENTS_PER_SEMITONE / 2;
  return isSamePitchClass && octaveCount !== 0 ? octaveCount : 0;
}

export function formatOctaveOffset(octaveOffset: number): string {
  return `${OCTAVE_NAMES[Math.abs(octaveOffset) - 1]} ${octaveOffset < 0 ? 'lower' : 'higher'}`;
}

export function describeOctaveOffset(octaveOffset: number): string {
  return `Right note, ${formatOctaveOffset(octaveOffset)}`;
}

/** Tells a singer who is `cents` from the target what to do. */
export function getGuidance(cents: number, toleranceCents: number): string {
  if (classifyIntonation(cents, toleranceCents) === 'in-tune') return 'Hold it';
  const octaveOffset = getOctaveOffset(cents);
  if (octaveOffset !== 0) return describeOctaveOffset(octaveOffset);
  if (Math.abs(cents) > CENTS_PER_SEMITONE) return cents < 0 ? 'Go higher' : 'Go lower';
  return cents < 0 ? 'A little higher' : 'A little lower';
}

/** Null for a distance that reads better in cents. */
function formatSemitones(cents: number): string | null {
  const semitoneCount = Math.round(Math.abs(cents) / CENTS_PER_SEMITONE);
  return semitoneCount < 2 ? null : formatCount(semitoneCount, 'semitone');
}

/** The figure shown beside the guidance; null when the guidance already names the octave. */
export function formatDistance(cents: number): string | null {
  if (getOctaveOffset(cents) !== 0) return null;
  return formatSemitones(cents) ?? formatCents(cents);
}

/** Says where the voice first settled, such as `started 32 cents flat`. */
export function describeSettling(settledCents: number | null, toleranceCents: number): string {
  if (settledCents === null) return 'no steady note';
  const octaveOffset = getOctaveOffset(settledCents);
  if (octaveOffset !== 0) return `started ${formatOctaveOffset(octaveOffset)}`;
  const intonation = classifyIntonation(settledCents, toleranceCents);
  if (intonation === 'in-tune') return `started in tune, ${formatCents(settledCents)}`;
  const distance = formatSemitones(settledCents) ?? `${Math.abs(settledCents)} cents`;
  return `started ${distance} ${intonation}`;
}
