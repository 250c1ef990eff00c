import { scaleLinear, scaleTime } from 'd3-scale';

import type { AxisFactory } from './value-axes';

export const PLOT_HEIGHT = 140;

/** Keeps the dots at the plot's edges whole. */
const PLOT_INSET = 8;

interface ChartPoint {
  date: Date;
  values: number[];
}

export interface ChartLayout {
  ticks: { value: number; y: number }[];
  /** One line for each of a point's values. */
  lines: { x: number; y: number }[][];
}

/** `points` must be ordered by date and not empty. A single point is centered. */
export function computeChartLayout(
  points: ChartPoint[],
  width: number,
  createAxis: AxisFactory,
): ChartLayout {
  const values = points.flatMap((point) => point.values);
  const { domain, tickValues } = createAxis(Math.min(...values), Math.max(...values));
  const scaleX = scaleTime(
    [points[0].date, points[points.length - 1].date],
    [PLOT_INSET, width - PLOT_INSET],
  );
  const scaleY = scaleLinear(domain, [PLOT_HEIGHT - PLOT_INSET, PLOT_INSET]);

  return {
    ticks: tickValues.map((value) => ({ value, y: scaleY(value) })),
    lines: points[0].values.map((_, lineIndex) =>
      points.map((point) => ({ x: scaleX(point.date), y: scaleY(point.values[lineIndex]) })),
    ),
  };
}

export function findNearestIndex({ lines }: ChartLayout, x: number): number {
  const distances = lines[0].map((position) => Math.abs(position.x - x));
  return distances.indexOf(Math.min(...distances));
}
