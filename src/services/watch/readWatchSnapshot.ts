import { listDayChecks } from '@/db/dayCheckQueries';
import { readHealthImportState } from '@/db/healthImportQueries';
import { findLatestRunSummary } from '@/db/runQueries';
import { getBaselineStartDate } from '@/domain/readiness/assessMetric';
import { buildWatchSnapshot } from '@/domain/watch/buildWatchSnapshot';
import type { WatchSnapshot } from '@/domain/watch/types';

import type { AccountServices } from '../appServices';
import { readIsPro } from '../billing/readIsPro';
import { getToday } from '../clock';
import { readTraining } from '../plan/readTraining';
import { readHealthReports } from '../readiness/readHealthReports';

export function readWatchSnapshot(services: Pick<AccountServices, 'db' | 'clock'>): WatchSnapshot {
  const { db, clock } = services;
  const today = getToday(clock);
  return buildWatchSnapshot({
    today,
    isPro: readIsPro(services),
    healthReports: readHealthReports(services),
    training: readTraining(services),
    dayChecks: listDayChecks(db, getBaselineStartDate(today), today),
    isHealthConnected: readHealthImportState(db).access === 'granted',
    lastRun: findLatestRunSummary(db),
  });
}
