import type * as HealthKit from '@kingstinct/react-native-healthkit';

import { getUtcOffsetMin } from '@/domain/calendar/timeZone';
import { accumulateDistance } from '@/domain/runs/accumulateDistance';
import { toElapsedSec } from '@/domain/runs/elapsedTime';
import type { Pause, RunRecording } from '@/domain/runs/types';
import { METERS_PER_KM } from '@/domain/units/distance';

export const NO_LIMIT = 0;

/** HKWorkoutEventType: pause and motionPaused, then resume and motionResumed. */
const PAUSE_EVENTS: ReadonlySet<number> = new Set([1, 5]);
const RESUME_EVENTS: ReadonlySet<number> = new Set([2, 6]);

export async function readHealthKitRun(
  healthKit: Pick<typeof HealthKit, 'queryQuantitySamples'>,
  workout: HealthKit.WorkoutProxyTyped,
): Promise<RunRecording> {
  const { startDate, endDate } = workout;
  const start = startDate.getTime();
  const toSec = (date: Date): number => toElapsedSec(start, date.getTime());
  const [distances, heartRates, steps] = await Promise.all([
    // A date filter would add the phone's own distance to the watch's.
    healthKit.queryQuantitySamples('HKQuantityTypeIdentifierDistanceWalkingRunning', {
      limit: NO_LIMIT,
      unit: 'm',
      filter: { workout },
    }),
    // Heart rate is not additive, and some writers do not attach it to their workout.
    healthKit.queryQuantitySamples('HKQuantityTypeIdentifierHeartRate', {
      limit: NO_LIMIT,
      unit: 'count/min',
      ascending: true,
      filter: { date: { startDate, endDate } },
    }),
    workout.getStatistic('HKQuantityTypeIdentifierStepCount', 'count'),
  ]);
  const elapsedSec = toSec(endDate);
  const distanceSamples = accumulateDistance(
    distances.map((sample) => ({
      startSec: toSec(sample.startDate),
      endSec: toSec(sample.endDate),
      distanceM: sample.quantity,
    })),
    elapsedSec,
  );
  const totalM = workout.totalDistance?.quantity ?? distanceSamples.at(-1)?.distanceM ?? 0;

  return {
    externalId: workout.uuid,
    start,
    utcOffsetMin: findUtcOffsetMin(start, workout.metadata.HKTimeZone),
    distanceKm: totalM / METERS_PER_KM,
    durationSec: workout.duration.quantity,
    elapsedSec,
    avgHr: null,
    stepCount: steps?.sumQuantity?.quantity ?? null,
    pauses: listPauses(workout, toSec),
    distanceSamples,
    heartRateSamples: heartRates.map((sample) => ({
      elapsedSec: toSec(sample.startDate),
      bpm: sample.quantity,
    })),
  };
}

/** `timeZone` is free text from another app, and an unknown name gives NaN. */
function findUtcOffsetMin(start: number, timeZone: string | undefined): number | null {
  const utcOffsetMin = timeZone ? getUtcOffsetMin(start, timeZone) : NaN;
  return Number.isNaN(utcOffsetMin) ? null : utcOffsetMin;
}

function listPauses(workout: HealthKit.WorkoutProxyTyped, toSec: (date: Date) => number): Pause[] {
  const pauses: Pause[] = [];
  let startSec: number | null = null;
  for (const { type, startDate } of workout.events ?? []) {
    if (PAUSE_EVENTS.has(type)) startSec ??= toSec(startDate);
    if (RESUME_EVENTS.has(type) && startSec !== null) {
      pauses.push({ startSec, endSec: toSec(startDate) });
      startSec = null;
    }
  }
  if (startSec !== null) pauses.push({ startSec, endSec: toSec(workout.endDate) });
  return pauses;
}
