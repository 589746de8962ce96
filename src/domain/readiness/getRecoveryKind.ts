import { isRaceRecoveryRestDay } from '../today/afterRace';
import type { TodayInput } from '../today/types';
import type { RecoveryKind } from './badgeState';
import { isRunnerRecovering } from './isRunnerRecovering';

/** Returns what outranks last night's numbers today. `training` is null where no race is set. */
export function getRecoveryKind(training: TodayInput | null, isIll: boolean): RecoveryKind | null {
  if (isIll || (training && isRunnerRecovering(training))) return 'recovering';
  return training && isRaceRecoveryRestDay(training) ? 'raceRecovery' : null;
}
