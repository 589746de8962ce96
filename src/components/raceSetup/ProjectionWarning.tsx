import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../shared/Banner';
import { getSufficientLongRunKm, type PlanProjection } from '@/domain/raceSetup/projectPlan';
import { useFormatter } from '@/hooks/useFormatter';

export function ProjectionWarning({
  projection,
}: {
  projection: PlanProjection;
}): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (!projection.isUnderprepared) return null;
  return (
    <Banner
      tone="warning"
      title={t('raceSetup.warning.title')}
      message={t(
        projection.isRunWalk ? 'raceSetup.warning.runWalkMessage' : 'raceSetup.warning.message',
        {
          longest: formatter.formatDistance(projection.longestRunKm),
          sufficient: formatter.formatDistance(getSufficientLongRunKm(projection.distance)),
        },
      )}
    />
  );
}
