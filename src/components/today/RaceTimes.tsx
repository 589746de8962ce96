import type { ReactElement } from 'react';

import { Stat } from '@/components/shared/Stat';
import { StatRow } from '@/components/shared/StatRow';
import { colors } from '@/constants/theme';
import { useRaceOutlook } from '@/hooks/useRaceOutlook';
import { useTextContext } from '@/hooks/useTextContext';
import type { Training } from '@/services/plan/readTraining';

export function RaceTimes({ training }: { training: Training }): ReactElement | null {
  const { t, formatter } = useTextContext();
  const { race } = training;
  const { finishLabel, finishRange, isStretchGoal } = useRaceOutlook(training);
  if (!finishRange && race.goalTimeSec === null) return null;
  return (
    <StatRow>
      {finishRange && <Stat label={finishLabel} value={finishRange} />}
      {race.goalTimeSec !== null && (
        <Stat
          label={t(isStretchGoal ? 'today.card.stretchGoal' : 'today.card.goal')}
          value={formatter.formatElapsedTime(race.goalTimeSec)}
          color={isStretchGoal ? colors.warning : colors.accent}
        />
      )}
    </StatRow>
  );
}
