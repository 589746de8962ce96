import type { ReactElement } from 'react';

import { getGutColor } from './appearance';
import { BarChart } from '@/components/shared/BarChart';
import { Card } from '@/components/shared/Card';
import { CardHeader } from '@/components/shared/CardHeader';
import { withAlpha } from '@/constants/theme';
import { computeIntake } from '@/domain/fueling/intake';
import type { FuelLog } from '@/domain/fueling/types';
import { useTextContext } from '@/hooks/useTextContext';
import { describeGutScore } from '@/i18n/describeFueling';

const MAX_BAR_COUNT = 10;
const EARLIER_BAR_ALPHA = 0.6;

/** `logs` are newest first. Renders nothing without any. */
export function PracticeChart({ logs }: { logs: FuelLog[] }): ReactElement | null {
  const text = useTextContext();
  const { t, formatter } = text;
  const chartLogs = logs.slice(0, MAX_BAR_COUNT).reverse();
  const [firstLog] = chartLogs;
  const [lastLog] = logs;
  if (!firstLog || !lastLog) return null;

  const bars = chartLogs.map((log) => {
    const rate = computeIntake(log).carbRateGPerHour;
    return {
      value: rate,
      color: withAlpha(getGutColor(log), log === lastLog ? 1 : EARLIER_BAR_ALPHA),
      description: t('fueling.practice.chartBar', {
        date: formatter.formatDate(log.date, 'dayMonth'),
        rate,
        score: describeGutScore(log.gutScore, text),
      }),
    };
  });
  return (
    <Card>
      <CardHeader
        title={t('fueling.practice.chart')}
        detail={formatter.formatDateRange(firstLog.date, lastLog.date)}
      />
      <BarChart
        bars={bars}
        summary={bars.map(({ description }) => description).join('. ')}
        caption={t('fueling.practice.chartCaption')}
        formatAxisValue={String}
        axisLabels={chartLogs.map((log, index) => ({
          index,
          label: String(log.gutScore),
          color: getGutColor(log),
        }))}
      />
    </Card>
  );
}
