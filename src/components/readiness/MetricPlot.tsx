import type { ReactElement } from 'react';
import Svg, { Circle, G, Line, Path, Rect } from 'react-native-svg';

import { colors } from '@/constants/theme';
import type { MetricAssessment } from '@/domain/readiness/assessMetric';

import { PLOT_HEIGHT, type ChartLayout, type PlotPoint } from './chartLayout';

interface MetricPlotProps {
  assessment: MetricAssessment;
  layout: ChartLayout;
  width: number;
  selectedIndex: number;
}

export function MetricPlot({
  assessment,
  layout,
  width,
  selectedIndex,
}: MetricPlotProps): ReactElement {
  const { metric, baseline, points } = assessment;
  const { getX, getY } = layout;
  const selectedColor = baseline ? colors.accent : colors.info;

  function renderLevel(value: number, color: string, dashes?: number[]): ReactElement {
    const y = getY(value);
    return <Line x1={0} x2={width} y1={y} y2={y} stroke={color} strokeDasharray={dashes} />;
  }

  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      {layout.ticks.map((tick) => (
        <G key={tick} opacity={0.6}>
          {renderLevel(tick, colors.border)}
        </G>
      ))}
      {baseline && (
        <>
          <Rect
            y={metric === 'restingHr' ? 0 : getY(baseline.threshold)}
            width={width}
            height={metric === 'restingHr' ? getY(baseline.threshold) : PLOT_HEIGHT}
            fill={colors.warning}
            fillOpacity={0.08}
          />
          <G opacity={0.6}>{renderLevel(baseline.threshold, colors.warning)}</G>
          {renderLevel(baseline.mean, colors.muted, [3, 4])}
        </>
      )}
      {selectedIndex < points.length - 1 && (
        <Line
          x1={getX(selectedIndex)}
          x2={getX(selectedIndex)}
          y1={0}
          y2={PLOT_HEIGHT}
          stroke={colors.strongBorder}
        />
      )}
      <Path
        d={layout.linePath}
        fill="none"
        stroke={colors.secondary}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      {layout.plotPoints.map((point) => (
        <PlotMarker
          key={point.index}
          point={point}
          color={point.index === selectedIndex ? selectedColor : colors.secondary}
          isSelected={point.index === selectedIndex}
        />
      ))}
    </Svg>
  );
}

interface PlotMarkerProps {
  point: PlotPoint;
  /** Applies unless the point is out of range. */
  color: string;
  isSelected: boolean;
}

function PlotMarker({ point, color, isSelected }: PlotMarkerProps): ReactElement {
  const circle = { cx: point.x, cy: point.y, fill: point.isOutOfRange ? colors.warning : color };
  if (!isSelected) return <Circle {...circle} r={point.isOutOfRange ? 3.5 : 2.25} />;
  return (
    <>
      <Circle {...circle} r={9} fillOpacity={0.2} />
      <Circle {...circle} r={5} />
    </>
  );
}
