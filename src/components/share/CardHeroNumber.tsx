import type { ReactElement } from 'react';
import { G, Text } from 'react-native-svg';

import { fontFamilies } from '@/constants/fonts';

import { CardSvg } from './CardSvg';

interface CardHeroNumberProps {
  value: string;
  width: number;
  /** The font size at which a short `value` is set. A longer one shrinks to fit `width`. */
  maxSize: number;
  color: string;
  glowColor?: string;
  isCentered?: boolean;
}

// Upper bounds for Sora Bold, since SVG text cannot be measured before it is drawn.
const DIGIT_WIDTH_EM = 0.74;
const SEPARATOR_WIDTH_EM = 0.32;
const DIGIT_HEIGHT_EM = 0.74;
const DIGIT_DESCENT_EM = 0.12;
const COMMA_DESCENT_EM = 0.25;
/** Without it, pairs such as 44 touch. */
const TRACKING_EM = 0.025;

const GLOW_RADIUS = 24;
const GLOW_LAYER_COUNT = 32;
const GLOW_LAYER_OPACITY = 0.016;

function estimateWidthEm(value: string): number {
  const digitCount = value.replace(/\D/g, '').length;
  return digitCount * DIGIT_WIDTH_EM + (value.length - digitCount) * SEPARATOR_WIDTH_EM;
}

/** The card's main figure. Its glow is stacked strokes, as in `GlowPath`, which any capture keeps. */
export function CardHeroNumber({
  value,
  width,
  maxSize,
  color,
  glowColor,
  isCentered = false,
}: CardHeroNumberProps): ReactElement {
  const fontSize = Math.min(maxSize, width / estimateWidthEm(value));
  const baseline = fontSize * DIGIT_HEIGHT_EM;
  const descent = fontSize * (value.includes(',') ? COMMA_DESCENT_EM : DIGIT_DESCENT_EM);
  const textProps = {
    x: isCentered ? width / 2 : 0,
    y: baseline,
    textAnchor: isCentered ? 'middle' : 'start',
    fontFamily: fontFamilies.bold,
    fontSize,
    letterSpacing: fontSize * TRACKING_EM,
    children: value,
  } as const;

  return (
    <CardSvg width={width} height={baseline + descent} bleed={GLOW_RADIUS}>
      {glowColor !== undefined && (
        <G fill="none" stroke={glowColor} strokeLinejoin="round">
          {Array.from({ length: GLOW_LAYER_COUNT }, (_, index) => (
            <Text
              key={index}
              {...textProps}
              strokeOpacity={GLOW_LAYER_OPACITY}
              strokeWidth={2 * GLOW_RADIUS * ((index + 1) / GLOW_LAYER_COUNT) ** 2.2}
            />
          ))}
          <Text {...textProps} strokeWidth={1.5} />
        </G>
      )}
      <Text {...textProps} fill={color} />
    </CardSvg>
  );
}
