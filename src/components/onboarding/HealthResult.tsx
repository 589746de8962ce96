import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HealthBanner } from '../runs/HealthBanner';
import { Button } from '../shared/Button';
import { EmptyState } from '../shared/EmptyState';
import { StepIntro } from '../welcome/StepIntro';
import { WatchSyncSteps } from './WatchSyncSteps';
import { useDailySync } from '@/hooks/useDailySync';
import { useHealthStatus } from '@/hooks/useHealthStatus';

/** The result of the import, once the runner has answered the permission prompt. */
export function HealthResult({ store }: { store: string }): ReactElement {
  const { t } = useTranslation();
  const { access, lastError, runCount } = useHealthStatus();
  const { sync, isSyncing } = useDailySync();

  if (access !== 'granted' || lastError !== null) {
    return (
      <>
        <StepIntro
          title={t('onboarding.health.manualTitle')}
          text={t('onboarding.health.manualText')}
        />
        <HealthBanner />
      </>
    );
  }
  if (runCount > 0) {
    return (
      <EmptyState
        icon={Footprints}
        title={t('onboarding.health.found', { count: runCount })}
        message={t('onboarding.health.foundText')}
      />
    );
  }
  return (
    <>
      <StepIntro
        title={t('onboarding.health.emptyTitle', { store })}
        text={t('onboarding.health.emptyText', { store })}
      />
      <WatchSyncSteps store={store} />
      <Button
        label={t('onboarding.health.checkAgain')}
        variant="secondary"
        isLoading={isSyncing}
        onPress={sync}
      />
    </>
  );
}
