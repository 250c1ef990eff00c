import { memo, type ReactNode, useMemo } from 'react';

import { buildSegmentShape } from '../../core/graph/segment-shape';
import { mapSignal, useSignal } from '../signals/signal';
import { SignalPath } from '../signals/signal-path';
import { useColors } from '../theme';
import { getStrokeProps, SegmentCanvas } from './segment-line';
import type { TraceHeadProps } from './trace-head';

/** Renders only when the segment's bounds or colors change; its paths grow by themselves. */
export const NewestSegmentLine = memo(function NewestSegmentLine({
  store,
  scale,
}: TraceHeadProps): ReactNode {
  const colors = useColors();
  const shapeSignal = useMemo(() => {
    const segmentSignal = mapSignal(store, (head) => head.newestSegment);
    return mapSignal(segmentSignal, (segment) => segment && buildSegmentShape(segment, scale));
  }, [store, scale]);
  const bounds = useSignal(shapeSignal, (shape) => shape?.bounds);
  const intonations = useSignal(shapeSignal, (shape) => (shape ? [...shape.paths.keys()] : []));
  if (bounds === undefined) return null;
  return (
    <SegmentCanvas bounds={bounds}>
      {intonations.map((intonation) => (
        <SignalPath
          key={String(intonation)}
          pathData={mapSignal(shapeSignal, (shape) => shape?.paths.get(intonation) ?? '')}
          {...getStrokeProps(intonation, scale, colors)}
        />
      ))}
    </SegmentCanvas>
  );
});
