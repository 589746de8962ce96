import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../shared/Banner';
import { usePendingDeletions } from '@/hooks/useAccountDeletion';
import { DeletionQueueReadError } from '@/services/account/completeAccountDeletions';
import { useAuthSessionStore } from '@/stores/authSessionStore';

const DELETION_TONES = {
  inProgress: 'info',
  pending: 'warning',
  deleted: 'success',
  unconfirmed: 'info',
  failed: 'danger',
} as const;

/** Shows the sign-out reason, and processes the pending deletions that it reports. */
export function SignedOutNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { signOutReason } = useAuthSessionStore();
  const { data, error, isFetchedAfterMount, isFetching, refetch } = usePendingDeletions();

  if (signOutReason === 'revoked') return <Banner message={t('welcome.signedOut')} />;
  const initialStatus = signOutReason === 'deleted' ? 'inProgress' : null;
  const queueStatus = data === 'unreachable' ? 'pending' : data;
  const isUnfinished = queueStatus ? queueStatus === 'pending' : initialStatus !== null;
  const hasFailed = error instanceof DeletionQueueReadError ? isUnfinished : error !== null;
  const fetchedStatus = hasFailed ? 'failed' : queueStatus;
  const status = isFetchedAfterMount ? fetchedStatus : initialStatus;
  if (!status) return null;

  const retryAction = {
    label: t(isFetching ? 'welcome.deletion.retrying' : 'common.retry'),
    onPress: () => void refetch({ cancelRefetch: false }),
  };
  return (
    <Banner
      tone={DELETION_TONES[status]}
      title={t(`welcome.deletion.${status}.title`)}
      message={t(`welcome.deletion.${status}.message`)}
      action={status === 'pending' || status === 'failed' ? retryAction : undefined}
    />
  );
}
