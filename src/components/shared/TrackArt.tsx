import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors, sessionColors } from '@/constants/theme';

import { GlowPath } from './GlowPath';

// The lanes run off the left edge, so they extend past the view box for wider parents.
const DIM_LANES = [
  { path: 'M120 20h70a170 170 0 0 1 0 340H-900', color: sessionColors.long },
  { path: 'M70 54h114a136 136 0 0 1 0 272H-900', color: sessionColors.easy },
  { path: 'M-900 122H172a68 68 0 0 1 0 136H-900', color: sessionColors.intervals },
];
const LIT_LANE_PATH = 'M20 88h158a102 102 0 0 1 0 204H-900';

/** Takes the free height of its parent. */
export function TrackArt(): ReactElement {
  return (
    <View aria-hidden style={styles.flexible}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 390 380"
        preserveAspectRatio="xMinYMid meet"
        style={StyleSheet.absoluteFill}
      >
        {DIM_LANES.map(({ path, color }) => (
          <Path
            key={path}
            d={path}
            fill="none"
            stroke={color}
            strokeLinecap="round"
            strokeOpacity={0.32}
            strokeWidth={2}
          />
        ))}
        <GlowPath d={LIT_LANE_PATH} color={colors.accent} strokeWidth={5} glowRadius={20} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  flexible: { flexGrow: 1, minHeight: 120 },
});
