import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { FailureBoundary } from '@/components/app/FailureBoundary';
import { LaunchGate } from '@/components/app/LaunchGate';
import { TodayProvider } from '@/components/app/TodayProvider';
import { ToastHost } from '@/components/shared/ToastHost';
import { colors } from '@/constants/theme';
import { createQueryClient } from '@/hooks/createQueryClient';
import { AppServicesContext } from '@/hooks/useAppServices';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { AppServices } from '@/services/appServices';

export function App({ services }: { services: AppServices }): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <StatusBar style="light" />
        <AppServicesContext value={services}>
          <QueryClientProvider client={queryClient}>
            <FailureBoundary>
              <LaunchGate>
                <TodayProvider>
                  <RootNavigator />
                </TodayProvider>
              </LaunchGate>
            </FailureBoundary>
            <ToastHost />
          </QueryClientProvider>
        </AppServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
