import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { classifyInRound, listGraphTargets } from '../../../core/warm-ups/round-display';
import { LivePitchGraph } from '../../../widgets/live-pitch-graph';
import type { WarmUpRunner } from './use-warm-up';

export function RunGraph({ runner }: { runner: WarmUpRunner }): ReactNode {
  const previousAttempt = useStore(runner.store, ({ run }) => run?.previousAttempt);
  // These fields change once a note, whereas the attempt itself changes with every frame.
  const attempt = useStore(
    runner.store,
    useShallow(({ run }) => {
      if (run === null) return null;
      const { round, startSec, notes, toleranceCents } = run.attempt;
      return { round, startSec, notes, toleranceCents };
    }),
  );
  if (attempt === null) return null;

  return (
    <LivePitchGraph
      pastSec={3}
      futureSec={4}
      musicalKey={attempt.round.key}
      targets={(previousAttempt ? [previousAttempt, attempt] : [attempt]).flatMap(listGraphTargets)}
      classifyPitch={(pitch, timeSec) => classifyInRound(attempt, pitch, timeSec)}
      isFrameHidden={runner.isOwnSoundAudible}
    />
  );
}
