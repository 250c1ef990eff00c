import { scaleLinear, scaleTime } from 'd3-scale';

export const PLOT_HEIGHT = 140;

/** Keeps the dots at the plot's edges whole. */
const PLOT_INSET = 8;

const TICK_COUNT = 4;

export interface ChartPoint {
  date: Date;
  values: number[];
}

export interface ChartLayout {
  ticks: { value: number; y: number }[];
  /** One line for each of a point's values. */
  lines: { x: number; y: number }[][];
}

/** `points` must be ordered by date and not empty. A single point is centered. */
export function computeChartLayout(points: ChartPoint[], width: number): ChartLayout {
  const values = points.flatMap((point) => point.values);
  const scaleX = scaleTime(
    [points[0].date, points[points.length - 1].date],
    [PLOT_INSET, width - PLOT_INSET],
  );
  // The margin gives equal values an axis with at least two integer ticks.
  const scaleY = scaleLinear(
    [Math.max(0, Math.min(...values) - 1), Math.max(...values) + 1],
    [PLOT_HEIGHT - PLOT_INSET, PLOT_INSET],
  ).nice(TICK_COUNT);

  return {
    ticks: scaleY
      .ticks(TICK_COUNT)
      .filter(Number.isInteger)
      .map((value) => ({ value, y: scaleY(value) })),
    lines: points[0].values.map((_, lineIndex) =>
      points.map((point) => ({ x: scaleX(point.date), y: scaleY(point.values[lineIndex]) })),
    ),
  };
}

export function findNearestIndex({ lines }: ChartLayout, x: number): number {
  const distances = lines[0].map((position) => Math.abs(position.x - x));
  return distances.indexOf(Math.min(...distances));
}
