import type { HeartMetric, Night } from './types';

/** Devices write 0 when a measurement fails. */
export function isMeasuredValue(value: number | null): value is number {
  return value !== null && Number.isFinite(value) && value > 0;
}

export function hasHeartMeasurement(night: Night): boolean {
  return isMeasuredValue(night.restingHr) || isMeasuredValue(night.hrv);
}

/** Two nights' values of `metric` are comparable only when their series keys are equal. */
export function getSeriesKey(night: Night, metric: HeartMetric): string {
  return metric === 'restingHr'
    ? `${night.restingHrMethod}:${night.restingHrSource}`
    : `${night.hrvMethod}:${night.hrvSource}`;
}
