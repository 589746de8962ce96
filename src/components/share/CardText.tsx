import type { ReactElement, ReactNode } from 'react';
import { Text, type TextStyle } from 'react-native';

import { fontFamilies } from '@/constants/fonts';
import { colors } from '@/constants/theme';

import { useScaledStyle } from './cardScale';

interface CardTextProps {
  /** The font size in design units. */
  size: number;
  face?: keyof typeof fontFamilies;
  color?: string;
  align?: TextStyle['textAlign'];
  numberOfLines?: number;
  children: ReactNode;
}

const LINE_HEIGHT_EM = 1.28;
const MONO_TRACKING_EM = 0.08;

/** Text in an exported image, which ignores the system's text size. */
export function CardText({
  size,
  face = 'regular',
  color = colors.text,
  align,
  ...textProps
}: CardTextProps): ReactElement {
  const style = useScaledStyle({
    fontFamily: fontFamilies[face],
    fontSize: size,
    lineHeight: size * LINE_HEIGHT_EM,
    letterSpacing: face === 'mono' ? size * MONO_TRACKING_EM : 0,
    textAlign: align,
    color,
  });
  return <Text allowFontScaling={false} style={style} {...textProps} />;
}
