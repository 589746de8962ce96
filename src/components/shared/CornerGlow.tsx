import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

interface CornerGlowProps {
  color: string;
  corner?: 'left' | 'right';
}

/** Fills its parent with a radial gradient from one top corner. */
export function CornerGlow({ color, corner = 'right' }: CornerGlowProps): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.container}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient
            id={gradientId}
            cx={corner === 'right' ? 100 : 0}
            cy={0}
            r={68}
            gradientUnits="userSpaceOnUse"
          >
            <Stop offset={0} stopColor={color} stopOpacity={0.16} />
            <Stop offset={0.55} stopColor={color} stopOpacity={0.055} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, maxHeight: 480, pointerEvents: 'none' },
});
