import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type FilmingSetup, SetupIllustration } from './SetupIllustration';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { SegmentedControl } from '@/components/shared/SegmentedControl';
import { colors, spacing } from '@/constants/theme';
import { CLIP_DURATION_SEC } from '@/domain/form/clip';
import { useFormatter } from '@/hooks/useFormatter';

const SETUPS: FilmingSetup[] = ['outdoors', 'treadmill'];

export function SetupGuide(): ReactElement {
  const { t } = useTranslation();
  const { unit } = useFormatter();
  const [setup, setSetup] = useState<FilmingSetup>('outdoors');
  const distance = t(`formCheck.guide.distance.${unit}`);
  const stepKeys = ['phone', `${setup}.position`, `${setup}.run`] as const;

  return (
    <Card tint={colors.accent}>
      <View style={styles.intro}>
        <AppText variant="subtitle" role="heading">
          {t('formCheck.guide.title')}
        </AppText>
        <AppText variant="bodySmall">
          {t('formCheck.guide.intro', { seconds: CLIP_DURATION_SEC })}
        </AppText>
      </View>
      <SetupIllustration setup={setup} />
      <SegmentedControl
        label={t('formCheck.guide.setupLabel')}
        options={SETUPS.map((value) => ({ value, label: t(`formCheck.guide.${value}.label`) }))}
        value={setup}
        onChange={setSetup}
      />
      {stepKeys.map((stepKey, index) => (
        <View key={stepKey} accessible style={styles.step}>
          <AppText variant="figure" color={colors.accent} style={styles.stepNumber}>
            {index + 1}
          </AppText>
          <View style={styles.stepTexts}>
            <AppText variant="strong">
              {t(`formCheck.guide.${stepKey}.title`, { distance })}
            </AppText>
            <AppText variant="caption">{t(`formCheck.guide.${stepKey}.detail`)}</AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.xs },
  step: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  stepNumber: { minWidth: spacing.lg, textAlign: 'center' },
  stepTexts: { flex: 1, gap: spacing.xxs },
});
