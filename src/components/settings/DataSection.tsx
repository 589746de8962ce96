import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Server from 'lucide-react-native/icons/server';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../shared/ListRow';
import { ListSection } from '../shared/ListSection';

export function DataSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListSection title={t('settings.data.title')}>
      <ListRow
        icon={Smartphone}
        title={t('legal.privacy.phone.heading')}
        subtitle={t('settings.data.phone')}
      />
      <ListRow
        icon={Server}
        title={t('legal.privacy.server.heading')}
        subtitle={t('settings.data.server')}
      />
      <ListRow
        icon={ShieldCheck}
        title={t('legal.privacy.title')}
        onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
      />
      <ListRow
        icon={FileText}
        title={t('legal.terms.title')}
        onPress={() => navigation.navigate('Legal', { document: 'terms' })}
      />
    </ListSection>
  );
}
