import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { isInTargetRange } from '../../core/exercises/target-notes';
import { SEMITONES_PER_OCTAVE } from '../../core/music/tuning';
import { OctaveOffer } from '../../widgets/exercise/octave-offer';
import type { PitchMatch } from './use-pitch-match';

export function MatchOctaveOffer({ match }: { match: PitchMatch }): ReactNode {
  const { targetMidi } = match.setup;
  const octaveOffset = useStore(match.runner.store, (state) =>
    state.phase === 'idle' ? 0 : state.attempt.octaveOffset,
  );
  const sungMidi = targetMidi + SEMITONES_PER_OCTAVE * octaveOffset;
  if (octaveOffset === 0 || !isInTargetRange(sungMidi)) return null;
  return (
    <OctaveOffer
      targetMidi={targetMidi}
      octaveOffset={octaveOffset}
      onAccept={() => match.moveTarget(sungMidi)}
    />
  );
}
