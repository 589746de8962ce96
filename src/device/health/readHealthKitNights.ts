import type * as HealthKit from '@kingstinct/react-native-healthkit';

import { findSleepWindows } from '@/domain/readiness/sleepPeriods';
import type { MetricSample, NightSamples, TimeInterval } from '@/domain/readiness/types';

import { NO_LIMIT } from './readHealthKitRun';

export type HealthKitNightLibrary = Pick<
  typeof HealthKit,
  'queryCategorySamples' | 'queryQuantitySamples'
>;

/** HKCategoryValueSleepAnalysis: unspecified, core, deep and REM; not in bed (0) or awake (2). */
const ASLEEP_VALUES: ReadonlySet<number> = new Set([1, 3, 4, 5]);

/** HealthKit answers a query for a denied type with no samples, so partial grants need no check. */
export async function readHealthKitNights(
  healthKit: HealthKitNightLibrary,
  range: TimeInterval,
): Promise<NightSamples> {
  const [sleep, restingHr, hrv] = await Promise.all([
    healthKit.queryCategorySamples('HKCategoryTypeIdentifierSleepAnalysis', toQuery(range)),
    healthKit.queryQuantitySamples('HKQuantityTypeIdentifierRestingHeartRate', {
      ...toQuery(range),
      unit: 'count/min',
    }),
    healthKit.queryQuantitySamples('HKQuantityTypeIdentifierHeartRateVariabilitySDNN', {
      ...toQuery(range),
      unit: 'ms',
    }),
  ]);
  const asleep = sleep.filter(({ value }) => ASLEEP_VALUES.has(value)).map(toInterval);

  // One query a sleep window leaves out the thousands of samples that workouts record.
  const heartRate = await Promise.all(
    findSleepWindows(asleep).map((window) =>
      healthKit.queryQuantitySamples('HKQuantityTypeIdentifierHeartRate', {
        ...toQuery(window),
        unit: 'count/min',
      }),
    ),
  );

  return {
    asleep,
    heartRate: heartRate.flat().map(toMetricSample),
    restingHr: restingHr.map(toMetricSample),
    hrv: hrv.map((sample) => ({ ...toMetricSample(sample), method: 'sdnn' })),
  };
}

function toQuery({ startMs, endMs }: TimeInterval): HealthKit.GenericQueryOptions {
  return {
    limit: NO_LIMIT,
    filter: { date: { startDate: new Date(startMs), endDate: new Date(endMs) } },
  };
}

function toInterval(sample: Pick<HealthKit.BaseSample, 'startDate' | 'endDate'>): TimeInterval {
  return { startMs: sample.startDate.getTime(), endMs: sample.endDate.getTime() };
}

/** `productType` of a third-party app is the phone's model, so it cannot identify the watch. */
function toMetricSample(sample: HealthKit.QuantitySample): MetricSample {
  return {
    ...toInterval(sample),
    value: sample.quantity,
    source: sample.sourceRevision.source.bundleIdentifier,
  };
}
