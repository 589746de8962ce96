import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { colors, iconSizes, spacing } from '@/constants/theme';

export function CoachLabel({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <MessageCircle color={colors.accent} size={iconSizes.sm} />
      <AppText variant="label" color={colors.accent} style={styles.label}>
        {t('coach.label')}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
