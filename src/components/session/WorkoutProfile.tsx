import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeProfileBlocks } from './describeProfileBlocks';
import { ProfileBars } from './ProfileBars';
import { AppText } from '@/components/shared/AppText';
import { colors, sessionColors, spacing } from '@/constants/theme';
import type { PaceGuide } from '@/domain/fitness/types';
import { listProfileSteps, mergeEasyBlocks } from '@/domain/today/workoutShape';
import type { Workout } from '@/domain/workouts/types';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { useTextContext } from '@/hooks/useTextContext';

interface WorkoutProfileProps {
  workout: Workout;
  paces: PaceGuide | null;
  /** The colour of the work steps: `sessionColors[session.type]`. */
  color?: string;
}

/** The labels share one row. Session Detail lists the same steps at full size. */
const MAX_LABEL_FONT_SCALE = 1.3;

/** Draws and labels the workout's steps. Renders nothing for one step. */
export function WorkoutProfile({
  workout,
  paces,
  color = sessionColors.tempo,
}: WorkoutProfileProps): ReactElement | null {
  const text = useTextContext();
  const isNarrow = useIsNarrowScreen();
  const steps = listProfileSteps(workout, paces);
  if (steps.length === 0) return null;

  const blocks = describeProfileBlocks(mergeEasyBlocks(workout), paces, text);
  const textStyle = isNarrow ? styles.narrowText : styles.text;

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
                style={textStyle}
              >
                {title}
              </AppText>
              {details.length > 0 && (
                <AppText
                  variant="mono"
                  color={colors.muted}
                  align={align}
                  maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
                  style={textStyle}
                >
                  {details.join(isNarrow ? '\n' : ' · ')}
                </AppText>
              )}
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
  text: { fontSize: 11, lineHeight: 16, letterSpacing: -0.2 },
  narrowText: { fontSize: 10, lineHeight: 15, letterSpacing: -0.3 },
});
