import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/shared/Banner';
import { useDailySync } from '@/hooks/useDailySync';
import { useHealthConnection } from '@/hooks/useHealthConnection';
import { useHealthStatus } from '@/hooks/useHealthStatus';

import { ImportProgress } from './ImportProgress';

interface HealthBannerProps {
  /** Omits the states in which the runner has never had a connection. */
  isQuiet?: boolean;
}

/** Explains why runs are not arriving from the health store. Renders nothing while they are. */
export function HealthBanner({ isQuiet = false }: HealthBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { access, lastError, lastImportAt, storeName } = useHealthStatus();
  const { connect, isConnecting, readCount, openSettings } = useHealthConnection();
  const { sync, isSyncing, importedRunCount } = useDailySync();
  const store = t(`runs.health.stores.${storeName}`);
  // Later imports read a run or two, and a progress card would only flicker.
  const isFirstImport = importedRunCount !== null && lastImportAt === null;

  if (isConnecting || isSyncing || isFirstImport) {
    return <ImportProgress store={store} readCount={importedRunCount ?? readCount} />;
  }

  const state = lastError ?? access;
  const hasNeverConnected =
    state === 'notAsked' ||
    state === 'unavailable' ||
    (state === 'denied' && lastImportAt === null);
  if (state === 'granted' || (isQuiet && hasNeverConnected)) return null;

  const actions = {
    notAsked: { label: t('runs.health.notAsked.action', { store }), onPress: connect },
    denied: { label: t('common.openSettings'), onPress: openSettings },
    readFailed: { label: t('common.retry'), onPress: sync },
    unavailable: undefined,
  };
  return (
    <Banner
      tone={state === 'denied' || state === 'readFailed' ? 'warning' : 'info'}
      icon={HeartPulse}
      title={t(`runs.health.${state}.title`, { store })}
      message={t(`runs.health.${state}.message`, { store })}
      action={actions[state]}
    />
  );
}
