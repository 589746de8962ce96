import { useId, type ReactElement } from 'react';
import { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { GlowPath } from '@/components/shared/GlowPath';
import { colors, sessionColors } from '@/constants/theme';
import { RUN_CARD_SIZE } from '@/domain/share/cardSize';

import { CardSvg } from './CardSvg';
import { createRoundedRectPath } from './createRoundedRectPath';

const FRAME_PATH = createRoundedRectPath(RUN_CARD_SIZE, 11, 20);
const LIGHTS = [
  { cx: 0, cy: 0, r: 300, color: colors.accent, opacity: 0.12 },
  {
    cx: RUN_CARD_SIZE.width,
    cy: RUN_CARD_SIZE.height,
    r: 340,
    color: sessionColors.long,
    opacity: 0.24,
  },
];

export function NeonBackdrop(): ReactElement {
  const gradientId = useId();
  return (
    <CardSvg {...RUN_CARD_SIZE} isAbsolute>
      <Defs>
        {LIGHTS.map(({ color, opacity }, index) => (
          <RadialGradient key={color} id={`${gradientId}${index}`}>
            <Stop offset={0} stopColor={color} stopOpacity={opacity} />
            <Stop offset={0.55} stopColor={color} stopOpacity={opacity / 3} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        ))}
      </Defs>
      {LIGHTS.map(({ cx, cy, r, color }, index) => (
        <Circle key={color} cx={cx} cy={cy} r={r} fill={`url(#${gradientId}${index})`} />
      ))}
      <GlowPath d={FRAME_PATH} color={colors.accent} strokeWidth={1.25} glowRadius={9} />
    </CardSvg>
  );
}
