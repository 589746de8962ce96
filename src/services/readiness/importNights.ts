import { listDayChecks, upsertNight, upsertReadiness } from '@/db/dayCheckQueries';
import { readHealthImportState, updateHealthImportState } from '@/db/healthImportQueries';
import type { LocalDate } from '@/domain/calendar/localDate';
import { getBaselineStartDate } from '@/domain/readiness/assessMetric';
import { buildNights, toNight } from '@/domain/readiness/buildNights';
import { computeReadiness } from '@/domain/readiness/computeReadiness';
import { listImportWindows } from '@/domain/readiness/importWindow';
import type { Night } from '@/domain/readiness/types';

import { getToday } from '../clock';
import { applyPlanInput } from '../plan/applyPlanInput';
import type { ImportServices } from '../runs/importRuns';

/**
 * Imports the nights that today's readiness depends on, then stores that readiness and reshapes
 * the plan in one transaction. Earlier days keep the readiness that the runner was shown.
 * Runs after `importRuns`, which records the health access. A store failure sets `lastError`.
 */
export async function importNights(services: ImportServices): Promise<void> {
  const { db, clock } = services;
  // `denied` refers to workouts, and Health Connect can still grant the night's types.
  const { access } = readHealthImportState(db);
  if (access === 'notAsked' || access === 'unavailable') return;

  const today = getToday(clock);
  const startDate = getBaselineStartDate(today);
  const storedNights = listDayChecks(db, startDate, today);
  const nights = await readNights(services, storedNights, today).catch(() => {
    updateHealthImportState(db, { lastError: 'readFailed' });
    return [];
  });

  const changedNights = nights.filter((night) => hasChanged(night, storedNights));
  if (changedNights.length === 0) return;

  applyPlanInput(services, (transaction) => {
    changedNights.forEach((night) => upsertNight(transaction, night));
    const { readiness } = computeReadiness(listDayChecks(transaction, startDate, today), today);
    upsertReadiness(transaction, today, readiness);
  });
}

async function readNights(
  { clock, health }: ImportServices,
  storedNights: readonly Night[],
  today: LocalDate,
): Promise<Night[]> {
  const timeZone = clock.getTimeZone();
  const nights: Night[] = [];
  for (const { dates, range } of listImportWindows(storedNights, today, timeZone)) {
    const samples = await health.readNightSamples(range);
    nights.push(...buildNights({ samples, dates, timeZone, storedNights }));
  }
  return nights;
}

function hasChanged(night: Night, storedNights: readonly Night[]): boolean {
  const stored = storedNights.find(({ date }) => date === night.date);
  return JSON.stringify(night) !== JSON.stringify(toNight(night.date, stored));
}
