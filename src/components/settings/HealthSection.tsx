import { useNavigation } from '@react-navigation/native';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HealthBanner } from '../runs/HealthBanner';
import { ListRow } from '../shared/ListRow';
import { ListSection } from '../shared/ListSection';
import { colors } from '@/constants/theme';
import { useHealthConnection } from '@/hooks/useHealthConnection';
import { useHealthStatus } from '@/hooks/useHealthStatus';

export function HealthSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { access, storeName, runCount } = useHealthStatus();
  const { openSettings } = useHealthConnection();
  const isConnected = access === 'granted';
  return (
    <>
      <ListSection title={t('settings.health.title')}>
        <ListRow
          icon={HeartPulse}
          iconColor={isConnected ? colors.accent : undefined}
          title={t(`runs.health.stores.${storeName}`)}
          subtitle={
            isConnected
              ? t('settings.health.granted', { count: runCount })
              : t('settings.health.notConnected')
          }
          onPress={isConnected ? openSettings : undefined}
        />
        <ListRow
          icon={Watch}
          title={t('settings.health.watchView')}
          subtitle={t('settings.health.watchViewHint')}
          onPress={() => navigation.navigate('Watch')}
        />
      </ListSection>
      <HealthBanner />
    </>
  );
}
