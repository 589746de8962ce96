import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { useAppServices } from '@/hooks/useAppServices';
import { useLocalMutation } from '@/hooks/useLocalMutation';
import { importNights } from '@/services/readiness/importNights';
import { connectHealth } from '@/services/runs/connectHealth';
import type { HealthAccess } from '@/types/health';

/** Prompts for access, or opens the system settings once the runner has answered the prompt. */
export function HealthAccessButton({ access }: { access: HealthAccess }): ReactElement {
  const { t } = useTranslation();
  const { health } = useAppServices();
  const connect = useLocalMutation(async (services) => {
    await connectHealth(services);
    await importNights(services);
  });

  return access === 'notAsked' ? (
    <Button
      label={t('readiness.connect')}
      isLoading={connect.isPending}
      onPress={() => connect.mutate()}
    />
  ) : (
    <Button
      label={t('readiness.checkAccess')}
      variant="secondary"
      onPress={() => void health.openSettings()}
    />
  );
}
