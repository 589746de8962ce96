import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DayCardHeader } from './DayCardHeader';
import { DayReason } from './DayReason';
import { RaceTimes } from './RaceTimes';
import { FuelingNote } from '@/components/session/FuelingNote';
import { SessionHero } from '@/components/session/SessionHero';
import { SessionStats } from '@/components/session/SessionStats';
import { WorkoutProfile } from '@/components/session/WorkoutProfile';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Divider } from '@/components/shared/Divider';
import { Touchable } from '@/components/shared/Touchable';
import { colors, radii, sessionColors, spacing } from '@/constants/theme';
import type { PlanDayState } from '@/domain/today/types';
import type { WorkoutNameKey } from '@/domain/workouts/textKeys';
import { useTextContext } from '@/hooks/useTextContext';
import { describeAmount, describeRace } from '@/i18n/describeSession';
import { describeWorkoutName } from '@/i18n/describeWorkout';
import type { Training } from '@/services/plan/readTraining';

interface RunDayCardProps {
  day: PlanDayState;
  training: Training;
}

/** The type chip or the profile already says these names. */
const IMPLIED_NAME_KEYS: WorkoutNameKey[] = ['easy', 'long', 'tempo'];

export function RunDayCard({ day, training }: RunDayCardProps): ReactElement {
  const text = useTextContext();
  const { t } = text;
  const navigation = useNavigation();
  const { session } = day;
  const { paces, race } = training;
  const color = sessionColors[session.type];
  const isGoalRace = day.daysToRace === 0;
  const name = isGoalRace ? describeRace(race, text) : describeWorkoutName(session.workout, text);

  return (
    <Card tint={color} style={styles.card}>
      <DayCardHeader day={day} />
      {day.isRecovering && !isGoalRace ? (
        <AppText variant="strong" style={styles.name} color={colors.warning}>
          {t('today.card.onlyPainFree')}
        </AppText>
      ) : (
        !IMPLIED_NAME_KEYS.includes(session.workout.name.key) && (
          <AppText variant="strong" style={styles.name}>
            {name}
          </AppText>
        )
      )}
      <View style={styles.target}>
        <Touchable
          aria-label={t('today.card.details', { name, amount: describeAmount(session, text) })}
          onPress={() => navigation.navigate('SessionDetail', { date: session.date })}
          style={styles.hero}
        >
          <SessionHero session={session} />
        </Touchable>
        <Button
          label={t('today.card.didIt')}
          variant="secondary"
          size="small"
          onPress={() => navigation.navigate('RunForm', { sessionDate: session.date })}
          style={styles.didIt}
        />
      </View>
      <WorkoutProfile workout={session.workout} paces={paces} color={color} />
      <SessionStats session={session} paces={paces} />
      {isGoalRace && <RaceTimes training={training} />}
      <Divider />
      <DayReason day={day}>
        <FuelingNote session={session} training={training} />
      </DayReason>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  target: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  name: { marginBottom: -10 },
  hero: { flexGrow: 1, flexBasis: 150 },
  didIt: { borderRadius: radii.full },
});
