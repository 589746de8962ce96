import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeProfileBlocks } from './describeProfileBlocks';
import { ProfileBars } from './ProfileBars';
import { AppText } from '@/components/shared/AppText';
import { colors, sessionColors, spacing } from '@/constants/theme';
import type { PaceGuide } from '@/domain/fitness/types';
import { listProfileSteps, mergeEasyBlocks } from '@/domain/today/workoutShape';
import type { Workout } from '@/domain/workouts/types';
import { useTextContext } from '@/hooks/useTextContext';

interface WorkoutProfileProps {
  workout: Workout;
  paces: PaceGuide | null;
  /** The colour of the work steps: `sessionColors[session.type]`. */
  color?: string;
}

const JUSTIFICATIONS = { left: 'flex-start', center: 'center', right: 'flex-end' } as const;
/** The labels share one row. Session Detail lists the same steps at full size. */
const MAX_LABEL_FONT_SCALE = 1.3;

/** Draws and labels the workout's steps. Renders nothing for one step. */
export function WorkoutProfile({
  workout,
  paces,
  color = sessionColors.tempo,
}: WorkoutProfileProps): ReactElement | null {
  const text = useTextContext();
  const steps = listProfileSteps(workout, paces);
  if (steps.length === 0) return null;

  const blocks = describeProfileBlocks(mergeEasyBlocks(workout), paces, text);

  return (
    <View style={styles.profile}>
      <ProfileBars steps={steps} color={color} />
      <View style={styles.labels}>
        {blocks.map(({ title, details, isWork }, index) => {
          const align = getLabelAlignment(index, blocks.length);
          return (
            <View key={index} accessible style={isWork ? styles.workLabel : styles.easyLabel}>
              <AppText
                variant="mono"
                color={isWork ? color : colors.secondary}
                align={align}
                maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
                style={styles.text}
              >
                {title}
              </AppText>
              <View style={[styles.details, { justifyContent: JUSTIFICATIONS[align] }]}>
                {details.map((detail) => (
                  <AppText
                    key={detail}
                    variant="mono"
                    color={colors.muted}
                    maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
                    style={styles.text}
                  >
                    {detail}
                  </AppText>
                ))}
              </View>
            </View>
          );
        })}
      </View>
    </View>
  );
}

function getLabelAlignment(index: number, labelCount: number): 'left' | 'center' | 'right' {
  if (index === 0) return 'left';
  return index === labelCount - 1 ? 'right' : 'center';
}

const styles = StyleSheet.create({
  profile: { gap: spacing.sm },
  labels: { flexDirection: 'row', gap: spacing.sm },
  workLabel: { flex: 1 },
  easyLabel: { maxWidth: '32%' },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  text: { fontSize: 11, lineHeight: 16 },
});
