import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { Card } from '@/components/shared/Card';
import { CardHeader } from '@/components/shared/CardHeader';
import { Stat } from '@/components/shared/Stat';
import { StatRow } from '@/components/shared/StatRow';
import { colors, iconSizes } from '@/constants/theme';
import { useProgress } from '@/hooks/useProgress';
import { useTextContext } from '@/hooks/useTextContext';

export function WeekSummaryCard(): ReactElement | null {
  const { t, formatter } = useTextContext();
  const navigation = useNavigation();
  const { hasRuns, weeks, streaks } = useProgress();
  const [lastWeek, thisWeek] = weeks.slice(-2);
  if (!hasRuns || !lastWeek || !thisWeek) return null;

  return (
    <Card onPress={() => navigation.navigate('Tabs', { screen: 'Progress' })}>
      <CardHeader title={t('common.tabs.progress')}>
        <ChevronRight color={colors.muted} size={iconSizes.sm} />
      </CardHeader>
      <StatRow>
        <Stat
          label={t('progress.chart.thisWeek')}
          value={formatter.formatDistance(thisWeek.distanceKm)}
          color={colors.accent}
        />
        <Stat
          label={t('progress.chart.lastWeek')}
          value={formatter.formatDistance(lastWeek.distanceKm)}
        />
        <Stat
          label={t('progress.streaks.current')}
          value={t('progress.streaks.days', { count: streaks.currentDayCount })}
          color={streaks.currentDayCount > 0 ? colors.warning : undefined}
        />
      </StatRow>
    </Card>
  );
}
