import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { RaceSetupFlow } from '@/components/raceSetup/RaceSetupFlow';
import { useIsPro } from '@/hooks/useIsPro';
import type { RootStackParamList } from '@/types/navigation';

export function RaceSetupScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootStackParamList, 'RaceSetup'>): ReactElement {
  const isPro = useIsPro();

  function handleSaved(): void {
    if (isPro) navigation.popTo('Tabs', { screen: 'Today' });
    else navigation.replace('Paywall');
  }

  return (
    <RaceSetupFlow mode={route.params.mode} onSaved={handleSaved} onBack={navigation.goBack} />
  );
}
