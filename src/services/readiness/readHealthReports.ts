import { listDayChecks } from '@/db/dayCheckQueries';
import { listPlanEdits } from '@/db/planEditQueries';
import { addLocalDays } from '@/domain/calendar/localDate';
import { LOOKBACK_DAYS } from '@/domain/plan/reshape/runLedger';
import { getIllnessState, getSoreNiggleState } from '@/domain/plan/status/healthStatus';
import type { HealthReports } from '@/domain/readiness/getRecoveryKind';

import type { AccountServices } from '../appServices';
import { getToday } from '../clock';

/** Reads the reports that a plan saved today would start with. They need no race. */
export function readHealthReports({
  db,
  clock,
}: Pick<AccountServices, 'db' | 'clock'>): HealthReports {
  const today = getToday(clock);
  const dayChecks = listDayChecks(db, addLocalDays(today, -LOOKBACK_DAYS), today);
  return {
    isIll: getIllnessState(listPlanEdits(db, null), today) !== null,
    sore: getSoreNiggleState(dayChecks, today),
  };
}
