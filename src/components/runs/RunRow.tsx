import { useNavigation } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Chip } from '@/components/shared/Chip';
import { Touchable } from '@/components/shared/Touchable';
import {
  colors,
  MIN_TOUCH_SIZE,
  radii,
  sessionColors,
  spacing,
  withAlpha,
} from '@/constants/theme';
import type { Session } from '@/domain/plan/types';
import { computePace } from '@/domain/runs/splits';
import type { RunSummary } from '@/domain/runs/types';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { describeWorkoutName } from '@/i18n/describeWorkout';

import { getRunTitle } from './getRunTitle';

interface RunRowProps {
  run: RunSummary;
  /** The session that the run completed. */
  session?: Session;
}

export const RunRow = memo(function RunRow({ run, session }: RunRowProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const { distanceKm, durationSec, avgHr } = run;
  const title = session
    ? describeWorkoutName(session.workout, { t, formatter })
    : getRunTitle(run, t);
  const isStacked = useIsLargeText();
  const hasDistance = distanceKm > 0;
  const duration = formatter.formatElapsedTime(durationSec);
  const pace =
    hasDistance &&
    !run.isEstimate &&
    `${formatter.formatPace(computePace(run))}${formatter.paceUnitLabel}`;
  const accessibilityLabel = [
    title,
    formatter.formatDate(run.date, 'full'),
    hasDistance ? formatter.formatDistance(distanceKm) : t('runs.row.noDistance'),
    formatter.formatDuration(durationSec),
    run.isEstimate ? t('runs.row.estimate') : pace,
    avgHr !== null && t('runs.row.heartRate', { bpm: avgHr }),
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => navigation.navigate('RunDetail', { runId: run.id })}
      style={styles.row}
    >
      <DateTile run={run} session={session} />
      <View style={styles.content}>
        <View style={!isStacked && styles.titleLine}>
          <AppText variant="strong" style={!isStacked && styles.title}>
            {title}
          </AppText>
          {hasDistance && (
            <AppText variant="figure">
              {formatter.formatDistanceValue(distanceKm, 1, 1)}
              <AppText variant="caption">{` ${formatter.unitLabel}`}</AppText>
            </AppText>
          )}
        </View>
        <View style={styles.metrics}>
          <AppText variant="mono">{duration}</AppText>
          {pace && (
            <AppText variant="mono" color={colors.muted}>
              {pace}
            </AppText>
          )}
          {!hasDistance && <AppText variant="caption">{t('runs.row.noDistance')}</AppText>}
          {avgHr !== null && (
            <View style={styles.heartRate}>
              <Heart color={colors.muted} size={11} />
              <AppText variant="mono" color={colors.muted}>
                {avgHr}
              </AppText>
            </View>
          )}
          {run.isEstimate && <Chip label={t('runs.row.estimate')} />}
        </View>
      </View>
    </Touchable>
  );
});

function DateTile({ run, session }: RunRowProps): ReactElement {
  const formatter = useFormatter();
  const color = session ? sessionColors[session.type] : colors.secondary;
  return (
    <View style={[styles.tile, { backgroundColor: withAlpha(color, session ? 0.13 : 0.08) }]}>
      <AppText variant="label" color={color} maxFontSizeMultiplier={1.3} style={styles.weekday}>
        {formatter.formatDate(run.date, 'weekday')}
      </AppText>
      <AppText variant="strong" maxFontSizeMultiplier={1.3} style={styles.day}>
        {formatter.formatDate(run.date, 'day')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  tile: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
  weekday: { fontSize: 10, lineHeight: 13, letterSpacing: 0.4 },
  day: { lineHeight: 19 },
  content: { flex: 1, gap: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  title: { flex: 1 },

  metrics: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  heartRate: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
