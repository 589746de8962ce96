import type { ReactElement } from 'react';

import { HeroNumber } from '@/components/shared/HeroNumber';
import { estimateWorkoutSec } from '@/domain/fitness/duration';
import type { Prescription } from '@/domain/plan/types';
import { isTimedWorkout } from '@/domain/today/workoutShape';
import { useTextContext } from '@/hooks/useTextContext';

/** The target in large figures: a distance, or minutes for a session prescribed by time. */
export function SessionHero({ session }: { session: Prescription }): ReactElement {
  const { t, formatter } = useTextContext();
  if (session.type === 'rest') return <HeroNumber value={t('today.card.rest')} size="medium" />;
  if (isTimedWorkout(session.workout)) {
    const durationMin = estimateWorkoutSec(session.workout, null) / 60;
    return (
      <HeroNumber value={formatter.formatNumber(durationMin, 0)} unit={t('today.stats.minutes')} />
    );
  }
  return (
    <HeroNumber
      value={formatter.formatDistanceValue(session.targetKm)}
      unit={formatter.unitLabel}
    />
  );
}
