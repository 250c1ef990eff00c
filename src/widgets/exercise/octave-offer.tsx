import type { ReactNode } from 'react';

import type { MusicalKey } from '../../core/music/keys';
import { SEMITONES_PER_OCTAVE } from '../../core/music/tuning';
import { Button } from '../../ui/button';
import { useNoteNames } from '../use-note-names';

interface OctaveOfferProps {
  targetMidi: number;
  octaveOffset: number;
  musicalKey?: MusicalKey;
  onAccept: () => void;
}

export function OctaveOffer({
  targetMidi,
  octaveOffset,
  musicalKey,
  onAccept,
}: OctaveOfferProps): ReactNode {
  const { formatAbsoluteName } = useNoteNames(musicalKey);
  const sungName = formatAbsoluteName(targetMidi + SEMITONES_PER_OCTAVE * octaveOffset);
  return <Button label={`Move to ${sungName}`} onPress={onAccept} />;
}
