import type { ReactNode } from 'react';
import { type StoreApi, useStore } from 'zustand';

import type { RangeCheckState } from '../../core/exercises/range-check';
import { Announcement } from '../../ui/announcement';
import { useNoteNames } from '../../widgets/use-note-names';
import { REJECTION_TITLE, STEP_TEXTS } from './step-texts';

function describeProgress(state: RangeCheckState, formatName: (midi: number) => string): string {
  if (state.phase === 'rejected') return REJECTION_TITLE;
  if (state.phase === 'finished') {
    return `Your range is ${formatName(state.result.lowMidi)} to ${formatName(state.result.highMidi)}`;
  }
  const { prompt, describeFurthest } = STEP_TEXTS[state.phase];
  return state.furthestNote ? describeFurthest(formatName(state.furthestNote.targetMidi)) : prompt;
}

export function RangeAnnouncement({ store }: { store: StoreApi<RangeCheckState> }): ReactNode {
  const { formatName } = useNoteNames();
  return <Announcement message={useStore(store, (state) => describeProgress(state, formatName))} />;
}
