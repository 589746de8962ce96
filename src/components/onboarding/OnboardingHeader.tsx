import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../shared/AppText';
import { IconButton } from '../shared/IconButton';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '@/constants/theme';

const STEPS = [1, 2, 3] as const;
export type OnboardingStep = (typeof STEPS)[number];

interface OnboardingHeaderProps {
  step: OnboardingStep;
  onBack?: () => void;
}

export function OnboardingHeader({ step, onBack }: OnboardingHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      {onBack && <IconButton icon={ChevronLeft} label={t('common.back')} onPress={onBack} />}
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
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    marginHorizontal: spacing.lg,
    marginVertical: spacing.sm,
  },
  track: { flex: 1, flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: 4, borderRadius: radii.full, backgroundColor: colors.border },
  reached: { backgroundColor: colors.accent },
});
