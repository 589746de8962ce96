import { asc, between, count, desc, eq, lt } from 'drizzle-orm';

import { getMondayOfWeek, type LocalDate } from '@/domain/calendar/localDate';
import { groupRunsByWeek, type RunWeek } from '@/domain/runs/groupRunsByWeek';
import type { Run, RunSummary } from '@/domain/runs/types';

import type { AppDatabase } from './database';
import { runRecordings, runs } from './schema/runs';

const MIN_PAGE_RUN_COUNT = 30;

const summaryColumns = {
  id: runs.id,
  source: runs.source,
  start: runs.start,
  utcOffsetMin: runs.utcOffsetMin,
  date: runs.date,
  distanceKm: runs.distanceKm,
  durationSec: runs.durationSec,
  elapsedSec: runs.elapsedSec,
  avgHr: runs.avgHr,
  isEstimate: runs.isEstimate,
};

export interface RunWeekPage {
  weeks: RunWeek[];
  /** The `beforeDate` of the next page, or null on the last page. */
  nextBeforeDate: LocalDate | null;
}

/** Lists the runs from `startDate` to `endDate`, both included, oldest first. */
export function listRunSummaries(
  db: AppDatabase,
  startDate: LocalDate,
  endDate: LocalDate,
): RunSummary[] {
  return db
    .select(summaryColumns)
    .from(runs)
    .where(between(runs.date, startDate, endDate))
    .orderBy(asc(runs.date), asc(runs.start))
    .all();
}

export function findRunSummary(db: AppDatabase, runId: string): RunSummary | null {
  return db.select(summaryColumns).from(runs).where(eq(runs.id, runId)).get() ?? null;
}

export function findLatestRunSummary(db: AppDatabase): RunSummary | null {
  return listLatestRunSummaries(db, null, 1)[0] ?? null;
}

/** Returns a run with its splits, halves, cadence and best efforts. */
export function findRun(db: AppDatabase, runId: string): Run | null {
  const row = db
    .select({ content: runRecordings.content, isExcludedFromBests: runs.isExcludedFromBests })
    .from(runs)
    .innerJoin(runRecordings, eq(runRecordings.id, runs.recordingId))
    .where(eq(runs.id, runId))
    .get();
  if (!row?.content) return null;
  const { content, isExcludedFromBests } = row;
  const { totals, detail, hasStartTime } = content;
  return { id: runId, ...totals, ...detail, hasStartTime, isExcludedFromBests };
}

/** Lists whole calendar weeks, newest first. A null `beforeDate` gives the first page. */
export function listRunWeekPage(db: AppDatabase, beforeDate: LocalDate | null): RunWeekPage {
  const latestRuns = listLatestRunSummaries(db, beforeDate, MIN_PAGE_RUN_COUNT);
  const [newestRun, oldestRun] = [latestRuns[0], latestRuns.at(-1)];
  if (!newestRun || !oldestRun) return { weeks: [], nextBeforeDate: null };

  const startDate = getMondayOfWeek(oldestRun.date);
  const hasOlderRuns = listLatestRunSummaries(db, startDate, 1).length > 0;
  return {
    weeks: groupRunsByWeek(listRunSummaries(db, startDate, newestRun.date).reverse()),
    nextBeforeDate: hasOlderRuns ? startDate : null,
  };
}

export function countImportedRuns(db: AppDatabase): number {
  const row = db.select({ runCount: count() }).from(runs).where(eq(runs.source, 'health')).get();
  return row?.runCount ?? 0;
}

function listLatestRunSummaries(
  db: AppDatabase,
  beforeDate: LocalDate | null,
  runCount: number,
): RunSummary[] {
  return db
    .select(summaryColumns)
    .from(runs)
    .where(beforeDate === null ? undefined : lt(runs.date, beforeDate))
    .orderBy(desc(runs.date), desc(runs.start))
    .limit(runCount)
    .all();
}
