import { and, asc, between, eq, inArray, isNotNull } from 'drizzle-orm';

import { MAX_RUN_SEC } from '@/domain/runs/plausibility';
import type { AnalyzedRecording } from '@/domain/runs/types';

import { replaceBestEfforts } from './bestEffortQueries';
import type { AppDatabase } from './database';
import { findRunSummary } from './runQueries';
import { runRecordings, runs } from './schema/runs';
import { updateStreakRanges } from './streakQueries';
import { MS_PER_SECOND } from '@/domain/calendar/localDate';

export type RecordingRow = typeof runRecordings.$inferSelect;

/** A recording whose run the runner has not deleted. */
export type LiveRecordingRow = RecordingRow & { content: AnalyzedRecording };

function isLiveRecording(row: RecordingRow): row is LiveRecordingRow {
  return row.content !== null;
}

export function findRecording(db: AppDatabase, externalId: string): RecordingRow | undefined {
  return db.select().from(runRecordings).where(eq(runRecordings.externalId, externalId)).get();
}

export function listRunRecordings(db: AppDatabase, runIds: string[]): LiveRecordingRow[] {
  if (runIds.length === 0) return [];
  return db
    .select()
    .from(runRecordings)
    .where(inArray(runRecordings.runId, runIds))
    .orderBy(asc(runRecordings.id))
    .all()
    .filter(isLiveRecording);
}

/** Lists, without their content, the recordings that start close enough to `start` to overlap. */
export function listNearbyRecordings(
  db: AppDatabase,
  start: number,
): Omit<RecordingRow, 'content'>[] {
  const marginMs = MAX_RUN_SEC * MS_PER_SECOND;
  const { id, externalId, runId, elapsedSec } = runRecordings;
  return db
    .select({ id, externalId, runId, elapsedSec, start: runRecordings.start })
    .from(runRecordings)
    .where(between(runRecordings.start, start - marginMs, start + marginMs))
    .all();
}

export function insertRecording(db: AppDatabase, row: Omit<RecordingRow, 'id' | 'runId'>): number {
  return db.insert(runRecordings).values(row).returning({ id: runRecordings.id }).get().id;
}

export function updateRecordingContent(
  db: AppDatabase,
  recordingId: number,
  content: AnalyzedRecording,
): void {
  const { start, elapsedSec } = content.totals;
  db.update(runRecordings)
    .set({ start, elapsedSec, content })
    .where(eq(runRecordings.id, recordingId))
    .run();
}

export function deleteRecording(db: AppDatabase, recordingId: number): void {
  db.delete(runRecordings).where(eq(runRecordings.id, recordingId)).run();
}

/** Makes `members` one run with the figures of `richest`. A null `runId` creates the run. */
export function upsertRun(
  db: AppDatabase,
  runId: string | null,
  { richest, members }: { richest: LiveRecordingRow; members: LiveRecordingRow[] },
): string {
  const { totals, detail } = richest.content;
  const values = { ...totals, recordingId: richest.id };
  const previousDate = runId === null ? undefined : findRunSummary(db, runId)?.date;
  const run = db
    .insert(runs)
    .values({ id: runId ?? undefined, ...values })
    .onConflictDoUpdate({ target: runs.id, set: values })
    .returning({ id: runs.id, isExcludedFromBests: runs.isExcludedFromBests })
    .get();
  const memberIds = members.map(({ id }) => id);
  db.update(runRecordings).set({ runId: run.id }).where(inArray(runRecordings.id, memberIds)).run();
  replaceBestEfforts(db, { ...run, start: totals.start, bestEfforts: detail.bestEfforts });
  if (previousDate !== totals.date) {
    if (previousDate) updateStreakRanges(db, previousDate);
    updateStreakRanges(db, totals.date);
  }
  return run.id;
}

/** Erases a run's figures. Its imported recordings keep their ids and times, to block re-import. */
export function deleteRunRow(db: AppDatabase, runId: string): void {
  const belongsToRun = eq(runRecordings.runId, runId);
  db.update(runRecordings)
    .set({ runId: null, content: null })
    .where(and(belongsToRun, isNotNull(runRecordings.externalId)))
    .run();
  db.delete(runRecordings).where(belongsToRun).run();
  const run = db.delete(runs).where(eq(runs.id, runId)).returning({ date: runs.date }).get();
  if (run) updateStreakRanges(db, run.date);
}
