import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Stat } from '@/components/shared/Stat';
import { StatRow } from '@/components/shared/StatRow';
import { spacing } from '@/constants/theme';
import { estimateWorkoutSec } from '@/domain/fitness/duration';
import type { PaceGuide } from '@/domain/fitness/types';
import type { Prescription } from '@/domain/plan/types';
import { findMainPaceRange, isTimedWorkout } from '@/domain/today/workoutShape';
import { useTextContext } from '@/hooks/useTextContext';
import { describeWorkoutTarget, describeZone } from '@/i18n/describeWorkout';

interface SessionStatsProps {
  session: Prescription;
  paces: PaceGuide | null;
}

/** A run's pace, time and zone. Without `paces` it gives the effort, and invents no pace. */
export function SessionStats({ session, paces }: SessionStatsProps): ReactElement {
  const text = useTextContext();
  const { t, formatter } = text;
  const { workout, targetKm } = session;
  const zone = workout.paceZone;
  const isTimed = isTimedWorkout(workout);
  const paceRange = findMainPaceRange(workout, paces);
  const duration = formatter.formatDuration(estimateWorkoutSec(workout, paces));

  return (
    <View style={styles.stats}>
      <StatRow>
        {paceRange ? (
          <Stat
            label={t('today.stats.pace', { unit: formatter.paceUnitLabel })}
            value={formatter.formatPaceRange(paceRange.fastSecPerKm, paceRange.slowSecPerKm)}
          />
        ) : (
          <Stat label={t('today.stats.paceByFeel')} value={t('today.stats.byFeel')} />
        )}
        {isTimed ? (
          <Stat label={t('today.stats.about')} value={formatter.formatDistance(targetKm)} />
        ) : (
          <Stat label={t(paces ? 'today.stats.time' : 'today.stats.about')} value={duration} />
        )}
        <Stat label={t('today.stats.zone')} value={t('today.stats.zoneValue', { zone })} />
      </StatRow>
      <AppText variant="caption">
        {session.type === 'race'
          ? describeZone(zone, text)
          : `${describeZone(zone, text)} · ${describeWorkoutTarget(workout, null, text)}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  stats: { gap: spacing.xs },
});
