import { listAxisTicks } from '@/components/shared/chartScale';
import type { MetricAssessment } from '@/domain/readiness/assessMetric';

export const PLOT_HEIGHT = 104;

/** Space above and below the extreme values, as a share of the distance between them. */
const PADDING_RATIO = 0.18;

/** Keeps nearly equal values from being stretched over the whole height. */
const MIN_PADDING = 1.5;

export interface PlotPoint {
  index: number;
  x: number;
  y: number;
  isOutOfRange: boolean;
}

export interface ChartLayout {
  ticks: number[];
  /** Only the nights with a value. */
  plotPoints: PlotPoint[];
  /** SVG path data, interrupted at each night without a value. */
  linePath: string;
  getX: (index: number) => number;
  getY: (value: number) => number;
}

/** Requires at least one point with a value. Each night is centred in an equal share of `width`. */
export function computeChartLayout(
  { points, baseline }: Pick<MetricAssessment, 'points' | 'baseline'>,
  width: number,
): ChartLayout {
  const values = points.flatMap(({ value }) => value ?? []);
  if (baseline) values.push(baseline.threshold);
  const padding = Math.max(
    MIN_PADDING,
    (Math.max(...values) - Math.min(...values)) * PADDING_RATIO,
  );
  const minValue = Math.max(0, Math.min(...values) - padding);
  const maxValue = Math.max(...values) + padding;

  const getX = (index: number): number => ((index + 0.5) * width) / points.length;
  const getY = (value: number): number =>
    (PLOT_HEIGHT * (maxValue - value)) / (maxValue - minValue);
  const plotPoints = points.flatMap(({ value, isOutOfRange }, index) =>
    value === null ? [] : { index, x: getX(index), y: getY(value), isOutOfRange },
  );
  const linePath = plotPoints
    .map(({ index, x, y }, position) => {
      const command = plotPoints[position - 1]?.index === index - 1 ? 'L' : 'M';
      return `${command}${x.toFixed(1)} ${y.toFixed(1)}`;
    })
    .join('');

  return { ticks: listAxisTicks(minValue, maxValue), plotPoints, linePath, getX, getY };
}
