import { useMutation, useQuery } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FailureNotice } from './FailureNotice';
import { fontAssets } from '@/constants/fonts';
import { clearAuthSession } from '@/hooks/authSessionActions';
import { getDevicePreferences } from '@/hooks/getDevicePreferences';
import { useAppServices } from '@/hooks/useAppServices';
import { resetAuthStorage } from '@/services/account/resetAuthStorage';
import type { AppServices } from '@/services/appServices';
import { restoreAuthSession } from '@/stores/authSessionStore';
import { restorePreferences } from '@/stores/preferencesStore';

void preventAutoHideAsync();

async function prepareLaunch(services: AppServices): Promise<{ isStorageReadable: boolean }> {
  const [isStorageReadable] = await Promise.all([
    restoreAuthSession(services).then(
      () => true,
      () => false,
    ),
    loadAsync(fontAssets),
    restorePreferences(getDevicePreferences()),
  ]).finally(hide);
  return { isStorageReadable };
}

/** Keeps the splash screen up until fonts, preferences and the cached sign-in have loaded. */
export function LaunchGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const services = useAppServices();
  const { data, refetch } = useQuery({
    queryKey: ['launch'],
    queryFn: () => prepareLaunch(services),
    staleTime: Infinity,
    throwOnError: true,
  });
  const reset = useMutation({
    mutationFn: () => resetAuthStorage(services),
    onSuccess: () => clearAuthSession('revoked'),
  });

  if (!data) return null;
  if (data.isStorageReadable || reset.isSuccess) return children;
  return (
    <FailureNotice
      cause="signIn"
      onRetry={() => void refetch()}
      secondaryAction={{ label: t('app.failure.signIn.action'), onPress: () => reset.mutate() }}
    />
  );
}
