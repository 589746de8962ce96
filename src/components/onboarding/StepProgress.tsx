import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../shared/AppText';
import { colors, radii, spacing } from '@/constants/theme';

const STEPS = [1, 2, 3] as const;
export type OnboardingStep = (typeof STEPS)[number];

export function StepProgress({ step }: { step: OnboardingStep }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.progress}>
      <View aria-hidden style={styles.track}>
        {STEPS.map((segmentStep) => (
          <View key={segmentStep} style={[styles.segment, segmentStep <= step && styles.reached]} />
        ))}
      </View>
      <AppText variant="label">
        {t('onboarding.stepCounter', { step, stepCount: STEPS.length })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.md, marginTop: spacing.xs },
  track: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: 4, borderRadius: radii.full, backgroundColor: colors.border },
  reached: { backgroundColor: colors.accent },
});
