import { useQuery } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { fontAssets } from '@/constants/fonts';
import { getDevicePreferences } from '@/hooks/getDevicePreferences';
import { useAppServices } from '@/hooks/useAppServices';
import type { AppServices } from '@/services/appServices';
import { restoreAuthSession } from '@/stores/authSessionStore';
import { restorePreferences } from '@/stores/preferencesStore';

void preventAutoHideAsync();

async function prepareLaunch(services: AppServices): Promise<true> {
  await Promise.all([
    loadAsync(fontAssets),
    restorePreferences(getDevicePreferences()),
    restoreAuthSession(services),
  ]).finally(hide);
  return true;
}

/** Keeps the splash screen up until fonts, preferences and the cached sign-in have loaded. */
export function LaunchGate({ children }: { children: ReactNode }): ReactNode {
  const services = useAppServices();
  const { isSuccess } = useQuery({
    queryKey: ['launch'],
    queryFn: () => prepareLaunch(services),
    staleTime: Infinity,
    throwOnError: true,
  });
  return isSuccess ? children : null;
}
