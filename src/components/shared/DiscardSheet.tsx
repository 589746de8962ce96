import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DiscardSheetProps } from '@/hooks/useDiscardGuard';

import { ConfirmSheet } from './ConfirmSheet';

export function DiscardSheet(props: DiscardSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      {...props}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      isDestructive
    />
  );
}
