import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { isInTargetRange } from '../../core/exercises/target-notes';
import { SEMITONES_PER_OCTAVE } from '../../core/music/tuning';
import { OctaveOffer } from '../../widgets/exercise/octave-offer';
import { TargetGraph } from '../../widgets/exercise/target-graph';
import type { PitchMatch } from './use-pitch-match';

export function MatchGraph({
  match: { runner, setup, moveTarget },
}: {
  match: PitchMatch;
}): ReactNode {
  const octaveOffset = useStore(runner.store, (state) =>
    state.phase === 'idle' ? 0 : state.attempt.octaveOffset,
  );
  const sungMidi = setup.targetMidi + SEMITONES_PER_OCTAVE * octaveOffset;
  return (
    <TargetGraph target={setup} isOwnSoundAudible={runner.isOwnSoundAudible}>
      {octaveOffset !== 0 && isInTargetRange(sungMidi) && (
        <OctaveOffer
          targetMidi={setup.targetMidi}
          octaveOffset={octaveOffset}
          onAccept={() => moveTarget(sungMidi)}
        />
      )}
    </TargetGraph>
  );
}
