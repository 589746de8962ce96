import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors } from '@/constants/theme';

import { GlowPath } from './GlowPath';

interface ProgressRingProps extends PropsWithChildren {
  /** From 0 to 1. */
  progress: number;
  label: string;
  size?: number;
  strokeWidth?: number;
  color?: string;
}

const GLOW_RADIUS = 7;

export function ProgressRing({
  progress,
  label,
  size = 80,
  strokeWidth = 7,
  color = colors.accent,
  children,
}: ProgressRingProps): ReactElement {
  const canvasSize = size + 2 * GLOW_RADIUS;
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const arc = `a${radius} ${radius} 0 0 1 0`;
  const ringPath = `M${canvasSize / 2} ${canvasSize / 2 - radius}${arc} ${2 * radius}${arc} ${-2 * radius}`;

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={canvasSize} height={canvasSize} style={styles.canvas}>
        <Path d={ringPath} fill="none" stroke={colors.border} strokeWidth={strokeWidth} />
        {progress > 0 && (
          <GlowPath
            d={ringPath}
            color={color}
            strokeWidth={strokeWidth}
            glowRadius={GLOW_RADIUS}
            strokeDasharray={[circumference * progress, circumference]}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  canvas: { position: 'absolute', top: -GLOW_RADIUS, left: -GLOW_RADIUS },
});
