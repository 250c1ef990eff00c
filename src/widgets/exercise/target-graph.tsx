import type { ReactNode } from 'react';

import { classifyAgainstTarget, type Target } from '../../core/exercises/note-attempt';
import type { MusicalKey } from '../../core/music/keys';
import { LivePitchGraph } from '../live-pitch-graph';

interface TargetGraphProps {
  /** Null colors the line against the nearest note. */
  target: Target | null;
  isOwnSoundAudible: () => boolean;
  musicalKey?: MusicalKey;
}

export function TargetGraph({
  target,
  isOwnSoundAudible,
  musicalKey,
}: TargetGraphProps): ReactNode {
  return (
    <LivePitchGraph
      pastSec={5}
      futureSec={1}
      musicalKey={musicalKey}
      isFrameHidden={isOwnSoundAudible}
      targets={
        target ? [{ midi: target.targetMidi, toleranceCents: target.toleranceCents }] : undefined
      }
      classifyPitch={target ? (pitch) => classifyAgainstTarget(pitch, target) : undefined}
    />
  );
}
