import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../shared/ConfirmSheet';
import { ListRow } from '../shared/ListRow';
import { ListSection } from '../shared/ListSection';
import { useAuthSession } from '@/hooks/useAuthSession';
import { useSignOut } from '@/hooks/useSignOut';

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { email } = useAuthSession();
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleConfirm(): void {
    setIsConfirming(false);
    signOut.mutate();
  }

  return (
    <>
      <ListSection title={t('settings.account.title')}>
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
        <ListRow
          icon={LogOut}
          title={t('settings.account.signOut')}
          subtitle={email ?? undefined}
          onPress={() => setIsConfirming(true)}
        />
      </ListSection>
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('settings.account.signOutTitle')}
        message={t('settings.account.signOutText')}
        confirmLabel={t('settings.account.signOut')}
        onConfirm={handleConfirm}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
