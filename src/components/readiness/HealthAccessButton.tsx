import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { useHealthConnection } from '@/hooks/useHealthConnection';
import type { HealthAccess } from '@/types/health';

/** Prompts for access, or opens the system settings once the runner has answered the prompt. */
export function HealthAccessButton({ access }: { access: HealthAccess }): ReactElement {
  const { t } = useTranslation();
  const { connect, isConnecting, openSettings } = useHealthConnection();

  return access === 'notAsked' ? (
    <Button label={t('readiness.connect')} isLoading={isConnecting} onPress={connect} />
  ) : (
    <Button label={t('readiness.checkAccess')} variant="secondary" onPress={openSettings} />
  );
}
