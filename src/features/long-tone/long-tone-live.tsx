import type { ReactNode } from 'react';
import { type StoreApi, useStore } from 'zustand';

import {
  type ActiveLongTone,
  getTargetMidi,
  type LongToneState,
} from '../../core/exercises/long-tone';
import { getCurrentCents, getDurationSec } from '../../core/exercises/long-tone-run';
import { getStdCents } from '../../core/exercises/offset-statistics';
import { DEFAULT_TOLERANCE_CENTS } from '../../core/model/exercise-setups';
import { SplitLayout } from '../../ui/split-layout';
import { GuidanceLine } from '../../widgets/exercise/guidance-line';
import { TargetGraph } from '../../widgets/exercise/target-graph';
import { LiveWaveform } from './live-waveform';
import { NoteAndTimer } from './note-and-timer';

interface LongToneLiveProps {
  store: StoreApi<LongToneState>;
  isOwnSoundAudible: () => boolean;
}

const HINT_BY_DROP_REASON = {
  'too-short': 'Again, a little longer',
  unsteady: 'Again, on one steady note',
};

function getRetryHint({ run, dropReason }: ActiveLongTone): string | undefined {
  if (dropReason === null || getDurationSec(run) > 0) return undefined;
  return HINT_BY_DROP_REASON[dropReason];
}

function getPrompt({ run, chosenMidi }: ActiveLongTone): string {
  if (getDurationSec(run) > 0) return 'Keep it steady…';
  return chosenMidi === null ? 'Breathe in, then hold a note' : 'Breathe in, then hold it';
}

function Readout({ store }: Pick<LongToneLiveProps, 'store'>): ReactNode {
  const state = useStore(store);
  if (state.phase !== 'active') return null;
  const { run, ownSoundPhase } = state;
  const targetMidi = getTargetMidi(state);
  const retryHint = getRetryHint(state);
  return (
    <>
      <NoteAndTimer
        midi={targetMidi}
        durationSec={getDurationSec(run)}
        stdCents={run.lock ? getStdCents(run.lock.statistics) : undefined}
      />
      <GuidanceLine
        cents={targetMidi === null ? null : getCurrentCents(run.noteWindow, targetMidi)}
        toleranceCents={DEFAULT_TOLERANCE_CENTS}
        ownSoundPhase={ownSoundPhase}
        silenceText={retryHint ?? getPrompt(state)}
        silenceAnnouncement={retryHint}
      />
    </>
  );
}

export function LongToneLive({ store, isOwnSoundAudible }: LongToneLiveProps): ReactNode {
  const targetMidi = useStore(store, (state) =>
    state.phase === 'active' ? getTargetMidi(state) : null,
  );
  return (
    <SplitLayout
      summary={
        <>
          <Readout store={store} />
          <LiveWaveform />
        </>
      }
    >
      <TargetGraph
        target={
          targetMidi === null ? null : { targetMidi, toleranceCents: DEFAULT_TOLERANCE_CENTS }
        }
        isOwnSoundAudible={isOwnSoundAudible}
      />
    </SplitLayout>
  );
}
