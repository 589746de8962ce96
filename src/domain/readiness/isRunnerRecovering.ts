import { getIllnessState, getSoreNiggleState } from '../plan/status/healthStatus';
import type { ReshapeInput } from '../plan/types';

/** True during a sore niggle or an illness, when no surface may say "Good to go". */
export function isRunnerRecovering({
  dayChecks,
  edits,
  today,
}: Pick<ReshapeInput, 'dayChecks' | 'edits' | 'today'>): boolean {
  return getSoreNiggleState(dayChecks, today) !== null || getIllnessState(edits, today) !== null;
}
