import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { createStore } from 'zustand';

import { formatCentsSpread } from '../../core/history/result-descriptions';
import { formatSeconds } from '../../core/text/quantities';
import { Column } from '../../ui/layout';
import { mapSignal, type Signal } from '../../ui/signals/signal';
import { SignalText } from '../../ui/signals/signal-text';
import { useWindowLayout } from '../../ui/use-window-layout';
import { CaptionedNote } from '../../widgets/exercise/captioned-note';
import { ReadoutRow } from '../../widgets/exercise/readout-row';

export interface RunProgress {
  durationSec: number;
  stdCents?: number;
}

export const NO_PROGRESS: RunProgress = { durationSec: 0 };
const NO_PROGRESS_SIGNAL = createStore(() => NO_PROGRESS);

interface NoteAndTimerProps {
  midi: number | null;
  progress?: Signal<RunProgress>;
}

/** The timer must leave room for the note. */
const MAX_FONT_SCALE = 1.2;

function formatStability({ stdCents }: RunProgress): string {
  return stdCents === undefined ? 'Stability —' : `Stability ${formatCentsSpread(stdCents)}`;
}

export function NoteAndTimer({
  midi,
  progress = NO_PROGRESS_SIGNAL,
}: NoteAndTimerProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const { isLarge } = useWindowLayout();
  // A fixed width keeps the note still while the figures change.
  const width = (isLarge ? 176 : 132) * Math.min(fontScale, MAX_FONT_SCALE);
  return (
    <ReadoutRow>
      <CaptionedNote caption="Target" midi={midi} />
      <Column gap="none" align="center" style={[styles.timer, { width }]}>
        <SignalText
          text={mapSignal(progress, ({ durationSec }) => formatSeconds(durationSec))}
          role="timer"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          variant={isLarge ? 'hero' : 'title'}
          style={!isLarge && styles.time}
        />
        <SignalText
          text={mapSignal(progress, formatStability)}
          variant="caption"
          color="textMuted"
          align="center"
        />
      </Column>
    </ReadoutRow>
  );
}

const styles = StyleSheet.create({
  timer: { maxWidth: '55%' },
  time: { fontSize: 36, lineHeight: 44 },
});
