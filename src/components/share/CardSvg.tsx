import type { PropsWithChildren, ReactElement } from 'react';
import Svg from 'react-native-svg';

import { useScaledStyle } from './cardScale';
import { CardView } from './CardView';

interface CardSvgProps extends PropsWithChildren {
  width: number;
  height: number;
  /** The room around the layout box into which a glow may extend. */
  bleed?: number;
  /** Takes the drawing out of the flow, to the parent's top left. */
  isAbsolute?: boolean;
}

/** A drawing whose coordinates are design units. */
export function CardSvg({
  width,
  height,
  bleed = 0,
  isAbsolute = false,
  children,
}: CardSvgProps): ReactElement {
  const canvas = { width: width + 2 * bleed, height: height + 2 * bleed };
  const size = useScaledStyle(canvas);
  return (
    <CardView
      style={[canvas, { margin: -bleed }, isAbsolute && { position: 'absolute', top: 0, left: 0 }]}
    >
      <Svg {...size} viewBox={`${-bleed} ${-bleed} ${canvas.width} ${canvas.height}`}>
        {children}
      </Svg>
    </CardView>
  );
}
