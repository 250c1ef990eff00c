import type { MusicalKey } from '../../core/music/keys';
import { getKeyChords, type ChordRef, type ChordSize } from '../../core/piano/chords';
import type { Hand } from '../../core/piano/fingering';
import { voiceChord, type Voicing } from '../../core/piano/voicing';

/** What the Piano tab's chips have selected. */
export interface ChordSelection {
  chordIndex: number;
  size: ChordSize;
  inversion: number;
  hand: Hand;
}

export function resolveSelection(
  { chordIndex, size, inversion, hand }: ChordSelection,
  key: MusicalKey,
): { chord: ChordRef; voicing: Voicing } {
  const chord = getKeyChords(key.mode, size)[chordIndex];
  return { chord, voicing: voiceChord(chord, { key, hand, inversion }) };
}
