import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CheckoutFooter } from '@/components/paywall/CheckoutFooter';
import { OptionList } from '@/components/paywall/OptionList';
import { PaywallPitch } from '@/components/paywall/PaywallPitch';
import { ReceiptRefusalNotice } from '@/components/paywall/ReceiptRefusalNotice';
import { Button } from '@/components/shared/Button';
import { Screen } from '@/components/shared/Screen';
import { StackHeader } from '@/components/shared/StackHeader';
import { LegalLinks } from '@/components/welcome/LegalLinks';
import { colors, spacing } from '@/constants/theme';
import { isUnlockResult, useCheckout, type CheckoutRequest } from '@/hooks/useCheckout';
import { usePaywallOptions } from '@/hooks/usePaywallOptions';
import type { ProFeature, RootStackParamList, TabParamList } from '@/types/navigation';

const TAB_FEATURES: Partial<Record<keyof TabParamList, ProFeature>> = {
  Plan: 'plan',
  Fueling: 'fueling',
};

export function PaywallScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootStackParamList, 'Paywall'>): ReactElement {
  const { t } = useTranslation();
  const { feature, unlockedTab } = route.params ?? {};
  const paywallOptions = usePaywallOptions();
  const checkout = useCheckout();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const { options } = paywallOptions;
  const selectedOption = options.find(({ id }) => id === selectedId) ?? options[0];
  const isRestoring = checkout.isPending && checkout.variables === 'restore';

  function startCheckout(request: CheckoutRequest): void {
    if (checkout.isPending) return;
    checkout.mutate(request, {
      onSuccess: (result) => {
        if (!isUnlockResult(result)) return;
        if (unlockedTab) navigation.popTo('Tabs', { screen: unlockedTab });
        else navigation.goBack();
      },
    });
  }

  const restoreButton = (
    <Button
      label={t('paywall.restore')}
      variant="ghost"
      size="small"
      isLoading={isRestoring}
      style={styles.restore}
      onPress={() => startCheckout('restore')}
    />
  );

  return (
    <Screen
      tint={colors.accent}
      contentStyle={styles.content}
      header={<StackHeader leading="close" action={restoreButton} />}
      footer={
        selectedOption && (
          <CheckoutFooter
            option={selectedOption}
            isPending={checkout.isPending}
            onCheckout={() => startCheckout(selectedOption)}
          />
        )
      }
    >
      <ReceiptRefusalNotice />
      <PaywallPitch feature={unlockedTab ? TAB_FEATURES[unlockedTab] : feature}>
        <OptionList {...paywallOptions} selectedId={selectedOption?.id} onSelect={setSelectedId} />
      </PaywallPitch>
      <View style={styles.links}>
        <LegalLinks />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Tighter than other screens, so that the links show without scrolling at 390 × 844.
  content: { gap: 10 },
  links: { marginTop: -10 },
  restore: { marginRight: -spacing.lg },
});
