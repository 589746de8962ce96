import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '../shared/Banner';
import { findTrialEndDate } from '@/domain/entitlement/trialEnding';
import { useAppServices } from '@/hooks/useAppServices';
import { useDismissedNoticeIds, useDismissNotice } from '@/hooks/useDismissedNotices';
import { useSubscription } from '@/hooks/useSubscription';
import { useTextContext } from '@/hooks/useTextContext';
import { useToday } from '@/hooks/useToday';

const NOTICE_ID = 'trialEnding';

/** The trial does not renew, so without this the plan would lock unannounced. */
export function TrialEndingNotice(): ReactElement | null {
  const { t, formatter } = useTextContext();
  const navigation = useNavigation();
  const { clock } = useAppServices();
  const endDate = findTrialEndDate(useSubscription(), useToday(), clock.getTimeZone());
  const isDismissed = useDismissedNoticeIds().includes(NOTICE_ID);
  const dismissNotice = useDismissNotice();
  if (!endDate || isDismissed) return null;
  return (
    <Banner
      title={t('paywall.trialEnding.title', {
        date: formatter.formatDate(endDate, 'dayLongMonth'),
      })}
      message={t('paywall.trialEnding.message')}
      action={{
        label: t('paywall.trialEnding.action'),
        onPress: () => navigation.navigate('Paywall'),
      }}
      onDismiss={() => dismissNotice(NOTICE_ID)}
    />
  );
}
