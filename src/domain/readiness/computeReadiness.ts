import { addLocalDays, type LocalDate } from '../calendar/localDate';
import { computeMean } from '../math/statistics';
import { assessMetric, getBaselineStartDate, type MetricAssessment } from './assessMetric';
import { isMeasuredValue } from './measurement';
import type { Readiness, RestingHrMethod, StoredDayCheck } from './types';

export const TREND_DAY_COUNT = 5;
const MIN_TREND_NIGHT_COUNT = 3;

export type ReadinessPattern = 'singleNight' | 'repeated' | 'trend';

export interface ReadinessAssessment {
  readiness: Readiness;
  restingHr: MetricAssessment;
  /** The method of the latest resting heart rate. */
  restingHrMethod: RestingHrMethod | null;
  hrv: MetricAssessment;
  sleep: { lastNightMin: number | null; baselineMin: number | null };
  /** Nights out of range among the last `TREND_DAY_COUNT`, last night included. */
  outOfRangeNightCount: number;
  /** Null unless `readiness` is `easy`. */
  pattern: ReadinessPattern | null;
}

/**
 * Assesses the morning of `date` from `dayChecks`, in ascending order. A stored `easy` for `date`
 * is kept even when the measurements have since been replaced by normal ones.
 */
export function computeReadiness(
  dayChecks: readonly StoredDayCheck[],
  date: LocalDate,
): ReadinessAssessment {
  const startDate = getBaselineStartDate(date);
  const recentChecks = dayChecks.filter((check) => check.date >= startDate && check.date <= date);
  const todayCheck = recentChecks.find((check) => check.date === date);
  const restingHr = assessMetric(recentChecks, date, 'restingHr');
  const hrv = assessMetric(recentChecks, date, 'hrv');
  const readiness = todayCheck?.readiness === 'easy' ? 'easy' : combineMetrics([restingHr, hrv]);
  const outOfRangeNightCount = countOutOfRangeNights(recentChecks, [restingHr, hrv], date);
  const earlierSleep = recentChecks
    .filter((check) => check.date < date)
    .map((check) => check.sleepMin)
    .filter(isMeasuredValue);

  return {
    readiness,
    restingHr,
    restingHrMethod:
      recentChecks.filter((check) => check.restingHrMethod).at(-1)?.restingHrMethod ?? null,
    hrv,
    sleep: {
      lastNightMin: todayCheck?.sleepMin ?? null,
      baselineMin: earlierSleep.length > 0 ? computeMean(earlierSleep) : null,
    },
    outOfRangeNightCount,
    pattern: readiness === 'easy' ? classifyPattern(outOfRangeNightCount) : null,
  };
}

function isMetricUsable({ lastNightValue, baseline }: MetricAssessment): boolean {
  return lastNightValue !== null && baseline !== null;
}

function combineMetrics(metrics: MetricAssessment[]): Readiness {
  if (metrics.some(({ isOutOfRange }) => isOutOfRange)) return 'easy';
  return metrics.some(isMetricUsable) ? 'go' : 'unknown';
}

/** Also counts stored `easy` days, whose values a device may have replaced since. */
function countOutOfRangeNights(
  dayChecks: readonly StoredDayCheck[],
  metrics: MetricAssessment[],
  date: LocalDate,
): number {
  const startDate = addLocalDays(date, 1 - TREND_DAY_COUNT);
  const dates = [
    ...dayChecks.filter(({ readiness }) => readiness === 'easy'),
    ...metrics.flatMap(({ points }) => points).filter(({ isOutOfRange }) => isOutOfRange),
  ].map((night) => night.date);
  return new Set(dates.filter((nightDate) => nightDate >= startDate)).size;
}

function classifyPattern(outOfRangeNightCount: number): ReadinessPattern {
  if (outOfRangeNightCount >= MIN_TREND_NIGHT_COUNT) return 'trend';
  return outOfRangeNightCount > 1 ? 'repeated' : 'singleNight';
}
