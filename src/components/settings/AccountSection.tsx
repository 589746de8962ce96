import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../shared/ConfirmSheet';
import { ListRow } from '../shared/ListRow';
import { ListSection } from '../shared/ListSection';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { useAuthSession } from '@/hooks/useAuthSession';
import { useSignOut } from '@/hooks/useSignOut';

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const { email } = useAuthSession();
  const signOut = useSignOut('requested');
  const [openSheet, setOpenSheet] = useState<'signOut' | 'deletion' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function handleSignOut(): void {
    closeSheet();
    signOut.mutate();
  }

  return (
    <>
      <ListSection title={t('settings.account.title')}>
        <ListRow
          icon={LogOut}
          title={t('settings.account.signOut')}
          subtitle={email ?? t('settings.account.signedInWithApple')}
          onPress={() => setOpenSheet('signOut')}
        />
        <ListRow
          icon={Trash}
          title={t('settings.deletion.action')}
          isDestructive
          onPress={() => setOpenSheet('deletion')}
        />
      </ListSection>
      <ConfirmSheet
        isOpen={openSheet === 'signOut'}
        title={t('settings.account.signOutTitle')}
        message={t('settings.account.signOutText')}
        confirmLabel={t('settings.account.signOut')}
        onConfirm={handleSignOut}
        onClose={closeSheet}
      />
      <DeleteAccountSheet isOpen={openSheet === 'deletion'} onClose={closeSheet} />
    </>
  );
}
