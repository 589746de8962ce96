import {
  getCarbRateGPerHour,
  GUT_TRAINING_LOG_COUNT,
  isComfortable,
  isLongEffort,
  STANDARD_CARB_RATE_G_PER_HOUR,
} from './carbRate';
import { computeIntake } from './intake';
import type { FuelLog } from './types';

export type GutTrainingStage =
  'notStarted' | 'upset' | 'unsettled' | 'shortRace' | 'lowIntake' | 'building' | 'unlocked';

export interface GutTraining {
  stage: GutTrainingStage;
  raceCarbRateGPerHour: number;
  /** The comfortable runs at the standard rate that the highest rate still requires. */
  remainingRunCount: number;
}

const MAX_UPSET_GUT_SCORE = 2;

export function isUpset({ gutScore }: Pick<FuelLog, 'gutScore'>): boolean {
  return gutScore <= MAX_UPSET_GUT_SCORE;
}

function countRemainingRuns(logs: readonly FuelLog[]): number {
  const latestLogs = logs.slice(0, GUT_TRAINING_LOG_COUNT);
  const failedIndex = latestLogs.findIndex(
    (log) =>
      !isComfortable(log) || computeIntake(log).carbRateGPerHour < STANDARD_CARB_RATE_G_PER_HOUR,
  );
  return GUT_TRAINING_LOG_COUNT - (failedIndex === -1 ? latestLogs.length : failedIndex);
}

function getStage(logs: readonly FuelLog[], raceDurationSec: number): GutTrainingStage {
  const [latestLog] = logs;
  if (latestLog && !isComfortable(latestLog)) return isUpset(latestLog) ? 'upset' : 'unsettled';
  if (!isLongEffort(raceDurationSec)) return 'shortRace';
  if (!latestLog) return 'notStarted';
  const remainingRunCount = countRemainingRuns(logs);
  if (remainingRunCount === GUT_TRAINING_LOG_COUNT) return 'lowIntake';
  return remainingRunCount === 0 ? 'unlocked' : 'building';
}

/** Evaluates `logs`, newest first, for a race of `raceDurationSec`. */
export function assessGutTraining(logs: readonly FuelLog[], raceDurationSec: number): GutTraining {
  return {
    stage: getStage(logs, raceDurationSec),
    raceCarbRateGPerHour: getCarbRateGPerHour(raceDurationSec, logs),
    remainingRunCount: countRemainingRuns(logs),
  };
}
