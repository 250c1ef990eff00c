import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { getGuidance } from '../../../core/exercises/guidance';
import { DEFAULT_TOLERANCE_CENTS } from '../../../core/model/exercise-setups';
import { classifyIntonation, getCentsOffset, IN_TUNE_CENTS } from '../../../core/music/tuning';
import type { PitchFrame } from '../../../core/pitch/pitch-frame';
import { useRuntime } from '../../../live/runtime-context';
import { SparseAnnouncement } from '../../../ui/sparse-announcement';
import { INTONATION_LABELS } from '../../../widgets/live-readout/live-intonation';
import type { Guide } from './use-guide';

/** A melody moves on, so the exercises' "Hold it" does not apply. */
function describeOffset(cents: number, toleranceCents: number): string {
  const isInTune = classifyIntonation(cents, toleranceCents) === 'in-tune';
  return isInTune ? INTONATION_LABELS['in-tune'] : getGuidance(cents, toleranceCents);
}

function describeFrame({ pitch, timeSec }: PitchFrame, guide: Guide | null): string {
  if (pitch === null) return '';
  if (guide === null) {
    return describeOffset(getCentsOffset(pitch.centerMidi, pitch.noteMidi), IN_TUNE_CENTS);
  }
  const offset = guide.comparePitch(pitch, timeSec);
  return offset === null ? '' : describeOffset(offset.cents, DEFAULT_TOLERANCE_CENTS);
}

/** Tells a screen reader which way to move: to the guide, or else to the nearest note. */
export function TrackAnnouncement({ guide }: { guide: Guide | null }): ReactNode {
  const { readoutStore } = useRuntime().listening;
  const message = useStore(readoutStore, ({ frame }) => (frame ? describeFrame(frame, guide) : ''));
  return <SparseAnnouncement message={message} />;
}
