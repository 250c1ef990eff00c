import type { ReactNode } from 'react';
import Svg, { Circle, G, Line, Polygon, Polyline } from 'react-native-svg';

import { useColors } from '../../../ui/theme';
import { type ChartLayout, PLOT_HEIGHT } from './chart-layout';

/** With less room than this for each point, dots would hide the line. */
const MIN_DOT_SPACING = 9;

interface ChartPlotProps {
  layout: ChartLayout;
  width: number;
  selectedIndex: number;
}

function formatPositions(positions: { x: number; y: number }[]): string {
  return positions.map(({ x, y }) => `${x},${y}`).join(' ');
}

export function ChartPlot({
  layout: { ticks, lines },
  width,
  selectedIndex,
}: ChartPlotProps): ReactNode {
  const colors = useColors();
  const hasDots = width / lines[0].length >= MIN_DOT_SPACING;
  const selectedPositions = lines.map((line) => line[selectedIndex]);
  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      {ticks.map(({ value, y }) => (
        <Line key={value} x1={0} x2={width} y1={y} y2={y} stroke={colors.line} />
      ))}
      {lines.length === 2 && (
        <G opacity={0.2}>
          <Polygon
            points={formatPositions([...lines[0], ...[...lines[1]].reverse()])}
            fill={colors.accent}
          />
          <Polyline
            points={formatPositions(selectedPositions)}
            stroke={colors.accent}
            strokeWidth={10}
          />
        </G>
      )}
      {lines.map((line, lineIndex) => (
        <G key={lineIndex} fill={colors.accent}>
          <Polyline
            points={formatPositions(line)}
            fill="none"
            stroke={colors.accent}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
          {hasDots && line.map(({ x, y }, index) => <Circle key={index} cx={x} cy={y} r={3.5} />)}
        </G>
      ))}
      {selectedPositions.map(({ x, y }, lineIndex) => (
        <Circle
          key={lineIndex}
          cx={x}
          cy={y}
          r={5}
          fill={colors.card}
          stroke={colors.accent}
          strokeWidth={3}
        />
      ))}
    </Svg>
  );
}
