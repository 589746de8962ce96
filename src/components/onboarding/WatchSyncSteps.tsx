import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../shared/AppText';
import { Card } from '../shared/Card';
import { colors, spacing } from '@/constants/theme';

const STEP_KEYS = ['open', 'share', 'allow'] as const;

export function WatchSyncSteps({ store }: { store: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      {STEP_KEYS.map((key, index) => (
        <View key={key} style={styles.step}>
          <AppText variant="strong" color={colors.accent} style={styles.number}>
            {index + 1}
          </AppText>
          <AppText variant="bodySmall" color={colors.text} style={styles.text}>
            {t(`onboarding.health.watchSteps.${key}`, { store })}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.md },
  number: { minWidth: spacing.md },
  text: { flex: 1 },
});
