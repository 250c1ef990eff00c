import Piano from 'lucide-react-native/icons/piano';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { isInTargetRange } from '../../core/exercises/target-notes';
import { SEMITONES_PER_OCTAVE } from '../../core/music/tuning';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { OctaveOffer } from '../../widgets/exercise/octave-offer';
import type { PitchMatch } from './use-pitch-match';

/** The buttons that change the target during or after an attempt. */
export function TargetActions({ match }: { match: PitchMatch }): ReactNode {
  const { targetMidi } = match.setup;
  const octaveOffset = useStore(match.runner.store, (state) =>
    // The previous attempt remains in the state while the microphone opens for a new target.
    state.phase !== 'idle' && state.attempt.targetMidi === targetMidi
      ? state.attempt.octaveOffset
      : 0,
  );
  const sungMidi = targetMidi + SEMITONES_PER_OCTAVE * octaveOffset;
  return (
    <Row justify="center" gap="lg" canWrap style={styles.row}>
      <Button variant="text" label="Change note" icon={Piano} onPress={match.returnToSetup} />
      {octaveOffset !== 0 && isInTargetRange(sungMidi) && (
        <OctaveOffer
          targetMidi={targetMidi}
          octaveOffset={octaveOffset}
          onAccept={() => match.moveTarget(sungMidi)}
        />
      )}
    </Row>
  );
}

// Reserves the offer's height, so that the graph does not move when it appears.
const styles = StyleSheet.create({ row: { minHeight: 52 } });
