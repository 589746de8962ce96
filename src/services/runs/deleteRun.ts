import { deleteRunRow } from '@/db/recordingQueries';

import type { AccountServices } from '../appServices';
import { applyPlanInput } from '../plan/applyPlanInput';

/** The health store keeps its recordings, and none of them is imported again. */
export function deleteRun(services: Pick<AccountServices, 'db' | 'clock'>, runId: string): void {
  applyPlanInput(services, (transaction) => deleteRunRow(transaction, runId));
}
