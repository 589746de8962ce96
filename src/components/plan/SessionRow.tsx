import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StatusChip } from '@/components/session/StatusChip';
import { AppText } from '@/components/shared/AppText';
import { Chip } from '@/components/shared/Chip';
import { Touchable } from '@/components/shared/Touchable';
import { colors, MIN_TOUCH_SIZE, radii, sessionColors, spacing } from '@/constants/theme';
import { estimateWorkoutSec } from '@/domain/fitness/duration';
import type { PaceGuide } from '@/domain/fitness/types';
import type { Session } from '@/domain/plan/types';
import type { CombinedRunTotals } from '@/domain/today/types';
import { isTimedWorkout } from '@/domain/today/workoutShape';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTextContext } from '@/hooks/useTextContext';
import { describeAmount } from '@/i18n/describeSession';
import { describeWorkoutName } from '@/i18n/describeWorkout';

interface SessionRowProps {
  session: Session;
  paces: PaceGuide | null;
  /** The runs that complete the session, whose totals replace the planned figures. */
  run: CombinedRunTotals | null;
  isToday: boolean;
}

export const SessionRow = memo(function SessionRow({
  session,
  paces,
  run,
  isToday,
}: SessionRowProps): ReactElement {
  const text = useTextContext();
  const navigation = useNavigation();
  const { t, formatter } = text;
  const { date, type, status, workout } = session;
  const isRest = type === 'rest';
  const isDropped = status === 'missed' || status === 'skipped';
  const isStacked = useIsLargeText();

  const content = (
    <View style={[styles.content, isStacked && styles.stackedContent]}>
      <AppText
        variant={isRest ? 'bodySmall' : 'strong'}
        color={isRest || isDropped ? colors.muted : colors.text}
        style={styles.name}
      >
        {describeWorkoutName(workout, text)}
      </AppText>
      {status !== 'planned' && <StatusChip status={status} />}
      {status === 'planned' && session.fuelPractice && (
        <Chip label={t('plan.week.fuelPractice')} color={sessionColors.long} />
      )}
    </View>
  );

  return (
    <Touchable
      onPress={() => navigation.navigate('SessionDetail', { date })}
      style={[styles.row, isStacked && styles.stackedRow]}
    >
      <View
        style={[
          styles.marker,
          { backgroundColor: isRest || isDropped ? colors.border : sessionColors[type] },
        ]}
      />
      <AppText variant="mono" color={isToday ? colors.accent : colors.muted} style={styles.date}>
        {isToday ? t('common.today') : formatter.formatDate(date, 'weekdayDay')}
      </AppText>
      {!isStacked && content}
      {!isRest && (
        <View style={styles.figures}>
          <AppText variant="mono" color={isDropped ? colors.muted : colors.text}>
            {run?.distanceKm
              ? formatter.formatDistance(run.distanceKm)
              : describeAmount(session, text)}
          </AppText>
          {(run || !isTimedWorkout(workout)) && (
            <AppText variant="caption">
              {formatter.formatDuration(run?.durationSec ?? estimateWorkoutSec(workout, paces))}
            </AppText>
          )}
        </View>
      )}
      {isStacked && content}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  stackedRow: { flexWrap: 'wrap' },
  marker: { width: 3, height: 22, borderRadius: radii.full },
  date: { minWidth: 46 },
  content: {
    flexGrow: 1,
    flexBasis: 0,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xxs,
  },
  stackedContent: { flexBasis: '100%' },
  name: { flexShrink: 1, fontSize: 14 },
  figures: { marginLeft: 'auto', alignItems: 'flex-end' },
});
