import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';

import { ReceiptRefusalNotice } from '@/components/paywall/ReceiptRefusalNotice';
import { TrialEndingNotice } from '@/components/paywall/TrialEndingNotice';
import { HealthBanner } from '@/components/runs/HealthBanner';
import { EmptyState } from '@/components/shared/EmptyState';
import { Screen } from '@/components/shared/Screen';
import { AfterRace } from '@/components/today/AfterRace';
import { LastRunCard } from '@/components/today/LastRunCard';
import { NoRace } from '@/components/today/NoRace';
import { PlanDay } from '@/components/today/PlanDay';
import { TodayHeader } from '@/components/today/TodayHeader';
import { UpsellCard } from '@/components/today/UpsellCard';
import { WeekSummaryCard } from '@/components/today/WeekSummaryCard';
import { deriveTodayState } from '@/domain/today/deriveTodayState';
import { useDailySync } from '@/hooks/useDailySync';
import { useIsPro } from '@/hooks/useIsPro';
import { useTextContext } from '@/hooks/useTextContext';
import { useTraining } from '@/hooks/useTraining';
import type { Training } from '@/services/plan/readTraining';

export function TodayScreen(): ReactElement {
  const isPro = useIsPro();
  const training = useTraining();
  const { sync, isSyncing } = useDailySync();

  return (
    <Screen
      header={<TodayHeader raceDate={isPro && training ? training.race.date : null} />}
      onRefresh={sync}
      isRefreshing={isSyncing}
    >
      <ReceiptRefusalNotice />
      <TrialEndingNotice />
      {isPro ? (
        <ProContent training={training} />
      ) : (
        <>
          <LastRunCard />
          <UpsellCard />
          <WeekSummaryCard />
        </>
      )}
      <HealthBanner isQuiet />
    </Screen>
  );
}

function ProContent({ training }: { training: Training | null }): ReactElement {
  const { t, formatter } = useTextContext();
  if (!training) return <NoRace />;

  const state = deriveTodayState(training);
  if (state.kind === 'afterRace') return <AfterRace state={state} race={training.race} />;
  if (state.kind === 'beforePlan') {
    const date = formatter.formatDate(training.race.startDate, 'full');
    return (
      <EmptyState
        icon={CalendarClock}
        title={t('today.beforePlan.title')}
        message={t('today.beforePlan.message', { date })}
      />
    );
  }
  return <PlanDay day={state} training={training} />;
}
