import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { spacing } from '@/constants/theme';
import { MIN_NIGHT_COUNT } from '@/domain/readiness/assessMetric';
import type { BadgeState } from '@/domain/readiness/badgeState';

import { ReadinessIcon } from './ReadinessIcon';

export function ReadinessSummary({ state }: { state: BadgeState }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.summary}>
      <ReadinessIcon state={state} size={80} />
      <AppText variant="title" role="heading" align="center" style={styles.title}>
        {t(`readiness.titles.${state.kind}`)}
      </AppText>
      <AppText align="center">
        {t(`readiness.explanations.${state.kind}`, { minNightCount: MIN_NIGHT_COUNT })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.xl,
    paddingBottom: spacing.xs,
  },
  title: { marginTop: spacing.sm },
});
