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
import { mapSignal } from '../../ui/signals/signal';
import { SplitLayout } from '../../ui/split-layout';
import { LivePrompt } from '../../widgets/exercise/prompt-text';
import { getGuidancePrompt, type Prompt } from '../../widgets/exercise/prompts';
import { TargetGraph } from '../../widgets/exercise/target-graph';
import { LiveWaveform } from './live-waveform';
import { NO_PROGRESS, NoteAndTimer, type RunProgress } from './note-and-timer';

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

function getInstruction({ run, chosenMidi }: ActiveLongTone): string {
  if (getDurationSec(run) > 0) return 'Keep it steady…';
  return chosenMidi === null ? 'Breathe in, then hold a note' : 'Breathe in, then hold it';
}

function getPrompt(state: LongToneState): Prompt {
  if (state.phase !== 'active') return { text: '' };
  const targetMidi = getTargetMidi(state);
  const retryHint = getRetryHint(state);
  return getGuidancePrompt({
    cents: targetMidi === null ? null : getCurrentCents(state.run.noteWindow, targetMidi),
    toleranceCents: DEFAULT_TOLERANCE_CENTS,
    ownSoundPhase: state.ownSoundPhase,
    silenceText: retryHint ?? getInstruction(state),
    silenceAnnouncement: retryHint,
  });
}

function getProgress(state: LongToneState): RunProgress {
  if (state.phase !== 'active') return NO_PROGRESS;
  const { run } = state;
  const stdCents = run.lock ? getStdCents(run.lock.statistics) : undefined;
  return { durationSec: getDurationSec(run), stdCents };
}

export function LongToneLive({ store, isOwnSoundAudible }: LongToneLiveProps): ReactNode {
  const targetMidi = useStore(store, (state) =>
    state.phase === 'active' ? getTargetMidi(state) : null,
  );
  return (
    <SplitLayout
      summary={
        <>
          <NoteAndTimer midi={targetMidi} progress={mapSignal(store, getProgress)} />
          <LivePrompt prompt={mapSignal(store, getPrompt)} />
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
