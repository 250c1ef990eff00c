import { memo, type ReactNode } from 'react';
import Svg, { Path, type PathProps } from 'react-native-svg';

import {
  buildSegmentShape,
  type GraphScale,
  PATH_UNITS_PER_PIXEL,
  type SegmentShape,
} from '../../core/graph/segment-shape';
import type { TraceSegment } from '../../core/graph/trace';
import type { Intonation } from '../../core/music/tuning';
import { type Colors, INTONATION_COLORS, useColors } from '../theme';

/** Below this scale, the regular stroke would merge the waves of a vibrato. */
const THIN_STROKE_PIXELS_PER_SEC = 40;

interface SegmentCanvasProps {
  bounds: SegmentShape['bounds'];
  children: ReactNode;
}

export function SegmentCanvas({ bounds, children }: SegmentCanvasProps): ReactNode {
  const { left, top, width, height } = bounds;
  return (
    <Svg
      width={width}
      height={height}
      viewBox={`0 0 ${width * PATH_UNITS_PER_PIXEL} ${height * PATH_UNITS_PER_PIXEL}`}
      // Without `overflow`, a browser keeps a clip for each segment, which slows every frame.
      style={{ position: 'absolute', left, top, overflow: 'visible' }}
    >
      {children}
    </Svg>
  );
}

export function getStrokeProps(
  intonation: Intonation | null,
  scale: GraphScale,
  colors: Colors,
): PathProps {
  const strokePixels = scale.pixelsPerSec < THIN_STROKE_PIXELS_PER_SEC ? 1.8 : 2.5;
  return {
    stroke: colors[intonation === null ? 'textMuted' : INTONATION_COLORS[intonation]],
    strokeWidth: strokePixels * PATH_UNITS_PER_PIXEL,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
    fill: 'none',
  };
}

interface SegmentLineProps {
  segment: TraceSegment;
  scale: GraphScale;
}

export const SegmentLine = memo(function SegmentLine({
  segment,
  scale,
}: SegmentLineProps): ReactNode {
  const colors = useColors();
  const { bounds, paths } = buildSegmentShape(segment, scale);
  return (
    <SegmentCanvas bounds={bounds}>
      {Array.from(paths, ([intonation, pathData]) => (
        <Path
          key={String(intonation)}
          d={pathData}
          {...getStrokeProps(intonation, scale, colors)}
        />
      ))}
    </SegmentCanvas>
  );
});
