import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { spacing } from '@/constants/theme';
import {
  BASELINE_DAY_COUNT,
  HRV_DROP_RATIO,
  RESTING_HR_RISE_BPM,
} from '@/domain/readiness/assessMetric';
import { useFormatter } from '@/hooks/useFormatter';

export function MethodNote(): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  return (
    <View style={styles.note}>
      <AppText variant="label" role="heading">
        {t('readiness.method.title')}
      </AppText>
      <AppText variant="bodySmall">
        {t('readiness.method.message', {
          dayCount: BASELINE_DAY_COUNT,
          rise: t('readiness.metrics.restingHr.value', { value: RESTING_HR_RISE_BPM }),
          drop: formatPercent(HRV_DROP_RATIO * 100),
        })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { gap: spacing.sm, paddingHorizontal: spacing.xs, paddingTop: spacing.md },
});
