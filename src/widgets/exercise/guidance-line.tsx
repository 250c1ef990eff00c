import type { ReactNode } from 'react';

import { formatDistance, getGuidance } from '../../core/exercises/guidance';
import type { OwnSoundPhase } from '../../core/exercises/own-sound';
import { classifyIntonation } from '../../core/music/tuning';
import { SparseAnnouncement } from '../../ui/sparse-announcement';
import { INTONATION_COLORS } from '../../ui/theme';
import { PromptText } from './prompt-text';

interface GuidanceLineProps {
  /** Offset from the target; null in silence. */
  cents: number | null;
  toleranceCents: number;
  ownSoundPhase: OwnSoundPhase;
  silenceText?: string;
  /** What a screen reader says in silence. */
  silenceAnnouncement?: string;
}

/** What the singer should do now, such as `A little higher · −32 cents`. */
export function GuidanceLine({
  cents,
  toleranceCents,
  ownSoundPhase,
  silenceText = 'Your turn: sing it',
  silenceAnnouncement = '',
}: GuidanceLineProps): ReactNode {
  const guidance = cents === null ? silenceAnnouncement : getGuidance(cents, toleranceCents);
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
      <SparseAnnouncement message={guidance} />
    </>
  );
}
