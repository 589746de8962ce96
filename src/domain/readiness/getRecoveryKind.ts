import type { SoreNiggleState } from '../plan/types';
import { isRaceRecoveryRestDay } from '../today/afterRace';
import type { TodayInput } from '../today/types';
import type { RecoveryKind } from './badgeState';
import { isRunnerRecovering } from './isRunnerRecovering';

/** What the runner has reported and not yet cleared. */
export interface HealthReports {
  isIll: boolean;
  sore: SoreNiggleState | null;
}

/** Returns what outranks last night's numbers today. `training` is null where no race is set. */
export function getRecoveryKind(
  training: TodayInput | null,
  { isIll, sore }: HealthReports,
): RecoveryKind | null {
  if (isIll || sore || (training && isRunnerRecovering(training))) return 'recovering';
  return training && isRaceRecoveryRestDay(training) ? 'raceRecovery' : null;
}
