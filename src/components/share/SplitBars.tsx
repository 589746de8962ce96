import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';

import { colors } from '@/constants/theme';
import type { SplitChart } from '@/domain/share/splitChart';

import { CardSvg } from './CardSvg';

interface SplitBarsProps {
  chart: SplitChart;
  width: number;
  height: number;
}

const MIN_HEIGHT_RATIO = 0.35;
const GAP_RATIO = 0.28;
const MAX_GAP = 5;
const CORNER_RADIUS = 3;

/** One bar a split, rising from the bottom edge. Taller is faster, and the fastest is white. */
export function SplitBars({ chart, width, height }: SplitBarsProps): ReactElement {
  const { levels, fastestIndex } = chart;
  const gap = Math.min(MAX_GAP, (width / levels.length) * GAP_RATIO);
  const stepX = (width + gap) / levels.length;
  return (
    <CardSvg width={width} height={height} bleed={1}>
      {levels.map((level, index) => (
        <Rect
          key={index}
          x={index * stepX}
          y={height * (1 - MIN_HEIGHT_RATIO) * (1 - level)}
          width={stepX - gap}
          height={height + CORNER_RADIUS}
          rx={CORNER_RADIUS}
          fill={index === fastestIndex ? colors.text : colors.background}
          stroke={colors.background}
          strokeWidth={1}
        />
      ))}
    </CardSvg>
  );
}
