import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../shared/Banner';
import { getEntitlement } from '@/db/profileQueries';
import { useLocalMutation } from '@/hooks/useLocalMutation';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { dismissReceiptRefusal } from '@/services/billing/dismissReceiptRefusal';

/** Explains a purchase that unlocked Pro and that the server then refused. It stays until closed. */
export function ReceiptRefusalNotice(): ReactElement | null {
  const { t } = useTranslation();
  const refusal = useLocalQuery(['receiptRefusal'], ({ db }) => getEntitlement(db).receiptRefusal);
  const dismissal = useLocalMutation(dismissReceiptRefusal);
  if (!refusal) return null;
  return (
    <Banner
      tone="warning"
      title={t('paywall.refusal.title')}
      message={t(`paywall.refusal.${refusal}`)}
      onDismiss={() => dismissal.mutate()}
    />
  );
}
