import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { colors, spacing } from '@/constants/theme';

interface ChangeRowProps {
  label: string;
  before: string;
  after: string;
  afterColor?: string;
}

export function ChangeRow({ label, before, after, afterColor }: ChangeRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="group"
      aria-label={t('today.changes.row', { label, before, after })}
      style={styles.row}
    >
      <AppText variant="mono" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="bodySmall" color={colors.muted} isStruck style={styles.value}>
        {before}
      </AppText>
      <ArrowRight color={colors.muted} size={14} />
      <AppText variant="strong" color={afterColor} align="right" style={styles.value}>
        {after}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: 6 },
  label: { minWidth: 52 },
  value: { flex: 1, fontSize: 14 },
});
