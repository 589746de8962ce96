import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/constants/theme';

import { AppText } from './AppText';

export function LoadingState({ label }: { label?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="status" style={styles.container}>
      <ActivityIndicator aria-hidden color={colors.accent} size="large" />
      <AppText variant="bodySmall" align="center">
        {label ?? t('common.loading')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
});
