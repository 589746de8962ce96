import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { GlowPath } from '@/components/shared/GlowPath';
import { colors } from '@/constants/theme';

// The figure faces right and is about 115 units tall, with its origin on the ground below the hip.
const POSES = {
  stance: {
    near: 'M7-84 0-52 11-28 2-3 11-2M7-84-3-66 13-64M10-100a4 4 0 1 0 .1 0',
    far: 'M0-52 2-27-23-36-27-28M7-84 11-65 26-72',
  },
  toeOff: {
    near: 'M8-88 0-56-10-31-28-10-24-2M8-88 18-70 34-80M12-106a4 4 0 1 0 .1 0',
    far: 'M0-56 24-45 6-25 12-19M8-88-12-77-5-61',
  },
  flight: {
    near: 'M9-91 0-59 25-44 19-17 28-14M9-91-13-82-8-64M14-109a4 4 0 1 0 .1 0',
    far: 'M0-59-15-36-41-27-44-18M9-91 21-73 37-84',
  },
};

interface RunnerFigureProps {
  pose: keyof typeof POSES;
  x: number;
  groundY: number;
  /** Below 1, the figure is an afterimage and has no glow. */
  opacity?: number;
}

const LIMB_WIDTH = 7.5;

/** Goes inside an `Svg`. */
export function RunnerFigure({ pose, x, groundY, opacity = 1 }: RunnerFigureProps): ReactElement {
  const { near, far } = POSES[pose];
  return (
    <G transform={`translate(${x} ${groundY})`} opacity={opacity}>
      <Path
        d={far}
        fill="none"
        stroke={colors.accent}
        strokeOpacity={0.5}
        strokeWidth={LIMB_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <GlowPath
        d={near}
        color={colors.accent}
        strokeWidth={LIMB_WIDTH}
        glowRadius={opacity < 1 ? 0 : 14}
      />
    </G>
  );
}
