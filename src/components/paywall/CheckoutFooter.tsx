import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../shared/AppText';
import { Button } from '../shared/Button';
import { SlowStoreNotice } from './SlowStoreNotice';
import { useOptionText } from './useOptionText';
import { colors } from '@/constants/theme';
import { typography } from '@/constants/typography';
import type { PaywallOption } from '@/hooks/usePaywallOptions';

interface CheckoutFooterProps {
  option: PaywallOption;
  isPending: boolean;
  onCheckout: () => void;
}

export function CheckoutFooter({
  option,
  isPending,
  onCheckout,
}: CheckoutFooterProps): ReactElement {
  const getOptionText = useOptionText();
  return (
    <>
      {isPending && <SlowStoreNotice />}
      <Button label={getOptionText(option, 'action')} isLoading={isPending} onPress={onCheckout} />
      <AppText
        variant={option.period === 'trial' ? 'caption' : 'price'}
        color={colors.muted}
        align="center"
        maxFontSizeMultiplier={1.4}
        style={styles.terms}
      >
        {getOptionText(option, 'terms')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  terms: { fontSize: typography.caption.fontSize, lineHeight: typography.caption.lineHeight },
});
