import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-no-axes-column-increasing';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BestsCard } from '@/components/progress/BestsCard';
import { StreakCard } from '@/components/progress/StreakCard';
import { WeeklyDistanceCard } from '@/components/progress/WeeklyDistanceCard';
import { HealthBanner } from '@/components/runs/HealthBanner';
import { EmptyState } from '@/components/shared/EmptyState';
import { Screen } from '@/components/shared/Screen';
import { TabHeader } from '@/components/shared/TabHeader';
import { CHART_WEEK_COUNT } from '@/domain/progress/weeklyTotals';
import { useDailySync } from '@/hooks/useDailySync';
import { useProgress } from '@/hooks/useProgress';

export function ProgressScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasRuns, weeks, streaks, streakDays, bests } = useProgress();
  const { sync, isSyncing } = useDailySync();
  const hasChartRuns = weeks.some(({ runCount }) => runCount > 0);

  const header = (
    <TabHeader
      eyebrow={t('progress.eyebrow', { weekCount: CHART_WEEK_COUNT })}
      title={t('common.tabs.progress')}
      action={{
        icon: Settings,
        label: t('common.settings'),
        onPress: () => navigation.navigate('Settings'),
      }}
    />
  );

  return (
    <Screen header={header} onRefresh={sync} isRefreshing={isSyncing}>
      {hasChartRuns ? <WeeklyDistanceCard weeks={weeks} /> : <NoRecentRuns hasRuns={hasRuns} />}
      {hasRuns && <StreakCard streaks={streaks} days={streakDays} />}
      <BestsCard bests={bests} />
    </Screen>
  );
}

function NoRecentRuns({ hasRuns }: { hasRuns: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const textKey = hasRuns ? 'afterBreak' : 'empty';
  return (
    <>
      <HealthBanner />
      <EmptyState
        icon={ChartColumn}
        title={t(`progress.${textKey}.title`)}
        message={t(`progress.${textKey}.message`)}
        action={{
          icon: Plus,
          label: t(`progress.${textKey}.action`),
          onPress: () => navigation.navigate('RunForm'),
        }}
      />
    </>
  );
}
