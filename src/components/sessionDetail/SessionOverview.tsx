import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SessionSectionProps } from './types';
import { FuelingNote } from '@/components/session/FuelingNote';
import { SessionHero } from '@/components/session/SessionHero';
import { SessionStats } from '@/components/session/SessionStats';
import { StatusChip } from '@/components/session/StatusChip';
import { TypeChip } from '@/components/session/TypeChip';
import { WorkoutProfile } from '@/components/session/WorkoutProfile';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { Divider } from '@/components/shared/Divider';
import { sessionColors, spacing } from '@/constants/theme';
import { isOpenRun } from '@/domain/plan/planSelectors';
import { useTextContext } from '@/hooks/useTextContext';
import { describeWorkoutName, describeWorkoutReason } from '@/i18n/describeWorkout';

export function SessionOverview({ session, training }: SessionSectionProps): ReactElement {
  const text = useTextContext();
  const { t } = text;
  const { type, status, workout, weekNumber } = session;
  const color = sessionColors[type];

  return (
    <Card tint={color}>
      <View style={styles.chips}>
        <TypeChip type={type} />
        {type !== 'rest' && <StatusChip status={status} />}
        <AppText variant="label" align="right" style={styles.week}>
          {weekNumber > 0 ? t('plan.week.numbered', { number: weekNumber }) : t('plan.week.leadIn')}
        </AppText>
      </View>
      <View>
        <SessionHero session={session} />
        {type !== 'rest' && (
          <AppText variant="heading" role="heading">
            {describeWorkoutName(workout, text)}
          </AppText>
        )}
      </View>
      {type !== 'rest' && (
        <>
          <WorkoutProfile workout={workout} paces={training.paces} color={color} />
          <SessionStats session={session} paces={training.paces} />
        </>
      )}
      <Divider />
      <AppText>
        {status === 'missed' || status === 'skipped'
          ? t('session.missed')
          : describeWorkoutReason(workout, text)}
      </AppText>
      {isOpenRun(session) && <FuelingNote session={session} training={training} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  week: { flexGrow: 1 },
});
