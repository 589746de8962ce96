import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { GlowPath } from '@/components/shared/GlowPath';
import { colors, sessionColors } from '@/constants/theme';
import type { SplitChart } from '@/domain/share/splitChart';

import { CardSvg } from './CardSvg';

interface PaceLineProps {
  chart: SplitChart;
  width: number;
  height: number;
}

export const PACE_LINE_COLOR = sessionColors.intervals;
const GLOW_RADIUS = 12;

/** The pace of each split as a neon line. Higher is faster, and a dot marks the fastest split. */
export function PaceLine({ chart, width, height }: PaceLineProps): ReactElement {
  const { levels, fastestIndex } = chart;
  const stepX = width / (levels.length - 1);
  const points = levels.map((level, index) => ({ x: index * stepX, y: (1 - level) * height }));
  const fastest = points[fastestIndex];
  const path = `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`;
  return (
    <CardSvg width={width} height={height} bleed={GLOW_RADIUS + 2}>
      <GlowPath d={path} color={PACE_LINE_COLOR} strokeWidth={3.5} glowRadius={GLOW_RADIUS} />
      <Path
        d={path}
        fill="none"
        stroke={colors.text}
        strokeOpacity={0.55}
        strokeWidth={1}
        strokeLinejoin="round"
      />
      {fastest && (
        <Circle
          cx={fastest.x}
          cy={fastest.y}
          r={4.5}
          fill={colors.text}
          stroke={PACE_LINE_COLOR}
          strokeWidth={2}
        />
      )}
    </CardSvg>
  );
}
