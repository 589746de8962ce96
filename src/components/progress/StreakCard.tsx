import type { LucideIcon } from 'lucide-react-native';
import Flame from 'lucide-react-native/icons/flame';
import Trophy from 'lucide-react-native/icons/trophy';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { Figure } from '@/components/shared/Figure';
import { colors, iconSizes, spacing } from '@/constants/theme';
import type { StreakDay } from '@/domain/progress/streakDays';
import type { Streaks } from '@/services/progress/readStreaks';

import { StreakDayMarker } from './StreakDayMarker';

interface StreakCardProps {
  streaks: Streaks;
  days: StreakDay[];
}

export const StreakCard = memo(function StreakCard({
  streaks,
  days,
}: StreakCardProps): ReactElement {
  const { t } = useTranslation();
  const isActive = streaks.currentDayCount > 0;
  return (
    <Card>
      <View style={styles.figures}>
        <StreakFigure
          icon={Flame}
          color={isActive ? colors.warning : colors.muted}
          label={t('progress.streaks.current')}
          dayCount={streaks.currentDayCount}
        />
        <StreakFigure
          icon={Trophy}
          color={colors.accent}
          label={t('progress.streaks.longest')}
          dayCount={streaks.longestDayCount}
        />
      </View>
      <View style={styles.days}>
        {days.map((day) => (
          <StreakDayMarker key={day.date} day={day} />
        ))}
      </View>
      <AppText variant="caption">
        {t(isActive ? 'progress.streaks.rule' : 'progress.streaks.restart')}
      </AppText>
    </Card>
  );
});

interface StreakFigureProps {
  icon: LucideIcon;
  color: string;
  label: string;
  dayCount: number;
}

function StreakFigure({ icon: Icon, color, label, dayCount }: StreakFigureProps): ReactElement {
  const { t } = useTranslation();
  const value = t('progress.streaks.days', { count: dayCount });
  return (
    <View accessible role="group" aria-label={`${label}, ${value}`} style={styles.figure}>
      <Icon color={color} size={iconSizes.lg} />
      <View style={styles.texts}>
        <Figure value={value} />
        <AppText variant="caption">{label}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs, rowGap: spacing.md },
  figure: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flexShrink: 1 },
  days: { flexDirection: 'row', justifyContent: 'space-between' },
});
