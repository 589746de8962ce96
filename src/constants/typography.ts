import type { TextStyle } from 'react-native';

import { fontFamilies } from './fonts';
import { colors } from './theme';

const { regular, medium, semiBold, bold, mono } = fontFamilies;
const { text, secondary, muted } = colors;

// prettier-ignore
export const typography = {
  hero:          { fontFamily: bold,     fontSize: 60, lineHeight: 68, color: text, letterSpacing: -2 },
  display:       { fontFamily: bold,     fontSize: 32, lineHeight: 39, color: text, letterSpacing: -1.1 },
  title:         { fontFamily: bold,     fontSize: 28, lineHeight: 34, color: text, letterSpacing: -0.9 },
  subtitle:      { fontFamily: bold,     fontSize: 22, lineHeight: 28, color: text, letterSpacing: -0.3 },
  figure:        { fontFamily: bold,     fontSize: 18, lineHeight: 24, color: text },
  heading:       { fontFamily: semiBold, fontSize: 17, lineHeight: 23, color: text, letterSpacing: -0.2 },
  strong:        { fontFamily: semiBold, fontSize: 15, lineHeight: 21, color: text, letterSpacing: -0.1 },
  body:          { fontFamily: regular,  fontSize: 15, lineHeight: 22, color: secondary },
  bodySmall:     { fontFamily: regular,  fontSize: 14, lineHeight: 20, color: secondary },
  caption:       { fontFamily: regular,  fontSize: 12, lineHeight: 17, color: muted },
  captionStrong: { fontFamily: medium,   fontSize: 12, lineHeight: 17, color: secondary },
  chip:          { fontFamily: semiBold, fontSize: 11, lineHeight: 15, color: secondary },
  label:         { fontFamily: mono,     fontSize: 11, lineHeight: 15, color: muted, letterSpacing: 0.8 },
  mono:          { fontFamily: mono,     fontSize: 12, lineHeight: 17, color: secondary },
  // The system font, because neither bundled font has the lira sign.
  price:         {                       fontSize: 14, lineHeight: 20, color: secondary },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
