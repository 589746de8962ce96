import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CadenceChangeChip } from './CadenceChangeChip';
import { BarChart } from '@/components/shared/BarChart';
import { Card } from '@/components/shared/Card';
import { CardHeader } from '@/components/shared/CardHeader';
import { HeroNumber } from '@/components/shared/HeroNumber';
import { listFormChecks } from '@/db/formCheckQueries';
import { useFormatter } from '@/hooks/useFormatter';
import { useLocalQuery } from '@/hooks/useLocalQuery';

const TREND_CHECK_COUNT = 12;
const BASELINE_STEP = 10;

/** Shown from the second check on. */
export function CadenceTrendCard(): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const checks = useLocalQuery(['cadenceTrend'], ({ db }) =>
    listFormChecks(db, TREND_CHECK_COUNT).reverse(),
  );
  const lastIndex = checks.length - 1;
  const firstCheck = checks[0];
  const lastCheck = checks[lastIndex];
  if (!firstCheck || !lastCheck || firstCheck === lastCheck) return null;

  const cadences = checks.map(({ cadence }) => cadence);
  const unit = t('formCheck.cadenceUnit');
  return (
    <Card>
      <CardHeader title={t('formCheck.history.trendTitle')}>
        <CadenceChangeChip cadence={lastCheck.cadence} earlierCheck={firstCheck} />
      </CardHeader>
      <HeroNumber value={String(lastCheck.cadence)} unit={unit} size="medium" />
      <BarChart
        bars={checks.map(({ cadence, date }) => ({
          value: cadence,
          description: `${formatDate(date, 'dayMonth')} · ${cadence} ${unit}`,
        }))}
        summary={t('formCheck.history.trendSummary', { values: cadences.join(', ') })}
        caption={t('formCheck.history.trendCaption', { total: checks.length })}
        formatAxisValue={String}
        axisLabels={[
          { index: 0, label: formatDate(firstCheck.date, 'dayMonth') },
          { index: lastIndex, label: formatDate(lastCheck.date, 'dayMonth') },
        ]}
        highlightIndex={lastIndex}
        baseline={(Math.floor(Math.min(...cadences) / BASELINE_STEP) - 1) * BASELINE_STEP}
      />
    </Card>
  );
}
