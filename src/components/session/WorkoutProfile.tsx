import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeProfileBlocks } from './describeProfileBlocks';
import { AppText } from '@/components/shared/AppText';
import { colors, createGlow, sessionColors, spacing, withAlpha } from '@/constants/theme';
import { estimateStepSec } from '@/domain/fitness/duration';
import type { PaceGuide } from '@/domain/fitness/types';
import { isWorkStep, mergeEasyBlocks } from '@/domain/today/workoutShape';
import type { PaceZone, Workout, WorkoutStep } from '@/domain/workouts/types';
import { useTextContext } from '@/hooks/useTextContext';

interface WorkoutProfileProps {
  workout: Workout;
  paces: PaceGuide | null;
  /** The colour of the work steps: `sessionColors[session.type]`. */
  color?: string;
}

const BAR_HEIGHTS: Record<PaceZone, number> = { 1: 8, 2: 14, 3: 30, 4: 38, 5: 42 };
const JUSTIFICATIONS = { left: 'flex-start', center: 'center', right: 'flex-end' } as const;
/** The labels share one row. Session Detail lists the same steps at full size. */
const MAX_LABEL_FONT_SCALE = 1.3;
const MIN_WORK_BAR_HEIGHT = 28;
/** With more bars than this, the gaps narrow so that the bars keep their width. */
const MAX_SPACED_BAR_COUNT = 16;

/** Draws each step as wide as it lasts and as high as it is hard. Renders nothing for one step. */
export function WorkoutProfile({
  workout,
  paces,
  color = sessionColors.tempo,
}: WorkoutProfileProps): ReactElement | null {
  const text = useTextContext();
  const outline = mergeEasyBlocks(workout);
  if (outline.blocks.length < 2) return null;

  const steps = outline.blocks.flatMap((block) =>
    Array.from({ length: block.repeatCount }, () => block.steps).flat(),
  );
  const blocks = describeProfileBlocks(outline, paces, text);

  return (
    <View style={styles.profile}>
      <View aria-hidden style={[styles.bars, steps.length > MAX_SPACED_BAR_COUNT && styles.dense]}>
        {steps.map((step, index) => (
          <StepBar key={index} step={step} paces={paces} color={color} />
        ))}
      </View>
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

interface StepBarProps {
  step: WorkoutStep;
  paces: PaceGuide | null;
  color: string;
}

function StepBar({ step, paces, color }: StepBarProps): ReactElement {
  const height = BAR_HEIGHTS[step.zone];
  return (
    <View
      style={[
        styles.bar,
        { flexGrow: estimateStepSec(step, paces), height },
        isWorkStep(step) && {
          height: Math.max(height, MIN_WORK_BAR_HEIGHT),
          backgroundColor: color,
          boxShadow: createGlow(color, 14, 0.4),
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  profile: { gap: spacing.sm },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  dense: { gap: 1.5 },
  bar: { flexBasis: 3, borderRadius: 4, backgroundColor: withAlpha(sessionColors.easy, 0.45) },
  labels: { flexDirection: 'row', gap: spacing.sm },
  workLabel: { flex: 1 },
  easyLabel: { maxWidth: '32%' },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  text: { fontSize: 11, lineHeight: 16 },
});
