import type { ReactElement } from 'react';

import { Stat } from '@/components/shared/Stat';
import { StatRow } from '@/components/shared/StatRow';
import type { CombinedRunTotals } from '@/domain/today/types';
import { useTextContext } from '@/hooks/useTextContext';

interface RunStatsProps {
  run: CombinedRunTotals;
  /** The figure to lead with: the one that the hero above does not show. */
  firstStat?: 'time' | 'distance';
}

export function RunStats({ run, firstStat = 'time' }: RunStatsProps): ReactElement {
  const { t, formatter } = useTextContext();
  const { distanceKm, durationSec, avgHr, isEstimate } = run;
  return (
    <StatRow>
      {firstStat === 'distance' && (
        <Stat label={t('today.stats.distance')} value={formatter.formatDistance(distanceKm)} />
      )}
      {firstStat === 'time' &&
        (isEstimate ? (
          <Stat label={t('today.stats.about')} value={formatter.formatDuration(durationSec)} />
        ) : (
          <Stat label={t('today.stats.time')} value={formatter.formatElapsedTime(durationSec)} />
        ))}
      {distanceKm > 0 && !isEstimate && (
        <Stat
          label={t('today.stats.pace', { unit: formatter.paceUnitLabel })}
          value={formatter.formatPace(durationSec / distanceKm)}
        />
      )}
      {avgHr !== null && (
        <Stat
          label={t('today.stats.heartRate')}
          value={t('today.stats.heartRateValue', { value: avgHr })}
        />
      )}
    </StatRow>
  );
}
