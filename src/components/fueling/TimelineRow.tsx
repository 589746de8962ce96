import isEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { fuelAppearances } from './appearance';
import { AppText } from '@/components/shared/AppText';
import { IconBadge } from '@/components/shared/IconBadge';
import { colors, spacing } from '@/constants/theme';
import type { TimelineEntry } from '@/i18n/describeFueling';

export type TimelineAxis = 'time' | 'distance';

const POSITION_WIDTHS: Record<TimelineAxis, number> = { time: 56, distance: 68 };
const MAX_POSITION_FONT_SCALE = 1.3;
const BADGE_SIZE = 34;

export const TimelineRow = memo(function TimelineRow({
  entry,
  axis,
}: {
  entry: TimelineEntry;
  axis: TimelineAxis;
}): ReactElement {
  const { fontScale } = useWindowDimensions();
  const { kind, time, distance, title, hint } = entry;
  const [primary, secondary] =
    axis === 'distance' && distance !== null ? [distance, time] : [time, distance];
  const width = POSITION_WIDTHS[axis] * Math.min(fontScale, MAX_POSITION_FONT_SCALE);
  return (
    <View accessible role="listitem" style={styles.row}>
      <View style={[styles.position, { width }]}>
        <AppText variant="strong" align="right" maxFontSizeMultiplier={MAX_POSITION_FONT_SCALE}>
          {primary}
        </AppText>
        {secondary !== null && (
          <AppText
            variant="mono"
            align="right"
            maxFontSizeMultiplier={MAX_POSITION_FONT_SCALE}
            style={styles.secondary}
          >
            {secondary}
          </AppText>
        )}
      </View>
      <View style={styles.rail}>
        <View style={[styles.line, kind === 'meal' && styles.hidden]} />
        <IconBadge {...fuelAppearances[kind]} size={BADGE_SIZE} variant="ring" />
        <View style={[styles.line, kind === 'finish' && styles.hidden]} />
      </View>
      <View style={styles.texts}>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="caption">{hint}</AppText>
      </View>
    </View>
  );
}, isEqual);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  position: { justifyContent: 'center' },
  secondary: { color: colors.muted, fontSize: 11 },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  hidden: { opacity: 0 },
  texts: { flex: 1, justifyContent: 'center', paddingVertical: 9 },
});
