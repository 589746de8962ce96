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
import type { Race } from '@/domain/plan/race';
import { useFormatter } from '@/hooks/useFormatter';
import { useRaceOutlook, type RaceOutlook } from '@/hooks/useRaceOutlook';
import type { Training } from '@/services/plan/readTraining';

export function PlanSummaryCard({ training }: { training: Training }): ReactElement {
  const { t } = useTranslation();
  const { race, plan, today } = training;
  const outlook = useRaceOutlook(training);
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
            <FinishPrediction race={race} outlook={outlook} />
          )}
        </View>
      </View>
      <ProjectionChart projection={outlook.projection} currentIndex={startedWeeks.length - 1} />
    </Card>
  );
}

function FinishPrediction({ race, outlook }: { race: Race; outlook: RaceOutlook }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { finishLabel, finishRange, isStretchGoal } = outlook;
  // Seconds matter in a short race, and only suggest false precision in a long one.
  const formatTime =
    race.distance === '5k' || race.distance === '10k'
      ? formatter.formatElapsedTime
      : formatter.formatHoursMinutes;

  return (
    <>
      <AppText variant="caption">{finishLabel}</AppText>
      {finishRange ? (
        <AppText variant="subtitle">{finishRange}</AppText>
      ) : (
        <AppText variant="strong">{t('plan.summary.noPrediction')}</AppText>
      )}
      {race.goalTimeSec !== null && (
        <View style={styles.goal}>
          <Chip
            label={t(isStretchGoal ? 'plan.summary.stretchGoal' : 'plan.summary.goal', {
              time: formatTime(race.goalTimeSec),
            })}
            color={isStretchGoal ? colors.warning : colors.accent}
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
