import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { useLinks } from '@/hooks/useLinks';

interface PhotoDeniedSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function PhotoDeniedSheet({ isOpen, onClose }: PhotoDeniedSheetProps): ReactElement {
  const { t } = useTranslation();
  const { openAppSettings } = useLinks();
  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('share.photo.deniedTitle')}
      message={t('share.photo.deniedMessage')}
      confirmLabel={t('common.openSettings')}
      cancelLabel={t('common.notNow')}
      onConfirm={() => {
        onClose();
        openAppSettings();
      }}
    />
  );
}
