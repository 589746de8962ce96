import type { ReactElement } from 'react';

import { Stat } from '@/components/shared/Stat';
import { StatRow } from '@/components/shared/StatRow';
import { colors } from '@/constants/theme';
import { predictFinishRange } from '@/domain/fitness/prediction';
import { useTextContext } from '@/hooks/useTextContext';
import { describeFinishRange } from '@/i18n/describeWorkout';
import type { Training } from '@/services/plan/readTraining';

export function RaceTimes({ training }: { training: Training }): ReactElement | null {
  const { t, formatter } = useTextContext();
  const { race, fitness } = training;
  const range = predictFinishRange(race, fitness);
  if (!range && race.goalTimeSec === null) return null;
  return (
    <StatRow>
      {range && (
        <Stat label={t('today.card.predicted')} value={describeFinishRange(range, formatter)} />
      )}
      {race.goalTimeSec !== null && (
        <Stat
          label={t('today.card.goal')}
          value={formatter.formatElapsedTime(race.goalTimeSec)}
          color={colors.accent}
        />
      )}
    </StatRow>
  );
}
