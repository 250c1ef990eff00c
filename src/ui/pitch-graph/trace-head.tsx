import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type StoreApi, useStore } from 'zustand';

import type { GraphScale } from '../../core/graph/segment-shape';
import type { TraceHead } from '../../core/graph/trace';
import { compositedStyle } from '../compositing';
import { RADIUS, useColors } from '../theme';
import { SegmentLine } from './segment-line';

const DOT_SIZE = 12;

interface TraceHeadProps {
  store: StoreApi<TraceHead>;
  scale: GraphScale;
}

export function NewestSegmentLine({ store, scale }: TraceHeadProps): ReactNode {
  const segment = useStore(store, (head) => head.newestSegment);
  return segment && <SegmentLine segment={segment} scale={scale} />;
}

export function VoiceDot({ store, scale, x }: TraceHeadProps & { x: number }): ReactNode {
  const colors = useColors();
  const midi = useStore(store, (head) => head.voiceMidi);
  if (midi === undefined) return null;
  const transform = [{ translateX: x }, { translateY: -midi * scale.pixelsPerSemitone }];
  return (
    <View style={[styles.dot, compositedStyle, { transform, backgroundColor: colors.text }]} />
  );
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    left: -DOT_SIZE / 2,
    top: -DOT_SIZE / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: RADIUS.pill,
  },
});
