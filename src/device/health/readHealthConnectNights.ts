import type * as HealthConnect from 'react-native-health-connect';

import { findSleepWindows } from '@/domain/readiness/sleepPeriods';
import type { MetricSample, NightSamples, TimeInterval } from '@/domain/readiness/types';

import { listReadableTypes } from './listReadableTypes';
import { readAllRecords } from './readAllRecords';

export type HealthConnectNightLibrary = Pick<
  typeof HealthConnect,
  'getGrantedPermissions' | 'readRecords'
>;

const UNKNOWN_STAGE = 0;

/** SleepSessionRecord stage types: sleeping, light, deep and REM. */
const ASLEEP_STAGES: ReadonlySet<number> = new Set([2, 4, 5, 6]);

/** Requires an initialized client. Skips types without a grant, whose read would be rejected. */
export async function readHealthConnectNights(
  healthConnect: HealthConnectNightLibrary,
  range: TimeInterval,
): Promise<NightSamples> {
  const readableTypes = await listReadableTypes(healthConnect);
  const readGranted = async <Type extends HealthConnect.RecordType>(
    type: Type,
    interval: TimeInterval,
  ): Promise<HealthConnect.RecordResult<Type>[]> =>
    readableTypes.includes(type) ? readAllRecords(healthConnect, type, interval) : [];

  const [sessions, restingHr, hrv] = await Promise.all([
    readGranted('SleepSession', range),
    readGranted('RestingHeartRate', range),
    readGranted('HeartRateVariabilityRmssd', range),
  ]);
  const asleep = sessions.flatMap(listAsleepIntervals);
  const heartRate = await Promise.all(
    findSleepWindows(asleep).map((window) => readGranted('HeartRate', window)),
  );

  return {
    asleep,
    heartRate: heartRate
      .flat()
      .flatMap(({ samples, metadata }) =>
        samples.map(({ time, beatsPerMinute }) => toMetricSample(time, beatsPerMinute, metadata)),
      ),
    restingHr: restingHr.map(({ time, beatsPerMinute, metadata }) =>
      toMetricSample(time, beatsPerMinute, metadata),
    ),
    hrv: hrv.map(({ time, heartRateVariabilityMillis, metadata }) => ({
      ...toMetricSample(time, heartRateVariabilityMillis, metadata),
      method: 'rmssd',
    })),
  };
}

/** A session without classified stages counts as asleep throughout. */
function listAsleepIntervals(session: HealthConnect.RecordResult<'SleepSession'>): TimeInterval[] {
  const stages = (session.stages ?? []).filter(({ stage }) => stage !== UNKNOWN_STAGE);
  const intervals =
    stages.length > 0 ? stages.filter(({ stage }) => ASLEEP_STAGES.has(stage)) : [session];
  return intervals.map(({ startTime, endTime }) => ({
    startMs: Date.parse(startTime),
    endMs: Date.parse(endTime),
  }));
}

function toMetricSample(
  time: string,
  value: number,
  metadata: HealthConnect.Metadata | undefined,
): MetricSample {
  const instantMs = Date.parse(time);
  const source = [metadata?.dataOrigin, metadata?.device?.model].filter(Boolean).join('/');
  return { startMs: instantMs, endMs: instantMs, value, source };
}
