import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { colors, spacing } from '@/constants/theme';

export const FOOTER_FADE_HEIGHT = spacing.xl;

/** Fades out the content that scrolls up to its parent's top edge. */
export function FooterFade(): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.fade}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.background} stopOpacity={0} />
            <Stop offset={0.85} stopColor={colors.background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: {
    position: 'absolute',
    top: -FOOTER_FADE_HEIGHT,
    left: 0,
    right: 0,
    height: FOOTER_FADE_HEIGHT,
    pointerEvents: 'none',
  },
});
