import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { RunnerFigure } from './RunnerFigure';
import { colors } from '@/constants/theme';

export type FilmingSetup = 'outdoors' | 'treadmill';

const VIEW_WIDTH = 326;
const VIEW_HEIGHT = 196;
const GROUND_Y = 128;

export function SetupIllustration({ setup }: { setup: FilmingSetup }): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={1} x2={0} y2={0}>
            <Stop offset={0} stopColor={colors.info} stopOpacity={0.34} />
            <Stop offset={1} stopColor={colors.info} stopOpacity={0.02} />
          </LinearGradient>
        </Defs>
        <Path d="M163 178 14 134h298z" fill={`url(#${gradientId})`} />
        <Path d="M0 134h326" stroke={colors.strongBorder} strokeWidth={1.5} />
        {setup === 'outdoors' ? <RunningPast /> : <Treadmill />}
        <Rect
          x={135}
          y={158}
          width={56}
          height={29}
          rx={7}
          fill={colors.background}
          stroke={colors.info}
          strokeWidth={2}
        />
        <Circle cx={163} cy={172.5} r={4} fill={colors.danger} />
        <Path
          d="m152 188-5 6h32l-5-6"
          fill="none"
          stroke={colors.muted}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

function RunningPast(): ReactElement {
  return (
    <G>
      <RunnerFigure pose="flight" x={52} groundY={GROUND_Y + 2} opacity={0.12} />
      <RunnerFigure pose="stance" x={114} groundY={GROUND_Y + 4} opacity={0.22} />
      <RunnerFigure pose="toeOff" x={174} groundY={GROUND_Y + 4} opacity={0.4} />
      <RunnerFigure pose="flight" x={256} groundY={GROUND_Y + 2} />
    </G>
  );
}

function Treadmill(): ReactElement {
  return (
    <G>
      <Path
        d="m226 122 14-68m-8-5 20-9m-15 26h-26"
        fill="none"
        stroke={colors.muted}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Rect
        x={88}
        y={122}
        width={150}
        height={10}
        rx={5}
        fill={colors.raised}
        stroke={colors.muted}
        strokeWidth={2}
      />
      <RunnerFigure pose="toeOff" x={158} groundY={GROUND_Y - 9} />
    </G>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: VIEW_WIDTH / VIEW_HEIGHT },
});
