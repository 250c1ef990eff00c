import type { ReactNode } from 'react';

import { describeOctaveOffset } from '../../core/exercises/guidance';
import type { NoteAttempt } from '../../core/exercises/note-attempt';
import type { MusicalKey } from '../../core/music/keys';
import { GuidanceLine } from './guidance-line';
import { NoteAndRing } from './note-and-ring';

interface AttemptReadoutProps {
  attempt: NoteAttempt;
  caption: string;
  goalSec: number;
  musicalKey?: MusicalKey;
}

export function AttemptReadout({ attempt, ...noteProps }: AttemptReadoutProps): ReactNode {
  const { targetMidi, inTuneHold, cents, toleranceCents, ownSoundPhase, octaveOffset } = attempt;
  return (
    <>
      <NoteAndRing {...noteProps} midi={targetMidi} heldFrames={inTuneHold.heldFrames} />
      <GuidanceLine
        cents={cents}
        toleranceCents={toleranceCents}
        ownSoundPhase={ownSoundPhase}
        silenceText={octaveOffset === 0 ? undefined : describeOctaveOffset(octaveOffset)}
      />
    </>
  );
}
