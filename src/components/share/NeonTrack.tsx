import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';

import { GlowPath } from '@/components/shared/GlowPath';
import { colors, sessionColors } from '@/constants/theme';

import { CardSvg } from './CardSvg';
import { createRoundedRectPath } from './createRoundedRectPath';

interface NeonTrackProps {
  width: number;
  height: number;
}

const LANE_COLORS = [sessionColors.intervals, sessionColors.long, sessionColors.easy];
const LANE_WIDTH = 14;
const GLOW_RADIUS = 10;

/** A running track, shown in place of the pace line for a run without enough splits. */
export function NeonTrack(size: NeonTrackProps): ReactElement {
  return (
    <CardSvg {...size} bleed={GLOW_RADIUS + 2}>
      {LANE_COLORS.map((color, index) => {
        const inset = index * LANE_WIDTH;
        const path = createRoundedRectPath(size, inset, size.height / 2 - inset);
        return (
          <GlowPath key={color} d={path} color={color} strokeWidth={2} glowRadius={GLOW_RADIUS} />
        );
      })}
      <Circle cx={size.width * 0.7} cy={size.height} r={4.5} fill={colors.text} />
    </CardSvg>
  );
}
