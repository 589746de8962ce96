import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { colors, iconSizes, spacing } from '@/constants/theme';

export function PrivacyNote({ text }: { text: string }): ReactElement {
  return (
    <View style={styles.row}>
      <ShieldCheck color={colors.muted} size={iconSizes.sm} />
      <AppText variant="caption" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  text: { flexShrink: 1 },
});
