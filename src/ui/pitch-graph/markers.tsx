import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GraphScale } from '../../core/graph/segment-shape';
import { CENTS_PER_SEMITONE, IN_TUNE_CENTS } from '../../core/music/tuning';
import { useColors } from '../theme';
import { LABEL_WIDTH } from './lanes';

interface MarkerProps {
  midi: number;
  scale: GraphScale;
}

export const InTuneBand = memo(function InTuneBand({ midi, scale }: MarkerProps): ReactNode {
  const colors = useColors();
  const height = ((2 * IN_TUNE_CENTS) / CENTS_PER_SEMITONE) * scale.pixelsPerSemitone;
  const top = -midi * scale.pixelsPerSemitone - height / 2;
  return <View style={[styles.band, { top, height, backgroundColor: colors.inTune }]} />;
});

export const Playhead = memo(function Playhead({ x }: { x: number }): ReactNode {
  const colors = useColors();
  return <View style={[styles.playhead, { left: x, backgroundColor: colors.textMuted }]} />;
});

const styles = StyleSheet.create({
  band: { position: 'absolute', left: LABEL_WIDTH, right: 0, opacity: 0.3 },
  playhead: { position: 'absolute', top: 0, bottom: 0, width: 1, opacity: 0.5 },
});
