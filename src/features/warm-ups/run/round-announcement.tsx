import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { describeRound, getFeedbackNotes } from '../../../core/warm-ups/round-feedback';
import { Announcement } from '../../../ui/announcement';
import type { WarmUpRunner } from './use-warm-up';

/** Speaks between rounds, because speech during one would reach the microphone. */
export function RoundAnnouncement({ runner }: { runner: WarmUpRunner }): ReactNode {
  const notes = useStore(runner.store, ({ run }) => run && getFeedbackNotes(run));
  const settings = useStore(runner.store, ({ run }) => run?.settings);
  const message = notes && settings ? describeRound(notes, settings.toleranceCents) : '';
  return <Announcement message={message} />;
}
