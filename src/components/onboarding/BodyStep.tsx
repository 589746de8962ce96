import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { UnitPicker } from '../settings/UnitPicker';
import { useWeightInput } from '../settings/useWeightInput';
import { WeightField } from '../settings/WeightField';
import { Button } from '../shared/Button';
import { FieldLabel } from '../shared/FieldLabel';
import { Screen } from '../shared/Screen';
import { TextLink } from '../shared/TextLink';
import { StepIntro } from '../welcome/StepIntro';
import { OnboardingHeader } from './OnboardingHeader';
import { WeightUseList } from './WeightUseList';
import { colors, spacing } from '@/constants/theme';
import { useEditProfile } from '@/hooks/useEditProfile';
import { useSignOut } from '@/hooks/useSignOut';

interface BodyStepProps {
  isPrefilled: boolean;
  onNext: () => void;
}

export function BodyStep({ isPrefilled, onNext }: BodyStepProps): ReactElement {
  const { t } = useTranslation();
  const weightInput = useWeightInput();
  const editProfile = useEditProfile();
  const signOut = useSignOut('requested');

  function handleSubmit(): void {
    const weightKg = weightInput.validate();
    if (weightKg !== null) editProfile.mutate({ weightKg }, { onSuccess: onNext });
  }

  return (
    <Screen
      header={<OnboardingHeader step={1} />}
      tint={colors.accent}
      footer={<Button label={t('common.continue')} onPress={handleSubmit} />}
    >
      <StepIntro
        title={t(isPrefilled ? 'onboarding.body.returningTitle' : 'onboarding.body.title')}
        text={t(isPrefilled ? 'onboarding.body.returningText' : 'onboarding.body.text')}
      />
      <WeightField input={weightInput} onSubmit={handleSubmit} />
      <View style={styles.units}>
        <FieldLabel>{t('settings.preferences.units')}</FieldLabel>
        <UnitPicker />
      </View>
      <WeightUseList />
      <TextLink
        label={t('onboarding.body.switchAccount')}
        color={colors.muted}
        align="center"
        isSmall
        onPress={() => signOut.mutate()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  units: { gap: spacing.sm, marginTop: spacing.sm },
});
