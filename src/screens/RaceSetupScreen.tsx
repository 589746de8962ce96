import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RaceSetupFlow } from '@/components/raceSetup/RaceSetupFlow';
import { showToast } from '@/hooks/showToast';
import { useIsPro } from '@/hooks/useIsPro';
import { usePlanAction } from '@/hooks/usePlanAction';
import type { RootStackParamList } from '@/types/navigation';

export function RaceSetupScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootStackParamList, 'RaceSetup'>): ReactElement {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const { undo } = usePlanAction();

  function handleSaved(): void {
    if (!isPro) return navigation.replace('Paywall');
    navigation.popTo('Tabs', { screen: 'Today' });
    if (route.params.mode === 'edit') {
      showToast({
        message: t('today.applied.raceEdit'),
        tone: 'success',
        action: { label: t('common.undo'), onPress: () => undo({ kind: 'raceEdit' }) },
      });
    }
  }

  return (
    <RaceSetupFlow mode={route.params.mode} onSaved={handleSaved} onBack={navigation.goBack} />
  );
}
