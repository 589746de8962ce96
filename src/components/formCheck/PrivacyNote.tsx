import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { colors, iconSizes, spacing } from '@/constants/theme';

export function PrivacyNote(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <ShieldCheck color={colors.muted} size={iconSizes.sm} />
      <AppText variant="caption" style={styles.text}>
        {t('formCheck.privacy')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  text: { flexShrink: 1 },
});
