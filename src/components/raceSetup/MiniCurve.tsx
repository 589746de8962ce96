import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';

import { sessionColors } from '@/constants/theme';
import type { WeekVolume } from '@/domain/plan/types';

interface MiniCurveProps {
  weeks: readonly Pick<WeekVolume, 'plannedKm' | 'phase'>[];
  width: number;
  height: number;
  color: string;
}

const BAR_WIDTH_SHARE = 0.72;

/** A decorative weekly curve. The text beside it carries the figures. */
export function MiniCurve({ weeks, width, height, color }: MiniCurveProps): ReactElement {
  const slotWidth = width / weeks.length;
  const peakKm = Math.max(...weeks.map((week) => week.plannedKm));
  return (
    <Svg aria-hidden width={width} height={height}>
      {weeks.map((week, index) => {
        const barHeight = (week.plannedKm / peakKm) * height;
        return (
          <Rect
            key={index}
            x={index * slotWidth}
            y={height - barHeight}
            width={slotWidth * BAR_WIDTH_SHARE}
            height={barHeight}
            rx={slotWidth / 4}
            fill={week.phase === 'taper' ? sessionColors.long : color}
          />
        );
      })}
    </Svg>
  );
}
