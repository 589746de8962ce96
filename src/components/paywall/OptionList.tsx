import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../shared/Banner';
import { LoadingState } from '../shared/LoadingState';
import { PaywallOptionCard } from './PaywallOptionCard';
import { spacing } from '@/constants/theme';
import { computeAnnualSavingPercent } from '@/domain/entitlement/offerSaving';
import type { PaywallOptions } from '@/hooks/usePaywallOptions';

interface OptionListProps extends PaywallOptions {
  selectedId: string | undefined;
  onSelect: (id: string) => void;
}

export function OptionList({
  options,
  offers,
  offersStatus,
  reloadOffers,
  selectedId,
  onSelect,
}: OptionListProps): ReactElement {
  const { t } = useTranslation();
  // Under the trial, the offers share a row so that all three fit on the screen.
  const hasTrial = options.length > offers.length;
  return (
    <>
      {options.length > 0 && (
        <View role="radiogroup" aria-label={t('paywall.options')} style={styles.options}>
          {options.map((option) => (
            <PaywallOptionCard
              key={option.id}
              option={option}
              savingPercent={option.period === 'annual' ? computeAnnualSavingPercent(offers) : null}
              isFullWidth={option.period === 'trial' || !hasTrial}
              isSelected={option.id === selectedId}
              onPress={() => onSelect(option.id)}
            />
          ))}
        </View>
      )}
      {offersStatus === 'pending' && <LoadingState label={t('paywall.loadingOffers')} />}
      {offersStatus === 'error' && (
        <Banner
          tone="warning"
          message={t('paywall.offersFailed')}
          action={{ label: t('common.retry'), onPress: reloadOffers }}
        />
      )}
      {offersStatus === 'success' && offers.length === 0 && (
        <Banner message={t('paywall.noOffers')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    rowGap: spacing.lg,
    marginTop: spacing.xs,
  },
});
