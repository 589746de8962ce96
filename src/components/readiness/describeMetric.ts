import type { TFunction } from 'i18next';

import { colors } from '@/constants/theme';
import { MIN_NIGHT_COUNT, type MetricAssessment } from '@/domain/readiness/assessMetric';
import { getDeviation } from '@/domain/readiness/badgeState';
import type { Formatter } from '@/i18n/formatter';

export interface MetricText {
  title: string;
  /** Null when there is a baseline but no value to compare with it. */
  status: { label: string; color?: string } | null;
  legend: { usual: string; threshold: string } | null;
  chartSummary: string;
  formatValue: (value: number | null) => string;
}

export function describeMetric(
  assessment: MetricAssessment,
  t: TFunction,
  formatter: Formatter,
): MetricText {
  const { metric, baseline, points } = assessment;
  const title = t(`readiness.metrics.${metric}.title`);
  const formatValue = (value: number | null): string =>
    value === null
      ? t('readiness.noReading')
      : t(`readiness.metrics.${metric}.value`, { value: formatter.formatNumber(value) });
  const legend = baseline && {
    usual: t('readiness.usual', { value: formatter.formatNumber(baseline.mean) }),
    threshold: t(`readiness.metrics.${metric}.threshold`, {
      value: formatter.formatNumber(baseline.threshold),
    }),
  };

  const values = points.flatMap(({ value }) => value ?? []);
  const sentences = [
    t('readiness.chart.summary', {
      title,
      dayCount: points.length,
      min: formatValue(Math.min(...values)),
      max: formatValue(Math.max(...values)),
      lastNight: formatValue(assessment.lastNightValue),
    }),
  ];
  if (legend) {
    const nightCount = points.filter(({ isOutOfRange }) => isOutOfRange).length;
    sentences.push(t('readiness.chart.baselineSummary', { ...legend, nightCount }));
  }

  const status = describeStatus(assessment, t, formatter);
  return { title, status, legend, chartSummary: sentences.join(' '), formatValue };
}

function describeStatus(
  assessment: MetricAssessment,
  t: TFunction,
  formatter: Formatter,
): MetricText['status'] {
  const { metric, baseline, nightCount } = assessment;
  if (!baseline) {
    return { label: t('readiness.progress', { nightCount, minNightCount: MIN_NIGHT_COUNT }) };
  }
  if (assessment.lastNightValue === null) return null;
  if (!assessment.isOutOfRange) return { label: t('readiness.inRange'), color: colors.accent };

  const format = metric === 'hrv' ? formatter.formatPercent : formatter.formatNumber;
  const deviation = format(getDeviation(assessment));
  return {
    label: t(`readiness.metrics.${metric}.outOfRange`, { deviation }),
    color: colors.warning,
  };
}
