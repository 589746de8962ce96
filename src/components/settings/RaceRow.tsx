import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../shared/ListRow';
import { colors } from '@/constants/theme';
import type { Race } from '@/domain/plan/race';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsRaceHidden } from '@/hooks/useIsRaceHidden';

export function RaceRow({ race, isEditable }: { race: Race; isEditable: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatter();

  if (useIsRaceHidden()) {
    return (
      <ListRow
        icon={LockKeyhole}
        title={t('settings.race.hidden')}
        subtitle={t('settings.race.hiddenHint')}
        onPress={() => navigation.navigate('Paywall')}
      />
    );
  }
  return (
    <ListRow
      icon={Flag}
      iconColor={colors.accent}
      title={race.name ?? t(`raceSetup.distances.${race.distance}`)}
      subtitle={formatDate(race.date, 'full')}
      onPress={isEditable ? () => navigation.navigate('RaceSetup', { mode: 'edit' }) : undefined}
    />
  );
}
