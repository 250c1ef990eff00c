import { memo, type ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import {
  buildSegmentShape,
  type GraphScale,
  PATH_UNITS_PER_PIXEL,
} from '../../core/graph/segment-shape';
import type { TraceSegment } from '../../core/graph/trace';
import { INTONATION_COLORS, useColors } from '../theme';

const STROKE_WIDTH = 2.5 * PATH_UNITS_PER_PIXEL;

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
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
            strokeLinejoin="round"
            fill="none"
          />
        );
      })}
    </Svg>
  );
});
