import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import type { ReadinessAssessment } from '@/domain/readiness/computeReadiness';
import { useFormatter } from '@/hooks/useFormatter';

import { MetricCard } from './MetricCard';
import { MetricHeader } from './MetricHeader';

/** The heart metrics, with the one that is out of range first, and then sleep. */
export function NightCards({ assessment }: { assessment: ReadinessAssessment }): ReactElement {
  const { t } = useTranslation();
  const { restingHr, hrv, restingHrMethod } = assessment;
  const metrics = hrv.isOutOfRange && !restingHr.isOutOfRange ? [hrv, restingHr] : [restingHr, hrv];
  const notes = {
    restingHr: restingHrMethod === 'sleepMedian' ? t('readiness.sleepMedianNote') : undefined,
    hrv: undefined,
  };

  return (
    <>
      {metrics.map((item) =>
        item.nightCount > 0 ? (
          <MetricCard key={item.metric} assessment={item} note={notes[item.metric]} />
        ) : (
          <Card key={item.metric}>
            <MetricHeader
              title={t(`readiness.metrics.${item.metric}.title`)}
              value={t('readiness.noReading')}
            />
            <AppText variant="bodySmall">{t(`readiness.metrics.${item.metric}.absent`)}</AppText>
          </Card>
        ),
      )}
      <SleepCard {...assessment.sleep} />
    </>
  );
}

function SleepCard({ lastNightMin, baselineMin }: ReadinessAssessment['sleep']): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  return (
    <Card>
      <MetricHeader
        title={t('readiness.sleep.title')}
        value={lastNightMin === null ? t('readiness.noReading') : formatDuration(lastNightMin * 60)}
      >
        {baselineMin !== null && (
          <AppText variant="bodySmall">
            {t('readiness.usual', { value: formatDuration(baselineMin * 60) })}
          </AppText>
        )}
      </MetricHeader>
      <AppText variant="caption">{t('readiness.sleep.hint')}</AppText>
    </Card>
  );
}
