import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { ListSection } from '@/components/shared/ListSection';
import { colors, radii, sessionColors, spacing, withAlpha } from '@/constants/theme';
import type { PaceGuide } from '@/domain/fitness/types';
import type { Session } from '@/domain/plan/types';
import { useTextContext } from '@/hooks/useTextContext';
import { describeWorkoutSteps, type StepDescription } from '@/i18n/describeWorkout';

interface WorkoutStepsProps {
  session: Session;
  paces: PaceGuide | null;
}

/** The steps in order. Renders nothing where the overview already shows the only step. */
export function WorkoutSteps({ session, paces }: WorkoutStepsProps): ReactElement | null {
  const text = useTextContext();
  const blocks = describeWorkoutSteps(session.workout, paces, text);
  if (blocks.flatMap(({ steps }) => steps).length < 2) return null;
  const color = sessionColors[session.type];

  return (
    <ListSection title={text.t('session.steps.title')}>
      {blocks.map(({ repeatCount, steps }, blockIndex) => (
        <View key={blockIndex} style={styles.block}>
          {repeatCount > 1 && (
            <AppText variant="label" color={color}>
              {text.t('session.steps.repeat', { count: repeatCount })}
            </AppText>
          )}
          {steps.map((step, stepIndex) => (
            <StepRow key={stepIndex} step={step} workColor={color} />
          ))}
        </View>
      ))}
    </ListSection>
  );
}

function StepRow({ step, workColor }: { step: StepDescription; workColor: string }): ReactElement {
  const isWork = step.kind === 'work' || step.kind === 'stride';
  return (
    <View accessible style={styles.step}>
      <View style={[styles.marker, isWork && { backgroundColor: workColor }]} />
      <View style={styles.texts}>
        <AppText variant="strong">{step.label}</AppText>
        <AppText variant="caption">{step.target}</AppText>
      </View>
      <AppText variant="mono" color={colors.text}>
        {step.amount}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: spacing.sm, paddingVertical: spacing.md },
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  marker: {
    width: 3,
    height: 30,
    borderRadius: radii.full,
    backgroundColor: withAlpha(sessionColors.easy, 0.45),
  },
  texts: { flex: 1 },
});
