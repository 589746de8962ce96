import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { colors } from '@/constants/theme';

interface ImportProgressProps {
  store: string;
  readCount: number;
}

export function ImportProgress({ store, readCount }: ImportProgressProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card tint={colors.accent} style={styles.card}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <View accessible role="status" style={styles.texts}>
        <AppText variant="strong">{t('runs.health.importing.title')}</AppText>
        <AppText variant="bodySmall">
          {readCount > 0
            ? t('runs.health.importing.progress', { count: readCount })
            : t('runs.health.importing.waiting', { store })}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
});
