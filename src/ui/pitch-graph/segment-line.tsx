import { memo, type ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import {
  buildSegmentShape,
  type GraphScale,
  PATH_UNITS_PER_PIXEL,
} from '../../core/graph/segment-shape';
import type { TraceSegment } from '../../core/graph/trace';
import { INTONATION_COLORS, useColors } from '../theme';

/** Below this scale, the regular stroke would merge the waves of a vibrato. */
const THIN_STROKE_PIXELS_PER_SEC = 40;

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
  const { left, top, width, height } = bounds;
  const viewBox = `0 0 ${width * PATH_UNITS_PER_PIXEL} ${height * PATH_UNITS_PER_PIXEL}`;
  const strokePixels = scale.pixelsPerSec < THIN_STROKE_PIXELS_PER_SEC ? 1.8 : 2.5;
  return (
    <Svg
      width={width}
      height={height}
      viewBox={viewBox}
      style={{ position: 'absolute', left, top }}
    >
      {Array.from(paths, ([intonation, pathData]) => {
        const color = intonation === null ? 'textMuted' : INTONATION_COLORS[intonation];
        return (
          <Path
            key={color}
            d={pathData}
            stroke={colors[color]}
            strokeWidth={strokePixels * PATH_UNITS_PER_PIXEL}
            strokeLinecap="round"
            strokeLinejoin="round"
            fill="none"
          />
        );
      })}
    </Svg>
  );
});
