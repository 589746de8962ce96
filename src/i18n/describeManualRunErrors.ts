import type { ManualRunErrors } from '@/domain/runs/parseManualRun';
import {
  MAX_HEART_RATE,
  MAX_RUN_KM,
  MAX_RUN_SEC,
  MIN_HEART_RATE,
  MIN_RUN_KM,
} from '@/domain/runs/plausibility';

import type { TextContext } from './describeWorkout';

/** Returns a message for each field that has an error. */
export function describeManualRunErrors(
  errors: ManualRunErrors,
  { t, formatter }: TextContext,
): [field: string, message: string][] {
  const limits = {
    minDistance: formatter.formatDistance(MIN_RUN_KM, 2),
    maxDistance: formatter.formatDistance(MAX_RUN_KM, 0),
    maxDuration: formatter.formatDuration(MAX_RUN_SEC),
    minBpm: MIN_HEART_RATE,
    maxBpm: MAX_HEART_RATE,
  };
  const messages = {
    date: errors.date && t(`runs.form.errors.date.${errors.date}`),
    startTime: errors.startTime && t(`runs.form.errors.startTime.${errors.startTime}`),
    distance: errors.distance && t(`runs.form.errors.distance.${errors.distance}`, limits),
    duration: errors.duration && t(`runs.form.errors.duration.${errors.duration}`, limits),
    avgHr: errors.avgHr && t(`runs.form.errors.avgHr.${errors.avgHr}`, limits),
  };
  return Object.entries(messages).flatMap(([field, message]) =>
    message ? [[field, message]] : [],
  );
}
