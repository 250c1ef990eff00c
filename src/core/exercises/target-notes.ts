import type { MidiRange } from '../graph/midi-range';
import { clamp, listIntegers } from '../math/numbers';

/** C2 to C6: the notes that Pitch Match and Long Tone offer as targets. */
export const TARGET_RANGE: MidiRange = { lowMidi: 36, highMidi: 84 };

/** A3 to E4, which nearly every voice can sing. It stands in until a range is saved. */
export const DEFAULT_RANGE: MidiRange = { lowMidi: 57, highMidi: 64 };

export function isInTargetRange(midi: number): boolean {
  return midi >= TARGET_RANGE.lowMidi && midi <= TARGET_RANGE.highMidi;
}

/** Parses a MIDI number from a link. Returns null unless it is a valid target. */
export function parseTarget(text: string | undefined): number | null {
  const midi = Number(text);
  return Number.isInteger(midi) && isInTargetRange(midi) ? midi : null;
}

function clampToTargetRange(midi: number): number {
  return clamp(midi, TARGET_RANGE.lowMidi, TARGET_RANGE.highMidi);
}

/** Picks a target within `range`, other than `currentMidi` if possible. `random` is in [0, 1). */
export function pickRandomTarget(range: MidiRange, currentMidi: number, random: number): number {
  const lowMidi = clampToTargetRange(range.lowMidi);
  const highMidi = clampToTargetRange(range.highMidi);
  const candidates = listIntegers(lowMidi, highMidi).filter((midi) => midi !== currentMidi);
  return candidates[Math.floor(random * candidates.length)] ?? currentMidi;
}
