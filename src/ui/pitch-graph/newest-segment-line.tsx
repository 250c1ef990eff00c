import { memo, type ReactNode, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import {
  buildSegmentShape,
  type GraphScale,
  type SegmentShape,
} from '../../core/graph/segment-shape';
import type { TraceHead, TraceSegment } from '../../core/graph/trace';
import type { Intonation } from '../../core/music/tuning';
import { SegmentCanvas, SegmentPath } from './segment-line';
import type { TraceHeadProps } from './trace-head';

const INTONATIONS = ['flat', 'in-tune', 'sharp', null] as const;

type ShapeSelector = (head: TraceHead) => SegmentShape | undefined;

/** Builds each shape once, however many components select it. */
function createShapeSelector(scale: GraphScale): ShapeSelector {
  let segment: TraceSegment | undefined;
  let shape: SegmentShape | undefined;
  return ({ newestSegment }) => {
    if (newestSegment !== segment) {
      segment = newestSegment;
      shape = segment && buildSegmentShape(segment, scale);
    }
    return shape;
  };
}

interface GrowingPathProps extends TraceHeadProps {
  selectShape: ShapeSelector;
  intonation: Intonation | null;
}

function GrowingPath({ store, scale, selectShape, intonation }: GrowingPathProps): ReactNode {
  const pathData = useStore(store, (head) => selectShape(head)?.paths.get(intonation));
  if (pathData === undefined) return null;
  return <SegmentPath pathData={pathData} intonation={intonation} scale={scale} />;
}

/** A refresh renders only the path that has grown, unless the segment's bounds change. */
export const NewestSegmentLine = memo(function NewestSegmentLine(props: TraceHeadProps): ReactNode {
  const { store, scale } = props;
  const selectShape = useMemo(() => createShapeSelector(scale), [scale]);
  const bounds = useStore(
    store,
    useShallow((head) => selectShape(head)?.bounds),
  );
  if (bounds === undefined) return null;
  return (
    <SegmentCanvas bounds={bounds}>
      {INTONATIONS.map((intonation) => (
        <GrowingPath
          key={String(intonation)}
          {...props}
          selectShape={selectShape}
          intonation={intonation}
        />
      ))}
    </SegmentCanvas>
  );
});
