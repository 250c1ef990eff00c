import { clamp, listIntegers } from '../math/numbers';
import type { NoteRange } from '../model/voice-type';

/** C2 to C6: the notes that Pitch Match and Long Tone offer as targets. */
export const TARGET_RANGE: NoteRange = { lowMidi: 36, highMidi: 84 };

/** A3 to E4, which nearly every voice can sing. It stands in until a range is saved. */
export const DEFAULT_RANGE: NoteRange = { lowMidi: 57, highMidi: 64 };

export function clampToTargetRange(midi: number): number {
  return clamp(midi, TARGET_RANGE.lowMidi, TARGET_RANGE.highMidi);
}

/** Picks a target within `range`, other than `currentMidi` if possible. `random` is in [0, 1). */
export function pickRandomTarget(range: NoteRange, currentMidi: number, random: number): number {
  const lowMidi = clampToTargetRange(range.lowMidi);
  const highMidi = clampToTargetRange(range.highMidi);
  const candidates = listIntegers(lowMidi, highMidi).filter((midi) => midi !== currentMidi);
  return candidates[Math.floor(random * candidates.length)] ?? currentMidi;
}
