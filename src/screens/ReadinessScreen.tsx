import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HealthAccessButton } from '@/components/readiness/HealthAccessButton';
import { MethodNote } from '@/components/readiness/MethodNote';
import { NightCards } from '@/components/readiness/NightCards';
import { PatternNote } from '@/components/readiness/PatternNote';
import { ReadinessSummary } from '@/components/readiness/ReadinessSummary';
import { Banner } from '@/components/shared/Banner';
import { Screen } from '@/components/shared/Screen';
import { StackHeader } from '@/components/shared/StackHeader';
import { useDailySync } from '@/hooks/useDailySync';
import { useHealthStatus } from '@/hooks/useHealthStatus';
import { useReadiness } from '@/hooks/useReadiness';

export function ReadinessScreen(): ReactElement {
  const { t } = useTranslation();
  const { sync, isSyncing } = useDailySync();
  const { assessment, badgeState } = useReadiness();
  const { access, lastError } = useHealthStatus();
  const { pattern, outOfRangeNightCount, restingHr, hrv } = assessment;
  const hasHeartData = restingHr.nightCount > 0 || hrv.nightCount > 0;
  // HealthKit reports a denied type as empty, so having no data also points to the access settings.
  const needsAccess = access !== 'granted' || !hasHeartData;

  return (
    <Screen
      header={<StackHeader title={t('readiness.title')} />}
      onRefresh={sync}
      isRefreshing={isSyncing}
    >
      <ReadinessSummary state={badgeState} />
      {lastError && (
        <Banner
          tone="warning"
          message={t('readiness.readFailed')}
          action={{ label: t('common.retry'), onPress: sync }}
        />
      )}
      {needsAccess && <HealthAccessButton access={access} />}
      {pattern && <PatternNote pattern={pattern} outOfRangeNightCount={outOfRangeNightCount} />}
      {hasHeartData && <NightCards assessment={assessment} />}
      <MethodNote />
    </Screen>
  );
}
