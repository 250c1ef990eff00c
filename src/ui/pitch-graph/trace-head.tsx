import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type StoreApi, useStore } from 'zustand';

import type { GraphScale } from '../../core/graph/segment-shape';
import type { TraceHead } from '../../core/graph/trace';
import { CENTS_PER_SEMITONE, IN_TUNE_CENTS } from '../../core/music/tuning';
import { compositedStyle } from '../compositing';
import { mapSignal } from '../signals/signal';
import { SignalTransform } from '../signals/signal-transform';
import { RADIUS, useColors } from '../theme';
import { LABEL_WIDTH } from './lanes';

const DOT_SIZE = 12;

export interface TraceHeadProps {
  store: StoreApi<TraceHead>;
  scale: GraphScale;
}

export function VoiceDot({ store, scale, x }: TraceHeadProps & { x: number }): ReactNode {
  const colors = useColors();
  const isSilent = useStore(store, (head) => head.voiceMidi === undefined);
  if (isSilent) return null;
  return (
    <SignalTransform
      operation="translateY"
      amount={mapSignal(store, ({ voiceMidi = 0 }) => -voiceMidi * scale.pixelsPerSemitone)}
      style={[
        styles.dot,
        compositedStyle,
        { left: x - DOT_SIZE / 2, backgroundColor: colors.text },
      ]}
    />
  );
}

export function InTuneBand({ store, scale }: TraceHeadProps): ReactNode {
  const colors = useColors();
  const midi = useStore(store, (head) => head.noteMidi);
  if (midi === undefined) return null;
  const height = ((2 * IN_TUNE_CENTS) / CENTS_PER_SEMITONE) * scale.pixelsPerSemitone;
  const top = -midi * scale.pixelsPerSemitone - height / 2;
  return <View style={[styles.band, { top, height, backgroundColor: colors.inTune }]} />;
}

const styles = StyleSheet.create({
  band: { position: 'absolute', left: LABEL_WIDTH, right: 0, opacity: 0.3 },
  dot: {
    position: 'absolute',
    top: -DOT_SIZE / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: RADIUS.pill,
  },
});
