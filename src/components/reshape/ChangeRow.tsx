import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { colors, spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { bindUnits } from '@/i18n/unitText';

interface ChangeRowProps {
  label: string;
  before: string;
  after: string;
  afterColor?: string;
}

export function ChangeRow({ label, before, after, afterColor }: ChangeRowProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const isStacked = useIsLargeText();
  const valueStyle = [styles.value, isNarrow && styles.narrowValue];
  return (
    <View
      accessible
      role="group"
      aria-label={t('today.changes.row', { label, before, after })}
      style={[styles.row, isNarrow && styles.narrowRow, isStacked && styles.stackedRow]}
    >
      <AppText
        variant="mono"
        style={[isNarrow ? styles.narrowLabel : styles.label, isStacked && styles.stackedLabel]}
      >
        {label}
      </AppText>
      <AppText variant="bodySmall" color={colors.muted} isStruck style={valueStyle}>
        {before}
      </AppText>
      <ArrowRight color={colors.muted} size={14} />
      <AppText variant="strong" color={afterColor} align="right" style={valueStyle}>
        {bindUnits(after)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: 6 },
  narrowRow: { gap: spacing.xs },
  stackedRow: { flexWrap: 'wrap' },
  label: { minWidth: 58 },
  narrowLabel: { minWidth: 44, paddingRight: spacing.xs, fontSize: 11 },
  stackedLabel: { width: '100%' },
  value: { flex: 1, fontSize: 14 },
  narrowValue: { fontSize: 13 },
});
