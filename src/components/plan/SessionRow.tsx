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
import { isTimedWorkout } from '@/domain/today/workoutShape';
import { useTextContext } from '@/hooks/useTextContext';
import { describeAmount } from '@/i18n/describeSession';
import { describeWorkoutName } from '@/i18n/describeWorkout';

interface SessionRowProps {
  session: Session;
  paces: PaceGuide | null;
  isToday: boolean;
}

export const SessionRow = memo(function SessionRow({
  session,
  paces,
  isToday,
}: SessionRowProps): ReactElement {
  const text = useTextContext();
  const navigation = useNavigation();
  const { t, formatter } = text;
  const { date, type, status, workout } = session;
  const isRest = type === 'rest';
  const isDropped = status === 'missed' || status === 'skipped';

  return (
    <Touchable onPress={() => navigation.navigate('SessionDetail', { date })} style={styles.row}>
      <View
        style={[
          styles.marker,
          { backgroundColor: isRest || isDropped ? colors.border : sessionColors[type] },
        ]}
      />
      <AppText variant="mono" color={isToday ? colors.accent : colors.muted} style={styles.date}>
        {isToday ? t('common.today') : formatter.formatDate(date, 'weekdayDay')}
      </AppText>
      <View style={styles.content}>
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
      {!isRest && (
        <View style={styles.figures}>
          <AppText variant="mono" color={isDropped ? colors.muted : colors.text}>
            {describeAmount(session, text)}
          </AppText>
          {!isTimedWorkout(workout) && (
            <AppText variant="caption">
              {formatter.formatDuration(estimateWorkoutSec(workout, paces))}
            </AppText>
          )}
        </View>
      )}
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
  marker: { width: 3, height: 22, borderRadius: radii.full },
  date: { minWidth: 46 },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xxs,
  },
  name: { flexShrink: 1, fontSize: 14 },
  figures: { alignItems: 'flex-end' },
});
