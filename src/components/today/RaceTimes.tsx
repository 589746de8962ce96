import type { ReactElement } from 'react';

import { Stat } from '@/components/shared/Stat';
import { StatRow } from '@/components/shared/StatRow';
import { colors } from '@/constants/theme';
import { isGoalSupported, predictFinishRange } from '@/domain/fitness/prediction';
import { listActualWeeks } from '@/domain/raceSetup/listActualWeeks';
import { projectPlan } from '@/domain/raceSetup/projectPlan';
import { useTextContext } from '@/hooks/useTextContext';
import { describeFinishRange } from '@/i18n/describeWorkout';
import type { Training } from '@/services/plan/readTraining';

export function RaceTimes({ training }: { training: Training }): ReactElement | null {
  const { t, formatter } = useTextContext();
  const { race, fitness } = training;
  const { isUnderprepared } = projectPlan(race, listActualWeeks(training));
  const range = isUnderprepared ? null : predictFinishRange(race, fitness);
  const isSupported = !isUnderprepared && isGoalSupported(race, fitness);
  if (!range && race.goalTimeSec === null) return null;
  return (
    <StatRow>
      {range && (
        <Stat label={t('today.card.predicted')} value={describeFinishRange(range, formatter)} />
      )}
      {race.goalTimeSec !== null && (
        <Stat
          label={t(isSupported ? 'today.card.goal' : 'today.card.stretchGoal')}
          value={formatter.formatElapsedTime(race.goalTimeSec)}
          color={isSupported ? colors.accent : colors.warning}
        />
      )}
    </StatRow>
  );
}
