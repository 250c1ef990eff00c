import type { ReactNode } from 'react';

import { convertMidiToHz } from '../../core/music/tuning';
import type { Pitch } from '../../core/pitch/pitch-frame';
import { useSettings } from '../../live/storage/use-settings';
import { Text } from '../../ui/text';
import { useLivePitch } from '../../widgets/live-readout/use-live-pitch';

function formatDetails({ centerMidi, vibrato }: Pitch, a4Hz: number): string {
  const frequency = `${convertMidiToHz(centerMidi, a4Hz).toFixed(1)} Hz`;
  if (vibrato === null) return frequency;
  return `${frequency} · vibrato ${vibrato.rateHz.toFixed(1)} Hz ±${Math.round(vibrato.widthCents)}`;
}

/** The frequency of the sung note, and its vibrato if it has one. */
export function PitchDetails({ silenceText }: { silenceText: string }): ReactNode {
  const { a4Hz } = useSettings();
  const details = useLivePitch((pitch) => formatDetails(pitch, a4Hz));
  return (
    <Text variant="caption" color="textMuted" align="center">
      {details ?? silenceText}
    </Text>
  );
}
