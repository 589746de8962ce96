import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../shared/AppText';
import { Banner } from '../shared/Banner';
import { Button } from '../shared/Button';
import { Sheet } from '../shared/Sheet';
import { isPaidSubscription } from '@/domain/entitlement/subscription';
import { useDeleteAccount } from '@/hooks/useAccountDeletion';
import { useLinks } from '@/hooks/useLinks';
import { useSubscription } from '@/hooks/useSubscription';

interface DeleteAccountSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function DeleteAccountSheet({ isOpen, onClose }: DeleteAccountSheetProps): ReactElement {
  const { t } = useTranslation();
  const { openStoreSubscriptions } = useLinks();
  const subscription = useSubscription();
  const deletion = useDeleteAccount();

  function handleConfirm(): void {
    onClose();
    deletion.mutate();
  }

  return (
    <Sheet isOpen={isOpen} title={t('settings.deletion.title')} onClose={onClose}>
      <AppText>{t('settings.deletion.text')}</AppText>
      <AppText>{t('settings.deletion.healthStoreText')}</AppText>
      {isPaidSubscription(subscription) && (
        <Banner
          tone="warning"
          message={t('settings.deletion.subscriptionText')}
          action={{
            label: t('settings.subscription.manage'),
            onPress: openStoreSubscriptions,
          }}
        />
      )}
      <Button label={t('settings.deletion.confirm')} variant="danger" onPress={handleConfirm} />
      <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
