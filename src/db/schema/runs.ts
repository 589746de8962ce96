import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { AnalyzedRecording, BestDistance, RunSummary } from '@/domain/runs/types';
import type { HealthAccess } from '@/types/health';

/** The runs that count, with the totals of each one's richest recording. */
export const runs = sqliteTable(
  'runs',
  {
    id: text()
      .primaryKey()
      .default(sql`(lower(hex(randomblob(16))))`),
    source: text().$type<RunSummary['source']>().notNull(),
    start: integer().notNull(),
    utcOffsetMin: integer().notNull(),
    date: text().notNull(),
    distanceKm: real().notNull(),
    durationSec: integer().notNull(),
    elapsedSec: integer().notNull(),
    avgHr: integer(),
    isEstimate: integer({ mode: 'boolean' }).notNull(),
    /** The row of `run_recordings` that supplies the totals and the detail. */
    recordingId: integer().notNull(),
    isExcludedFromBests: integer({ mode: 'boolean' }).notNull().default(false),
  },
  (table) => [
    index('runs_date_start').on(table.date, table.start),
    index('runs_source').on(table.source),
  ],
);

/**
 * Every recording and manual entry, duplicates included. A row with no `runId` and no `content`
 * belongs to a run that the runner deleted, and keeps it from being imported again.
 */
export const runRecordings = sqliteTable(
  'run_recordings',
  {
    id: integer().primaryKey(),
    /** Null for a manual entry. */
    externalId: text().unique(),
    runId: text().references(() => runs.id, { onDelete: 'set null' }),
    start: integer().notNull(),
    elapsedSec: integer().notNull(),
    content: text({ mode: 'json' }).$type<AnalyzedRecording>(),
  },
  (table) => [
    index('run_recordings_run_id').on(table.runId),
    index('run_recordings_start').on(table.start),
  ],
);

/** The efforts that compete for personal bests. A run excluded from bests has no rows. */
export const bestEfforts = sqliteTable(
  'best_efforts',
  {
    runId: text()
      .notNull()
      .references(() => runs.id, { onDelete: 'cascade' }),
    distance: text().$type<BestDistance>().notNull(),
    durationSec: real().notNull(),
    isAveragePace: integer({ mode: 'boolean' }).notNull(),
    /** The run's start, so that the index gives a tie to the earlier run. */
    start: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.runId, table.distance] }),
    index('best_efforts_ranking').on(table.distance, table.durationSec, table.start),
  ],
);

/** One row: the state of the import from the health store. */
export const healthImport = sqliteTable('health_import', {
  id: integer().primaryKey(),
  access: text().$type<HealthAccess>().notNull().default('notAsked'),
  cursor: text(),
  lastImportAt: integer(),
  lastError: text().$type<'readFailed'>(),
});
