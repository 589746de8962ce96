import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IllnessNotice, SoreNotice } from './HealthNotices';
import { ReadinessBadge } from '@/components/readiness/ReadinessBadge';
import { EmptyState } from '@/components/shared/EmptyState';
import { useHealthReports } from '@/hooks/useHealthReports';

export function NoRace(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isIll, sore } = useHealthReports();
  return (
    <>
      <ReadinessBadge />
      {isIll && <IllnessNotice />}
      {sore && <SoreNotice sore={sore} />}
      <EmptyState
        icon={Flag}
        title={t('today.noRace.title')}
        message={t('today.noRace.message')}
        action={{
          label: t('today.noRace.action'),
          onPress: () => navigation.navigate('RaceSetup', { mode: 'create' }),
        }}
      />
    </>
  );
}
