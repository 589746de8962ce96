import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProjectionChart } from '@/components/raceSetup/ProjectionChart';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { Chip } from '@/components/shared/Chip';
import { ProgressRing } from '@/components/shared/ProgressRing';
import { colors, spacing } from '@/constants/theme';
import { countDaysBetween } from '@/domain/calendar/localDate';
import { isGoalSupported, predictFinishRange } from '@/domain/fitness/prediction';
import { listActualWeeks } from '@/domain/raceSetup/listActualWeeks';
import { projectPlan } from '@/domain/raceSetup/projectPlan';
import { useFormatter } from '@/hooks/useFormatter';
import { describeFinishRange } from '@/i18n/describeWorkout';
import type { Training } from '@/services/plan/readTraining';

export function PlanSummaryCard({ training }: { training: Training }): ReactElement {
  const { t } = useTranslation();
  const { race, plan, today } = training;
  const dayCount = Math.max(0, countDaysBetween(today, race.date));
  const startedWeeks = plan.weeks.filter(
    ({ number, startDate }) => number > 0 && startDate <= today,
  );

  return (
    <Card>
      <View style={styles.top}>
        <ProgressRing
          progress={1 - dayCount / countDaysBetween(race.startDate, race.date)}
          label={t('plan.summary.countdown', { count: dayCount })}
        >
          <AppText variant="subtitle" maxFontSizeMultiplier={1.2} style={styles.dayCount}>
            {dayCount}
          </AppText>
          <AppText variant="label" maxFontSizeMultiplier={1.2}>
            {t('plan.summary.days', { count: dayCount })}
          </AppText>
        </ProgressRing>
        <View style={styles.finish}>
          {today > race.date ? (
            <AppText variant="heading">{t('plan.summary.finished')}</AppText>
          ) : (
            <FinishPrediction training={training} />
          )}
        </View>
      </View>
      <ProjectionChart
        projection={projectPlan(race, listActualWeeks(training))}
        currentIndex={startedWeeks.length - 1}
      />
    </Card>
  );
}

function FinishPrediction({ training: { race, fitness } }: { training: Training }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const range = predictFinishRange(race, fitness);
  const isSupported = isGoalSupported(race, fitness);
  // Seconds matter in a short race, and only suggest false precision in a long one.
  const formatTime =
    race.distance === '5k' || race.distance === '10k'
      ? formatter.formatElapsedTime
      : formatter.formatHoursMinutes;

  return (
    <>
      <AppText variant="caption">{t('plan.summary.likelyFinish')}</AppText>
      {range ? (
        <AppText variant="subtitle">{describeFinishRange(range, formatter)}</AppText>
      ) : (
        <AppText variant="strong">{t('plan.summary.noPrediction')}</AppText>
      )}
      {race.goalTimeSec !== null && (
        <View style={styles.goal}>
          <Chip
            label={t(isSupported ? 'plan.summary.goal' : 'plan.summary.stretchGoal', {
              time: formatTime(race.goalTimeSec),
            })}
            color={isSupported ? colors.accent : colors.warning}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  dayCount: { lineHeight: 25 },
  finish: { flex: 1 },
  goal: { flexDirection: 'row', marginTop: spacing.xs },
});
