import { useNavigation } from '@react-navigation/native';
import Medal from 'lucide-react-native/icons/medal';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/shared/EmptyState';

export function NoRaceState({ isAfterRace }: { isAfterRace: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const state = isAfterRace ? 'afterRace' : 'noRace';
  return (
    <EmptyState
      icon={isAfterRace ? Medal : Zap}
      title={t(`fueling.${state}.title`)}
      message={t(`fueling.${state}.message`)}
      action={{
        label: t(isAfterRace ? 'today.afterRace.nextRace' : 'today.noRace.action'),
        onPress: () => navigation.navigate('RaceSetup', { mode: 'create' }),
      }}
    />
  );
}
