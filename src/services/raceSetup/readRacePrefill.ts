import { getToday } from '../clock';
import type { PlanServices } from '../plan/readTraining';
import { listRunSummaries } from '@/db/runQueries';
import { addLocalDays } from '@/domain/calendar/localDate';
import {
  computeRacePrefill,
  PREFILL_WINDOW_DAYS,
  type RacePrefill,
} from '@/domain/raceSetup/prefill';

export function readRacePrefill({ db, clock }: PlanServices): RacePrefill {
  const today = getToday(clock);
  return computeRacePrefill(
    listRunSummaries(db, addLocalDays(today, -PREFILL_WINDOW_DAYS), today),
    today,
  );
}
