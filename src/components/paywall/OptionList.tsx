import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../shared/AppText';
import { Banner } from '../shared/Banner';
import { Chip } from '../shared/Chip';
import { LoadingState } from '../shared/LoadingState';
import { OptionCard } from '../shared/OptionCard';
import { OptionGroup } from '../shared/OptionGroup';
import { useOptionText } from './useOptionText';
import { colors, spacing } from '@/constants/theme';
import { computeAnnualSavingPercent } from '@/domain/entitlement/offerSaving';
import { useFormatter } from '@/hooks/useFormatter';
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
  const { formatPercent } = useFormatter();
  const getOptionText = useOptionText();
  const savingPercent = computeAnnualSavingPercent(offers);
  const savingChip = savingPercent !== null && (
    <Chip
      label={t('paywall.saving', { percent: formatPercent(savingPercent) })}
      color={colors.accent}
    />
  );

  return (
    <>
      {options.length > 0 && (
        <OptionGroup label={t('paywall.options')}>
          {options.map((option) => (
            <OptionCard
              key={option.id}
              title={getOptionText(option, 'name')}
              isSelected={option.id === selectedId}
              trailing={option.period === 'annual' && savingChip}
              style={styles.option}
              onPress={() => onSelect(option.id)}
            >
              <AppText variant="price">{getOptionText(option, 'detail')}</AppText>
            </OptionCard>
          ))}
        </OptionGroup>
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
  option: { paddingVertical: spacing.sm },
});
