import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { convertMidiToHz } from '../../core/music/tuning';
import type { Pitch } from '../../core/pitch/pitch-frame';
import { useSettings } from '../../live/storage/use-settings';
import { mapSignal } from '../../ui/signals/signal';
import { SignalText } from '../../ui/signals/signal-text';
import { TYPOGRAPHY } from '../../ui/theme';
import { usePitchSignal } from '../../widgets/live-readout/use-live-pitch';

/** With larger text, the line wraps when it includes a vibrato. */
const MAX_SINGLE_LINE_FONT_SCALE = 1.3;

function formatDetails({ centerMidi, vibrato }: Pitch, a4Hz: number): string {
  const frequency = `${convertMidiToHz(centerMidi, a4Hz).toFixed(1)} Hz`;
  if (vibrato === null) return frequency;
  return `${frequency} · vibrato ${vibrato.rateHz.toFixed(1)} Hz ±${Math.round(vibrato.widthCents)}`;
}

/** The frequency of the sung note, and its vibrato if it has one. */
export function PitchDetails({ silenceText }: { silenceText: string }): ReactNode {
  const { a4Hz } = useSettings();
  const details = mapSignal(usePitchSignal(), (pitch) =>
    pitch ? formatDetails(pitch, a4Hz) : silenceText,
  );
  const { fontScale } = useWindowDimensions();
  // The height is reserved so that the graph does not move when a vibrato starts.
  const lineCount = fontScale > MAX_SINGLE_LINE_FONT_SCALE ? 2 : 1;
  const minHeight = lineCount * TYPOGRAPHY.caption.lineHeight * fontScale;
  return (
    <SignalText
      text={details}
      variant="caption"
      color="textMuted"
      align="center"
      style={{ minHeight }}
    />
  );
}
