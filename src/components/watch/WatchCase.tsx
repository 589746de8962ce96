import { type PropsWithChildren, type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { colors } from '@/constants/theme';

import { DISPLAY_SIZES, getDisplayScale, type DisplaySize } from './watchSizes';

interface WatchCaseProps extends PropsWithChildren {
  size: DisplaySize;
}

/** The drawing's coordinates are points of the smallest watch, with the display's centre at 0, 0. */
const VIEW_BOX = { width: 208, height: 330 };
const DISPLAY_RADIUS = 32;
const BEZEL_WIDTH = 4;
const FRAME_WIDTH = 7;
const STRAP_PATH =
  'M-72 -96C-58 -108 -56 -124 -56 -165H56C56 -124 58 -108 72 -96V96C58 108 56 124 56 165H-56C-56 124 -58 108 -72 96Z';
/** Fixed, so that the controls below stay in place when the size changes. */
const STAGE_HEIGHT = VIEW_BOX.height * getDisplayScale(DISPLAY_SIZES[46]);

export function WatchCase({ size, children }: WatchCaseProps): ReactElement {
  const gradientId = useId();
  const scale = getDisplayScale(size);
  const { width, height } = VIEW_BOX;
  const frameInset = BEZEL_WIDTH + FRAME_WIDTH / 2;
  const frameX = size.width / scale / 2 + frameInset;
  const frameY = size.height / scale / 2 + frameInset;

  return (
    <View style={styles.stage}>
      <View aria-hidden style={styles.drawing}>
        <Svg
          width={width * scale}
          height={height * scale}
          viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}
        >
          <Defs>
            <LinearGradient id={`${gradientId}strap`} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.background} />
              <Stop offset="0.2" stopColor={colors.border} />
              <Stop offset="0.8" stopColor={colors.border} />
              <Stop offset="1" stopColor={colors.background} />
            </LinearGradient>
            <LinearGradient id={`${gradientId}frame`} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={colors.muted} />
              <Stop offset="0.25" stopColor={colors.strongBorder} />
              <Stop offset="0.7" stopColor={colors.border} />
              <Stop offset="1" stopColor={colors.strongBorder} />
            </LinearGradient>
          </Defs>
          <Path d={STRAP_PATH} fill={`url(#${gradientId}strap)`} />
          <Rect x={frameX} y={-58} width={12} height={34} rx={4} fill={colors.strongBorder} />
          <Rect x={frameX + 7} y={-54} width={1.5} height={26} rx={0.75} fill={colors.accent} />
          <Rect x={frameX} y={4} width={6.5} height={48} rx={2.5} fill={colors.bar} />
          <Rect
            x={-frameX}
            y={-frameY}
            width={2 * frameX}
            height={2 * frameY}
            rx={DISPLAY_RADIUS + frameInset}
            fill={colors.background}
            stroke={`url(#${gradientId}frame)`}
            strokeWidth={FRAME_WIDTH}
          />
        </Svg>
      </View>
      <View style={[styles.display, { borderRadius: DISPLAY_RADIUS * scale }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { height: STAGE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  display: { overflow: 'hidden' },
});
