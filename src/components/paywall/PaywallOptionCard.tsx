import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../shared/AppText';
import { Chip } from '../shared/Chip';
import { OptionCard } from '../shared/OptionCard';
import { useOptionText } from './useOptionText';
import { colors, radii, spacing } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import type { PaywallOption } from '@/hooks/usePaywallOptions';

interface PaywallOptionCardProps {
  option: PaywallOption;
  savingPercent: number | null;
  isFullWidth: boolean;
  isSelected: boolean;
  onPress: () => void;
}

const MIN_CARD_WIDTH = 160;

export function PaywallOptionCard({
  option,
  savingPercent,
  isFullWidth,
  ...cardProps
}: PaywallOptionCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const getOptionText = useOptionText();
  const { fontScale } = useWindowDimensions();
  const isTrial = option.period === 'trial';

  return (
    <View style={[styles.option, { flexBasis: isFullWidth ? '100%' : MIN_CARD_WIDTH * fontScale }]}>
      <OptionCard title={getOptionText(option, 'name')} style={styles.card} {...cardProps}>
        <AppText variant={isTrial ? 'bodySmall' : 'price'}>
          {getOptionText(option, 'detail')}
        </AppText>
      </OptionCard>
      {savingPercent !== null && (
        <View style={styles.badge}>
          <Chip
            label={t('paywall.saving', { percent: formatPercent(savingPercent) })}
            color={colors.accent}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  option: { flexGrow: 1, flexShrink: 1 },
  card: { paddingVertical: spacing.md },
  badge: {
    position: 'absolute',
    top: -spacing.md,
    right: spacing.md,
    borderRadius: radii.full,
    // The chip is translucent, and the card's border would show through it.
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
});
