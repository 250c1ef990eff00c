import { getRangeCenter, getRangeSpan, type MidiRange } from '../graph/midi-range';

export const VOICE_TYPES = ['bass', 'baritone', 'tenor', 'alto', 'mezzo', 'soprano'] as const;
type KnownVoiceType = (typeof VOICE_TYPES)[number];
type VoiceType = KnownVoiceType | 'unknown';

const MIN_SPAN_SEMITONES = 5;

/** Lowest range midpoint of each type. A midpoint between two bands takes the lower type. */
const MIN_MIDPOINT_MIDI: Record<KnownVoiceType, number> = {
  bass: 0,
  baritone: 52, // E3
  tenor: 56, // G♯3
  alto: 60, // C4
  mezzo: 65, // F4
  soprano: 67.5, // above G4
};

export const TYPICAL_RANGES: Record<KnownVoiceType, MidiRange> = {
  bass: { lowMidi: 40, highMidi: 60 }, // E2–C4
  baritone: { lowMidi: 43, highMidi: 64 }, // G2–E4
  tenor: { lowMidi: 48, highMidi: 67 }, // C3–G4
  alto: { lowMidi: 53, highMidi: 74 }, // F3–D5
  mezzo: { lowMidi: 57, highMidi: 77 }, // A3–F5
  soprano: { lowMidi: 60, highMidi: 81 }, // C4–A5
};

export const VOICE_TYPE_LABELS: Record<VoiceType, string> = {
  bass: 'Bass',
  baritone: 'Baritone',
  tenor: 'Tenor',
  alto: 'Alto',
  mezzo: 'Mezzo',
  soprano: 'Soprano',
  unknown: 'Unknown',
};

/** Returns null when `lowMidi` is above `highMidi`: such a range is rejected. */
export function estimateVoiceType(range: MidiRange): VoiceType | null {
  const spanSemitones = getRangeSpan(range);
  if (spanSemitones < 0) return null;
  if (spanSemitones < MIN_SPAN_SEMITONES) return 'unknown';
  const midpointMidi = getRangeCenter(range);
  return VOICE_TYPES.findLast((type) => midpointMidi >= MIN_MIDPOINT_MIDI[type]) ?? 'bass';
}
