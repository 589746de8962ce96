import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Stat } from '../shared/Stat';
import { StatRow } from '../shared/StatRow';
import { colors } from '@/constants/theme';
import type { PlanProjection } from '@/domain/raceSetup/projectPlan';
import { useFormatter } from '@/hooks/useFormatter';

/** `children` is a third stat. Without one, the race date is shown. */
export function ProjectionStats({
  projection,
  children,
}: PropsWithChildren<{ projection: PlanProjection }>): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <StatRow>
      <Stat
        label={t('raceSetup.projection.peakWeek')}
        value={formatter.formatDistance(projection.peakWeekKm, 0)}
      />
      <Stat
        label={t('raceSetup.projection.longestRun')}
        value={formatter.formatDistance(projection.longestRunKm)}
        color={projection.isUnderprepared ? colors.warning : undefined}
      />
      {children ?? (
        <Stat
          label={t('raceSetup.date')}
          value={formatter.formatDate(projection.raceDate, 'dayMonth')}
        />
      )}
    </StatRow>
  );
}
