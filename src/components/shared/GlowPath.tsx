import type { ReactElement } from 'react';
import { G, Path, type PathProps } from 'react-native-svg';

interface GlowPathProps extends Pick<PathProps, 'strokeDasharray'> {
  d: string;
  color: string;
  strokeWidth: number;
  glowRadius: number;
}

const GLOW_LAYER_COUNT = 10;
const GLOW_LAYER_OPACITY = 0.022;

/** A neon stroke. Stacked translucent strokes draw the glow, as SVG blur filters are slow on Android. */
export function GlowPath({
  color,
  strokeWidth,
  glowRadius,
  ...pathProps
}: GlowPathProps): ReactElement {
  return (
    <G fill="none" stroke={color} strokeLinecap="round" strokeLinejoin="round">
      {Array.from({ length: GLOW_LAYER_COUNT }, (_, index) => (
        <Path
          key={index}
          {...pathProps}
          strokeOpacity={GLOW_LAYER_OPACITY}
          strokeWidth={strokeWidth + 2 * glowRadius * ((index + 1) / GLOW_LAYER_COUNT) ** 1.6}
        />
      ))}
      <Path {...pathProps} strokeWidth={strokeWidth} />
    </G>
  );
}
