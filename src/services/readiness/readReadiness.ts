import { listDayChecks } from '@/db/dayCheckQueries';
import { getBaselineStartDate } from '@/domain/readiness/assessMetric';
import { computeReadiness, type ReadinessAssessment } from '@/domain/readiness/computeReadiness';

import type { AccountServices } from '../appServices';
import { getToday } from '../clock';

export function readReadiness({
  db,
  clock,
}: Pick<AccountServices, 'db' | 'clock'>): ReadinessAssessment {
  const today = getToday(clock);
  return computeReadiness(listDayChecks(db, getBaselineStartDate(today), today), today);
}
