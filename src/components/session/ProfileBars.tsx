import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createGlow, sessionColors, withAlpha } from '@/constants/theme';
import type { ProfileStep } from '@/domain/today/workoutShape';
import type { PaceZone } from '@/domain/workouts/types';

interface ProfileBarsProps {
  steps: ProfileStep[];
  /** The colour of the work steps. */
  color: string;
  /** Multiplies the heights and gaps. */
  scale?: number;
}

const BAR_HEIGHTS: Record<PaceZone, number> = { 1: 8, 2: 14, 3: 30, 4: 38, 5: 42 };
const MIN_WORK_BAR_HEIGHT = 28;
const MIN_BAR_WIDTH = 3;
const BAR_GAP = 3;
/** With more bars than this, the gaps narrow so that the bars keep their width. */
const MAX_SPACED_BAR_COUNT = 16;

/** Draws each step as wide as it lasts and as high as it is hard. */
export function ProfileBars({ steps, color, scale = 1 }: ProfileBarsProps): ReactElement {
  const gap = steps.length > MAX_SPACED_BAR_COUNT ? BAR_GAP / 2 : BAR_GAP;
  return (
    <View aria-hidden style={[styles.bars, { gap: gap * scale }]}>
      {steps.map(({ durationSec, zone, isWork }, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            {
              flexBasis: MIN_BAR_WIDTH * scale,
              flexGrow: durationSec,
              height: Math.max(BAR_HEIGHTS[zone], isWork ? MIN_WORK_BAR_HEIGHT : 0) * scale,
            },
            isWork && { backgroundColor: color, boxShadow: createGlow(color, 14, 0.4) },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end' },
  bar: { borderRadius: 4, backgroundColor: withAlpha(sessionColors.easy, 0.45) },
});
