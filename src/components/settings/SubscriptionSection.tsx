import { useNavigation } from '@react-navigation/native';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../shared/AppText';
import { BrandMark } from '../shared/BrandMark';
import { Button } from '../shared/Button';
import { Card } from '../shared/Card';
import { colors, spacing } from '@/constants/theme';
import { getDateInZone } from '@/domain/calendar/timeZone';
import {
  grantsPro,
  isPaidSubscription,
  type Subscription,
} from '@/domain/entitlement/subscription';
import { useAppServices } from '@/hooks/useAppServices';
import { useFormatter } from '@/hooks/useFormatter';
import { useLinks } from '@/hooks/useLinks';
import { useSubscription } from '@/hooks/useSubscription';

function useSubscriptionDetail(subscription: Subscription): string {
  const { t } = useTranslation();
  const { clock } = useAppServices();
  const { formatDate } = useFormatter();
  if (!grantsPro(subscription)) return t(`settings.subscription.${subscription.status}`);

  const formatInstant = (instant: number): string =>
    formatDate(getDateInZone(instant, clock.getTimeZone()), 'dayMonthYear');
  if (subscription.status === 'grace') {
    return t('settings.subscription.grace', { date: formatInstant(subscription.graceEndsAt) });
  }
  const key = subscription.source === 'trial' ? 'trialEnds' : 'paidUntil';
  return t(`settings.subscription.${key}`, { date: formatInstant(subscription.expiresAt) });
}

export function SubscriptionSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openStoreSubscriptions } = useLinks();
  const subscription = useSubscription();
  const detail = useSubscriptionDetail(subscription);
  const isPro = grantsPro(subscription);
  const name = isPro ? subscription.source : subscription.status;

  return (
    <Card tint={isPro ? colors.accent : undefined}>
      <View style={styles.summary}>
        <BrandMark size={40} />
        <View style={styles.texts}>
          <AppText variant="heading" role="heading">
            {t(`settings.subscription.names.${name}`)}
          </AppText>
          <AppText variant="bodySmall">{detail}</AppText>
        </View>
      </View>
      {isPaidSubscription(subscription) ? (
        <Button
          label={t('settings.subscription.manage')}
          icon={ExternalLink}
          variant="secondary"
          size="small"
          onPress={openStoreSubscriptions}
        />
      ) : (
        <Button
          label={t(isPro ? 'settings.subscription.seeOffers' : 'settings.subscription.getPro')}
          variant={isPro ? 'secondary' : 'primary'}
          size="small"
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
});
