import { listPlanEdits } from '@/db/planEditQueries';
import { getIllnessState } from '@/domain/plan/status/healthStatus';

import type { AccountServices } from '../appServices';
import { getToday } from '../clock';

/** True until the runner reports being better, with or without a race. */
export function readIsIll({ db, clock }: Pick<AccountServices, 'db' | 'clock'>): boolean {
  return getIllnessState(listPlanEdits(db, null), getToday(clock)) !== null;
}
