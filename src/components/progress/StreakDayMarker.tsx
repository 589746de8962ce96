import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { colors, iconSizes, radii, spacing, withAlpha } from '@/constants/theme';
import type { StreakDay } from '@/domain/progress/streakDays';
import { useTextContext } from '@/hooks/useTextContext';

const MARKER_SIZE = 28;
/** Seven labels share one row. */
const MAX_LABEL_FONT_SCALE = 1.2;

const APPEARANCES: Record<StreakDay['kind'], { icon?: LucideIcon; style: ViewStyle }> = {
  run: { icon: Check, style: { backgroundColor: colors.warning } },
  rest: { icon: Moon, style: { borderWidth: 1.5, borderColor: withAlpha(colors.warning, 0.6) } },
  none: { style: { backgroundColor: colors.raised } },
  open: { style: { borderWidth: 1.5, borderColor: colors.muted, borderStyle: 'dashed' } },
};

export function StreakDayMarker({ day }: { day: StreakDay }): ReactElement {
  const { t, formatter } = useTextContext();
  const { icon: Icon, style } = APPEARANCES[day.kind];
  const status = t(`progress.streaks.dayKinds.${day.kind}`);
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatter.formatDate(day.date, 'longWeekday')}, ${status}`}
      style={styles.day}
    >
      <View style={[styles.marker, style]}>
        {Icon && (
          <Icon
            color={day.kind === 'run' ? colors.onAccent : colors.warning}
            size={iconSizes.sm}
            strokeWidth={2.5}
          />
        )}
      </View>
      <AppText variant="label" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
        {formatter.formatDate(day.date, 'weekday')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  day: { alignItems: 'center', gap: spacing.xs },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
