import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { colors, createGlow, radii, spacing, withAlpha } from '@/constants/theme';
import { clamp } from '@/domain/math/clamp';

interface TickScaleProps {
  min: number;
  max: number;
  value: number;
  /** Ticks within this distance of `value` are lit. */
  margin?: number;
  color: string;
  formatValue: (value: number) => string;
}

const TICK_INTERVAL_COUNT = 40;

/** A ruler with a needle at `value`. Screen readers skip it: the value is always beside it. */
export function TickScale({
  min,
  max,
  value,
  margin = 0,
  color,
  formatValue,
}: TickScaleProps): ReactElement {
  const tickStep = (max - min) / TICK_INTERVAL_COUNT;
  const needleIndex = clamp(Math.round((value - min) / tickStep), 0, TICK_INTERVAL_COUNT);
  const needleStyle = [
    styles.needle,
    { backgroundColor: color, boxShadow: createGlow(color, 12, 0.7) },
  ];
  const litStyle = [styles.litTick, { backgroundColor: withAlpha(color, 0.55) }];

  return (
    <View aria-hidden style={styles.scale}>
      <View style={styles.ticks}>
        {Array.from({ length: TICK_INTERVAL_COUNT + 1 }, (_, index) => (
          <View
            key={index}
            style={[
              styles.tick,
              Math.abs(index - needleIndex) * tickStep <= margin && litStyle,
              index === needleIndex && needleStyle,
            ]}
          />
        ))}
      </View>
      <View style={styles.labels}>
        {[min, (min + max) / 2, max].map((labelValue) => (
          <AppText key={labelValue} variant="label">
            {formatValue(labelValue)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { gap: spacing.xs },
  ticks: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  tick: { width: 3, height: 14, borderRadius: radii.full, backgroundColor: colors.bar },
  litTick: { height: 20 },
  needle: { width: 5, height: 34 },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
});
