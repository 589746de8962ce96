import { addLocalDays, listDates, type LocalDate } from '../calendar/localDate';
import { computeMean } from '../math/statistics';
import { getSeriesKey, isMeasuredValue } from './measurement';
import type { HeartMetric, Night } from './types';

export const BASELINE_DAY_COUNT = 14;

/** Includes last night. */
export const MIN_NIGHT_COUNT = 7;

export const RESTING_HR_RISE_BPM = 5;
export const HRV_DROP_RATIO = 0.15;

/** Keeps a value exactly on a threshold inclusive when the mean carries floating-point error. */
const THRESHOLD_TOLERANCE = 1e-9;

export interface MetricBaseline {
  mean: number;
  /** Readiness is `easy` from this value upwards (resting heart rate) or downwards (HRV). */
  threshold: number;
}

export interface MetricPoint {
  date: LocalDate;
  /** Null for a night with no value in the current series. */
  value: number | null;
  /** Against today's baseline or the nights before it, since a trend shifts today's baseline. */
  isOutOfRange: boolean;
}

export interface MetricAssessment {
  metric: HeartMetric;
  lastNightValue: number | null;
  /** Null until there are enough earlier nights to assess last night against. */
  baseline: MetricBaseline | null;
  isOutOfRange: boolean;
  /** Nights with a value in the current series, last night included. */
  nightCount: number;
  /** True when the window also holds values from another source or method, which are left out. */
  hasOtherSeries: boolean;
  /** One point for each baseline day, then last night. */
  points: MetricPoint[];
}

export function getBaselineStartDate(date: LocalDate): LocalDate {
  return addLocalDays(date, -BASELINE_DAY_COUNT);
}

/** Compares the night that ended on `date` with its series. `nights` is in ascending order. */
export function assessMetric(
  nights: readonly Night[],
  date: LocalDate,
  metric: HeartMetric,
): MetricAssessment {
  const startDate = getBaselineStartDate(date);
  const measured = nights.filter(
    (night) => night.date >= startDate && night.date <= date && isMeasuredValue(night[metric]),
  );
  const latest = measured.at(-1);
  const series = measured.filter(
    (night) => latest && getSeriesKey(night, metric) === getSeriesKey(latest, metric),
  );
  const valueByDate = new Map(series.map((night) => [night.date, night[metric]]));
  const computeBaselineBefore = (endDate: LocalDate): MetricBaseline | null => {
    const values = series.filter((night) => night.date < endDate).map((night) => night[metric]);
    return computeBaseline(metric, values.filter(isMeasuredValue));
  };
  const baseline = computeBaselineBefore(date);
  const lastNightValue = valueByDate.get(date) ?? null;

  return {
    metric,
    lastNightValue,
    baseline,
    isOutOfRange: reachesThreshold(metric, lastNightValue, baseline),
    nightCount: series.length,
    hasOtherSeries: series.length < measured.length,
    points: listDates(startDate, date).map((pointDate) => {
      const value = valueByDate.get(pointDate) ?? null;
      const isOutOfRange =
        reachesThreshold(metric, value, baseline) ||
        reachesThreshold(metric, value, computeBaselineBefore(pointDate));
      return { date: pointDate, value, isOutOfRange };
    }),
  };
}

function computeBaseline(metric: HeartMetric, earlierValues: number[]): MetricBaseline | null {
  if (earlierValues.length < MIN_NIGHT_COUNT - 1) return null;
  const mean = computeMean(earlierValues);
  const threshold =
    metric === 'restingHr' ? mean + RESTING_HR_RISE_BPM : mean * (1 - HRV_DROP_RATIO);
  return { mean, threshold };
}

function reachesThreshold(
  metric: HeartMetric,
  value: number | null,
  baseline: MetricBaseline | null,
): boolean {
  if (value === null || baseline === null) return false;
  const excess = metric === 'restingHr' ? value - baseline.threshold : baseline.threshold - value;
  return excess >= -THRESHOLD_TOLERANCE;
}
