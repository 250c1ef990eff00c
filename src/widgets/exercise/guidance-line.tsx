import type { ReactNode } from 'react';

import { formatDistance, getGuidance } from '../../core/exercises/guidance';
import type { OwnSoundPhase } from '../../core/exercises/own-sound';
import { classifyIntonation } from '../../core/music/tuning';
import { Announcement } from '../../ui/announcement';
import { INTONATION_COLORS } from '../../ui/theme';
import { PromptText } from './prompt-text';
import { useSparseMessage } from './use-sparse-message';

interface GuidanceLineProps {
  /** Offset from the target; null in silence. */
  cents: number | null;
  toleranceCents: number;
  ownSoundPhase: OwnSoundPhase;
  silenceText?: string;
}

/** What the singer should do now, such as `A little higher · −32 cents`. */
export function GuidanceLine(props: GuidanceLineProps): ReactNode {
  const { cents, toleranceCents, ownSoundPhase, silenceText = 'Your turn: sing it' } = props;
  const guidance = cents === null ? '' : getGuidance(cents, toleranceCents);
  const spokenGuidance = useSparseMessage(guidance);
  return (
    <>
      {cents === null ? (
        <PromptText color="accent">
          {ownSoundPhase === 'playing' ? 'Listen…' : silenceText}
        </PromptText>
      ) : (
        <PromptText color={INTONATION_COLORS[classifyIntonation(cents, toleranceCents)]}>
          {[guidance, formatDistance(cents)].filter(Boolean).join(' · ')}
        </PromptText>
      )}
      <Announcement message={spokenGuidance} />
    </>
  );
}
