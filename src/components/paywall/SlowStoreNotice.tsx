import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../shared/Banner';

const SLOW_STORE_DELAY_MS = 12_000;

/** A store call has no timeout, because a payment can still complete. This appears in its place. */
export function SlowStoreNotice(): ReactElement | null {
  const { t } = useTranslation();
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setIsSlow(true), SLOW_STORE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);
  return isSlow ? <Banner message={t('paywall.storeIsSlow')} /> : null;
}
